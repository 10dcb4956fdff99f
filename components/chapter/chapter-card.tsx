import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { getSubjectAppearance } from '@/constants/subjects';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { formatChapterCaption } from '@/lib/chapter/chapter-labels';
import type { ChapterOverview } from '@/lib/chapter/chapter-overview';
import type { CalendarDate } from '@/lib/dates/calendar-date';

type ChapterCardProps = {
  overview: ChapterOverview;
  today: CalendarDate;
  onPress: () => void;
};

const SKELETON_HEIGHT = 148;

export function ChapterCard({ overview, today, onPress }: ChapterCardProps): ReactElement {
  const { t } = useTranslation('chapter');
  const { tones } = useTheme();
  const { chapter, mastery } = overview;
  const { label, tone, icon } = getSubjectAppearance(chapter.subject);
  const caption = formatChapterCaption(overview, today);

  return (
    <Card
      aria-label={[chapter.title, label, caption].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.band, { backgroundColor: tones[tone].surface }]}>
        <Icon name={icon} size={17} color={tone} />
        <AppText variant="supportingStrong" color={tone} numberOfLines={1} style={styles.subject}>
          {label}
        </AppText>
      </View>
      <View style={styles.body}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {chapter.title}
        </AppText>
        <ProgressBar value={mastery} tone={tone} label={t('mastery')} />
        <AppText variant="supporting" color="muted">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

/** Two rows of two cards, in the shape of the chapter list and of a chapter's tiles. */
export function CardGridSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {[0, 1].map((rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          <Skeleton height={SKELETON_HEIGHT} radius={RADII.card} style={styles.card} />
          <Skeleton height={SKELETON_HEIGHT} radius={RADII.card} style={styles.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 11,
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
  },
  subject: { flex: 1 },
  body: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  title: { flexGrow: 1, minHeight: 42 },
  skeletonRow: { flexDirection: 'row', gap: SPACING.md },
});
