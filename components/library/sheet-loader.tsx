import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFallback } from '@/components/sync/load-fallback';
import { StackHeader } from '@/components/ui/header';
import { MissingState } from '@/components/ui/missing-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { RADII } from '@/constants/theme';
import { toApiError } from '@/lib/api/api-error';
import type { Tone } from '@/lib/i18n/error-text';
import type { Sheet } from '@/lib/library/sheet-draft';

type SheetLoaderProps = {
  query: UseQueryResult<Sheet>;
  tone?: Tone;
  children: (sheet: Sheet) => ReactElement;
};

/** Renders `children` with the sheet, or a screen that says why there is none. */
export function SheetLoader({ query, tone, children }: SheetLoaderProps): ReactElement {
  const { t } = useTranslation('library');
  const isGone = query.error !== null && toApiError(query.error).status === 404;
  if (query.data && !isGone) return children(query.data);

  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={128} radius={RADII.hero} />
      <Skeleton height={320} radius={RADII.card} />
    </SkeletonGroup>
  );
  return (
    <Screen header={<StackHeader />}>
      {isGone ? (
        <MissingState title={t('sheet.goneTitle')} message={t('sheet.goneMessage')} />
      ) : (
        <LoadFallback source={query} skeleton={skeleton} tone={tone} />
      )}
    </Screen>
  );
}
