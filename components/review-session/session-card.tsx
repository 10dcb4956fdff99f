import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { CardRow } from '@/components/ui/list-row';
import { getSubjectAppearance } from '@/constants/subjects';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { capitalizeFirstLetter, formatTime } from '@/lib/dates/format-date';
import { formatRelativeDay, joinDetails } from '@/lib/planner/day-labels';
import type { ReviewSession } from '@/lib/planner/planner-types';
import type { ScheduledSession } from '@/lib/planner/scheduled-sessions';

import { SESSION_APPEARANCES } from './session-appearance';

type SessionCardProps = {
  scheduled: ScheduledSession;
  today: CalendarDate;
  onOpen: (session: ReviewSession) => void;
};

export function SessionCard({ scheduled, today, onOpen }: SessionCardProps): ReactElement {
  const { t } = useTranslation('session');
  const { session, test, date, time } = scheduled;
  const subject = getSubjectAppearance(test.subject);
  const { icon, tone } = SESSION_APPEARANCES[session.status];
  const status = t(`status.${session.status}`);
  const subtitle = joinDetails(
    capitalizeFirstLetter(formatRelativeDay(date, today)),
    formatTime(time),
    subject.label,
  );

  return (
    <CardRow
      icon={icon}
      tone={session.status === 'planned' ? subject.tone : tone}
      title={test.title}
      subtitle={subtitle}
      aria-label={[t('title'), test.title, subtitle, status].join(', ')}
      trailing={session.status === 'planned' ? undefined : <Badge label={status} tone={tone} />}
      onPress={() => onOpen(session)}
    />
  );
}
