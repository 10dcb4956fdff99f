import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { formatTime } from '@/lib/dates/format-date';
import { formatRelativeDay } from '@/lib/planner/day-labels';
import type { PlannerItem } from '@/lib/planner/planner-types';
import { toScheduledSession } from '@/lib/planner/scheduled-sessions';

type SessionDoneProps = { test: PlannerItem; today: CalendarDate; timeZone: string };

export function SessionDone({ test, today, timeZone }: SessionDoneProps): ReactElement {
  const { t } = useTranslation('session');
  const next = test.sessions
    .filter(({ status }) => status === 'planned')
    .map((session) => toScheduledSession(test, session, timeZone))
    .find(({ date }) => date >= today);
  const message = next
    ? t('done.next', { day: formatRelativeDay(next.date, today), time: formatTime(next.time) })
    : t('done.last');

  return <EmptyState illustration="success" title={t('done.title')} message={message} />;
}
