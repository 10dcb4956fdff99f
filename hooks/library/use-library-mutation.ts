import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { libraryKeys } from './query-keys';

/** A mutation after which the library's lists and sheets are fetched again. */
export function useLibraryMutation<Input = void, Reply = unknown>(
  mutationFn: (input: Input) => Promise<Reply>,
  onError?: (error: Error) => void,
): UseMutationResult<Reply, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: libraryKeys.all }),
  });
}
