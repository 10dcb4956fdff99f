import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadFallback } from '@/components/sync/load-fallback';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { SIZES, SPACING } from '@/constants/theme';
import type { CollectionResult } from '@/hooks/sync/use-collection';
import type { Schema } from '@/lib/api/api-request';
import { selectRankingRows } from '@/lib/progress/ranking-rows';

import { RankingRowView } from './ranking-row-view';

type RankingCardProps = {
  ranking: CollectionResult<Schema<'Ranking'>>;
  /** How many of the top entries to show. The default is all of them. */
  limit?: number;
  isPastWeek?: boolean;
};

const SKELETON = (
  <SkeletonGroup style={{ gap: SPACING.xs }}>
    <Skeleton height={SIZES.touchTarget} />
    <Skeleton height={SIZES.touchTarget} />
    <Skeleton height={SIZES.touchTarget} />
  </SkeletonGroup>
);

function RankingContent({ ranking, limit, isPastWeek }: RankingCardProps): ReactElement {
  const { t } = useTranslation('progress');
  if (!ranking.data) return <LoadFallback compact source={ranking} skeleton={SKELETON} />;
  const rows = selectRankingRows(ranking.data, limit);
  if (rows.length === 0) {
    return (
      <EmptyState
        compact
        illustration="noResults"
        title={t(isPastWeek ? 'ranking.pastEmptyTitle' : 'ranking.emptyTitle')}
        message={t(isPastWeek ? 'ranking.pastEmptyMessage' : 'ranking.emptyMessage')}
      />
    );
  }
  // Entries have no id, and neither a nickname nor a rank is unique.
  return (
    <>
      {rows.map((row, index) => (
        <RankingRowView key={index} row={row} />
      ))}
    </>
  );
}

export function RankingCard(cardProps: RankingCardProps): ReactElement {
  const hasRows = Boolean(cardProps.ranking.data?.entries.length);
  return (
    <Card role={hasRows ? 'list' : undefined} style={hasRows && styles.list}>
      <RankingContent {...cardProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.sm },
});
