import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Illustration } from '@/components/ui/illustration';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { ReadingPhase } from '@/hooks/scan/use-scan-reading';

type ReadingOverlayProps = { phase: ReadingPhase; photoCount: number; onCancel: () => void };

function ReadingCard({ phase, photoCount, onCancel }: ReadingOverlayProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { colors } = useTheme();
  // `Spinner` has no callback for Android's back button: it only unmounts its content.
  useEffect(() => onCancel, [onCancel]);

  return (
    <View style={styles.centered}>
      <Card style={styles.card}>
        <Illustration name="agenda" width={160} />
        <AppText role="heading" variant="hero" align="center">
          {t('reading.title', { count: photoCount })}
        </AppText>
        <View style={styles.status}>
          <ActivityIndicator color={colors.primary} />
          <AppText aria-live="polite" color="muted" style={styles.phase}>
            {t(`reading.${phase}`)}
          </AppText>
        </View>
        <Button
          variant="tinted"
          label={t('common:actions.cancel')}
          onPress={onCancel}
          style={styles.cancelButton}
        />
      </Card>
    </View>
  );
}

/** `onCancel` must be stable. It is also called when the overlay closes, whatever the cause. */
export function ReadingOverlay(props: ReadingOverlayProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Spinner visible cancelable spinnerKey="scan" overlayColor={colors.backdrop}>
      <ReadingCard {...props} />
    </Spinner>
  );
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
  card: {
    width: '100%',
    maxWidth: 360,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
    borderRadius: RADII.sheet,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  phase: { flexShrink: 1 },
  cancelButton: { alignSelf: 'stretch', marginTop: SPACING.md },
});
