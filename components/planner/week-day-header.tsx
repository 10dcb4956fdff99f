import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_GRID_FONT_SCALE } from '@/components/timetable/time-grid';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { formatDate } from '@/lib/dates/format-date';
import { describeDay } from '@/lib/planner/day-labels';
import type { DayAgenda } from '@/lib/planner/week-agenda';

type WeekDayHeaderProps = { day: DayAgenda; onPress: () => void };

/** The top of a column of the week grid: the date, and how much is due. A flag means a test. */
export function WeekDayHeader({ day, onPress }: WeekDayHeaderProps): ReactElement {
  const styles = useStyles();
  const hasTest = day.items.some(({ type }) => type === 'test');
  const color = hasTest ? 'danger' : 'muted';

  return (
    <PressableScale aria-label={describeDay(day)} onPress={onPress} style={styles.header}>
      <AppText variant="supporting" color="muted" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {formatDate(day.date, 'EEE').replace('.', '')}
      </AppText>
      <AppText variant="button" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {formatDate(day.date, 'd')}
      </AppText>
      {day.items.length > 0 && (
        <View style={[styles.count, hasTest && styles.testCount]}>
          <Icon name={hasTest ? 'flag' : 'checkbox-outline'} size={12} color={color} />
          <AppText variant="tab" color={color}>
            {day.items.length}
          </AppText>
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    header: { flex: 1, alignItems: 'center', paddingTop: SPACING.xs },
    count: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      marginTop: 2,
      paddingHorizontal: 6,
      paddingVertical: 4,
      borderRadius: RADII.pill,
      backgroundColor: colors.card,
    },
    testCount: { backgroundColor: tones.danger.surface },
  }),
);
