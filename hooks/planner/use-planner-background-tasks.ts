import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { getDeviceTimeZone } from '@/lib/device/device-time-zone';
import { itemsCollection, slotsCollection } from '@/lib/planner/collections';
import { changeTimeZone } from '@/lib/planner/time-zone-change';

/** Fetches the planner ahead, follows the phone's time zone and opens tapped reminders. */
export function usePlannerBackgroundTasks(): void {
  const account = useAccount();
  const { pushGateway } = useServices();

  useEffect(() => {
    void account.cache.prefetchCollection(itemsCollection);
    void account.cache.prefetchCollection(slotsCollection);
  }, [account]);

  useEffect(() => {
    // If the edit cannot be stored, the zones still differ at the next focus, which tries again.
    const followTimeZone = (): void =>
      void changeTimeZone(account, getDeviceTimeZone()).catch(() => undefined);
    followTimeZone();
    return focusManager.subscribe(followTimeZone);
  }, [account]);

  useEffect(
    () => pushGateway.subscribeToTaps((sessionId) => router.navigate(`/sessions/${sessionId}`)),
    [pushGateway],
  );
}
