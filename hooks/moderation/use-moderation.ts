import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useToast } from '@/components/ui/toast';
import { useAccount } from '@/contexts/account-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import type { ApiRequest, Schema } from '@/lib/api/api-request';

/** A decision's request, and the toast that confirms it. */
export type Decision = { request: ApiRequest; message: string };

export function useModerationQueue(): UseQueryResult<Schema<'ModerationQueue'>> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['moderation-queue'],
    queryFn: () => api.request('get', '/moderation/queue'),
    staleTime: 0,
  });
}

/** A refused decision refreshes too, since it means that the sheet or the queue has changed. */
export function useDecision(): UseMutationResult<unknown, Error, Decision> {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  return useMutation<unknown, Error, Decision>({
    mutationFn: ({ request }) => api.sendRequest(request),
    onSuccess: (_reply, { message }) => showToast({ message }),
    onError: useErrorToast('formal'),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
