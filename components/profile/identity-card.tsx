import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme-context';

const AVATAR_SIZE = 56;

type IdentityCardProps = PropsWithChildren<{ name: string; detail: string; action?: ReactNode }>;

/** A hero card with a person's initial and nickname, above `children`. */
export function IdentityCard({ name, detail, action, children }: IdentityCardProps): ReactElement {
  const styles = useStyles();
  const [initial] = name.toUpperCase();
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="title" color="primary" maxFontSizeMultiplier={1}>
            {initial}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="hero" color="onPrimary" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="supporting" color="onPrimary">
            {detail}
          </AppText>
        </View>
        {action}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { gap: SPACING.lg },
    identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    avatar: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.onPrimary,
    },
    texts: { flex: 1 },
  }),
);
