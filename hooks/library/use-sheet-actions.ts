import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAccount } from '@/contexts/account-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import { useGenerationRequest } from '@/hooks/chapter/use-generation-request';
import { buildRequest, type Schema } from '@/lib/api/api-request';
import { getDraftName, type Sheet } from '@/lib/library/sheet-draft';

import { libraryKeys } from './query-keys';
import { useLibraryMutation } from './use-library-mutation';

export type ReportTarget = { kind: 'sheet' | 'comment'; id: string };

type Report = ReportTarget & Schema<'ReportRequest'>;

/** Returns the sheet's likes as the student sees them: a tap shows before the server answers. */
export function useSheetLike({
  summary,
}: Sheet): Schema<'SheetLikes'> & { toggleLike: () => void } {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    scope: { id: `like/${summary.id}` },
    mutationFn: (isLiked: boolean) =>
      api.request(isLiked ? 'post' : 'delete', '/sheets/{id}/like', { path: { id: summary.id } }),
    onError: useErrorToast(),
    onSuccess: (likes) => {
      queryClient.setQueryData<Sheet>(
        libraryKeys.getSheetKey(summary.id),
        (sheet) => sheet && { ...sheet, summary: { ...sheet.summary, ...likes } },
      );
      void queryClient.invalidateQueries({ queryKey: libraryKeys.searches });
    },
  });
  const liked = mutation.isPending ? mutation.variables : summary.liked;
  return {
    liked,
    likes: summary.likes + Number(liked) - Number(summary.liked),
    toggleLike: () => mutation.mutate(!liked),
  };
}

export function useReport(): UseMutationResult<unknown, Error, Report> {
  const { api } = useAccount();
  return useLibraryMutation(({ kind, id, reason }: Report) =>
    api.request('post', kind === 'sheet' ? '/sheets/{id}/report' : '/comments/{id}/report', {
      path: { id },
      body: { reason },
    }),
  );
}

export function useBlockAuthor(): UseMutationResult<unknown, Error, string> {
  const { api } = useAccount();
  return useLibraryMutation(
    (id: string) => api.request('put', '/me/blocks/{id}', { path: { id } }),
    useErrorToast(),
  );
}

export function useDeleteSheet(): UseMutationResult<void, Error, string> {
  const { api, drafts } = useAccount();
  return useLibraryMutation(async (id: string) => {
    await api.request('delete', '/sheets/{id}', { path: { id } });
    await drafts.setDraft(getDraftName(id), undefined);
  }, useErrorToast());
}

/** Makes a chapter of the sheet's text. A second tap returns the same chapter. */
export function useCreateChapterFromSheet({
  summary,
  body_text,
}: Sheet): UseMutationResult<Schema<'Chapter'>, Error, void> {
  const [id] = useState(randomUUID);
  return useGenerationRequest(() => {
    const pages = body_text === '' ? [] : [{ id: randomUUID(), text: body_text }];
    return buildRequest('post', '/chapters', {
      body: { id, subject: summary.subject, title: summary.title, pages },
    });
  });
}
