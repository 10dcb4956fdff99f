import type { Schema } from '@/lib/api/api-request';

type Ranking = Schema<'Ranking'>;

/** `rank` is null for a student who has no points that week, or has left the ranking. */
export type RankingRow = Omit<Schema<'RankingEntry'>, 'rank'> & { rank: number | null };

/** Returns the first `limit` entries, followed by the student's own row unless it is among them. */
export function selectRankingRows(ranking: Ranking, limit = Infinity): RankingRow[] {
  const topRows = ranking.entries.slice(0, limit);
  if (topRows.length === 0 || topRows.some((row) => row.is_self)) return topRows;
  return [
    ...topRows,
    { rank: ranking.own_rank, points: ranking.own_points, display_name: '', is_self: true },
  ];
}
