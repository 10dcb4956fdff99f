import { randomUUID } from 'expo-crypto';

import { useAccount } from '@/contexts/account-context';
import type { ScheduleContext } from '@/lib/planner/review-schedule';
import { readScheduleContext } from '@/lib/planner/schedule-context';

/** Returns a function, so that sessions are planned from the state at the time of the press. */
export function useScheduleContext(): () => ScheduleContext {
  const account = useAccount();
  return () => readScheduleContext(account, new Date(), randomUUID);
}
