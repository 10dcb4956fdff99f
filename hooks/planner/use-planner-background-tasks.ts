import { focusManager, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { profileCollection } from '@/lib/account/profile-collection';
import { getDeviceTimeZone } from '@/lib/device/device-time-zone';
import { itemsCollection, slotsCollection } from '@/lib/planner/collections';
import { changeTimeZone } from '@/lib/planner/time-zone-change';

function useDeviceTimeZone(): void {
  const account = useAccount();

  useEffect(() => {
    // If the edit cannot be stored, the zones still differ at the next focus, which tries again.
    const followTimeZone = (): void =>
      void changeTimeZone(account, getDeviceTimeZone()).catch(() => undefined);
    followTimeZone();
    return focusManager.subscribe(followTimeZone);
  }, [account]);

  // The server shifts every planned session, including those that the phone did not hold yet.
  const serverZone = useQuery(account.cache.getQueryOptions(profileCollection)).data?.time_zone;
  const itemsZoneRef = useRef(serverZone);
  useEffect(() => {
    if (serverZone === undefined || serverZone === itemsZoneRef.current) return;
    itemsZoneRef.current = serverZone;
    void account.cache.invalidateCollection(itemsCollection);
  }, [account, serverZone]);
}

/** Fetches the planner ahead, follows the phone's time zone and opens tapped reminders. */
export function usePlannerBackgroundTasks(): void {
  const account = useAccount();
  const { pushGateway } = useServices();

  useEffect(() => {
    void account.cache.prefetchCollection(itemsCollection);
    void account.cache.prefetchCollection(slotsCollection);
  }, [account]);

  useDeviceTimeZone();

  useEffect(
    () => pushGateway.subscribeToTaps((sessionId) => router.navigate(`/sessions/${sessionId}`)),
    [pushGateway],
  );
}
