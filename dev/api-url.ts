import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  /** Set in the page by the end-to-end tests, whose server takes a free port. */
  var BUVARD_API_URL: string | undefined;
}

/** The dev server runs on the computer that serves the bundle, which a phone already reaches. */
export function getDevApiUrl(): string {
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return globalThis.BUVARD_API_URL ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
