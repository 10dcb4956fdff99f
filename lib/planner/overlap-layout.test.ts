import fc from 'fast-check';

import { doRangesOverlap, layOutOverlaps, listGridHours } from './overlap-layout';

function formatColumns(...ranges: [number, number][]): string[] {
  return layOutOverlaps(ranges.map(([start, end]) => ({ start, end }))).map(
    ({ columnIndex, columnCount }) => `${columnIndex + 1}/${columnCount}`,
  );
}

test('consecutive blocks take the full width', () => {
  expect(formatColumns([480, 540], [540, 600])).toEqual(['1/1', '1/1']);
});

test('overlapping blocks sit side by side', () => {
  expect(formatColumns([480, 540], [480, 540], [500, 560])).toEqual(['1/3', '2/3', '3/3']);
});

test('two short blocks share one column beside a long one', () => {
  expect(formatColumns([480, 600], [480, 540], [540, 600])).toEqual(['1/2', '2/2', '2/2']);
});

test('no block ever covers another', () => {
  const block = fc
    .tuple(fc.integer({ min: 0, max: 40 }), fc.integer({ min: 1, max: 10 }))
    .map(([start, length]) => ({ start, end: start + length }));
  fc.assert(
    fc.property(fc.array(block), (blocks) => {
      const placements = layOutOverlaps(blocks);
      const hasCollision = placements.some((first, index) =>
        placements
          .slice(index + 1)
          .filter((second) => doRangesOverlap(first.block, second.block))
          .some(
            (second) =>
              first.columnIndex === second.columnIndex || first.columnCount !== second.columnCount,
          ),
      );
      return placements.length === blocks.length && !hasCollision;
    }),
    { seed: 1 },
  );
});

test('the grid grows to hold an early class and a session that crosses midnight', () => {
  const hours = listGridHours([
    { start: 450, end: 510 },
    { start: 1425, end: 1455 },
  ]);

  expect([hours[0], hours.at(-1)]).toEqual([7, 23]);
});
