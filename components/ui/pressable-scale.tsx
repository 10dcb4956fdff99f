import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { playHaptic, type HapticKind } from '@/components/ui/haptics';

export type PressableScaleProps = {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  haptic?: HapticKind;
  onPress?: () => void;
} & Omit<PressableProps, 'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'>;

const PRESSED_SCALE_DELTA = 0.03;
const PRESSED_OPACITY_DELTA = 0.15;
const DISABLED_OPACITY = 0.5;
const SPRING_CONFIG = { damping: 18, stiffness: 380, mass: 0.6 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** While it is true, the controls under it ignore presses, as in a row that is being swiped. */
export const PressLockContext = createContext(false);

/** The base of every control: it dims and shrinks on a spring, which reduced motion makes instant. */
export function PressableScale({
  style,
  haptic,
  onPress,
  disabled,
  role = 'button',
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const isLocked = useContext(PressLockContext);
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - PRESSED_OPACITY_DELTA * pressProgress.get(),
    transform: [{ scale: 1 - PRESSED_SCALE_DELTA * pressProgress.get() }],
  }));

  function handlePress(): void {
    if (isLocked) return;
    if (haptic) playHaptic(haptic);
    onPress?.();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, animatedStyle]}
    />
  );
}
