import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAuthSession } from '@/contexts/auth-context';
import { useServices } from '@/contexts/services-context';
import { startReminderSync } from '@/lib/reminders/reminder-sync';

/** Call it once, above the account's screens: it must outlive a sign-out to clear the reminders. */
export function useReminderSync(): void {
  const authSession = useAuthSession();
  const { pushGateway } = useServices();

  useEffect(() => {
    const reminderSync = startReminderSync(authSession, pushGateway, () => new Date());
    // Reminders that fired while the app was away have made room for later ones.
    const unsubscribeFromFocus = focusManager.subscribe(() => void reminderSync.refresh());
    return () => {
      unsubscribeFromFocus();
      reminderSync.stop();
    };
  }, [authSession, pushGateway]);
}
