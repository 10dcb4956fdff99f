import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useAccount } from '@/contexts/account-context';
import type { CollectionResult } from '@/hooks/sync/use-collection';
import { useQueuedEdits } from '@/hooks/sync/use-queued-edits';
import type { ApiClient } from '@/lib/api/api-client';
import { itemsCollection } from '@/lib/planner/collections';
import type { PlannerItem } from '@/lib/planner/planner-types';

type ArchiveQuery = {
  key: string;
  enabled: boolean;
  fetchItems: (api: ApiClient) => Promise<PlannerItem[]>;
};

/** Loads items that are too old to be kept on the phone, with the unsent edits applied. */
export function useArchivedItems({
  key,
  enabled,
  fetchItems,
}: ArchiveQuery): CollectionResult<PlannerItem[]> {
  const { api, editQueue } = useAccount();
  const edits = useQueuedEdits();
  const { data, error, refetch } = useQuery({
    queryKey: ['archived-items', key],
    queryFn: () => fetchItems(api),
    enabled,
    staleTime: 0,
    gcTime: 0,
  });

  // An edit's reply is stored in the collection only, so this copy is fetched again.
  useEffect(
    () => (enabled ? editQueue.subscribeToReplies(() => void refetch()) : undefined),
    [editQueue, enabled, refetch],
  );

  const items = useMemo(
    () => data && editQueue.applyQueuedEdits(itemsCollection.key, data, edits),
    [data, editQueue, edits],
  );
  return { data: items, error, refetch };
}
