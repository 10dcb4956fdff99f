import {
  formatCountdown,
  getRemainingSeconds,
  pauseTimer,
  resumeTimer,
  UNSTARTED_TIMER,
} from './session-timer';

const MINUTE_MS = 60_000;
const startedTimer = resumeTimer(UNSTARTED_TIMER, 0);

test('time passes without any tick, as in the background', () => {
  expect(getRemainingSeconds(startedTimer, 30, 12 * MINUTE_MS)).toBe(18 * 60);
});

test('a pause does not count', () => {
  const timer = resumeTimer(pauseTimer(startedTimer, 5 * MINUTE_MS), 20 * MINUTE_MS);

  expect(getRemainingSeconds(timer, 30, 21 * MINUTE_MS)).toBe(24 * 60);
});

test('resuming a running timer does not restart it', () => {
  expect(resumeTimer(startedTimer, MINUTE_MS)).toEqual(startedTimer);
});

test('the countdown stops at zero', () => {
  expect(getRemainingSeconds(startedTimer, 30, 90 * MINUTE_MS)).toBe(0);
});

test('a clock set back adds no time', () => {
  expect(getRemainingSeconds(startedTimer, 30, -60 * MINUTE_MS)).toBe(30 * 60);
});

test('the countdown shows minutes and two-digit seconds', () => {
  expect(formatCountdown(545)).toBe('9:05');
});
