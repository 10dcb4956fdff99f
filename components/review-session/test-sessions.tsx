import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { capitalizeFirstLetter, formatLongDate, formatTime } from '@/lib/dates/format-date';
import { joinDetails } from '@/lib/planner/day-labels';
import type { PlannerItem, ReviewSession } from '@/lib/planner/planner-types';
import { toScheduledSession } from '@/lib/planner/scheduled-sessions';

import { SESSION_APPEARANCES } from './session-appearance';

type TestSessionsProps = {
  test: PlannerItem;
  timeZone: string;
  onOpen: (session: ReviewSession) => void;
  onReviewNow: () => void;
};

/** The review sessions on a test's detail. */
export function TestSessions({
  test,
  timeZone,
  onOpen,
  onReviewNow,
}: TestSessionsProps): ReactElement {
  const { t } = useTranslation(['planner', 'session']);
  const hasPlannedSession = test.sessions.some(({ status }) => status === 'planned');

  function renderSession(session: ReviewSession): ReactElement {
    const { date, time } = toScheduledSession(test, session, timeZone);
    const { icon, tone } = SESSION_APPEARANCES[session.status];
    const title = capitalizeFirstLetter(formatLongDate(date));
    const duration = t('session:duration', { count: session.duration_min });
    const status = t(`session:status.${session.status}`);
    return (
      <ListRow
        key={session.id}
        icon={icon}
        tone={tone}
        title={title}
        subtitle={joinDetails(formatTime(time), duration)}
        aria-label={[title, formatTime(time), status].join(', ')}
        trailing={session.status === 'planned' ? undefined : <Badge label={status} tone={tone} />}
        onPress={() => onOpen(session)}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('sections.sessions')} />
      {test.sessions.length > 0 ? (
        <ListGroup>{test.sessions.map(renderSession)}</ListGroup>
      ) : (
        <Notice tone="neutral" message={t(test.done ? 'item.noSessionDone' : 'item.noSession')} />
      )}
      {!test.done && !hasPlannedSession && (
        <Button variant="tinted" icon="flash" label={t('item.reviewNow')} onPress={onReviewNow} />
      )}
    </>
  );
}
