import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { SIZES } from '@/constants/theme';
import { addDays, DAYS_PER_WEEK, type CalendarDate } from '@/lib/dates/calendar-date';
import { formatRelativeWeek } from '@/lib/planner/day-labels';

export type DateSelection = {
  date: CalendarDate;
  today: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
};

/** The narrowest screen, in points at normal text size, on which both labels fit in the row. */
const MIN_TWO_LABEL_WIDTH = 320;

function TodayButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('planner');
  const { width, fontScale } = useWindowDimensions();
  const label = t('actions.today');
  if (width / fontScale < MIN_TWO_LABEL_WIDTH) {
    return (
      <IconButton
        variant="plain"
        color="primary"
        icon="today-outline"
        label={label}
        onPress={onPress}
      />
    );
  }
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.todayButton}>
      <Badge label={label} tone="primary" />
    </PressableScale>
  );
}

/** The tap equivalent of swiping between weeks, and the way back to today. */
export function WeekNavigator({ date, today, onSelectDate }: DateSelection): ReactElement {
  const { t } = useTranslation('planner');
  return (
    <View style={styles.row}>
      <AppText variant="supportingStrong" color="muted" numberOfLines={2} style={styles.label}>
        {formatRelativeWeek(date, today)}
      </AppText>
      {date !== today && <TodayButton onPress={() => onSelectDate(today)} />}
      <IconButton
        variant="plain"
        color="muted"
        icon="chevron-back"
        label={t('actions.previousWeek')}
        onPress={() => onSelectDate(addDays(date, -DAYS_PER_WEEK))}
      />
      <IconButton
        variant="plain"
        color="muted"
        icon="chevron-forward"
        label={t('actions.nextWeek')}
        onPress={() => onSelectDate(addDays(date, DAYS_PER_WEEK))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  todayButton: { minHeight: SIZES.touchTarget, maxWidth: '40%', justifyContent: 'center' },
});
