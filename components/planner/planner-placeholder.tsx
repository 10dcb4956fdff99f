import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LoadFallback } from '@/components/sync/load-fallback';
import { EmptyState } from '@/components/ui/empty-state';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup, SkeletonList } from '@/components/ui/skeleton';
import { RADII, SPACING } from '@/constants/theme';

type PlannerPlaceholderProps = {
  isLoaded: boolean;
  error: Error | null;
  onRefresh: () => Promise<unknown>;
  onScan: () => void;
  onAddByHand: () => void;
};

const CLASS_SKELETON_KEYS = ['first', 'second', 'third'];

function PlannerSkeleton(): ReactElement {
  return (
    <>
      <SkeletonGroup>
        <Skeleton height={160} radius={RADII.hero} />
        <View style={styles.classes}>
          {CLASS_SKELETON_KEYS.map((key) => (
            <Skeleton key={key} height={82} radius={RADII.card} style={styles.classCard} />
          ))}
        </View>
      </SkeletonGroup>
      <SkeletonList rowCount={3} />
    </>
  );
}

/** What the Planner shows while it is loading, could not load, or holds nothing yet. */
export function PlannerPlaceholder({
  isLoaded,
  error,
  onRefresh,
  onScan,
  onAddByHand,
}: PlannerPlaceholderProps): ReactElement {
  const { t } = useTranslation('planner');
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    >
      {isLoaded ? (
        <EmptyState
          illustration="scan"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('actions.scan'), icon: 'camera', onPress: onScan }}
          secondaryAction={{ label: t('actions.addByHand'), onPress: onAddByHand }}
        />
      ) : (
        <LoadFallback source={{ error, refetch: onRefresh }} skeleton={<PlannerSkeleton />} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  classes: { flexDirection: 'row', gap: SPACING.sm },
  classCard: { flex: 1 },
});
