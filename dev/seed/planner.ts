import { addDays, getMonday, type CalendarDate } from '@/lib/dates/calendar-date';
import { toInstant, toWallClock } from '@/lib/dates/time-zone';
import type {
  PlannerItem,
  PlannerItemCreate,
  PlannerItemType,
  TimetableSlot,
  WeekRotation,
} from '@/lib/planner/planner-types';
import { planNewItems } from '@/lib/planner/review-schedule';
import { randomUUID } from 'node:crypto';

import type { SeedAccount } from './create-account';

type SlotRow = [
  weekday: number,
  start: string,
  end: string,
  subject: string,
  room: string,
  rotation?: WeekRotation,
];
type ItemRow = [
  dayOffset: number,
  type: PlannerItemType,
  subject: string,
  title: string,
  done?: boolean,
];

const SLOT_ROWS: SlotRow[] = [
  [1, '08:00', '09:55', 'Français', '108'],
  [1, '10:10', '11:05', 'SVT', 'Labo 2'],
  [1, '11:05', '12:00', 'Mathématiques', '204'],
  [1, '14:00', '14:55', 'Histoire-Géographie', '115'],
  [1, '15:00', '15:55', 'Espagnol', '14'],
  [2, '08:00', '09:55', 'Physique-Chimie', 'Labo 1'],
  [2, '10:10', '11:05', 'Anglais', '12'],
  [2, '11:05', '12:00', 'Français', '108'],
  [2, '13:00', '14:55', 'Mathématiques', '204'],
  [2, '15:00', '15:55', 'SVT', 'Labo 2', 'A'],
  [2, '15:00', '15:55', 'Technologie', '21', 'B'],
  [3, '08:00', '08:55', 'Mathématiques', '204'],
  [3, '09:00', '09:55', 'Anglais', '12'],
  [3, '10:10', '12:00', 'EPS', 'Gymnase'],
  [4, '09:00', '11:05', 'Histoire-Géographie', '115'],
  [4, '11:05', '12:00', 'Espagnol', '14'],
  [4, '14:00', '15:55', 'Français', '108'],
  [4, '16:05', '17:00', 'Anglais', '12'],
  [5, '08:00', '08:55', 'Espagnol', '14'],
  [5, '09:00', '09:55', 'Mathématiques', '204'],
  [5, '10:10', '11:05', 'Arts plastiques', '3'],
  [5, '11:05', '12:00', 'Éducation musicale', '5'],
  [5, '14:00', '15:55', 'EPS', 'Stade', 'A'],
  [5, '14:00', '15:55', 'Technologie', '21', 'B'],
];

const ITEM_ROWS: ItemRow[] = [
  [-2, 'homework', 'Français', 'Questions sur « La Parure »', true],
  [-1, 'homework', 'SVT', 'Légender le schéma du volcan', true],
  [0, 'homework', 'Français', 'Lire les chapitres 3 et 4', true],
  [5, 'test', 'Mathématiques', 'Les fractions'],
  [2, 'test', 'Histoire-Géographie', 'La Révolution française'],
  [1, 'homework', 'Anglais', 'Apprendre le vocabulaire de l’unité 4'],
  [2, 'homework', 'Espagnol', 'Exercices 2 et 3 p. 48'],
  [6, 'homework', 'Physique-Chimie', 'Compte rendu du TP'],
  [9, 'test', 'Anglais', 'Prétérit et verbes irréguliers'],
];

/** The tests are planned as if they had been added this long ago, so that some sessions are past. */
const PLANNING_AGE_DAY_COUNT = 7;

async function seedTimetable({ api }: SeedAccount, today: CalendarDate): Promise<TimetableSlot[]> {
  const holiday = {
    name: 'Vacances',
    start_date: addDays(getMonday(today), 26),
    end_date: addDays(getMonday(today), 41),
  };
  await api.request('patch', '/me', {
    body: { week_a_monday: getMonday(today), holidays: [holiday] },
  });
  return Promise.all(
    SLOT_ROWS.map(([weekday, start_time, end_time, subject, room, week_rotation]) =>
      api.request('post', '/slots', {
        body: { id: randomUUID(), weekday, start_time, end_time, subject, room, week_rotation },
      }),
    ),
  );
}

/** Saves an item, and completes its sessions that are before `today`. */
async function seedItem(
  { api, profile }: SeedAccount,
  body: PlannerItemCreate,
  today: CalendarDate,
): Promise<PlannerItem> {
  let item = await api.request('post', '/items', { body });
  for (const { id, scheduled_at } of item.sessions) {
    if (toWallClock(scheduled_at, profile.time_zone).date >= today) break;
    const options = { path: { id }, body: { status: 'done' } } as const;
    item = (await api.request('patch', '/review-sessions/{id}', options)).item;
  }
  return item;
}

/** Gives a student a timetable with A and B weeks, homework, and tests with their sessions. */
export async function seedPlanner(
  account: SeedAccount,
  today: CalendarDate,
): Promise<PlannerItem[]> {
  const { time_zone: timeZone, review_time: reviewTime } = account.profile;
  const slots = await seedTimetable(account, today);
  const newItems = ITEM_ROWS.map(([dayOffset, type, subject, title, done = false]) => ({
    id: randomUUID(),
    type,
    subject,
    title,
    done,
    due_date: addDays(today, dayOffset),
  }));
  const plannedItems = planNewItems(newItems, {
    now: toInstant({ date: addDays(today, -PLANNING_AGE_DAY_COUNT), time: reviewTime }, timeZone),
    timeZone,
    reviewTime,
    timetable: { slots, weekAMonday: getMonday(today), holidays: [] },
    items: [],
    createId: randomUUID,
  });
  return Promise.all(plannedItems.map((item) => seedItem(account, item, today)));
}
