import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableScale } from '@/components/ui/pressable-scale';
import { getSubjectAppearance } from '@/constants/subjects';
import { FONT_FAMILIES, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { formatRoom, formatSlotTimes, formatWeekday, joinDetails } from '@/lib/planner/day-labels';
import type { TimetableSlot } from '@/lib/planner/planner-types';

import { BLOCK_RADIUS, MAX_GRID_FONT_SCALE } from './time-grid';

type SlotBlockProps = {
  slot: TimetableSlot;
  /** `compact` fits a seventh of the screen's width. */
  variant: 'compact' | 'detailed';
  onOpen: (slot: TimetableSlot) => void;
};

/** A class in a `TimeGrid`. */
export function SlotBlock({ slot, variant, onOpen }: SlotBlockProps): ReactElement {
  const { t } = useTranslation('planner');
  const { tones } = useTheme();
  const { label, abbreviation, tone } = getSubjectAppearance(slot.subject);
  const rotation = slot.week_rotation && t('week.rotation', { rotation: slot.week_rotation });
  const details = joinDetails(formatSlotTimes(slot), slot.room && formatRoom(slot.room));
  const textProps = { color: tone, numberOfLines: 1, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE };

  return (
    <PressableScale
      aria-label={joinDetails(label, formatWeekday(slot.weekday), details, rotation)}
      onPress={() => onOpen(slot)}
      style={[styles.block, styles[variant], { backgroundColor: tones[tone].surface }]}
    >
      {variant === 'compact' ? (
        <AppText variant="tab" ellipsizeMode="clip" style={styles.abbreviation} {...textProps}>
          {abbreviation}
        </AppText>
      ) : (
        <>
          <AppText variant="bodyStrong" {...textProps}>
            {joinDetails(slot.week_rotation, label)}
          </AppText>
          <AppText variant="supporting" {...textProps}>
            {details}
          </AppText>
        </>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, overflow: 'hidden' },
  compact: { paddingLeft: SPACING.xs, paddingTop: SPACING.xs, borderRadius: BLOCK_RADIUS },
  detailed: {
    marginHorizontal: 1,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderRadius: RADII.tile,
  },
  abbreviation: { fontFamily: FONT_FAMILIES.extraBold },
});
