import { act, renderHook, waitFor } from '@testing-library/react-native';

import { ThemeProvider, useTheme, useThemePreference } from './theme-context';

function renderTheme() {
  return renderHook(() => ({ ...useThemePreference(), scheme: useTheme().scheme }), {
    wrapper: ThemeProvider,
  });
}

test('the dark theme is still chosen after a restart', async () => {
  const firstLaunch = renderTheme();
  await act(async () => firstLaunch.result.current.setPreference('dark'));
  firstLaunch.unmount();

  const { result } = renderTheme();

  await waitFor(() => expect(result.current.scheme).toBe('dark'));
});
