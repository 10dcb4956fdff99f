import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import type { IconName } from '@/constants/icons';
import { RADII, SIZES, SPACING, type ToneName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

type BannerProps = {
  message: string;
  icon?: IconName;
  tone?: ToneName;
  onPress?: () => void;
};

/** A slim status line at the top of a screen, such as "offline". It pushes the content down. */
export function Banner({
  message,
  icon = 'cloud-offline-outline',
  tone = 'warning',
  onPress,
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const style = [styles.banner, { backgroundColor: tones[tone].surface }];
  const content = (
    <>
      <Icon name={icon} size={16} color={tone} />
      <AppText variant="supportingStrong" color={tone} style={styles.message}>
        {message}
      </AppText>
    </>
  );

  if (!onPress) {
    return (
      <View role="status" aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale aria-label={message} onPress={onPress} style={[style, styles.pressable]}>
      {content}
      <Icon name="chevron-forward" size={16} color={tone} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginHorizontal: SIZES.gutter,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.tile,
  },
  pressable: { minHeight: SIZES.touchTarget },
  message: { flexShrink: 1 },
});
