import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { PressableScale } from '@/components/ui/pressable-scale';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { capitalizeFirstLetter } from '@/lib/dates/format-date';
import { formatWeekday } from '@/lib/planner/day-labels';
import { SCHOOL_WEEKDAYS } from '@/lib/planner/form-values';

type WeekdayPickerProps = { value: number | null; onChange: (weekday: number) => void };

const SHORT_NAME_LENGTH = 3;
const MAX_FONT_SCALE = 1.3;

/** One of Monday to Saturday, on one line. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View role="radiogroup" style={styles.row}>
        {SCHOOL_WEEKDAYS.map((weekday) => {
          const name = capitalizeFirstLetter(formatWeekday(weekday));
          const isSelected = weekday === value;
          return (
            <PressableScale
              key={weekday}
              role="radio"
              aria-label={name}
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => onChange(weekday)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <AppText
                variant="supportingStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {name.slice(0, SHORT_NAME_LENGTH)}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { padding: SPACING.xs },
    row: { flexDirection: 'row' },
    day: {
      flex: 1,
      minHeight: SIZES.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.tile,
    },
    selectedDay: { backgroundColor: colors.primary },
  }),
);
