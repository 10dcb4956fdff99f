import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { SubjectTile } from '@/components/ui/icon-tile';
import { CardRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useTestChapter } from '@/hooks/chapter/use-test-chapter';
import type { PlannerItem } from '@/lib/planner/planner-types';

import { ChapterLinkPrompt } from './chapter-link-prompt';
import { ChapterPicker } from './chapter-picker';

function openPredictiveTestSetup(chapterId: string): void {
  router.navigate(`/chapters/${chapterId}/predictive-tests/new`);
}

/** A test's chapter and its practice test, for the test's detail screen. */
export function TestChapterSection({ test }: { test: PlannerItem }): ReactElement {
  const { t } = useTranslation('chapter');
  const [isPicking, setIsPicking] = useState(false);
  const testChapter = useTestChapter(test);
  const chapter = testChapter.linkedChapter;

  /** A test without a chapter opens the picker only on the way to a predictive test. */
  function pickChapter(chapterId: string | null): void {
    testChapter.linkChapter(chapterId);
    if (!chapter && chapterId) openPredictiveTestSetup(chapterId);
  }

  return (
    <>
      <SectionHeader
        title={t('link.title')}
        action={chapter && { label: t('link.change'), onPress: () => setIsPicking(true) }}
      />
      {chapter ? (
        <CardRow
          leading={<SubjectTile subject={chapter.subject} />}
          title={chapter.title}
          subtitle={t('link.contents')}
          onPress={() => router.navigate(`/chapters/${chapter.id}`)}
        />
      ) : (
        <>
          <AppText color="muted">{t('link.explanation')}</AppText>
          <ChapterLinkPrompt {...testChapter} />
        </>
      )}
      <CardRow
        icon="sparkles"
        tone="ochre"
        title={t('link.createPredictiveTest')}
        subtitle={t('tiles.predictiveTest')}
        onPress={() => (chapter ? openPredictiveTestSetup(chapter.id) : setIsPicking(true))}
      />
      <ChapterPicker
        {...testChapter}
        linkChapter={pickChapter}
        visible={isPicking}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
