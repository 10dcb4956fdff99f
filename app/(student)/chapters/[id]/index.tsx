import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterHero } from '@/components/chapter/chapter-hero';
import { ChapterLinks, NextTestRow } from '@/components/chapter/chapter-links';
import { ChapterMenu } from '@/components/chapter/chapter-menu';
import { GenerationStatus, type GenerationAction } from '@/components/chapter/generation-status';
import { WorkshopTiles } from '@/components/chapter/workshop-tiles';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useOpenChapter } from '@/contexts/chapter-context';
import { useProfile } from '@/hooks/account/use-profile';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import { useChapterActions } from '@/hooks/chapter/use-chapter-actions';
import { useGenerationRequest } from '@/hooks/chapter/use-generation-request';
import { useToday } from '@/hooks/dates/use-now';
import { useCollection } from '@/hooks/sync/use-collection';
import { buildRequest } from '@/lib/api/api-request';
import type { Workshop } from '@/lib/chapter/chapter-labels';
import { findNextTest, hasStudyMaterial } from '@/lib/chapter/chapter-overview';
import { getGenerationState } from '@/lib/chapter/generation-state';
import { itemsCollection } from '@/lib/planner/collections';

const ACTION_PATHS = {
  correct: 'corrections',
  addPages: 'add-pages',
  writeCards: 'cards',
  openLesson: 'lesson',
} as const;

export default function ChapterScreen(): ReactElement {
  const { t } = useTranslation('chapter');
  const today = useToday();
  const { subjects } = useProfile();
  const showError = useErrorToast();
  const { chapter, studySet, refetch } = useOpenChapter();
  const { id } = chapter;
  const chapterActions = useChapterActions(chapter);
  const { data: items = [] } = useCollection(itemsCollection);
  const regeneration = useGenerationRequest(() =>
    buildRequest('post', '/chapters/{id}/generations', { path: { id } }),
  );

  const nextTest = findNextTest(id, items, today);
  const hasMaterial = hasStudyMaterial(studySet);
  const generationState = regeneration.isPending
    ? 'generating'
    : getGenerationState(chapter, studySet);

  function regenerateChapter(): void {
    regeneration.mutate(undefined, { onError: showError });
  }

  function runAction(action: GenerationAction): void {
    if (action === 'retry') regenerateChapter();
    else router.navigate(`/chapters/${id}/${ACTION_PATHS[action]}`);
  }

  function openWorkshop(workshop: Workshop): void {
    const hasNoCards = workshop === 'flashcards' && studySet.flashcards.length === 0;
    if (workshop === 'predictiveTest') router.navigate(`/chapters/${id}/predictive-tests`);
    else router.navigate(`/chapters/${id}/${hasNoCards ? 'cards' : workshop}`);
  }

  return (
    <Screen
      onRefresh={refetch}
      header={
        <StackHeader
          actions={
            <ChapterMenu
              {...chapterActions}
              chapter={chapter}
              subjects={subjects}
              onRegenerate={studySet.pages.length > 0 ? regenerateChapter : undefined}
            />
          }
        />
      }
    >
      <ChapterHero chapter={chapter} cards={studySet.flashcards} />
      {chapter.is_archived && (
        <Notice tone="neutral" icon="archive" message={t('detail.archived')} />
      )}
      {generationState && (
        <GenerationStatus state={generationState} compact={hasMaterial} onAction={runAction} />
      )}
      {hasMaterial && (
        <WorkshopTiles studySet={studySet} today={today} onOpenWorkshop={openWorkshop} />
      )}
      {nextTest && <NextTestRow test={nextTest} today={today} />}
      <ChapterLinks chapterId={id} studySet={studySet} />
    </Screen>
  );
}
