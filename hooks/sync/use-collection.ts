import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '@/contexts/account-context';
import type { Collection } from '@/lib/sync/collection';

import { useQueuedEdits } from './use-queued-edits';

export type CollectionResult<Data> = {
  /** The stored data with the unsent edits applied, or undefined until it is first fetched. */
  data: Data | undefined;
  /** Why the last fetch failed. `data` stays usable. */
  error: Error | null;
  refetch: () => Promise<unknown>;
};

export function useCollection<Data>(
  collection: Collection<Data>,
  options: Pick<UseQueryOptions<Data>, 'enabled' | 'refetchInterval' | 'staleTime'> = {},
): CollectionResult<Data> {
  const { cache, editQueue } = useAccount();
  const edits = useQueuedEdits();
  const query = useQuery({ ...cache.getQueryOptions(collection), ...options });
  const data = useMemo(
    () =>
      query.data === undefined
        ? undefined
        : editQueue.applyQueuedEdits(collection.key, query.data, edits),
    [collection.key, editQueue, edits, query.data],
  );
  return { data, error: query.error, refetch: query.refetch };
}

/** Returns the data of several collections, in their order, with the unsent edits applied. */
export function useCollections<Data>(
  collections: readonly Collection<Data>[],
): (Data | undefined)[] {
  const { cache, editQueue } = useAccount();
  const edits = useQueuedEdits();
  const queries = useQueries({
    queries: collections.map((collection) => cache.getQueryOptions(collection)),
  });
  return collections.map((collection, index) => {
    const data = queries[index]?.data;
    return data === undefined ? undefined : editQueue.applyQueuedEdits(collection.key, data, edits);
  });
}
