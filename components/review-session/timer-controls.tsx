import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import type { TimerState } from '@/lib/planner/session-timer';

type TimerControlsProps = {
  state: TimerState;
  onResume: () => void;
  onPause: () => void;
  onFinish: () => void;
};

export function TimerControls({
  state,
  onResume,
  onPause,
  onFinish,
}: TimerControlsProps): ReactElement {
  const { t } = useTranslation('session');
  if (state === 'ready')
    return <Button icon="play" label={t('actions.start')} onPress={onResume} />;

  const isRunning = state === 'running';
  return (
    <View style={styles.row}>
      {state !== 'expired' && (
        <Button
          variant="tinted"
          icon={isRunning ? 'pause' : 'play'}
          label={t(isRunning ? 'actions.pause' : 'actions.resume')}
          onPress={isRunning ? onPause : onResume}
          style={styles.toggleButton}
        />
      )}
      <Button
        label={t('actions.finish')}
        haptic="success"
        onPress={onFinish}
        style={styles.finishButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  toggleButton: { flexGrow: 1 },
  finishButton: { flexGrow: 3 },
});
