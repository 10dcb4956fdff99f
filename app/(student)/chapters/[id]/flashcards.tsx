import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DrillSession } from '@/components/chapter/study/drill-session';
import { useOpenChapter } from '@/contexts/chapter-context';
import type { DrillScope } from '@/lib/chapter/flashcard-schedule';

export default function FlashcardsScreen(): ReactElement {
  const { scope = 'due' } = useLocalSearchParams<{ scope?: DrillScope }>();
  const { chapter, studySet } = useOpenChapter();
  return <DrillSession scope={scope} chapters={[chapter]} cards={studySet.flashcards} />;
}
