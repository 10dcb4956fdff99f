import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { DialogOverlay, useDiscardDialogText } from '@/components/ui/confirm-dialog';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { IconButton } from '@/components/ui/icon-button';
import { KeyboardPaddingView } from '@/components/ui/keyboard-padding-view';
import { OverlayModal } from '@/components/ui/overlay-modal';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

type SheetPanelProps = {
  title: string;
  subtitle?: string;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  onClose: () => void;
} & PropsWithChildren;

type BottomSheetProps = {
  visible: boolean;
  /** When true, closing asks before it discards the changes. */
  hasUnsavedChanges?: boolean;
} & SheetPanelProps;

const ENTRY_OFFSET = 160;
const CLOSE_DRAG_DISTANCE = 80;
const DRAG_ACTIVATION_DISTANCE = 8;

function SheetPanel({ title, subtitle, footer, onClose, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const offset = useSharedValue(ENTRY_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: DURATIONS_MS.normal }));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, { duration: DURATIONS_MS.normal }));
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
    });

  return (
    <Animated.View style={[styles.panel, animatedStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="hero" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="supporting" color="muted" numberOfLines={2}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <FormScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        {children}
      </FormScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

/** A form or a menu over the screen. The close button, the backdrop, a drag down and Android's back close it. */
export function BottomSheet({
  visible,
  hasUnsavedChanges = false,
  onClose,
  ...panelProps
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const discardDialogText = useDiscardDialogText();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedChanges) setIsConfirmingDiscard(!isConfirmingDiscard);
    else onClose();
  }

  function discardChanges(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <OverlayModal visible={visible} onRequestClose={requestClose}>
      <GestureHandlerRootView aria-hidden={isConfirmingDiscard} style={styles.backdrop}>
        <KeyboardPaddingView keyboardVerticalOffset={-insets.bottom} style={styles.column}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={requestClose}
            style={[styles.dismissArea, { minHeight: insets.top + SPACING.lg }]}
          />
          <SheetPanel {...panelProps} onClose={requestClose} />
          <View style={[styles.homeBarArea, { height: insets.bottom }]} />
        </KeyboardPaddingView>
      </GestureHandlerRootView>
      {/* Drawn inside this modal, since iOS cannot dismiss two nested modals at once. */}
      {isConfirmingDiscard && (
        <DialogOverlay
          {...discardDialogText}
          destructive
          onConfirm={discardChanges}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </OverlayModal>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    column: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
    dismissArea: { flexGrow: 1 },
    homeBarArea: { backgroundColor: colors.background },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      boxShadow: `0 -1px 0 ${colors.divider}`,
      backgroundColor: colors.background,
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 5,
      marginTop: SPACING.sm,
      borderRadius: RADII.pill,
      backgroundColor: colors.divider,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SIZES.gutter,
      paddingVertical: SPACING.sm,
    },
    titles: { flex: 1 },
    scrollView: { flexGrow: 0 },
    content: {
      gap: SPACING.lg,
      paddingHorizontal: SIZES.gutter,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.xl,
    },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SIZES.gutter,
      paddingTop: SPACING.md,
      paddingBottom: SPACING.lg,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.divider,
    },
  }),
);
