/** Minutes since midnight. `end` is excluded, so two ranges that only touch do not overlap. */
export type MinuteRange = { start: number; end: number };

export type ColumnPlacement<Block> = { block: Block; columnIndex: number; columnCount: number };

export function doRangesOverlap(first: MinuteRange, second: MinuteRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/**
 * Places overlapping blocks side by side. Blocks that are linked by overlaps share one
 * `columnCount`, the smallest that fits them.
 */
export function layOutOverlaps<Block extends MinuteRange>(
  blocks: readonly Block[],
): ColumnPlacement<Block>[] {
  return groupOverlaps(blocks).flatMap((group) => {
    const columnEnds: number[] = [];
    const placements = group.map((block) => {
      const freeIndex = columnEnds.findIndex((end) => end <= block.start);
      const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
      columnEnds[columnIndex] = block.end;
      return { block, columnIndex };
    });
    return placements.map((placement) => ({ ...placement, columnCount: columnEnds.length }));
  });
}

function groupOverlaps<Block extends MinuteRange>(blocks: readonly Block[]): Block[][] {
  const groups: Block[][] = [];
  let groupEnd = -Infinity;
  for (const block of [...blocks].sort((first, second) => first.start - second.start)) {
    if (block.start >= groupEnd) groups.push([]);
    groups.at(-1)?.push(block);
    groupEnd = Math.max(groupEnd, block.end);
  }
  return groups;
}
