import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, type ToneName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

type AvatarProps = {
  name: string;
  /** `inverse` sits on a primary card. */
  tone: ToneName | 'inverse';
  large?: boolean;
};

/** The initial of a nickname. Screen readers skip it, so show the nickname beside it. */
export function Avatar({ name, tone, large = false }: AvatarProps): ReactElement {
  const { colors, tones } = useTheme();
  const [initial] = name.toUpperCase();
  const backgroundColor = tone === 'inverse' ? colors.onPrimary : tones[tone].surface;
  return (
    <View aria-hidden style={[styles.avatar, large && styles.large, { backgroundColor }]}>
      <AppText
        variant={large ? 'title' : 'bodyStrong'}
        color={tone === 'inverse' ? 'primary' : tone}
        allowFontScaling={false}
      >
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  large: { width: 56, height: 56 },
});
