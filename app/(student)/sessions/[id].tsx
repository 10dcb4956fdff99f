import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionProgramme } from '@/components/chapter/session-programme';
import { MissingRowScreen } from '@/components/planner/missing-row-screen';
import { CountdownRing } from '@/components/review-session/countdown-ring';
import { MoveSessionSheet } from '@/components/review-session/move-session-sheet';
import { SessionDone } from '@/components/review-session/session-done';
import { SessionNotice } from '@/components/review-session/session-notice';
import { TimerControls } from '@/components/review-session/timer-controls';
import { Button } from '@/components/ui/button';
import { navigateBack, StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useToast } from '@/components/ui/toast';
import { getSubjectAppearance } from '@/constants/subjects';
import { useProfile } from '@/hooks/account/use-profile';
import { useNow, useToday } from '@/hooks/dates/use-now';
import { useScheduledSession } from '@/hooks/planner/use-scheduled-session';
import { useSessionActions } from '@/hooks/planner/use-session-actions';
import { useSessionTimer } from '@/hooks/planner/use-session-timer';
import { formatLongDate } from '@/lib/dates/format-date';
import { toWallClock, type WallClockDateTime } from '@/lib/dates/time-zone';
import { formatSessionStart, joinDetails } from '@/lib/planner/day-labels';
import type { ScheduledSession } from '@/lib/planner/scheduled-sessions';
import { MILLISECONDS_PER_SECOND, readTimer } from '@/lib/planner/session-timer';

type SessionProps = { scheduled: ScheduledSession };

function SessionHeader({
  scheduled: { test, position },
  onMove,
}: SessionProps & { onMove?: () => void }): ReactElement {
  const { t } = useTranslation('session');
  return (
    <StackHeader
      leadingButton="close"
      title={t('position', { position, count: test.sessions.length })}
      subtitle={joinDetails(test.title, formatLongDate(test.due_date))}
      actions={
        onMove && <IconButton icon="calendar-outline" label={t('move.title')} onPress={onMove} />
      }
    />
  );
}

function OpenSession({ scheduled }: SessionProps): ReactElement {
  const { t } = useTranslation('session');
  const { showToast } = useToast();
  const { session, test } = scheduled;
  const now = useNow(MILLISECONDS_PER_SECOND);
  const clock = toWallClock(now, useProfile().time_zone);
  const timer = useSessionTimer();
  const { moveSession, completeSession } = useSessionActions();
  const [isMoving, setIsMoving] = useState(false);
  const reading = readTimer(timer.getTimer(session.id), session.duration_min, now.getTime());
  // Moving plans a session again, which a done test or a homework cannot have.
  const canMove = test.type === 'test' && !test.done;

  async function moveTo(start: WallClockDateTime): Promise<boolean> {
    const isSaved = await moveSession(session, start);
    if (isSaved) showToast({ message: t('move.moved', { start: formatSessionStart(start) }) });
    return isSaved;
  }

  return (
    <Screen
      header={
        <SessionHeader
          scheduled={scheduled}
          onMove={canMove ? () => setIsMoving(true) : undefined}
        />
      }
      footer={
        <TimerControls
          state={reading.state}
          onResume={() => timer.resume(session.id)}
          onPause={() => timer.pause(session.id)}
          onFinish={() => void completeSession(session)}
        />
      }
    >
      <CountdownRing
        {...reading}
        durationMin={session.duration_min}
        tone={getSubjectAppearance(test.subject).tone}
      />
      <SessionNotice scheduled={scheduled} today={clock.date} timerState={reading.state} />
      <SessionProgramme test={test} />
      {isMoving && (
        <MoveSessionSheet
          scheduled={scheduled}
          clock={clock}
          onSubmit={moveTo}
          onClose={() => setIsMoving(false)}
        />
      )}
    </Screen>
  );
}

function CompletedSession({ scheduled }: SessionProps): ReactElement {
  const { t } = useTranslation('common');
  const { time_zone: timeZone } = useProfile();
  const today = useToday();
  return (
    <Screen
      header={<SessionHeader scheduled={scheduled} />}
      footer={<Button label={t('actions.continue')} onPress={navigateBack} />}
    >
      <SessionDone test={scheduled.test} today={today} timeZone={timeZone} />
    </Screen>
  );
}

export default function SessionScreen(): ReactElement {
  const { t } = useTranslation('session');
  const { id, testId } = useLocalSearchParams<{ id: string; testId?: string }>();
  const result = useScheduledSession(id, testId);
  const scheduled = result.data;

  if (scheduled?.session.status === 'done') return <CompletedSession scheduled={scheduled} />;
  if (scheduled) return <OpenSession scheduled={scheduled} />;
  return (
    <MissingRowScreen
      result={result}
      deletedTitle={t('missing.title')}
      deletedMessage={t('missing.message')}
    />
  );
}
