import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/**
 * Turns off iOS's swipe to go back, which since iOS 26 starts anywhere on the screen. The parent
 * stack is locked too, since the gesture is its own when the screen is the first of a nested stack.
 */
export function useSwipeBackLock(isLocked: boolean): void {
  const navigation = useNavigation();

  useFocusEffect(
    useCallback(() => {
      if (!isLocked) return undefined;
      function setGestureEnabled(gestureEnabled: boolean): void {
        navigation.setOptions({ gestureEnabled });
        navigation.getParent()?.setOptions({ gestureEnabled });
      }
      setGestureEnabled(false);
      return () => setGestureEnabled(true);
    }, [isLocked, navigation]),
  );
}
