import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { isOfflineError } from '@/lib/api/api-error';

type LoadFailureProps = { error: Error; onRetry: () => Promise<unknown> };

/** Says that planner data is missing from the phone and could not be fetched. */
export function LoadFailure({ error, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation('planner');
  const isOffline = isOfflineError(error);
  return (
    <ErrorState
      offline={isOffline}
      message={t(isOffline ? 'loadFailure.offline' : 'loadFailure.server')}
      onRetry={() => void onRetry()}
    />
  );
}
