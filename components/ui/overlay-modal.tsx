import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform } from 'react-native';

const IOS_DISMISSAL_DURATION_MS = 450;

type OverlayModalProps = {
  visible: boolean;
  onRequestClose: () => void;
} & PropsWithChildren;

/** A transparent, edge-to-edge modal that fades in. */
export function OverlayModal(modalProps: OverlayModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      {...modalProps}
    />
  );
}

/** Runs `callback` once a closing modal is gone: until then, iOS refuses to present a modal or a picker. */
export function runAfterModalDismissal(callback: () => void): void {
  if (Platform.OS === 'ios') setTimeout(callback, IOS_DISMISSAL_DURATION_MS);
  else callback();
}
