import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { CardRow } from '@/components/ui/list-row';
import { countDaysBetween, type CalendarDate } from '@/lib/dates/calendar-date';
import { formatDateRange, joinDetails } from '@/lib/planner/day-labels';
import type { Holiday } from '@/lib/planner/planner-types';

type HolidayCardProps = { holiday: Holiday; today: CalendarDate; onPress: () => void };

export function HolidayCard({ holiday, today, onPress }: HolidayCardProps): ReactElement {
  const { t } = useTranslation('timetable');
  const { name, start_date: from, end_date: to } = holiday;
  const isInProgress = from <= today && today <= to;

  return (
    <CardRow
      icon="sunny"
      tone={to < today ? 'neutral' : 'ochre'}
      title={name || t('holidays.title')}
      subtitle={joinDetails(
        formatDateRange({ from, to }),
        t('holidays.dayCount', { count: countDaysBetween(from, to) + 1 }),
      )}
      trailing={isInProgress ? <Badge label={t('holidays.inProgress')} tone="ochre" /> : undefined}
      onPress={onPress}
    />
  );
}
