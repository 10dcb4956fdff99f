import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RADII, SPACING } from '@/constants/theme';
import { estimateDrillMinutes } from '@/lib/chapter/flashcard-schedule';

type DueCardsBannerProps = { dueCount: number; onReview: () => void };

export function DueCardsBanner({ dueCount, onReview }: DueCardsBannerProps): ReactElement {
  const { t } = useTranslation('chapter');
  const hasDueCards = dueCount > 0;
  return (
    <Card tone="primary" style={styles.banner}>
      <View accessible style={styles.summary}>
        {hasDueCards ? (
          <AppText variant="display" color="primary">
            {dueCount}
          </AppText>
        ) : (
          <Icon name="checkmark-circle" size={40} color="primary" />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{t('due.title', { count: dueCount })}</AppText>
          <AppText variant="supporting" color="muted">
            {t('due.duration', { count: estimateDrillMinutes(dueCount) })}
          </AppText>
        </View>
      </View>
      {hasDueCards && (
        <Button compact label={t('due.review')} onPress={onReview} style={styles.button} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.hero,
  },
  // The summary takes nearly all the free width, until the button wraps onto its own line.
  summary: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flexShrink: 1 },
  button: { flexGrow: 1 },
});
