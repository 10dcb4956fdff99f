import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

/** The end of a paged list: it shows the next page loading, and retries one that failed. */
export function NextPageFooter({
  query,
}: {
  query: UseInfiniteQueryResult<unknown>;
}): ReactElement | null {
  const { t } = useTranslation('library');
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="plain"
      label={t('showMore')}
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}

/** Returns a list's `onEndReached`. */
export function createPageLoader(query: UseInfiniteQueryResult<unknown>): () => void {
  return () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  };
}
