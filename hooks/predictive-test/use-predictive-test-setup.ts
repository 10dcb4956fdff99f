import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAccount } from '@/contexts/account-context';
import { usePhotoFiles } from '@/hooks/photo/use-photo-files';
import { useDraft } from '@/hooks/sync/use-draft';
import { buildRequest } from '@/lib/api/api-request';
import type { Chapter } from '@/lib/chapter/types';
import type { LocalPhoto } from '@/lib/photo/render-photo';
import type { PredictiveTest } from '@/lib/predictive-test/predictive-test';

import { fetchAndStoreTest } from './use-predictive-tests';

type PredictiveTestSetup = {
  /** New photos, kept on the phone until a test is created from them. */
  photos: readonly LocalPhoto[];
  setPhotos: (photos: LocalPhoto[]) => void;
  /** The photos of this subject's earlier papers, and those of them that are ticked. */
  earlierUrls: readonly string[];
  selectedUrls: readonly string[];
  toggleUrl: (url: string) => void;
  creation: UseMutationResult<PredictiveTest, Error, void>;
};

export function usePredictiveTestSetup(chapter: Chapter): PredictiveTestSetup {
  const account = useAccount();
  const { uploadPhotos, deletePhotos } = usePhotoFiles();
  const [photos = [], setPhotos] = useDraft<LocalPhoto[]>(`past-tests/${chapter.id}`);
  const [tickedUrls, setTickedUrls] = useState<string[]>([]);
  // One id for the screen's life, so that a double tap or a second try makes one record.
  const [id] = useState(randomUUID);
  const { data: earlierUrls = [] } = useQuery({
    queryKey: ['past-tests', chapter.subject],
    queryFn: async () =>
      (await account.api.request('get', '/past-tests', { query: { subject: chapter.subject } }))
        .urls,
    staleTime: 0,
  });
  const selectedUrls = earlierUrls.filter((url) => tickedUrls.includes(url));

  const creation = useMutation({
    async mutationFn() {
      const body = {
        id,
        chapter_id: chapter.id,
        past_test_urls: [...selectedUrls, ...(await uploadPhotos(photos))],
      };
      const test = await fetchAndStoreTest(
        account,
        buildRequest('post', '/predictive-tests', { body }),
      );
      setPhotos(undefined);
      void deletePhotos(photos);
      return test;
    },
  });

  return {
    photos,
    setPhotos,
    earlierUrls,
    selectedUrls,
    toggleUrl: (url) =>
      setTickedUrls(
        selectedUrls.includes(url)
          ? selectedUrls.filter((other) => other !== url)
          : [...selectedUrls, url],
      ),
    creation,
  };
}
