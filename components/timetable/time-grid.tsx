import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';
import { MINUTES_PER_HOUR, toMinutes, type WallClockTime } from '@/lib/dates/wall-clock-time';
import { layOutOverlaps, listGridHours, type MinuteRange } from '@/lib/planner/overlap-layout';

type GridBlock = MinuteRange & { key: string; content: ReactNode };

export type GridColumn = {
  key: string;
  header?: ReactNode;
  widthRatio?: number;
  /** Set on today's column, which is tinted and has a line at that time. */
  currentTime?: WallClockTime;
  blocks: GridBlock[];
};

type TimeGridProps = { columns: GridColumn[]; hourHeight: number };

export const BLOCK_RADIUS = 9;
/** A block's height stands for its duration, so its text cannot grow much. */
export const MAX_GRID_FONT_SCALE = 1.15;

const HEADER_HEIGHT = 78;
const MIN_BLOCK_HEIGHT = 20;

/** Columns of blocks on an axis of hours. Blocks that overlap sit side by side. */
export function TimeGrid({ columns, hourHeight }: TimeGridProps): ReactElement {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const hours = listGridHours(columns.flatMap((column) => column.blocks));
  const bodyHeight = hours.length * hourHeight;
  const headerHeight = columns.some((column) => column.header) ? HEADER_HEIGHT : 0;
  const getOffset = (minutes: number): number =>
    (minutes / MINUTES_PER_HOUR - (hours[0] ?? 0)) * hourHeight;

  function renderBlocks(blocks: GridBlock[]): ReactElement[] {
    return layOutOverlaps(blocks).map(({ block, columnIndex, columnCount }) => {
      const top = getOffset(block.start);
      const height = Math.max(MIN_BLOCK_HEIGHT, getOffset(block.end) - top);
      const left = `${(100 * columnIndex) / columnCount}%` as const;
      const width = `${100 / columnCount}%` as const;
      return (
        <View key={block.key} style={[styles.block, { top, height, left, width }]}>
          {block.content}
        </View>
      );
    });
  }

  function renderTimeLine(time: WallClockTime): ReactElement | null {
    const top = getOffset(toMinutes(time));
    return top >= 0 && top <= bodyHeight ? <View style={[styles.timeLine, { top }]} /> : null;
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.hours, { top: headerHeight }]}>
        {hours.map((hour) => (
          <View key={hour} style={[styles.hour, { height: hourHeight }]}>
            <AppText variant="tab" color="muted" align="right" style={styles.hourLabel}>
              {t('week.hour', { hour })}
            </AppText>
            <View style={styles.hourLine} />
          </View>
        ))}
      </View>
      {columns.map(({ key, header, widthRatio = 1, currentTime, blocks }) => (
        <View key={key} style={[{ flex: widthRatio }, currentTime ? styles.today : null]}>
          <View style={{ height: headerHeight }}>{header}</View>
          <View style={{ height: bodyHeight }}>
            {renderBlocks(blocks)}
            {currentTime ? renderTimeLine(currentTime) : null}
          </View>
        </View>
      ))}
    </View>
  );
}

const AXIS_WIDTH = 30;

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', paddingLeft: AXIS_WIDTH },
    hours: { position: 'absolute', left: 0, right: 0 },
    hour: { flexDirection: 'row' },
    hourLabel: { width: AXIS_WIDTH, marginTop: -7, paddingRight: SPACING.xs },
    hourLine: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.tint },
    today: { borderRadius: RADII.tile, backgroundColor: colors.tint },
    block: { position: 'absolute', padding: 1 },
    timeLine: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: 2,
      borderRadius: RADII.pill,
      backgroundColor: tones.danger.foreground,
      pointerEvents: 'none',
    },
  }),
);
