import type { ReactElement } from 'react';

import { LoadFallback } from '@/components/sync/load-fallback';
import { StackHeader } from '@/components/ui/header';
import { MissingState } from '@/components/ui/missing-state';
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
  return (
    <Screen header={<StackHeader />}>
      {result.data === null && <MissingState title={deletedTitle} message={deletedMessage} />}
      {result.data === undefined && <LoadFallback source={result} />}
    </Screen>
  );
}
