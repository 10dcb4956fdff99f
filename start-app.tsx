import '@/lib/i18n/i18n';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext, type Services } from '@/contexts/services-context';
import { connectQueryManagers } from '@/lib/device/connect-query-managers';

/** Registers the app. Each entry point calls it once, with its own services. */
export function startApp(services: Services): void {
  connectQueryManagers();

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('./app')} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
