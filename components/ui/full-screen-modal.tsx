import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayModal } from '@/components/ui/overlay-modal';
import { ScreenBannerContext } from '@/components/ui/screen';

/** Holds a `Screen` that covers the whole app, its tab bar and its banner included. */
export function FullScreenModal({
  children,
  ...modalProps
}: ComponentProps<typeof OverlayModal>): ReactElement {
  return (
    <OverlayModal {...modalProps}>
      <GestureHandlerRootView>
        <BottomTabBarHeightContext value={undefined}>
          <ScreenBannerContext value={null}>{children}</ScreenBannerContext>
        </BottomTabBarHeightContext>
      </GestureHandlerRootView>
    </OverlayModal>
  );
}
