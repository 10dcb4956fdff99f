import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { SPACING } from '@/constants/theme';
import { formatWeekday } from '@/lib/planner/day-labels';
import { getSlotRange } from '@/lib/planner/overlap-layout';
import type { TimetableSlot } from '@/lib/planner/planner-types';
import { listSlotsOnWeekday } from '@/lib/planner/timetable';

import { SlotBlock } from './slot-block';
import { TimeGrid } from './time-grid';

type WeekdayScheduleProps = {
  slots: readonly TimetableSlot[];
  weekday: number;
  onOpenSlot: (slot: TimetableSlot) => void;
};

const HOUR_HEIGHT = 64;

/** One weekday of the timetable, with its A and B classes side by side. */
export function WeekdaySchedule({
  slots,
  weekday,
  onOpenSlot,
}: WeekdayScheduleProps): ReactElement {
  const { t } = useTranslation('timetable');
  const blocks = listSlotsOnWeekday(slots, weekday).map((slot) => ({
    key: slot.id,
    ...getSlotRange(slot),
    content: <SlotBlock slot={slot} variant="detailed" onOpen={onOpenSlot} />,
  }));

  if (blocks.length === 0) {
    return (
      <EmptyState
        illustration="planner"
        title={t('emptyDay.title', { weekday: formatWeekday(weekday) })}
        message={t('emptyDay.message')}
      />
    );
  }
  return (
    <View style={styles.grid}>
      <TimeGrid columns={[{ key: String(weekday), blocks }]} hourHeight={HOUR_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginTop: SPACING.sm, marginLeft: -SPACING.sm },
});
