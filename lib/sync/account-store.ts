import { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { ApiClient } from '@/lib/api/api-client';
import type { FileStore } from '@/lib/device/file-store';
import type { Credentials } from '@/lib/device/token-store';

import { AccountStorage, type KeyValueStorage } from './account-storage';
import type { Collection, EditDefinition } from './collection';
import { CollectionCache, DEFAULT_STALE_TIME_MS } from './collection-cache';
import { DraftStore } from './draft-store';
import { EditQueue } from './edit-queue';

export type AccountStoreOptions = {
  credentials: Credentials;
  httpClient: AxiosInstance;
  storage: KeyValueStorage;
  definitions: readonly EditDefinition[];
  createId: () => string;
  getCurrentTime: () => Date;
  onUnauthorized: () => void;
  relocateUri?: FileStore['relocateUri'];
};

/** Everything that the phone holds for one signed-in account. */
export type AccountStore = {
  accountId: string;
  api: ApiClient;
  queryClient: QueryClient;
  cache: CollectionCache;
  editQueue: EditQueue;
  drafts: DraftStore;
  /** Returns a collection as the student sees it, with the unsent edits applied. */
  readCollection<Data>(collection: Collection<Data>): Data | undefined;
  /** Clears the cache. Unsent edits and drafts wait for the account's next sign-in. */
  close(): Promise<void>;
  /** Deletes the unsent edits and drafts of a closed store. */
  deleteUnsentData(): Promise<void>;
};

/** Opens an account from the phone's storage, with no network request. */
export async function openAccountStore(options: AccountStoreOptions): Promise<AccountStore> {
  const { credentials, httpClient, storage, onUnauthorized } = options;
  const { accountId, token } = credentials;
  const api = new ApiClient(httpClient, { token, onUnauthorized });
  const queryClient = new QueryClient({
    defaultOptions: {
      // The HTTP client retries, and a request made offline must fail so that a screen can say so.
      queries: {
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: DEFAULT_STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const queueStorage = new AccountStorage(storage, accountId, 'queue');
  const draftStorage = new AccountStorage(storage, accountId, 'drafts');
  const cacheStorage = new AccountStorage(storage, accountId, 'cache');
  const cache = new CollectionCache(api, queryClient, cacheStorage);
  const editQueue = new EditQueue({ ...options, api, cache, storage: queueStorage });
  const drafts = new DraftStore(draftStorage);
  await Promise.all([cache.restore(), editQueue.restore(), drafts.restore(options.relocateUri)]);

  return {
    accountId,
    api,
    queryClient,
    cache,
    editQueue,
    drafts,
    readCollection(collection) {
      const data = cache.getData(collection);
      return data === undefined ? undefined : editQueue.applyQueuedEdits(collection.key, data);
    },
    async close() {
      await editQueue.close();
      await cache.clear();
    },
    async deleteUnsentData() {
      await Promise.all([queueStorage.deleteAll(), draftStorage.deleteAll()]);
    },
  };
}
