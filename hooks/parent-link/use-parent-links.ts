import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/contexts/account-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import type { Schema } from '@/lib/api/api-request';
import type { Tone } from '@/lib/i18n/error-text';
import { normalizeParentCode } from '@/lib/parent-link/parent-code';

const ROOT_KEY = 'parent-link';
/** A student often watches the code while the parent types it. */
const OPEN_CODE_POLL_INTERVAL_MS = 5000;

function useInvalidateLinks(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}

/** The student's open codes and linked parents. */
export function useParentLinks(): UseQueryResult<Schema<'ParentLink'>[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [ROOT_KEY, 'links'],
    queryFn: async () => (await api.request('get', '/parent-links')).links,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === 'open') ? OPEN_CODE_POLL_INTERVAL_MS : false,
  });
}

/** What a linked parent sees of the signed-in student. */
export function useParentSummary(): UseQueryResult<Schema<'StudentSummary'>> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [ROOT_KEY, 'summary'],
    queryFn: () => api.request('get', '/me/parent-summary'),
    staleTime: 0,
  });
}

export function useLinkedStudents(): UseQueryResult<Schema<'LinkedStudent'>[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: [ROOT_KEY, 'students'],
    queryFn: async () => (await api.request('get', '/linked-students')).students,
    staleTime: 0,
  });
}

export function useCreateParentLink(): UseMutationResult<unknown, unknown, void> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: () => api.request('post', '/parent-links'),
    onSuccess: useInvalidateLinks(),
    onError: useErrorToast(),
  });
}

/** Takes a link's id. Either side of the link may call it. */
export function useRevokeParentLink(tone?: Tone): UseMutationResult<unknown, unknown, string> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (id: string) => api.request('delete', '/parent-links/{id}', { path: { id } }),
    onSettled: useInvalidateLinks(),
    onError: useErrorToast(tone),
  });
}

export function useRedeemParentLink(): (typedCode: string) => Promise<Schema<'LinkedStudent'>> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (typedCode: string) =>
      api.request('post', '/parent-links/redeem', {
        body: { code: normalizeParentCode(typedCode) },
      }),
    onSuccess: useInvalidateLinks(),
  }).mutateAsync;
}
