import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import {
  Block,
  CheckDisc,
  Paper,
  Sparkle,
  Stroke,
  TextLines,
} from '@/components/ui/illustrations/shapes';
import type { Theme } from '@/constants/theme';

function TiltedPage(): ReactElement {
  return (
    <G transform="rotate(-6 100 94)">
      <Paper x={52} y={32} width={100} height={126} />
      <Block x={66} y={48} width={42} height={11} rx={5.5} tone="blue" />
      <TextLines x={66} y={74} widths={[72, 60, 72, 44, 56]} />
    </G>
  );
}

export function ModerationDrawing({ colors }: Theme): ReactElement {
  return (
    <G>
      <TiltedPage />
      <Path d="M152 88q16 11 34 12 2 50-34 68-36-18-34-68 18-1 34-12z" fill={colors.primary} />
      <Stroke path="M139 127l10 10 17-20" color={colors.onPrimary} />
      <Sparkle x={182} y={50} />
    </G>
  );
}

export function NoResultsDrawing({ colors }: Theme): ReactElement {
  return (
    <G>
      <TiltedPage />
      <Stroke path="M164 140l24 24" color={colors.primary} width={11} />
      <Circle cx={142} cy={118} r={31} fill={colors.card} stroke={colors.primary} strokeWidth={7} />
      <Stroke path="M133 109l18 18m0-18l-18 18" color={colors.muted} width={4.5} />
    </G>
  );
}

export function OfflineDrawing({ colors, tones }: Theme): ReactElement {
  return (
    <G>
      <Path
        d="M62 138a30 30 0 0 1-3-60 44 44 0 0 1 85-10 35 35 0 0 1 14 70z"
        fill={colors.card}
        stroke={colors.divider}
        strokeWidth={1.5}
      />
      <Stroke
        path="M82 96q26-22 52 0M93 108q15-12 30 0M108 120v.1"
        color={colors.inputBorder}
        width={6}
      />
      <Circle cx={166} cy={136} r={22} fill={tones.warning.foreground} />
      <Stroke path="M158 128l16 16m0-16l-16 16" color={tones.warning.surface} width={4.5} />
    </G>
  );
}

export function ErrorDrawing({ tones }: Theme): ReactElement {
  return (
    <G>
      <TiltedPage />
      <Path
        d="M150 94c10-2 10 12 19 15s20 6 16 17-11 9-13 19-9 18-19 13-10-6-20-7-15-11-9-19 7-11 9-19 7-17 17-19z"
        fill={tones.danger.foreground}
      />
      <Circle cx={186} cy={96} r={5} fill={tones.danger.foreground} />
      <Circle cx={184} cy={158} r={3.5} fill={tones.danger.foreground} />
      <Stroke path="M153 115v15m0 11v.1" color={tones.danger.surface} width={6} />
    </G>
  );
}

export function SuccessDrawing({ colors }: Theme): ReactElement {
  return (
    <G>
      <Circle
        cx={110}
        cy={96}
        r={60}
        fill={colors.card}
        stroke={colors.divider}
        strokeWidth={1.5}
      />
      <CheckDisc x={110} y={96} scale={2.1} />
      <Block
        x={28}
        y={52}
        width={20}
        height={9}
        rx={4.5}
        tone="rose"
        transform="rotate(35 38 56)"
      />
      <Block
        x={172}
        y={132}
        width={20}
        height={9}
        rx={4.5}
        tone="blue"
        transform="rotate(30 182 136)"
      />
      <Block
        x={64}
        y={166}
        width={18}
        height={9}
        rx={4.5}
        tone="clay"
        transform="rotate(-50 73 170)"
      />
      <Sparkle x={182} y={38} scale={1.5} />
      <Sparkle x={28} y={126} tone="violet" />
      <Sparkle x={84} y={18} scale={0.7} tone="teal" />
    </G>
  );
}
