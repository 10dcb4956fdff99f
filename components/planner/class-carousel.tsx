import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { CardRow } from '@/components/ui/list-row';
import { getSubjectAppearance } from '@/constants/subjects';
import { SIZES, SPACING } from '@/constants/theme';
import { formatRoom, formatSlotTimes, joinDetails } from '@/lib/planner/day-labels';
import type { TimetableSlot } from '@/lib/planner/planner-types';
import type { DayAgenda } from '@/lib/planner/week-agenda';

type ClassCarouselProps = {
  day: DayAgenda;
  hasTimetable: boolean;
  onOpenSlot: (slot: TimetableSlot) => void;
  onScan: () => void;
};

function ClassCard({ slot, onPress }: { slot: TimetableSlot; onPress: () => void }): ReactElement {
  const { t } = useTranslation('planner');
  const { label, tone } = getSubjectAppearance(slot.subject);
  const details = joinDetails(
    slot.room && formatRoom(slot.room),
    slot.week_rotation && t('week.shortRotation', { rotation: slot.week_rotation }),
  );

  return (
    <Card
      tone={tone}
      aria-label={joinDetails(label, formatSlotTimes(slot), details)}
      onPress={onPress}
      style={styles.card}
    >
      <AppText variant="supporting" color={tone}>
        {formatSlotTimes(slot)}
      </AppText>
      <AppText variant="bodyStrong" color={tone} numberOfLines={1}>
        {label}
      </AppText>
      {details !== '' && (
        <AppText variant="supporting" color={tone} numberOfLines={1}>
          {details}
        </AppText>
      )}
    </Card>
  );
}

/** The classes of one day, or the reason why it has none. */
export function ClassCarousel({
  day,
  hasTimetable,
  onOpenSlot,
  onScan,
}: ClassCarouselProps): ReactElement {
  const { t } = useTranslation(['planner', 'timetable']);

  if (day.holiday) {
    const title = day.holiday.name || t('timetable:holidays.title');
    return <CardRow icon="sunny" tone="ochre" title={title} subtitle={t('empty.holiday')} />;
  }
  if (!hasTimetable) {
    const subtitle = t('empty.noTimetable');
    return <CardRow icon="camera" title={t('empty.title')} subtitle={subtitle} onPress={onScan} />;
  }
  if (day.slots.length === 0) return <CardRow icon="cafe" title={t('empty.noClass')} />;

  return (
    <ScrollView
      key={day.date}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {day.slots.map((slot) => (
        <ClassCard key={slot.id} slot={slot} onPress={() => onOpenSlot(slot)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SIZES.gutter },
  content: { gap: SPACING.sm, paddingHorizontal: SIZES.gutter },
  card: { minWidth: 128, maxWidth: 240, gap: 1, padding: SPACING.md },
});
