import { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import { AccountStorage } from '@/lib/sync/account-storage';
import { CollectionCache } from '@/lib/sync/collection-cache';
import { buildChapter, buildStudySet } from '@/tests/support/chapter-builders';
import { createMemoryStorage } from '@/tests/support/memory-stores';

import { getStudySetCollection } from './collections';
import { syncStudySets } from './study-set-sync';

const chapter = buildChapter({ revision: 2 });
const collection = getStudySetCollection(chapter.id);

/** Returns a cache whose server replies study sets of `revisions`, in turn. */
function createCache(...revisions: number[]) {
  const request = jest.fn(async () => buildStudySet({ revision: revisions.shift() }));
  const cache = new CollectionCache(
    { request } as unknown as ApiClient,
    new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
    new AccountStorage(createMemoryStorage(), 'account-1', 'cache'),
  );
  return { cache, request };
}

describe('syncStudySets', () => {
  it('downloads a study set once for each revision', async () => {
    const { cache, request } = createCache(2);
    await syncStudySets(cache, [chapter], []);
    await syncStudySets(cache, [chapter], [chapter]);
    expect(request).toHaveBeenCalledTimes(1);
  });

  it('does not settle for an older fetch that was in flight', async () => {
    const { cache } = createCache(1, 2);
    void cache.fetchCollection(collection);
    await syncStudySets(cache, [chapter], []);
    expect(cache.getData(collection)?.revision).toBe(2);
  });

  it('does not download an archived chapter', async () => {
    const { cache, request } = createCache();
    await syncStudySets(cache, [{ ...chapter, is_archived: true }], []);
    expect(request).not.toHaveBeenCalled();
  });

  it('forgets the study set of a deleted chapter', async () => {
    const { cache } = createCache();
    await cache.setData(collection, buildStudySet());
    await syncStudySets(cache, [], [chapter]);
    expect(cache.getData(collection)).toBeUndefined();
  });
});
