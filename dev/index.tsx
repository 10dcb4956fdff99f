import '@expo/metro-runtime';


import { DeviceDateTimePicker } from '@/components/device/device-date-time-picker';
import { createHttpClient } from '@/lib/api/http-client';
import { deviceFileStore } from '@/lib/device/file-store';
import { secureTokenStore } from '@/lib/device/token-store';
import { startApp } from '@/start-app';
import { Platform } from 'react-native';

import { getDevApiUrl } from './api-url';
import { BrowserDateTimePicker } from './browser/date-time-picker';
import { browserFileStore } from './browser/file-store';
import { browserTokenStore } from './browser/token-store';
import { createDemoNotice } from './demo-notice';

const httpClient = createHttpClient(getDevApiUrl());
const isBrowser = Platform.OS === 'web';

startApp({
  httpClient,
  tokenStore: isBrowser ? browserTokenStore : secureTokenStore,
  fileStore: isBrowser ? browserFileStore : deviceFileStore,
  DateTimePicker: isBrowser ? BrowserDateTimePicker : DeviceDateTimePicker,
  ResultNotice: createDemoNotice(httpClient),
});
