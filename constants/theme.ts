import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

export const SUBJECT_TONE_NAMES = [
  'blue',
  'rose',
  'clay',
  'violet',
  'green',
  'teal',
  'ochre',
  'slate',
] as const;

export type SubjectToneName = (typeof SUBJECT_TONE_NAMES)[number];
export type ToneName = SubjectToneName | 'primary' | 'neutral' | 'success' | 'warning' | 'danger';

/** A text or icon colour, with the tinted surface on which it is legible. */
type Tone = {
  foreground: string;
  surface: string;
};

export type Theme = {
  scheme: ColorScheme;
  colors: {
    background: string;
    card: string;
    tint: string;
    divider: string;
    inputBorder: string;
    text: string;
    muted: string;
    primary: string;
    onPrimary: string;
    /** The unfilled part of a progress indicator drawn on `primary`. */
    trackOnPrimary: string;
    backdrop: string;
  };
  tones: Record<ToneName, Tone>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
};

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: {
      background: '#F3F6F1',
      card: '#FFFEFB',
      tint: '#E2ECE0',
      divider: '#D2DDD0',
      inputBorder: '#7F8F81',
      text: '#26332A',
      muted: '#5B685E',
      primary: '#46674F',
      onPrimary: '#FFFFFF',
      trackOnPrimary: '#FFFFFF4D',
      backdrop: '#11181380',
    },
    tones: {
      primary: { foreground: '#46674F', surface: '#E2ECE0' },
      neutral: { foreground: '#5B685E', surface: '#EAEFE8' },
      success: { foreground: '#456B4F', surface: '#E6F1E8' },
      warning: { foreground: '#855A24', surface: '#F8EEDB' },
      danger: { foreground: '#8F3934', surface: '#FBECEB' },
      blue: { foreground: '#2F5F96', surface: '#DFEAF7' },
      rose: { foreground: '#9C3F5C', surface: '#F9E3EA' },
      clay: { foreground: '#964A1E', surface: '#FBE7D8' },
      violet: { foreground: '#64489E', surface: '#EBE4F8' },
      green: { foreground: '#35693C', surface: '#E0F0DD' },
      teal: { foreground: '#1D676D', surface: '#DAF0F0' },
      ochre: { foreground: '#7A5B00', surface: '#F8EEC9' },
      slate: { foreground: '#4A5868', surface: '#E6EAEF' },
    },
    shadows: {
      card: '0 3px 10px rgba(38, 51, 42, 0.06)',
      floating: '0 6px 16px rgba(38, 51, 42, 0.26)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: {
      background: '#111813',
      card: '#18211A',
      tint: '#29382C',
      divider: '#354539',
      inputBorder: '#6F8273',
      text: '#EDF3ED',
      muted: '#A7B5A9',
      primary: '#86AA8D',
      onPrimary: '#102015',
      trackOnPrimary: '#1020154D',
      backdrop: '#000000A6',
    },
    tones: {
      primary: { foreground: '#86AA8D', surface: '#29382C' },
      neutral: { foreground: '#A7B5A9', surface: '#232E25' },
      success: { foreground: '#9BCCA4', surface: '#203827' },
      warning: { foreground: '#E3BB78', surface: '#3B3020' },
      danger: { foreground: '#F3B3AE', surface: '#3A201E' },
      blue: { foreground: '#9DC2EE', surface: '#1C2B3D' },
      rose: { foreground: '#F0A8BE', surface: '#3A2029' },
      clay: { foreground: '#F0B48E', surface: '#3A271B' },
      violet: { foreground: '#C4B0F0', surface: '#2B2340' },
      green: { foreground: '#A3D4A5', surface: '#1E3120' },
      teal: { foreground: '#8FD3D6', surface: '#173133' },
      ochre: { foreground: '#E8CD75', surface: '#352D12' },
      slate: { foreground: '#B8C5D4', surface: '#252C34' },
    },
    shadows: {
      card: '0 3px 10px rgba(0, 0, 0, 0.2)',
      floating: '0 6px 16px rgba(0, 0, 0, 0.5)',
    },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADII = { tile: 12, button: 14, card: 16, hero: 20, sheet: 28, pill: 999 } as const;
export const SIZES = { gutter: 20, control: 50, touchTarget: 44, maxContentWidth: 640 } as const;
export const DURATIONS_MS = { fast: 120, normal: 220, slow: 320 } as const;

export const FONT_FAMILIES = {
  regular: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 34 },
  hero: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 21, lineHeight: 26 },
  section: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  supportingStrong: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 13, lineHeight: 18 },
  supporting: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 12, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
