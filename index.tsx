import Constants from 'expo-constants';

import { DeviceDateTimePicker } from '@/components/device/device-date-time-picker';
import { createHttpClient } from '@/lib/api/http-client';
import { parseProductionApiUrl } from '@/lib/api/production-api-url';
import { deviceFileStore } from '@/lib/device/file-store';
import { secureTokenStore } from '@/lib/device/token-store';
import { createExpoPushGateway } from '@/lib/reminders/expo-push-gateway';

import { startApp } from './start-app';

startApp({
  httpClient: createHttpClient(parseProductionApiUrl(Constants.expoConfig?.extra?.apiUrl)),
  tokenStore: secureTokenStore,
  fileStore: deviceFileStore,
  pushGateway: createExpoPushGateway(),
  DateTimePicker: DeviceDateTimePicker,
});
