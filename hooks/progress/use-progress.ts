import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/contexts/account-context';
import { useProfile } from '@/hooks/account/use-profile';
import { useToday } from '@/hooks/dates/use-now';
import { useCollection, type CollectionResult } from '@/hooks/sync/use-collection';
import type { Schema } from '@/lib/api/api-request';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { progressCollection, type Progress } from '@/lib/progress/progress-collection';

/** Fetches again when the screen gains focus, and when points arrive or the day ends while it has it. */
function useRefetchOnPointsChange(refetch: () => Promise<unknown>): void {
  const isFocused = useIsFocused();
  const { points } = useProfile();
  const today = useToday();
  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, points, refetch, today]);
}

export function useProgress(): CollectionResult<Progress> {
  const progress = useCollection(progressCollection);
  useRefetchOnPointsChange(progress.refetch);
  return progress;
}

/** Reads the ranking of the week of `monday`. After a failed fetch it has no data: old ranks would mislead. */
export function useRanking(monday: CalendarDate): CollectionResult<Schema<'Ranking'>> {
  const { api } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['ranking', monday],
    queryFn: () => api.request('get', '/rankings', { query: { week: monday } }),
    staleTime: 0,
  });
  useRefetchOnPointsChange(refetch);
  return { data: error ? undefined : data, error, refetch };
}
