import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { SubjectTile } from '@/components/ui/icon-tile';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useTestChapter } from '@/hooks/chapter/use-test-chapter';
import type { PlannerItem } from '@/lib/planner/planner-types';

import { ChapterLinkPrompt, ChapterPicker } from './chapter-link-prompt';

/** A test's chapter and its practice test, for the test's detail screen. */
export function TestChapterSection({ test }: { test: PlannerItem }): ReactElement {
  const { t } = useTranslation('chapter');
  const [isPicking, setIsPicking] = useState(false);
  const testChapter = useTestChapter(test);
  const chapter = testChapter.linkedChapter;

  return (
    <>
      <SectionHeader
        title={t('link.title')}
        action={chapter && { label: t('link.change'), onPress: () => setIsPicking(true) }}
      />
      {chapter ? (
        <ListGroup>
          <ListRow
            leading={<SubjectTile subject={chapter.subject} />}
            title={chapter.title}
            subtitle={t('link.contents')}
            onPress={() => router.push(`/chapters/${chapter.id}`)}
          />
          <ListRow
            icon="sparkles"
            tone="ochre"
            title={t('link.createPredictiveTest')}
            subtitle={t('tiles.predictiveTest')}
            onPress={() => router.push(`/chapters/${chapter.id}/predictive-tests/new`)}
          />
        </ListGroup>
      ) : (
        <>
          <AppText color="muted">{t('link.explanation')}</AppText>
          <ChapterLinkPrompt {...testChapter} />
        </>
      )}
      <ChapterPicker {...testChapter} visible={isPicking} onClose={() => setIsPicking(false)} />
    </>
  );
}
