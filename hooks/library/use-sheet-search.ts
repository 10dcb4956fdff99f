import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Grade } from '@/constants/grades';
import { useAccount } from '@/contexts/account-context';
import type { Schema } from '@/lib/api/api-request';
import type { SheetSummary } from '@/lib/library/sheet-draft';

import { libraryKeys } from './query-keys';

const TYPING_DELAY_MS = 250;
const PAGE_LIFETIME_MS = 300_000;

export type SheetFilters = { grade?: Grade; subject?: string; sort: Schema<'SheetSort'> };

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** A sheet that gains a like between two pages can be on both. */
function listDistinctSheets({ pages }: { pages: Schema<'SheetPage'>[] }): SheetSummary[] {
  return [
    ...new Map(pages.flatMap((page) => page.sheets).map((sheet) => [sheet.id, sheet])).values(),
  ];
}

export function useSheetSearch(
  text: string,
  filters: SheetFilters,
): UseInfiniteQueryResult<SheetSummary[]> {
  const { api } = useAccount();
  const query = { ...filters, q: useDebouncedText(text.trim()) };
  return useInfiniteQuery({
    queryKey: [...libraryKeys.searches, query],
    queryFn: ({ pageParam }) =>
      api.request('get', '/sheets', { query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    placeholderData: (previousPages) => previousPages,
    select: listDistinctSheets,
    gcTime: PAGE_LIFETIME_MS,
  });
}
