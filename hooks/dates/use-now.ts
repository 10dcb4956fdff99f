import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useProfile } from '@/hooks/account/use-profile';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { toWallClock } from '@/lib/dates/time-zone';

const TICK_INTERVAL_MS = 30_000;

/** Returns the current time, updated every `intervalMs` and when the app comes back to the front. */
export function useNow(intervalMs = TICK_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);
  return now;
}

/** Returns today's date in the profile's time zone. */
export function useToday(): CalendarDate {
  return toWallClock(useNow(), useProfile().time_zone).date;
}
