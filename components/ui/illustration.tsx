import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import {
  AgendaDrawing,
  ChaptersDrawing,
  LibraryDrawing,
  ParentDrawing,
  PlannerDrawing,
  ProgressDrawing,
  ScanDrawing,
} from '@/components/ui/illustrations/feature-drawings';
import {
  ErrorDrawing,
  ModerationDrawing,
  NoResultsDrawing,
  OfflineDrawing,
  SuccessDrawing,
} from '@/components/ui/illustrations/status-drawings';
import { useTheme } from '@/contexts/theme-context';

const DRAWINGS = {
  planner: PlannerDrawing,
  scan: ScanDrawing,
  agenda: AgendaDrawing,
  chapters: ChaptersDrawing,
  library: LibraryDrawing,
  progress: ProgressDrawing,
  parent: ParentDrawing,
  moderation: ModerationDrawing,
  noResults: NoResultsDrawing,
  offline: OfflineDrawing,
  error: ErrorDrawing,
  success: SuccessDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

const VIEW_BOX = { width: 220, height: 196 };

export function Illustration({
  name,
  width = VIEW_BOX.width,
}: {
  name: IllustrationName;
  width?: number;
}): ReactElement {
  const theme = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Circle cx={110} cy={96} r={92} fill={theme.colors.tint} />
        <Drawing {...theme} />
      </Svg>
    </View>
  );
}
