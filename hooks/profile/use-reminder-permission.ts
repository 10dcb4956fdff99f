import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Linking } from 'react-native';

import { useServices } from '@/contexts/services-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';

type ReminderPermission = { isDenied: boolean; openSettings: () => void };

/** Asks for the notification permission while `areRemindersEnabled`, and again on return from the phone's settings. */
export function useReminderPermission(areRemindersEnabled: boolean): ReminderPermission {
  const { pushGateway } = useServices();
  const showError = useErrorToast();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const { data: isGranted } = useQuery({
    queryKey: ['reminder-permission'],
    queryFn: () => pushGateway.register(),
    enabled: areRemindersEnabled,
    staleTime: 0,
    // Closing the system's own prompt also refocuses the app, which must not ask a second time.
    refetchOnWindowFocus: hasOpenedSettings,
    refetchOnReconnect: false,
  });

  return {
    isDenied: areRemindersEnabled && isGranted === false,
    openSettings() {
      setHasOpenedSettings(true);
      Linking.openSettings().catch(showError);
    },
  };
}
