import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Illustration, type IllustrationName } from '@/components/ui/illustration';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

type EmptyStateAction = {
  label: string;
  icon?: IconName;
  onPress: () => void;
};

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  /** A smaller picture, for one section of a screen. */
  compact?: boolean;
} & PropsWithChildren;

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  compact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.container, compact && styles.compact]}>
      <View style={styles.texts}>
        <Illustration name={illustration} width={compact ? 140 : 220} />
        <AppText role="heading" variant={compact ? 'section' : 'hero'} align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </View>
      {children}
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="tinted" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.xxxl,
  },
  compact: { flexGrow: 0, paddingBottom: 0 },
  texts: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
});
