import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionSteps } from '@/components/review-session/session-steps';
import { ProgressBar } from '@/components/ui/progress';
import { getSubjectAppearance } from '@/constants/subjects';
import { countDaysBetween } from '@/lib/dates/calendar-date';
import { formatLongDate, formatTime } from '@/lib/dates/format-date';
import type { WallClockDateTime } from '@/lib/dates/time-zone';
import { toMinutes } from '@/lib/dates/wall-clock-time';
import {
  formatRelativeDay,
  formatRoom,
  formatSlotTimes,
  joinDetails,
} from '@/lib/planner/day-labels';
import type { Hero } from '@/lib/planner/hero';
import type { PlannerItem, ReviewSession } from '@/lib/planner/planner-types';

import { HeroLayout } from './hero-layout';

export type HeroHandlers = {
  isSessionStarted: (session: ReviewSession) => boolean;
  onStartSession: (session: ReviewSession) => void;
  onOpenItem: (item: PlannerItem) => void;
  onAddHomework: (subject?: string) => void;
};

type HeroProps<Kind extends Hero['kind']> = HeroHandlers & {
  hero: Extract<Hero, { kind: Kind }>;
  clock: WallClockDateTime;
};

const EVENING_START = '17:00';

function ClassHero({ hero, clock, onAddHomework }: HeroProps<'class'>): ReactElement {
  const { t } = useTranslation('planner');
  const { slot, date, isInProgress } = hero;
  const start = toMinutes(slot.start_time);
  const progress = (toMinutes(clock.time) - start) / (toMinutes(slot.end_time) - start);
  const overline = isInProgress
    ? joinDetails(
        t('hero.classInProgress'),
        t('hero.classEnd', { time: formatTime(slot.end_time) }),
      )
    : joinDetails(t('hero.nextClass'), date !== clock.date && formatRelativeDay(date, clock.date));

  return (
    <HeroLayout
      overline={overline}
      title={slot.subject}
      details={joinDetails(formatSlotTimes(slot), slot.room && formatRoom(slot.room))}
      progress={
        isInProgress && (
          <ProgressBar tone="inverse" value={progress} label={t('hero.classProgress')} />
        )
      }
      action={{
        label: t('hero.addHomework'),
        icon: 'pencil',
        onPress: () => onAddHomework(isInProgress ? slot.subject : undefined),
      }}
    />
  );
}

function SessionHero({ hero, clock, ...handlers }: HeroProps<'session'>): ReactElement {
  const { t } = useTranslation(['planner', 'session']);
  const { session, test, time, position } = hero.scheduled;
  const dayCount = countDaysBetween(clock.date, test.due_date);

  return (
    <HeroLayout
      overline={joinDetails(
        t(time >= EVENING_START ? 'day.tonight' : 'day.today'),
        formatTime(time),
        t('session:duration', { count: session.duration_min }),
      )}
      badge={dayCount > 0 ? t('hero.countdown', { count: dayCount }) : undefined}
      title={t('hero.sessionTitle', { title: test.title })}
      details={t('hero.testDetails', {
        subject: getSubjectAppearance(test.subject).label,
        date: formatLongDate(test.due_date),
      })}
      progress={
        <SessionSteps
          filledCount={position}
          stepCount={test.sessions.length}
          label={t('hero.sessionPosition', { position, count: test.sessions.length })}
        />
      }
      action={{
        label: t(handlers.isSessionStarted(session) ? 'hero.resume' : 'hero.start'),
        icon: 'play',
        onPress: () => handlers.onStartSession(session),
      }}
    />
  );
}

function TestHero({ hero: { test }, onOpenItem }: HeroProps<'test'>): ReactElement {
  const { t } = useTranslation('planner');
  const doneCount = test.sessions.filter(({ status }) => status === 'done').length;

  return (
    <HeroLayout
      overline={t('hero.testTomorrow')}
      badge={t('hero.countdown', { count: 1 })}
      title={test.title}
      details={joinDetails(getSubjectAppearance(test.subject).label, formatLongDate(test.due_date))}
      progress={
        test.sessions.length > 0 && (
          <SessionSteps
            filledCount={doneCount}
            stepCount={test.sessions.length}
            label={t('hero.sessionsDone', { count: doneCount })}
          />
        )
      }
      action={{ label: t('actions.open'), icon: 'flag', onPress: () => onOpenItem(test) }}
    />
  );
}

export function HeroCard({ hero, ...props }: HeroProps<Hero['kind']>): ReactElement {
  const { t } = useTranslation('planner');
  if (hero.kind === 'class') return <ClassHero hero={hero} {...props} />;
  if (hero.kind === 'session') return <SessionHero hero={hero} {...props} />;
  if (hero.kind === 'test') return <TestHero hero={hero} {...props} />;
  return (
    <HeroLayout
      overline={t('hero.freeOverline')}
      title={t('hero.freeTitle')}
      details={t('hero.freeMessage')}
      action={{
        label: t('hero.addHomework'),
        icon: 'pencil',
        onPress: () => props.onAddHomework(),
      }}
    />
  );
}
