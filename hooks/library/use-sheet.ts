import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '@/contexts/account-context';
import type { Sheet, SheetSummary } from '@/lib/library/sheet-draft';

import { libraryKeys } from './query-keys';

export function useSheet(sheetId: string | undefined): UseQueryResult<Sheet> {
  const { api } = useAccount();
  const id = sheetId ?? '';
  return useQuery({
    queryKey: libraryKeys.getSheetKey(id),
    queryFn: () => api.request('get', '/sheets/{id}', { path: { id } }),
    enabled: sheetId !== undefined,
    staleTime: 0,
  });
}

export function useOwnSheets(): UseQueryResult<SheetSummary[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: libraryKeys.ownSheets,
    queryFn: async () => (await api.request('get', '/me/sheets')).sheets,
    staleTime: 0,
  });
}
