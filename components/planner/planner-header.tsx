import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { capitalizeFirstLetter, formatDate, formatLongDate } from '@/lib/dates/format-date';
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

/** Below this width, the full dates would wrap beside the two buttons. */
const MIN_WIDTH_FOR_FULL_DATES = 375;
const MAX_TITLE_LENGTH = 15;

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
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_DATES;
  const dayLabel = isNarrow ? formatDate(date, 'EEE d MMM') : formatLongDate(date);
  const weekLabel = formatDateRange(getWeekRange(date), isNarrow ? 0 : MAX_TITLE_LENGTH);
  const isDayView = view === 'day';
  const rotation =
    hasRotatingSlots(timetable.slots) && getWeekRotation(date, timetable.weekAMonday);

  return (
    <TabHeader
      title={isDayView ? t('greeting', { name: displayName }) : weekLabel}
      subtitle={joinDetails(
        isDayView && capitalizeFirstLetter(dayLabel),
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
