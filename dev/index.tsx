import '@expo/metro-runtime';

import { DeviceDateTimePicker } from '@/components/device/device-date-time-picker';
import { createHttpClient } from '@/lib/api/http-client';
import { deviceFileStore } from '@/lib/device/file-store';
import { secureTokenStore } from '@/lib/device/token-store';
import type * as ExpoPushGatewayModule from '@/lib/reminders/expo-push-gateway';
import type { PushGateway } from '@/lib/reminders/push-gateway';
import { startApp } from '@/start-app';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { getDevApiUrl } from './api-url';
import { BrowserDateTimePicker } from './browser/date-time-picker';
import { browserFileStore } from './browser/file-store';
import { browserTokenStore } from './browser/token-store';
import { createDemoNotice } from './demo-notice';
import { createFakePushGateway } from './push.fake';

const httpClient = createHttpClient(getDevApiUrl());
const isBrowser = Platform.OS === 'web';

function createPushGateway(): PushGateway {
  if (isBrowser || (Platform.OS === 'android' && isRunningInExpoGo()))
    return createFakePushGateway();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- loading expo-notifications throws in Android's Expo Go
  const gateways: typeof ExpoPushGatewayModule = require('@/lib/reminders/expo-push-gateway');
  return gateways.createExpoPushGateway();
}

startApp({
  httpClient,
  tokenStore: isBrowser ? browserTokenStore : secureTokenStore,
  fileStore: isBrowser ? browserFileStore : deviceFileStore,
  pushGateway: createPushGateway(),
  DateTimePicker: isBrowser ? BrowserDateTimePicker : DeviceDateTimePicker,
  ResultNotice: createDemoNotice(httpClient),
});
