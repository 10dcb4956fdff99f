import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { capitalizeFirstLetter, formatLongDate } from '@/lib/dates/format-date';
import { formatDateRange, joinDetails } from '@/lib/planner/day-labels';
import { getWeekRotation, hasRotatingSlots, type Timetable } from '@/lib/planner/timetable';
import { getWeekRange } from '@/lib/planner/week-agenda';

export type PlannerView = 'day' | 'week';

type PlannerHeaderProps = {
  displayName: string;
  date: CalendarDate;
  view: PlannerView;
  timetable: Timetable;
  hasActions: boolean;
  onChangeView: (view: PlannerView) => void;
  onScan: () => void;
};

export function PlannerHeader({
  displayName,
  date,
  view,
  timetable,
  hasActions,
  onChangeView,
  onScan,
}: PlannerHeaderProps): ReactElement {
  const { t } = useTranslation('planner');
  const isDayView = view === 'day';
  const rotation =
    hasRotatingSlots(timetable.slots) && getWeekRotation(date, timetable.weekAMonday);

  return (
    <TabHeader
      title={isDayView ? t('greeting', { name: displayName }) : formatDateRange(getWeekRange(date))}
      subtitle={joinDetails(
        isDayView && capitalizeFirstLetter(formatLongDate(date)),
        rotation && t('week.rotation', { rotation }),
      )}
      actions={
        hasActions && (
          <>
            <IconButton
              icon={isDayView ? 'grid-outline' : 'list-outline'}
              label={t(isDayView ? 'actions.showWeek' : 'actions.showDay')}
              onPress={() => onChangeView(isDayView ? 'week' : 'day')}
            />
            <IconButton icon="camera-outline" label={t('actions.scan')} onPress={onScan} />
          </>
        )
      }
    />
  );
}
