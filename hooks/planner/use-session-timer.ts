import { useDraft } from '@/hooks/sync/use-draft';
import {
  pauseTimer,
  resumeTimer,
  UNSTARTED_TIMER,
  type SessionTimer,
} from '@/lib/planner/session-timer';

type StoredTimer = SessionTimer & { sessionId: string };

type SessionTimerControls = {
  /** Returns undefined for a session that has not been started. */
  getTimer: (sessionId: string) => SessionTimer | undefined;
  resume: (sessionId: string) => void;
  pause: (sessionId: string) => void;
  reset: (sessionId: string) => void;
};

/** The account has one timer, stored on the phone: starting a session resets that of another. */
export function useSessionTimer(): SessionTimerControls {
  const [storedTimer, setStoredTimer] = useDraft<StoredTimer>('session-timer');

  function getTimer(sessionId: string): SessionTimer | undefined {
    return storedTimer?.sessionId === sessionId ? storedTimer : undefined;
  }

  function updateTimer(sessionId: string, update: typeof resumeTimer): void {
    setStoredTimer({ ...update(getTimer(sessionId) ?? UNSTARTED_TIMER, Date.now()), sessionId });
  }

  return {
    getTimer,
    resume: (sessionId) => updateTimer(sessionId, resumeTimer),
    pause: (sessionId) => updateTimer(sessionId, pauseTimer),
    reset(sessionId) {
      if (getTimer(sessionId)) setStoredTimer(undefined);
    },
  };
}
