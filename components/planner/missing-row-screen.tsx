import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFallback } from '@/components/sync/load-fallback';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack, StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

type MissingRowScreenProps = {
  /** `data` is null for a deleted row, and undefined while the row is unknown. */
  result: { data: unknown; error: Error | null; refetch: () => Promise<unknown> };
  deletedTitle: string;
  deletedMessage: string;
};

/** The screen of an item or a session that is loading, could not load, or no longer exists. */
export function MissingRowScreen({
  result,
  deletedTitle,
  deletedMessage,
}: MissingRowScreenProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Screen header={<StackHeader />}>
      {result.data === null && (
        <EmptyState
          illustration="noResults"
          title={deletedTitle}
          message={deletedMessage}
          action={{ label: t('actions.close'), onPress: navigateBack }}
        />
      )}
      {result.data === undefined && <LoadFallback source={result} />}
    </Screen>
  );
}
