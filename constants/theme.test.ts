import { THEMES, type Theme } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

type ColorPair = [name: string, foreground: string, background: string];

/** Relative luminance of a `#RRGGBB` colour, as defined by WCAG 2. */
function computeLuminance(color: string): number {
  const readChannel = (offset: number): number => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function computeContrast(foreground: string, background: string): number {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones }: Theme): ColorPair[] {
  const basePairs = (['text', 'muted', 'primary'] as const).flatMap((foreground) =>
    (['background', 'card', 'tint'] as const).map((background): ColorPair => [
      `${foreground} on ${background}`,
      colors[foreground],
      colors[background],
    ]),
  );
  const tonePairs = Object.entries(tones).flatMap(([name, tone]): ColorPair[] => [
    [`${name} on its surface`, tone.foreground, tone.surface],
    [`${name} on card`, tone.foreground, colors.card],
    [`${name} on background`, tone.foreground, colors.background],
    [`text on the ${name} surface`, colors.text, tone.surface],
    [`muted on the ${name} surface`, colors.muted, tone.surface],
  ]);
  return [
    ...basePairs,
    ...tonePairs,
    ['onPrimary on primary', colors.onPrimary, colors.primary],
    ['toast text', colors.background, colors.text],
    ['toast action', colors.tint, colors.text],
  ];
}

describe.each(Object.values(THEMES))('$scheme theme', (theme) => {
  test('every text pair has a contrast of at least 4.5:1', () => {
    const failingPairs = listTextPairs(theme).filter(
      ([, foreground, background]) => computeContrast(foreground, background) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  test('an input border has a contrast of at least 3:1', () => {
    expect(computeContrast(theme.colors.inputBorder, theme.colors.card)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
