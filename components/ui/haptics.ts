import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTIC_PLAYERS = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export type HapticKind = keyof typeof HAPTIC_PLAYERS;

export function playHaptic(kind: HapticKind): void {
  // A device without a vibration motor rejects the call, which must not affect the action.
  HAPTIC_PLAYERS[kind]().catch(() => undefined);
}
