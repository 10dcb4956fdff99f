import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import type { TimerState } from '@/lib/planner/session-timer';

type TimerControlsProps = {
  state: TimerState;
  onResume: () => void;
  onPause: () => void;
  onFinish: () => void;
};

const TOGGLE_ACTIONS = { ready: 'start', running: 'pause', paused: 'resume' } as const;
/** Below twice this width, at normal text size, the buttons stack. */
const MIN_BUTTON_WIDTH = 150;

/** The buttons keep their position when the timer starts, so that a double tap cannot finish the session. */
export function TimerControls({
  state,
  onResume,
  onPause,
  onFinish,
}: TimerControlsProps): ReactElement {
  const { t } = useTranslation('session');
  const { fontScale } = useWindowDimensions();
  const buttonStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  const isReady = state === 'ready';
  const isRunning = state === 'running';
  return (
    <View style={styles.row}>
      {state !== 'expired' && (
        <Button
          variant={isReady ? 'primary' : 'tinted'}
          icon={isRunning ? 'pause' : 'play'}
          label={t(`actions.${TOGGLE_ACTIONS[state]}`)}
          onPress={isRunning ? onPause : onResume}
          style={buttonStyle}
        />
      )}
      <Button
        variant={isReady ? 'tinted' : 'primary'}
        label={t('actions.finish')}
        haptic="success"
        onPress={onFinish}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
