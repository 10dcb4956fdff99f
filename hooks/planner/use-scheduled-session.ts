import { useProfile } from '@/hooks/account/use-profile';
import { useCollection, type CollectionResult } from '@/hooks/sync/use-collection';
import { itemsCollection } from '@/lib/planner/collections';
import { toScheduledSession, type ScheduledSession } from '@/lib/planner/scheduled-sessions';
import { findRow } from '@/lib/sync/rows';

import { useItem } from './use-item';

/**
 * `data` is undefined until it is loaded, and null when the session does not exist. `testId` is
 * needed only to reach a test that is too old to be on the phone.
 */
export function useScheduledSession(
  id: string,
  testId?: string,
): CollectionResult<ScheduledSession | null> {
  const { time_zone: timeZone } = useProfile();
  const { data: items } = useCollection(itemsCollection);
  const cachedTest = items?.find((item) => findRow(item.sessions, id));
  const { data: test, ...result } = useItem(cachedTest?.id ?? testId);
  if (!test) return { ...result, data: test };

  const session = findRow(test.sessions, id);
  return { ...result, data: session ? toScheduledSession(test, session, timeZone) : null };
}
