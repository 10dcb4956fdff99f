import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/account-context';
import type { ApiRequest } from '@/lib/api/api-request';
import { IDEMPOTENT_REQUEST } from '@/lib/api/http-client';
import { chaptersCollection } from '@/lib/chapter/collections';
import type { Chapter } from '@/lib/chapter/types';
import { findRow, upsertRow } from '@/lib/sync/rows';

/**
 * Sends a request that changes a lesson or starts a generation, and stores the chapter that it
 * returns. `useStudySetSync` then polls it and fetches its study set. `onSaved` runs even when the
 * screen has closed meanwhile.
 */
export function useGenerationRequest<Input = void>(
  prepareRequest: (input: Input) => ApiRequest<Chapter> | Promise<ApiRequest<Chapter>>,
  onSaved?: () => void,
): UseMutationResult<Chapter, Error, Input> {
  const { api, cache } = useAccount();
  return useMutation({
    async mutationFn(input: Input) {
      const chapter = await api.sendRequest(await prepareRequest(input), IDEMPOTENT_REQUEST);
      await cache.updateData(chaptersCollection, (chapters) =>
        findRow(chapters, chapter.id) ? upsertRow(chapters, chapter) : [chapter, ...chapters],
      );
      return chapter;
    },
    onSuccess: onSaved,
  });
}
