import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import {
  Block,
  CheckDisc,
  Paper,
  Sparkle,
  Stroke,
  TextLines,
  Viewfinder,
} from '@/components/ui/illustrations/shapes';
import type { Theme } from '@/constants/theme';

export function ScanDrawing(): ReactElement {
  return (
    <G>
      <G transform="rotate(-6 110 94)">
        <Paper x={30} y={36} width={160} height={116} />
        <Block x={41} y={47} width={31} height={60} tone="blue" />
        <Block x={41} y={112} width={31} height={29} tone="violet" />
        <Block x={77} y={47} width={31} height={28} tone="rose" />
        <Block x={77} y={80} width={31} height={61} tone="teal" />
        <Block x={113} y={47} width={31} height={28} tone="green" />
        <Block x={113} y={80} width={31} height={27} tone="clay" />
        <Block x={113} y={112} width={31} height={29} tone="blue" />
        <Block x={149} y={47} width={31} height={60} tone="ochre" />
        <Block x={149} y={112} width={31} height={29} tone="rose" />
      </G>
      <Viewfinder />
    </G>
  );
}

export function AgendaDrawing({ colors, tones }: Theme): ReactElement {
  return (
    <G>
      <G transform="rotate(5 110 94)">
        <Paper x={52} y={24} width={116} height={142} />
        <Rect x={84} y={39} width={52} height={9} rx={4.5} fill={colors.primary} />
        <Stroke
          path="M60 78h100M60 102h100M60 126h100M60 150h100"
          color={colors.divider}
          width={1.2}
        />
        <Block x={63} y={64} width={20} height={10} rx={5} tone="blue" />
        <Block x={63} y={88} width={20} height={10} rx={5} tone="rose" />
        <Block x={63} y={112} width={20} height={10} rx={5} tone="green" />
        <Stroke
          path="M91 72q4-10 7 0t7-1 7 0 7-1m7 2q4-10 7 0t7-1 8 0M91 96q3-9 7 0t7-1 8 0m7 1q4-10 7 0t8-1M91 120q4-10 7 0t7-1m7 1q4-9 7 0t7-1 7 0 7-1 7 0"
          color={tones.blue.foreground}
          width={2}
        />
      </G>
      <Viewfinder />
    </G>
  );
}

export function PlannerDrawing({ colors }: Theme): ReactElement {
  return (
    <G>
      <G transform="rotate(-4 110 96)">
        <Paper x={42} y={38} width={136} height={120} />
        <Path d="M42 52q0-14 14-14h108q14 0 14 14v16H42z" fill={colors.primary} />
        <Stroke path="M74 30v18M146 30v18" color={colors.text} width={7} />
        <Block x={55} y={80} width={32} height={28} tone="blue" />
        <Block x={94} y={80} width={32} height={28} tone="rose" />
        <Block x={133} y={80} width={32} height={28} tone="ochre" />
        <Block x={55} y={116} width={32} height={28} tone="green" />
        <Block x={94} y={116} width={32} height={28} tone="violet" />
      </G>
      <CheckDisc x={168} y={144} />
      <Sparkle x={24} y={52} />
    </G>
  );
}

export function ChaptersDrawing({ colors, tones }: Theme): ReactElement {
  return (
    <G>
      <Block
        x={48}
        y={40}
        width={92}
        height={118}
        rx={14}
        tone="rose"
        transform="rotate(-16 94 99)"
      />
      <Block
        x={82}
        y={40}
        width={92}
        height={118}
        rx={14}
        tone="blue"
        transform="rotate(14 128 99)"
      />
      <Paper x={62} y={32} width={96} height={126} />
      <Circle cx={110} cy={76} r={26} fill={colors.tint} />
      <Stroke path="M101 69q1-9 10-9t9 8q0 5-10 10v4M110 91v.1" color={tones.primary.foreground} />
      <TextLines x={80} y={118} widths={[60, 40]} />
      <Sparkle x={190} y={34} scale={1.2} />
      <Sparkle x={28} y={148} scale={0.8} tone="violet" />
    </G>
  );
}

export function LibraryDrawing({ colors, tones }: Theme): ReactElement {
  return (
    <G>
      <Block x={38} y={62} width={26} height={90} tone="blue" />
      <Block x={68} y={44} width={26} height={108} tone="clay" />
      <Stroke
        path="M46 78h10M46 136h10M76 60h10M76 70h10M76 136h10"
        color={colors.card}
        width={4}
      />
      <G transform="rotate(7 142 100)">
        <Paper x={102} y={42} width={80} height={106} />
        <Block x={114} y={56} width={34} height={11} rx={5.5} tone="green" />
        <TextLines x={114} y={80} widths={[56, 48, 56, 32]} />
      </G>
      <Stroke path="M28 156h164" color={colors.primary} width={6} />
      <Path
        d="M186 62c-26-16-18-36-5-32q4 2 5 6 1-4 5-6c13-4 21 16-5 32z"
        fill={tones.rose.foreground}
        opacity={0.8}
      />
    </G>
  );
}

export function ProgressDrawing({ colors }: Theme): ReactElement {
  return (
    <G>
      <Paper x={38} y={40} width={144} height={118} />
      <Block x={54} y={118} width={22} height={26} tone="rose" />
      <Block x={84} y={102} width={22} height={42} tone="ochre" />
      <Block x={114} y={108} width={22} height={36} tone="blue" />
      <Rect x={144} y={84} width={22} height={60} rx={7} fill={colors.primary} />
      <Stroke path="M58 98l34-22 26 10 38-28m-15-1h16v16" color={colors.primary} width={4} />
      <Sparkle x={192} y={30} scale={1.4} />
      <Sparkle x={22} y={128} scale={0.8} tone="teal" />
    </G>
  );
}

export function ParentDrawing({ colors, tones }: Theme): ReactElement {
  return (
    <G>
      <Circle cx={84} cy={62} r={22} fill={colors.primary} />
      <Path d="M44 148v-18q0-38 40-38t40 38v18z" fill={colors.primary} />
      <Circle cx={142} cy={84} r={17} fill={tones.clay.foreground} opacity={0.7} />
      <Path
        d="M128 148v-18q0-12-3-19 7-4 17-4 30 0 30 29v12z"
        fill={tones.clay.foreground}
        opacity={0.7}
      />
      <Paper x={34} y={134} width={152} height={38} />
      <TextLines x={72} y={150} widths={[100]} />
      <Block x={72} y={150} width={70} height={6} rx={3} tone="blue" opacity={1} />
      <CheckDisc x={53} y={153} scale={0.5} />
      <Sparkle x={176} y={44} scale={1.2} />
    </G>
  );
}
