import { useMutation, useQueries, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/account-context';
import { useCollection, type CollectionResult } from '@/hooks/sync/use-collection';
import { buildRequest, type ApiRequest } from '@/lib/api/api-request';
import { IDEMPOTENT_REQUEST } from '@/lib/api/http-client';
import { getPredictiveTestsCollection } from '@/lib/predictive-test/edit-definitions';
import type { PredictiveTest } from '@/lib/predictive-test/predictive-test';
import type { AccountStore } from '@/lib/sync/account-store';
import { findRow, upsertRow } from '@/lib/sync/rows';

const POLL_INTERVAL_MS = 1000;

/** Sends a request that replies a predictive test, and stores that test with its chapter's. */
export async function fetchAndStoreTest(
  { api, cache }: AccountStore,
  request: ApiRequest<PredictiveTest>,
): Promise<PredictiveTest> {
  const test = await api.sendRequest(request, IDEMPOTENT_REQUEST);
  await cache.updateData(getPredictiveTestsCollection(test.chapter_id), (tests) =>
    findRow(tests, test.id) ? upsertRow(tests, test) : [test, ...tests],
  );
  return test;
}

/** Returns a chapter's predictive tests, and polls each one that is still generating. */
export function usePredictiveTests(chapterId: string): CollectionResult<PredictiveTest[]> {
  const account = useAccount();
  const tests = useCollection(getPredictiveTestsCollection(chapterId));
  useQueries({
    queries: (tests.data ?? [])
      .filter(({ status }) => status === 'generating')
      .map(({ id }) => ({
        queryKey: ['predictive-test-poll', id],
        queryFn: () =>
          fetchAndStoreTest(
            account,
            buildRequest('get', '/predictive-tests/{id}', { path: { id } }),
          ),
        refetchInterval: POLL_INTERVAL_MS,
      })),
  });
  return tests;
}

export function useRetryPredictiveTest(): UseMutationResult<PredictiveTest, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: (id: string) =>
      fetchAndStoreTest(
        account,
        buildRequest('post', '/predictive-tests/{id}/retry', { path: { id } }),
      ),
  });
}
