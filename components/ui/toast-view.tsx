import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { PressableScale } from '@/components/ui/pressable-scale';
import type { IconName } from '@/constants/icons';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

const DEFAULT_ICONS = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
  ochre: 'star',
} as const satisfies Record<string, IconName>;

export type ToastContent = {
  message: string;
  /** `ochre` is for points. */
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
};

/** Keeps the toast above a tab bar or a pinned button. */
const BOTTOM_OFFSET = 84;

export function ToastView({
  message,
  tone = 'success',
  icon = DEFAULT_ICONS[tone],
  extraOffset,
  onUndo,
}: ToastContent & { extraOffset: number; onUndo?: () => void }): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.layer,
        { bottom: insets.bottom + BOTTOM_OFFSET + extraOffset },
        !onUndo && styles.nonInteractive,
      ]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown.duration(DURATIONS_MS.normal)}
        style={styles.toast}
      >
        <IconTile icon={icon} tone={tone} size={32} />
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
        {onUndo && (
          <PressableScale aria-label={t('actions.undo')} onPress={onUndo} style={styles.undoButton}>
            <AppText variant="bodyStrong" style={styles.undoLabel}>
              {t('actions.undo')}
            </AppText>
          </PressableScale>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) =>
  StyleSheet.create({
    layer: { position: 'absolute', left: SIZES.gutter, right: SIZES.gutter, alignItems: 'center' },
    nonInteractive: { pointerEvents: 'none' },
    toast: {
      width: '100%',
      maxWidth: 480,
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.card,
      backgroundColor: colors.text,
      boxShadow: shadows.floating,
    },
    message: { flex: 1, paddingVertical: SPACING.md, color: colors.background },
    undoButton: {
      minHeight: SIZES.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
    },
    undoLabel: { color: colors.tint, textDecorationLine: 'underline' },
  }),
);
