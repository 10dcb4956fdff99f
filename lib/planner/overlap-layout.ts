import { MINUTES_PER_HOUR, toMinutes } from '@/lib/dates/wall-clock-time';

import type { TimetableSlot } from './planner-types';
import type { ScheduledSession } from './scheduled-sessions';

/** Minutes since midnight. `end` is excluded, so two ranges that only touch do not overlap. */
export type MinuteRange = { start: number; end: number };

type ColumnPlacement<Block> = { block: Block; columnIndex: number; columnCount: number };

const DEFAULT_FIRST_HOUR = 8;
const DEFAULT_END_HOUR = 17;
const HOURS_PER_DAY = 24;

export function getSlotRange(slot: TimetableSlot): MinuteRange {
  return { start: toMinutes(slot.start_time), end: toMinutes(slot.end_time) };
}

export function getSessionRange({ time, session }: ScheduledSession): MinuteRange {
  return { start: toMinutes(time), end: toMinutes(time) + session.duration_min };
}

/** Lists the hours of a school day, extended to hold every range. */
export function listGridHours(ranges: readonly MinuteRange[]): number[] {
  const startHours = ranges.map(({ start }) => Math.floor(start / MINUTES_PER_HOUR));
  const endHours = ranges.map(({ end }) => Math.ceil(end / MINUTES_PER_HOUR));
  const firstHour = Math.min(DEFAULT_FIRST_HOUR, ...startHours);
  const endHour = Math.min(HOURS_PER_DAY, Math.max(DEFAULT_END_HOUR, ...endHours));
  return Array.from({ length: endHour - firstHour }, (_, index) => firstHour + index);
}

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
