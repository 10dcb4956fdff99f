import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';

type IdentityCardProps = PropsWithChildren<{ name: string; detail: string; action?: ReactNode }>;

/** A hero card with a person's initial and nickname, above `children`. */
export function IdentityCard({ name, detail, action, children }: IdentityCardProps): ReactElement {
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.identity}>
        <Avatar large name={name} tone="inverse" />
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

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
