import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/account-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import { libraryKeys } from '@/hooks/library/query-keys';
import { useLibraryMutation } from '@/hooks/library/use-library-mutation';
import type { Schema } from '@/lib/api/api-request';

export function useBlockedAuthors(): UseQueryResult<Schema<'AuthorList'>> {
  const { api } = useAccount();
  return useQuery({
    queryKey: libraryKeys.blockedAuthors,
    queryFn: () => api.request('get', '/me/blocks'),
  });
}

export function useUnblockAuthor(): UseMutationResult<unknown, Error, string> {
  const { api } = useAccount();
  return useLibraryMutation(
    (id: string) => api.request('delete', '/me/blocks/{id}', { path: { id } }),
    useErrorToast(),
  );
}
