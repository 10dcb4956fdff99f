import type { FetchQueryOptions, QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';

import type { AccountStorage } from './account-storage';
import type { Collection } from './collection';

export const DEFAULT_STALE_TIME_MS = 60_000;

function getQueryKey(collectionKey: string): string[] {
  return ['collection', collectionKey];
}

/** Holds the server's last known state of each collection, in TanStack Query and on disk. */
export class CollectionCache {
  private isCleared = false;

  constructor(
    private readonly api: ApiClient,
    private readonly queryClient: QueryClient,
    private readonly storage: AccountStorage,
  ) {}

  /**
   * Loads every stored collection, marked stale so that its first use fetches it again. A cache
   * that cannot be read is deleted, since the server has the same data.
   */
  async restore(): Promise<void> {
    const collections = await this.storage.readAll().catch(async () => {
      await this.storage.deleteAll();
      return new Map<string, unknown>();
    });
    for (const [key, data] of collections) {
      this.queryClient.setQueryData(getQueryKey(key), data, { updatedAt: 0 });
    }
  }

  getQueryOptions<Data>(collection: Collection<Data>): FetchQueryOptions<Data> {
    return {
      queryKey: getQueryKey(collection.key),
      staleTime: collection.staleTime ?? DEFAULT_STALE_TIME_MS,
      queryFn: async ({ signal }) => {
        const data = await collection.fetchData(this.api);
        if (!signal.aborted) await this.persistData(collection, data);
        return data;
      },
    };
  }

  /** Returns the server's state, without queued edits. */
  getData<Data>(collection: Collection<Data>): Data | undefined {
    return this.queryClient.getQueryData<Data>(getQueryKey(collection.key));
  }

  /** Fetches the collection even when it is fresh, and rejects on failure. */
  fetchCollection<Data>(collection: Collection<Data>): Promise<Data> {
    return this.queryClient.fetchQuery({ ...this.getQueryOptions(collection), staleTime: 0 });
  }

  /** Fetches the collection ahead of its use unless it is fresh. It never rejects. */
  prefetchCollection<Data>(collection: Collection<Data>): Promise<void> {
    return this.queryClient.prefetchQuery(this.getQueryOptions(collection));
  }

  /** Marks the collection stale, which fetches it again if a screen shows it. */
  invalidateCollection(collection: Collection<unknown>): Promise<void> {
    return this.queryClient.invalidateQueries({ queryKey: getQueryKey(collection.key) });
  }

  async setData<Data>(collection: Collection<Data>, data: Data): Promise<void> {
    this.queryClient.setQueryData(getQueryKey(collection.key), data);
    await this.persistData(collection, data);
  }

  /** Applies a server reply. A fetch in flight may predate that reply, so it starts again. */
  async updateData<Data>(
    collection: Collection<Data>,
    update: (data: Data) => Data,
  ): Promise<void> {
    const queryKey = getQueryKey(collection.key);
    const previousState = this.queryClient.getQueryState(queryKey);
    await this.queryClient.cancelQueries({ queryKey });
    const data = this.getData(collection);
    if (data !== undefined) {
      // One row's reply says nothing of the other rows, so the collection keeps its age.
      const updatedData = update(data);
      this.queryClient.setQueryData(queryKey, updatedData, {
        updatedAt: previousState?.dataUpdatedAt,
      });
      await this.persistData(collection, updatedData);
    }
    if (
      data === undefined ||
      previousState?.fetchStatus !== 'idle' ||
      previousState.isInvalidated
    ) {
      void this.queryClient.prefetchQuery({ ...this.getQueryOptions(collection), staleTime: 0 });
    }
  }

  /** Forgets a collection whose owner row was deleted. */
  async removeCollection(collection: Collection<unknown>): Promise<void> {
    this.queryClient.removeQueries({ queryKey: getQueryKey(collection.key) });
    await this.storage.deleteValue(collection.key);
  }

  /** Empties memory and disk for good: a reply that arrives later is not stored. */
  async clear(): Promise<void> {
    this.isCleared = true;
    this.queryClient.clear();
    await this.storage.deleteAll();
  }

  private async persistData<Data>(collection: Collection<Data>, data: Data): Promise<void> {
    if (!this.isCleared) await this.storage.writeValue(collection.key, data);
  }
}
