import '@/lib/i18n/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, configure, render } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import {
  ServicesContext,
  type DateTimePickerProps,
  type Services,
} from '@/contexts/services-context';
import { createFakePushGateway } from '@/dev/push.fake';
import type { SeedAccount } from '@/dev/seed/create-account';
import { profileCollection } from '@/lib/account/profile-collection';
import { AccountStorage } from '@/lib/sync/account-storage';

import { createMemoryTokenStore, createReadOnlyFileStore } from './memory-stores';
import { createTestNetwork } from './test-network';

configure({ asyncUtilTimeout: 30_000 });

afterEach(async () => {
  jest.restoreAllMocks();
  globalThis.Date = RealDate;
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

const RealDate = Date;

/** Sets the phone's clock, which keeps running. Timers stay real, since the server is real. */
function setClock(now: string) {
  const offsetMs = RealDate.parse(now) - RealDate.now();
  const getNow = () => RealDate.now() + offsetMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, values) =>
      Reflect.construct(target, values.length > 0 ? values : [getNow()]),
    get: (target, name) => (name === 'now' ? getNow : Reflect.get(target, name)),
  });
}

/** Stands in for the native picker: `fireEvent.changeText` on it picks a value. */
function TestDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return <TextInput testID="date-time-picker" value={value} onChangeText={onConfirm} />;
}

type RenderAppOptions = {
  /** The signed-in account. Without one, the app opens on Welcome. */
  account?: SeedAccount;
  route?: string;
  /** The phone's time, in ISO form. */
  now?: string;
  services?: Partial<Services>;
};

/** Renders the whole app, with its real routes, against the real server. */
export async function renderApp({ account, route = '/', now, services }: RenderAppOptions = {}) {
  if (now) setClock(now);
  const credentials = account ? { accountId: account.profile.id, token: account.token } : null;
  if (account) {
    const cacheStorage = new AccountStorage(AsyncStorage, account.profile.id, 'cache');
    await cacheStorage.writeValue(profileCollection.key, account.profile);
  }

  const network = createTestNetwork();
  const testServices: Services = {
    httpClient: network.httpClient,
    tokenStore: createMemoryTokenStore(credentials),
    fileStore: createReadOnlyFileStore(),
    pushGateway: createFakePushGateway(),
    DateTimePicker: TestDateTimePicker,
    ...services,
  };

  const onPathname = jest.fn();
  function PathnameRecorder({ children }) {
    onPathname(usePathname());
    return children;
  }

  render(
    <ServicesContext value={testServices}>
      <ExpoRoot context={getMockContext('./app')} location={route} wrapper={PathnameRecorder} />
    </ServicesContext>,
  );
  await act(async () => undefined);
  // The real server's replies arrive at any time, outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  return {
    services: testServices,
    getPathname: () => onPathname.mock.lastCall[0],
    async setOnline(isOnline: boolean) {
      network.mode = isOnline ? 'online' : 'offline';
      await act(async () => onlineManager.setOnline(isOnline));
    },
  };
}
