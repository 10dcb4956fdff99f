import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

/** The tap equivalent of swiping between weeks, and the way back to today. */
export function WeekNavigator({ date, today, onSelectDate }: DateSelection): ReactElement {
  const { t } = useTranslation('planner');
  return (
    <View style={styles.row}>
      <AppText variant="supportingStrong" color="muted" numberOfLines={2} style={styles.label}>
        {formatRelativeWeek(date, today)}
      </AppText>
      {date !== today && (
        <PressableScale
          aria-label={t('actions.today')}
          onPress={() => onSelectDate(today)}
          style={styles.todayButton}
        >
          <Badge label={t('actions.today')} tone="primary" />
        </PressableScale>
      )}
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
