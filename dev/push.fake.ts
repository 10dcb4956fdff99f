import type { PendingReminder, PushGateway } from '@/lib/reminders/push-gateway';

export type FakePushGateway = PushGateway & {
  /** Every call of `register`, `schedule` and `cancel`, oldest first. */
  calls: { method: 'register' | 'schedule' | 'cancel'; sessionId?: string }[];
  /** Acts as the user tapping the reminder of a session. */
  tapReminder: (sessionId: string) => void;
};

/** Keeps reminders in memory, for tests and for the browser preview. */
export function createFakePushGateway({ isPermissionGranted = true } = {}): FakePushGateway {
  const calls: FakePushGateway['calls'] = [];
  const reminders = new Map<string, PendingReminder>();
  const tapListeners = new Set<(sessionId: string) => void>();

  return {
    calls,
    async register() {
      calls.push({ method: 'register' });
      return isPermissionGranted;
    },
    async schedule(sessionId, at, content) {
      calls.push({ method: 'schedule', sessionId });
      reminders.set(sessionId, { sessionId, at, content });
    },
    async cancel(sessionId) {
      calls.push({ method: 'cancel', sessionId });
      reminders.delete(sessionId);
    },
    async listPending() {
      return [...reminders.values()];
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapReminder(sessionId) {
      tapListeners.forEach((listener) => listener(sessionId));
    },
  };
}
