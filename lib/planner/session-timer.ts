export const MILLISECONDS_PER_SECOND = 1000;
const SECONDS_PER_MINUTE = 60;

/**
 * Holds instants and never counts ticks, so the time passes while the app is in the background
 * or closed.
 */
export type SessionTimer = {
  /** The time spent before the last pause. */
  elapsedMs: number;
  /** When the timer last started, in epoch milliseconds, or null while it is paused. */
  resumedAtMs: number | null;
};

export type TimerState = 'ready' | 'running' | 'paused' | 'expired';

export const UNSTARTED_TIMER: SessionTimer = { elapsedMs: 0, resumedAtMs: null };

export function resumeTimer(timer: SessionTimer, nowMs: number): SessionTimer {
  return { ...timer, resumedAtMs: timer.resumedAtMs ?? nowMs };
}

export function pauseTimer(timer: SessionTimer, nowMs: number): SessionTimer {
  return { elapsedMs: getElapsedMs(timer, nowMs), resumedAtMs: null };
}

export function getRemainingSeconds(
  timer: SessionTimer,
  durationMin: number,
  nowMs: number,
): number {
  const elapsedSeconds = Math.floor(getElapsedMs(timer, nowMs) / MILLISECONDS_PER_SECOND);
  return Math.max(0, durationMin * SECONDS_PER_MINUTE - elapsedSeconds);
}

/** `timer` is undefined for a session that has not been started. */
export function readTimer(
  timer: SessionTimer | undefined,
  durationMin: number,
  nowMs: number,
): { state: TimerState; remainingSeconds: number } {
  const remainingSeconds = getRemainingSeconds(timer ?? UNSTARTED_TIMER, durationMin, nowMs);
  if (!timer) return { state: 'ready', remainingSeconds };
  if (remainingSeconds === 0) return { state: 'expired', remainingSeconds };
  return { state: timer.resumedAtMs === null ? 'paused' : 'running', remainingSeconds };
}

/** Returns 1 for a full timer and 0 for an expired one. */
export function getRemainingFraction(remainingSeconds: number, durationMin: number): number {
  return remainingSeconds / (durationMin * SECONDS_PER_MINUTE);
}

/** Returns "18:40" for 1,120 seconds. */
export function formatCountdown(secondCount: number): string {
  const minutes = Math.floor(secondCount / SECONDS_PER_MINUTE);
  return `${minutes}:${String(secondCount % SECONDS_PER_MINUTE).padStart(2, '0')}`;
}

/** A clock that was set back adds no time to the countdown. */
function getElapsedMs({ elapsedMs, resumedAtMs }: SessionTimer, nowMs: number): number {
  return elapsedMs + (resumedAtMs === null ? 0 : Math.max(0, nowMs - resumedAtMs));
}
