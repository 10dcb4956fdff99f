import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { SkeletonList } from '@/components/ui/skeleton';
import { isOfflineError } from '@/lib/api/api-error';
import { getErrorText, type Tone } from '@/lib/i18n/error-text';

type LoadFallbackProps = {
  /** A query or a collection that has no data yet. */
  source: { error: Error | null; refetch: () => unknown };
  skeleton?: ReactElement;
  tone?: Tone;
  compact?: boolean;
};

/** What a screen shows in place of missing data: a skeleton, or why the load failed, with Retry. */
export function LoadFallback({
  source,
  skeleton = <SkeletonList />,
  tone,
  compact,
}: LoadFallbackProps): ReactElement {
  if (source.error === null) return skeleton;
  return (
    <ErrorState
      compact={compact}
      offline={isOfflineError(source.error)}
      message={getErrorText(source.error, tone)}
      onRetry={() => void source.refetch()}
    />
  );
}
