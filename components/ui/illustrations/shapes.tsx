import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, type RectProps } from 'react-native-svg';

import type { ToneName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

type Position = {
  x: number;
  y: number;
};

/** A sheet of paper. */
export function Paper(rectProps: RectProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Rect rx={14} fill={colors.card} stroke={colors.divider} strokeWidth={1.5} {...rectProps} />
  );
}

/** A pastel block in a tone's colour. */
export function Block({ tone, ...rectProps }: RectProps & { tone: ToneName }): ReactElement {
  const { tones, scheme } = useTheme();
  return (
    <Rect
      rx={7}
      fill={tones[tone].foreground}
      opacity={scheme === 'dark' ? 0.7 : 0.42}
      {...rectProps}
    />
  );
}

/** Grey bars that stand for lines of text, one per width. */
export function TextLines({
  x,
  y,
  widths,
  spacing = 14,
}: Position & { widths: number[]; spacing?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      {widths.map((width, index) => (
        <Rect
          key={index}
          x={x}
          y={y + index * spacing}
          width={width}
          height={6}
          rx={3}
          fill={colors.divider}
        />
      ))}
    </G>
  );
}

export function Stroke({
  path,
  color,
  width = 5,
}: {
  path: string;
  color: string;
  width?: number;
}): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Sparkle({
  x,
  y,
  scale = 1,
  tone = 'ochre',
}: Position & { scale?: number; tone?: ToneName }): ReactElement {
  const { tones } = useTheme();
  return (
    <Path
      d="M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={tones[tone].foreground}
      opacity={0.6}
    />
  );
}

export function CheckDisc({ x, y, scale = 1 }: Position & { scale?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Circle r={22} fill={colors.primary} />
      <Stroke path="M-9 1l6 6 12-14" color={colors.onPrimary} width={4.5} />
    </G>
  );
}

/** The four corners of a camera's viewfinder. */
export function Viewfinder(): ReactElement {
  const { colors } = useTheme();
  return (
    <Stroke
      path="M14 50V30q0-12 12-12h20M174 18h20q12 0 12 12v20M206 138v20q0 12-12 12h-20M46 170H26q-12 0-12-12v-20"
      color={colors.primary}
    />
  );
}
