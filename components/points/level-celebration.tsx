import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DialogFrame } from '@/components/ui/dialog-frame';
import { ProgressRing } from '@/components/ui/progress';
import { SUBJECT_TONE_NAMES } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useHardwareBack } from '@/hooks/navigation/use-hardware-back';
import type { Schema } from '@/lib/api/api-request';

const CONFETTI_SIZE = 200;
const RING_SIZE = 124;
const CONFETTI_TONES = [...SUBJECT_TONE_NAMES, ...SUBJECT_TONE_NAMES];

function Confetti(): ReactElement {
  const { tones } = useTheme();
  const center = CONFETTI_SIZE / 2;
  return (
    <Svg width={CONFETTI_SIZE} height={CONFETTI_SIZE} style={StyleSheet.absoluteFill}>
      {CONFETTI_TONES.map((tone, index) => (
        <Rect
          key={index}
          x={center - 3}
          y={index % 2 === 0 ? 6 : 18}
          width={6}
          height={index % 2 === 0 ? 20 : 8}
          rx={3}
          fill={tones[tone].foreground}
          transform={`rotate(${(360 * index) / CONFETTI_TONES.length} ${center} ${center})`}
        />
      ))}
    </Svg>
  );
}

type LevelCelebrationProps = { award: Schema<'PointAward'>; onClose: () => void };

/** A plain overlay, since an award can arrive while iOS is presenting or dismissing a modal. */
export function LevelCelebration({ award, onClose }: LevelCelebrationProps): ReactElement {
  const { t } = useTranslation('sync');
  useHardwareBack(onClose);
  const title = t('award.levelTitle', { level: award.level });
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <DialogFrame label={title}>
        <Animated.View entering={ZoomIn.springify()} style={styles.picture}>
          <Confetti />
          <ProgressRing value={1} size={RING_SIZE} label={title}>
            <AppText variant="display" color="primary">
              {award.level}
            </AppText>
          </ProgressRing>
        </Animated.View>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {t('award.levelMessage', { points: award.total_points })}
        </AppText>
        <Button label={t('award.levelAction')} onPress={onClose} />
      </DialogFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: CONFETTI_SIZE,
    height: CONFETTI_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
