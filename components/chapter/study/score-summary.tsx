import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ProgressRing } from '@/components/ui/progress';
import { SPACING } from '@/constants/theme';

type ScoreSummaryProps = { score: number; total: number; message: string };

const RING_SIZE = 168;
const RING_STROKE_WIDTH = 14;
const MAX_LARGE_FRACTION_LENGTH = 5;
const GOOD_RATIO = 0.7;
const FAIR_RATIO = 0.4;

function getRating(ratio: number): 'perfect' | 'good' | 'fair' | 'low' {
  if (ratio === 1) return 'perfect';
  if (ratio >= GOOD_RATIO) return 'good';
  return ratio >= FAIR_RATIO ? 'fair' : 'low';
}

/** The large figure that ends a drill, a quiz or a series of exercises. */
export function ScoreSummary({ score, total, message }: ScoreSummaryProps): ReactElement {
  const { t } = useTranslation('study');
  const ratio = score / total;
  const values = { score: score.toLocaleString('fr'), total: total.toLocaleString('fr') };
  const fraction = `${values.score}/${values.total}`;
  return (
    <View style={styles.summary}>
      <ProgressRing
        value={ratio}
        label={t('score', values)}
        size={RING_SIZE}
        strokeWidth={RING_STROKE_WIDTH}
      >
        <AppText
          variant={fraction.length > MAX_LARGE_FRACTION_LENGTH ? 'title' : 'display'}
          maxFontSizeMultiplier={1}
        >
          {fraction}
        </AppText>
      </ProgressRing>
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {t(`rating.${getRating(ratio)}`)}
      </AppText>
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.md },
  title: { marginTop: SPACING.md },
});
