import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableScale, PressLockContext } from '@/components/ui/pressable-scale';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING, type ToneName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

type SwipeAction = {
  label: string;
  icon: IconName;
  tone: ToneName;
  onPress: () => void;
};

/** A row that reveals actions on a swipe to the left. Every action must also be reachable by a tap. */
export function SwipeableRow({
  actions,
  children,
}: PropsWithChildren<{ actions: readonly SwipeAction[] }>): ReactElement {
  const { tones } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  function closeRow(): void {
    swipeableRef.current?.close();
  }

  const renderActions = (): ReactElement => (
    <View aria-hidden={!isOpen} style={styles.actions}>
      {actions.map(({ label, icon, tone, onPress }) => (
        <PressableScale
          key={label}
          aria-label={label}
          onPress={() => {
            closeRow();
            onPress();
          }}
          style={[styles.action, { backgroundColor: tones[tone].surface }]}
        >
          <Icon name={icon} color={tone} />
          <AppText variant="chip" color={tone} maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
    >
      <PressLockContext value={isOpen}>{children}</PressLockContext>
      {isOpen && (
        <Pressable
          aria-hidden
          accessible={false}
          onPress={closeRow}
          style={StyleSheet.absoluteFill}
        />
      )}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row', gap: 6, paddingLeft: 6 },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
});
