import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SyncBanner } from '@/components/sync/sync-banner';
import { ScreenBannerContext } from '@/components/ui/screen';
import type { Tone } from '@/lib/i18n/error-text';

/** The screens of one signed-in role, each under the sync banner. `homeRoute` opens first. */
export function AccountStack({ homeRoute, tone }: { homeRoute: string; tone: Tone }): ReactElement {
  return (
    <ScreenBannerContext value={<SyncBanner tone={tone} />}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name={homeRoute} />
      </Stack>
    </ScreenBannerContext>
  );
}
