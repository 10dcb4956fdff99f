import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge, SubjectBadge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { RADII, SPACING } from '@/constants/theme';
import type { SheetSummary } from '@/lib/library/sheet-draft';

const SKELETON_CARD_COUNT = 3;

type SheetCardProps = {
  sheet: Pick<SheetSummary, 'title' | 'subject' | 'grade' | 'excerpt'>;
  /** The start of the last line, such as the author. */
  caption: string;
  badge?: ReactNode;
  /** The end of the last line. */
  counters?: ReactNode;
  children?: ReactNode;
  onPress: () => void;
};

export function SheetCard({
  sheet,
  caption,
  badge,
  counters,
  children,
  onPress,
}: SheetCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={[styles.row, styles.badges]}>
        {sheet.subject !== '' && <SubjectBadge subject={sheet.subject} />}
        <Badge label={sheet.grade} />
        {badge}
      </View>
      <AppText variant="button" numberOfLines={2}>
        {sheet.title}
      </AppText>
      {sheet.excerpt !== '' && (
        <AppText variant="supporting" color="muted" numberOfLines={2}>
          {sheet.excerpt}
        </AppText>
      )}
      {children}
      <View style={styles.row}>
        <AppText variant="supportingStrong" color="muted" numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
        {counters}
      </View>
    </Card>
  );
}

export function SheetCounters({ sheet }: { sheet: SheetSummary }): ReactElement {
  const { t } = useTranslation('library');
  const label = `${t('likeCount', { count: sheet.likes })}, ${t('commentCount', { count: sheet.comment_count })}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <Icon
        name={sheet.liked ? 'heart' : 'heart-outline'}
        size={17}
        color={sheet.liked ? 'rose' : 'muted'}
      />
      <AppText variant="supporting" color="muted" style={styles.likeCount}>
        {sheet.likes}
      </AppText>
      <Icon name="chatbubble-outline" size={16} color="muted" />
      <AppText variant="supporting" color="muted">
        {sheet.comment_count}
      </AppText>
    </View>
  );
}

export function SheetCardsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.skeletonCard}>
          <Skeleton width={110} height={22} radius={RADII.pill} />
          <Skeleton width="75%" height={18} />
          <Skeleton height={12} />
          <Skeleton width="45%" height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 14 },
  skeletonCard: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  badges: { flexWrap: 'wrap' },
  caption: { flex: 1 },
  likeCount: { marginRight: SPACING.sm },
});
