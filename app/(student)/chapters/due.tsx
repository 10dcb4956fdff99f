import type { ReactElement } from 'react';

import { DrillSession } from '@/components/chapter/study/drill-session';
import { LoadFallback } from '@/components/sync/load-fallback';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useChapterOverviews } from '@/hooks/chapter/use-chapter-overviews';

export default function DueCardsScreen(): ReactElement {
  const source = useChapterOverviews();
  const overviews = source.data;
  const isNothingDownloaded =
    overviews !== undefined &&
    overviews.length > 0 &&
    overviews.every(({ flashcards }) => !flashcards);

  if (!overviews || isNothingDownloaded) {
    return (
      <Screen header={<StackHeader leadingButton="close" />}>
        <LoadFallback source={source} />
      </Screen>
    );
  }
  return (
    <DrillSession
      scope="due"
      chapters={overviews.map(({ chapter }) => chapter)}
      cards={overviews.flatMap(({ flashcards = [] }) => flashcards)}
    />
  );
}
