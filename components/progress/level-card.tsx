import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ProgressRing } from '@/components/ui/progress';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import type { Progress } from '@/lib/progress/progress-collection';

const RING_SIZE = 92;
/** Under this width, the total needs a smaller type to stay on one line. */
const NARROW_WINDOW_WIDTH = 375;
const RING_MAX_FONT_SCALE = 1.15;

const STATUS_ICONS: Record<Progress['status'], IconName> = {
  beginner: 'leaf',
  regular: 'ribbon',
  expert: 'star',
  master: 'trophy',
};

export function LevelCard({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation('progress');
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { level, level_points, points_per_level, points, status } = progress;
  return (
    <Card variant="hero" style={styles.card}>
      <ProgressRing
        tone="inverse"
        size={RING_SIZE}
        value={level_points / points_per_level}
        label={t('level.label', { level })}
      >
        <AppText variant="tab" color="onPrimary">
          {t('level.caption')}
        </AppText>
        <AppText
          variant="title"
          color="onPrimary"
          maxFontSizeMultiplier={RING_MAX_FONT_SCALE}
          style={styles.level}
        >
          {level}
        </AppText>
      </ProgressRing>
      <View style={styles.texts}>
        <Badge tone="inverse" icon={STATUS_ICONS[status]} label={t(`status.${status}`)} />
        <AppText variant={isNarrow ? 'hero' : 'title'} color="onPrimary">
          {t('points', { count: points })}
        </AppText>
        <AppText variant="supporting" color="onPrimary">
          {t('level.remaining', { count: points_per_level - level_points, level: level + 1 })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  level: { marginTop: -SPACING.xs },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
