import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RotationPrompt } from '@/components/timetable/rotation-prompt';
import { SectionHeader } from '@/components/ui/section-header';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { WallClockDateTime } from '@/lib/dates/time-zone';
import { chooseHero } from '@/lib/planner/hero';
import type { TimetableSlot, WeekRotation } from '@/lib/planner/planner-types';
import { hasRotatingSlots } from '@/lib/planner/timetable';
import {
  buildDayAgenda,
  listItemsToDo,
  listOverdueHomework,
  listSessionsToCatchUp,
  type PlannerData,
} from '@/lib/planner/week-agenda';

import { AgendaList, type AgendaHandlers, type AgendaSection } from './agenda-list';
import { ClassCarousel } from './class-carousel';
import { HeroCard, type HeroHandlers } from './hero-card';

type DayViewProps = AgendaHandlers &
  HeroHandlers & {
    data: PlannerData;
    date: CalendarDate;
    clock: WallClockDateTime;
    onOpenSlot: (slot: TimetableSlot) => void;
    onEditTimetable: () => void;
    onChooseRotation: (rotation: WeekRotation) => void;
    onScan: () => void;
  };

export function DayView({ data, date, clock, ...handlers }: DayViewProps): ReactElement {
  const { t } = useTranslation('planner');
  const today = clock.date;
  const isToday = date === today;
  const { slots, weekAMonday } = data.timetable;
  const day = buildDayAgenda(data, date);
  const hero = isToday ? chooseHero(data, clock) : undefined;
  const heroSession = hero?.kind === 'session' ? hero.scheduled.session : undefined;

  const sections: AgendaSection[] = [
    {
      title: t('sections.overdue'),
      color: 'danger',
      entries: isToday ? listOverdueHomework(data.items, today) : [],
    },
    {
      title: t('sections.sessions'),
      entries: day.sessions.filter(({ session }) => session.id !== heroSession?.id),
    },
    {
      title: t('sections.toDo'),
      entries: listItemsToDo(data.items, date, today),
      emptyMessage: t(isToday ? 'empty.noWorkToday' : 'empty.noWorkDay'),
    },
    { title: t('sections.catchUp'), entries: isToday ? listSessionsToCatchUp(data, today) : [] },
  ];

  const header = (
    <>
      {weekAMonday === null && hasRotatingSlots(slots) && (
        <RotationPrompt onChoose={handlers.onChooseRotation} />
      )}
      {hero && <HeroCard hero={hero} clock={clock} {...handlers} />}
      <SectionHeader
        title={t('sections.classes')}
        action={{ label: t('sections.timetable'), onPress: handlers.onEditTimetable }}
      />
      <ClassCarousel day={day} hasTimetable={slots.length > 0} {...handlers} />
    </>
  );

  return <AgendaList header={header} sections={sections} today={today} {...handlers} />;
}
