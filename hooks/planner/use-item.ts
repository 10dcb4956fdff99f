import { useCollection, type CollectionResult } from '@/hooks/sync/use-collection';
import type { ApiClient } from '@/lib/api/api-client';
import { toApiError } from '@/lib/api/api-error';
import { itemsCollection } from '@/lib/planner/collections';
import type { PlannerItem } from '@/lib/planner/planner-types';
import { findRow } from '@/lib/sync/rows';

import { useArchivedItems } from './use-archived-items';

const MISSING_ROW_STATUSES = [400, 404, 410];

/** `data` is undefined until it is loaded, and null when the item does not exist. */
export function useItem(id: string | undefined): CollectionResult<PlannerItem | null> {
  const cached = useCollection(itemsCollection);
  const cachedItem = id === undefined ? undefined : findRow(cached.data, id);
  const isArchived = id !== undefined && cached.data !== undefined && cachedItem === undefined;
  const archived = useArchivedItems({
    key: id ?? '',
    enabled: isArchived,
    fetchItems: (api) => fetchItemIfPresent(api, id ?? ''),
  });

  if (!isArchived) return { ...cached, data: cached.data && (cachedItem ?? null) };
  return { ...archived, data: archived.data && (findRow(archived.data, id) ?? null) };
}

async function fetchItemIfPresent(api: ApiClient, id: string): Promise<PlannerItem[]> {
  try {
    return [await api.request('get', '/items/{id}', { path: { id } })];
  } catch (error) {
    if (MISSING_ROW_STATUSES.includes(toApiError(error).status ?? 0)) return [];
    throw error;
  }
}
