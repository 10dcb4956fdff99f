import { buildRequest, type ApiRequest } from '@/lib/api/api-request';
import { addDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { toInstant } from '@/lib/dates/time-zone';
import { randomUUID } from 'node:crypto';

import type { SeedAccount } from './create-account';

const PAST_TESTS = [
  { subject: 'Mathématiques', title: 'Les nombres relatifs' },
  { subject: 'Histoire-Géographie', title: 'L’Europe des Lumières' },
  { subject: 'SVT', title: 'La tectonique des plaques' },
  { subject: 'Anglais', title: 'Le comparatif' },
  { subject: 'Français', title: 'La nouvelle réaliste' },
];
const SESSION_TIMES = ['17:00', '17:30', '18:00', '18:30', '19:00', '19:30', '20:00'];
const SESSION_DURATION_MIN = 30;

// Each list has one count per day, latest day first.
const STUDENT_DRILL_COUNTS = [4, 6, 2, 5, 3, 6, 4];
const STUDENT_SESSION_COUNTS = [3, 4, 2, 5, 3, 4, 2, 3, 5, 4, 3, 2, 4, 3, 5, 2, 4, 3, 5, 4];
const CLASSMATE_SESSION_COUNTS = [
  [5, 6, 4, 7, 5, 3, 6, 4, 5, 3, 4, 5],
  [7, 4, 5, 3, 6, 4, 5, 6, 5, 4, 6, 3],
  [4, 5, 3, 6, 2, 5, 4, 2, 3, 1, 3, 2],
];

/** Sends a request as an offline edit made at `editedAt`, so that its points count on that day. */
function sendBackdated<Reply>(
  { api }: SeedAccount,
  request: ApiRequest<Reply>,
  editedAt: Date,
): Promise<Reply> {
  return api.sendRequest(request, { headers: { 'Edited-At': editedAt.toISOString() } });
}

/**
 * Completes `sessionCounts[n]` review sessions, of 10 points each, `n` days before `lastDate`.
 * They belong to finished tests that are due on `lastDate`.
 */
export async function seedCompletedSessions(
  account: SeedAccount,
  lastDate: CalendarDate,
  sessionCounts: number[],
): Promise<void> {
  const testIds: string[] = [];
  for (const test of PAST_TESTS.slice(0, sessionCounts.length)) {
    const body = {
      ...test,
      id: randomUUID(),
      type: 'test',
      due_date: lastDate,
      done: true,
    } as const;
    testIds.push((await account.api.request('post', '/items', { body })).id);
  }
  for (const [testIndex, testId] of testIds.entries()) {
    for (let daysAgo = testIndex; daysAgo < sessionCounts.length; daysAgo += testIds.length) {
      for (const time of SESSION_TIMES.slice(0, sessionCounts[daysAgo])) {
        const start = toInstant(
          { date: addDays(lastDate, -daysAgo), time },
          account.profile.time_zone,
        );
        const body = {
          id: randomUUID(),
          test_id: testId,
          scheduled_at: start.toISOString(),
          duration_min: SESSION_DURATION_MIN,
          status: 'done',
        } as const;
        await sendBackdated(account, buildRequest('post', '/review-sessions', { body }), start);
      }
    }
  }
}

async function seedCompletedDrills(
  account: SeedAccount,
  lastDate: CalendarDate,
  drillCounts: number[],
): Promise<void> {
  const { chapters } = await account.api.request('get', '/chapters');
  for (const [daysAgo, drillCount] of drillCounts.entries()) {
    const noon = toInstant(
      { date: addDays(lastDate, -daysAgo), time: '12:00' },
      account.profile.time_zone,
    );
    for (const { id } of chapters.slice(0, drillCount)) {
      await sendBackdated(
        account,
        buildRequest('post', '/flashcard-sessions', { body: { chapter_id: id } }),
        noon,
      );
    }
  }
}

/**
 * Gives earlier points to a student who already has chapters, and to up to three classmates.
 * The student's last days hold only drills, which leave the week's planner as it is.
 */
export async function seedProgress(
  student: SeedAccount,
  classmates: SeedAccount[],
  today: CalendarDate,
): Promise<void> {
  const yesterday = addDays(today, -1);
  await Promise.all([
    seedCompletedDrills(student, yesterday, STUDENT_DRILL_COUNTS),
    seedCompletedSessions(
      student,
      addDays(yesterday, -STUDENT_DRILL_COUNTS.length),
      STUDENT_SESSION_COUNTS,
    ),
    ...classmates.map((classmate, index) =>
      seedCompletedSessions(classmate, today, CLASSMATE_SESSION_COUNTS[index] ?? []),
    ),
  ]);
}
