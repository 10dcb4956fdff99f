import { selectRankingRows } from './ranking-rows';

function createRanking(names: string[], own_rank: number | null) {
  const entries = names.map((display_name, index) => ({
    rank: index + 1,
    display_name,
    points: 100 - index,
    is_self: index + 1 === own_rank,
  }));
  return { week_start: '2027-01-11', grade: '4e' as const, entries, own_rank, own_points: 12 };
}

test('a student among the top entries is listed once', () => {
  const rows = selectRankingRows(createRanking(['Comète', 'Plume', 'Pixel', 'Lune'], 2), 3);

  expect(rows.map((row) => row.display_name)).toEqual(['Comète', 'Plume', 'Pixel']);
});

test('a student below the top entries follows them, with their own rank', () => {
  const rows = selectRankingRows(createRanking(['Comète', 'Pixel'], 73));

  expect(rows).toHaveLength(3);
  expect(rows[2]).toMatchObject({ is_self: true, rank: 73, points: 12 });
});

test('an unranked student keeps their points, without a rank', () => {
  expect(selectRankingRows(createRanking(['Comète'], null))[1]).toMatchObject({
    rank: null,
    points: 12,
  });
});

test('a ranking without entries has no rows', () => {
  expect(selectRankingRows(createRanking([], null))).toEqual([]);
});
