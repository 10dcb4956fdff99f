import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAccount } from '@/contexts/account-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import { useDraft } from '@/hooks/sync/use-draft';
import { buildRequest, type Schema } from '@/lib/api/api-request';
import { IDEMPOTENT_REQUEST } from '@/lib/api/http-client';
import { getErrorText } from '@/lib/i18n/error-text';

import { libraryKeys } from './query-keys';
import { useLibraryMutation } from './use-library-mutation';

export type Comment = Schema<'Comment'>;

/** `id` is new for a comment that is being written, and the comment's own while it is corrected. */
type CommentDraft = { id: string; text: string; isCorrection: boolean };

export type CommentComposer = {
  text: string;
  isCorrection: boolean;
  isSending: boolean;
  error: string | undefined;
  changeText: (text: string) => void;
  startCorrection: (comment: Comment) => void;
  clearDraft: () => void;
  sendComment: () => void;
};

export function useComments(
  sheetId: string,
  isEnabled: boolean,
): UseInfiniteQueryResult<Comment[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: libraryKeys.getCommentsKey(sheetId),
    queryFn: ({ pageParam }) =>
      api.request('get', '/comments', { query: { sheet_id: sheetId, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.comments),
    enabled: isEnabled,
    staleTime: 0,
  });
}

/** The comment being written. It is kept when the student leaves, and when the server refuses it. */
export function useCommentComposer(sheetId: string): CommentComposer {
  const { api } = useAccount();
  const [draft, setDraft] = useDraft<CommentDraft>(`comment/${sheetId}`);
  const mutation = useLibraryMutation(async ({ id, text, isCorrection }: CommentDraft) => {
    const request = isCorrection
      ? buildRequest('patch', '/comments/{id}', { path: { id }, body: { text } })
      : buildRequest('post', '/comments', { body: { id, sheet_id: sheetId, text } });
    await api.sendRequest(request, IDEMPOTENT_REQUEST);
    setDraft(undefined);
  });

  function replaceDraft(newDraft: CommentDraft | undefined): void {
    if (mutation.isError) mutation.reset();
    setDraft(newDraft);
  }

  return {
    text: draft?.text ?? '',
    isCorrection: draft?.isCorrection ?? false,
    isSending: mutation.isPending,
    error: mutation.error ? getErrorText(mutation.error) : undefined,
    changeText: (text) => replaceDraft({ id: randomUUID(), isCorrection: false, ...draft, text }),
    startCorrection: ({ id, text }) => replaceDraft({ id, text, isCorrection: true }),
    clearDraft: () => replaceDraft(undefined),
    sendComment: () => draft && mutation.mutate(draft),
  };
}

export function useDeleteComment(): UseMutationResult<unknown, Error, string> {
  const { api } = useAccount();
  return useLibraryMutation(
    (id: string) => api.request('delete', '/comments/{id}', { path: { id } }),
    useErrorToast(),
  );
}
