import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { formatSessionStart } from '@/lib/planner/day-labels';
import type { ScheduledSession } from '@/lib/planner/scheduled-sessions';
import type { TimerState } from '@/lib/planner/session-timer';

type SessionNoticeProps = {
  scheduled: ScheduledSession;
  today: CalendarDate;
  timerState: TimerState;
};

/** What the student should know before finishing the session, if anything. */
export function SessionNotice({
  scheduled,
  today,
  timerState,
}: SessionNoticeProps): ReactElement | null {
  const { t } = useTranslation('session');
  const start = formatSessionStart(scheduled);

  if (scheduled.date > today) {
    return (
      <Notice icon="time" title={t('notice.planned', { start })} message={t('notice.early')} />
    );
  }
  if (timerState === 'expired') {
    return <Notice tone="success" icon="checkmark-circle" message={t('notice.expired')} />;
  }
  if (timerState !== 'ready') return null;
  if (scheduled.date < today)
    return <Notice tone="warning" message={t('notice.missed', { start })} />;
  return <Notice icon="time" message={t('notice.planned', { start })} />;
}
