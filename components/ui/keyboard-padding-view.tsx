import { useEffect, useState, type ReactElement } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  type KeyboardAvoidingViewProps,
} from 'react-native';

/**
 * Keeps its content above the keyboard. Edge-to-edge Android reports a hidden keyboard as high as
 * the system bars, which would leave a gap, so the padding is turned off until it shows again.
 */
export function KeyboardPaddingView(viewProps: KeyboardAvoidingViewProps): ReactElement {
  const [isEnabled, setIsEnabled] = useState(true);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsEnabled(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsEnabled(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...viewProps} />;
}
