import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type TextVariant, type Theme, type ToneName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export type ForegroundColor = 'text' | 'muted' | 'onPrimary' | ToneName;

type AppTextProps = {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
} & TextProps;

/** Large variants grow less, so that one word still fits a 320-point screen at 200% text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  hero: 1.6,
  tab: 1.1,
};
const DEFAULT_MAX_FONT_SCALE = 2;

export function resolveForegroundColor(theme: Theme, color: ForegroundColor): string {
  if (color === 'text' || color === 'muted' || color === 'onPrimary') return theme.colors[color];
  return theme.tones[color].foreground;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: resolveForegroundColor(theme, color), textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
