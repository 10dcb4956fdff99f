import type { AuthSession } from '@/lib/account/auth-session';
import { profileCollection } from '@/lib/account/profile-collection';
import { itemsCollection } from '@/lib/planner/collections';
import type { AccountStore } from '@/lib/sync/account-store';

import { listReminders } from './list-reminders';
import type { PendingReminder, PushGateway } from './push-gateway';
import { createReminderScheduler } from './reminder-scheduler';

export type ReminderSync = {
  /** Brings the reminders up to date now. It never rejects. */
  refresh: () => Promise<void>;
  /** Stops following changes, and leaves the pending reminders in place. */
  stop: () => void;
};

/** Keeps the phone's reminders equal to the open account's, and empty while none is open. */
export function startReminderSync(
  authSession: AuthSession,
  gateway: PushGateway,
  getCurrentTime: () => Date,
): ReminderSync {
  const scheduler = createReminderScheduler(gateway);
  let unsubscribeFromAccount: (() => void) | undefined;

  async function refresh(): Promise<void> {
    const state = authSession.getState();
    if (state.status === 'restoring') return;
    const reminders =
      state.status === 'signedIn' ? listAccountReminders(state.account, getCurrentTime()) : [];
    // The sessions still show when the system refuses, and the next refresh tries again.
    await scheduler.replaceReminders(reminders).catch(() => undefined);
  }

  function followOpenAccount(): void {
    const state = authSession.getState();
    unsubscribeFromAccount?.();
    unsubscribeFromAccount =
      state.status === 'signedIn' ? subscribeToAccount(state.account, refresh) : undefined;
    void refresh();
  }

  const unsubscribeFromAuth = authSession.subscribeToChanges(followOpenAccount);
  followOpenAccount();

  return {
    refresh,
    stop() {
      unsubscribeFromAuth();
      unsubscribeFromAccount?.();
    },
  };
}

function listAccountReminders(account: AccountStore, now: Date): PendingReminder[] {
  if (!account.readCollection(profileCollection)?.reminders_enabled) return [];
  return listReminders(account.readCollection(itemsCollection) ?? [], now);
}

function subscribeToAccount(account: AccountStore, listener: () => void): () => void {
  const unsubscribeFromEdits = account.editQueue.subscribeToChanges(listener);
  const unsubscribeFromCache = account.queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') listener();
  });
  return () => {
    unsubscribeFromEdits();
    unsubscribeFromCache();
  };
}
