import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGridSkeleton } from '@/components/chapter/chapter-card';
import { LoadFallback } from '@/components/sync/load-fallback';
import { StackHeader } from '@/components/ui/header';
import { MissingState } from '@/components/ui/missing-state';
import { Screen } from '@/components/ui/screen';
import { ChapterContext } from '@/contexts/chapter-context';
import { useChapter } from '@/hooks/chapter/use-chapter';

/** Loads the chapter once for all of its screens. */
export default function ChapterLayout(): ReactElement {
  const { t } = useTranslation('chapter');
  const { id } = useLocalSearchParams<{ id: string }>();
  const source = useChapter(id);

  if (source.data) {
    return (
      <ChapterContext value={source.data}>
        <Stack screenOptions={{ headerShown: false }} />
      </ChapterContext>
    );
  }
  return (
    <Screen header={<StackHeader />}>
      {source.isMissing ? (
        <MissingState title={t('detail.missingTitle')} message={t('detail.missingMessage')} />
      ) : (
        <LoadFallback source={source} skeleton={<CardGridSkeleton />} />
      )}
    </Screen>
  );
}
