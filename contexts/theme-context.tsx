import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme, type StyleSheet } from 'react-native';

import { THEMES, type Theme } from '@/constants/theme';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

type ThemePreferenceState = {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
};

const STORAGE_KEY = 'theme-preference';

const ThemeContext = createContext<Theme>(THEMES.light);
const ThemePreferenceContext = createContext<ThemePreferenceState | null>(null);

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { background, card, text, primary, divider } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card, text, primary, border: divider },
  };
}

function useStoredPreference(): ThemePreferenceState {
  const [preference, setPreference] = useState<ThemePreference>('system');

  useEffect(() => {
    void AsyncStorage.getItem(STORAGE_KEY).then((storedValue) => {
      const storedPreference = THEME_PREFERENCES.find((candidate) => candidate === storedValue);
      if (storedPreference) setPreference(storedPreference);
    });
  }, []);

  return useMemo(
    () => ({
      preference,
      setPreference: (nextPreference) => {
        setPreference(nextPreference);
        void AsyncStorage.setItem(STORAGE_KEY, nextPreference);
      },
    }),
    [preference],
  );
}

/** Provides the theme to the app, React Navigation, the status bar and the native root view. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preferenceState = useStoredPreference();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme =
    THEMES[preferenceState.preference === 'system' ? systemScheme : preferenceState.preference];
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemePreferenceContext value={preferenceState}>
      <ThemeContext value={theme}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
      </ThemeContext>
    </ThemePreferenceContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** The light, dark or system choice. It is a setting of the phone, shared by its accounts. */
export function useThemePreference(): ThemePreferenceState {
  const state = useContext(ThemePreferenceContext);
  if (!state) throw new Error('useThemePreference must be called inside ThemeProvider');
  return state;
}

/** Returns a hook that selects the current theme's style sheet. Call it once, at module level. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = { light: createStyles(THEMES.light), dark: createStyles(THEMES.dark) };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
