import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

type HeroLayoutProps = {
  overline: string;
  badge?: string;
  title: string;
  details: string;
  /** Shown beside the button, which otherwise takes the full width. */
  progress?: ReactNode;
  action: { label: string; icon: IconName; onPress: () => void };
};

export function HeroLayout({
  overline,
  badge,
  title,
  details,
  progress,
  action,
}: HeroLayoutProps): ReactElement {
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.topRow}>
        <AppText variant="overline" color="onPrimary" style={styles.overline}>
          {overline}
        </AppText>
        {badge !== undefined && <Badge label={badge} tone="inverse" />}
      </View>
      <View>
        <AppText role="heading" variant="hero" color="onPrimary" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="supporting" color="onPrimary">
          {details}
        </AppText>
      </View>
      <View style={styles.bottomRow}>
        {progress ? <View style={styles.progress}>{progress}</View> : null}
        <Button
          compact
          variant="inverse"
          style={[styles.button, !progress && styles.wideButton]}
          {...action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  topRow: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  overline: { flex: 1 },
  bottomRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
  },
  progress: { flexGrow: 1, flexBasis: 60 },
  wideButton: { flexGrow: 1, marginTop: SPACING.xs },
  button: { maxWidth: '100%' },
});
