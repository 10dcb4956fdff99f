import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastProvider } from '@/components/ui/toast';
import { FONT_ASSETS } from '@/constants/fonts';
import { AuthProvider, useAuthState } from '@/contexts/auth-context';
import { ThemeProvider } from '@/contexts/theme-context';
import { useReminderSync } from '@/hooks/planner/use-reminder-sync';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';

void SplashScreen.preventAutoHideAsync();

function RootStack(): ReactElement | null {
  const state = useAuthState();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = state.status !== 'restoring' && (areFontsLoaded || fontError !== null);
  const role = state.status === 'signedIn' ? state.role : null;
  useReminderSync();

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={role === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'student'}>
        <Stack.Screen name="(student)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'parent'}>
        <Stack.Screen name="(parent)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'moderator'}>
        <Stack.Screen name="(moderator)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <ToastProvider>
          <AuthProvider>
            <RootStack />
          </AuthProvider>
        </ToastProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
