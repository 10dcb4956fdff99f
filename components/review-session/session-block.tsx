import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BLOCK_RADIUS } from '@/components/timetable/time-grid';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { useTheme } from '@/contexts/theme-context';
import { formatSessionStart } from '@/lib/planner/day-labels';
import type { ReviewSession } from '@/lib/planner/planner-types';
import type { ScheduledSession } from '@/lib/planner/scheduled-sessions';

import { SESSION_APPEARANCES } from './session-appearance';

type SessionBlockProps = { scheduled: ScheduledSession; onOpen: (session: ReviewSession) => void };

/** A half-hour block is about 22 points high, so its touch target reaches beyond it. */
const HIT_SLOP = { top: 11, bottom: 11 };

/** A review session in the week grid. */
export function SessionBlock({ scheduled, onOpen }: SessionBlockProps): ReactElement {
  const { t } = useTranslation('session');
  const { tones } = useTheme();
  const { session, test } = scheduled;
  const { icon, tone } = SESSION_APPEARANCES[session.status];
  const { foreground, surface } = tones[tone];
  const isPlanned = session.status === 'planned';
  const status = t(`status.${session.status}`);

  return (
    <PressableScale
      aria-label={[t('title'), test.title, formatSessionStart(scheduled), status].join(', ')}
      hitSlop={HIT_SLOP}
      onPress={() => onOpen(session)}
      style={[
        styles.block,
        { borderColor: foreground, backgroundColor: isPlanned ? foreground : surface },
      ]}
    >
      <Icon name={icon} size={14} color={isPlanned ? 'onPrimary' : tone} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  block: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: BLOCK_RADIUS,
  },
});
