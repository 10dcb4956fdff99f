import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { playHaptic } from '@/components/ui/haptics';
import { ProgressRing } from '@/components/ui/progress';
import { SPACING, type ToneName } from '@/constants/theme';
import {
  formatCountdown,
  getRemainingFraction,
  type TimerState,
} from '@/lib/planner/session-timer';

type CountdownRingProps = {
  state: TimerState;
  remainingSeconds: number;
  durationMin: number;
  tone: ToneName;
};

const RING_SIZE = 216;

export function CountdownRing({
  state,
  remainingSeconds,
  durationMin,
  tone,
}: CountdownRingProps): ReactElement {
  const { t } = useTranslation('session');
  const countdown = formatCountdown(remainingSeconds);

  useEffect(() => {
    if (state === 'expired') playHaptic('success');
  }, [state]);

  return (
    <View style={styles.container}>
      <ProgressRing
        size={RING_SIZE}
        strokeWidth={20}
        tone={tone}
        value={getRemainingFraction(remainingSeconds, durationMin)}
        label={t('timer.label', { time: countdown })}
      >
        <AppText variant="display" style={styles.countdown}>
          {countdown}
        </AppText>
        <AppText variant="supporting" color="muted" maxFontSizeMultiplier={1.4}>
          {t(`timer.${state}`)}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: SPACING.md },
  countdown: { fontSize: 46, lineHeight: 54, fontVariant: ['tabular-nums'] },
});
