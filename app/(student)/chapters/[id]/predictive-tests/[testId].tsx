import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScoreSummary } from '@/components/chapter/study/score-summary';
import { ExamPaper } from '@/components/predictive-test/exam-paper';
import { GenerationState } from '@/components/predictive-test/generation-state';
import { StyleNotes } from '@/components/predictive-test/style-notes';
import { LoadFallback } from '@/components/sync/load-fallback';
import { Button } from '@/components/ui/button';
import { navigateBack, StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { MissingState } from '@/components/ui/missing-state';
import { Screen } from '@/components/ui/screen';
import { useOpenChapter } from '@/contexts/chapter-context';
import { useServices } from '@/contexts/services-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import {
  usePredictiveTests,
  useRetryPredictiveTest,
} from '@/hooks/predictive-test/use-predictive-tests';
import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { useExclusiveAction } from '@/hooks/sync/use-exclusive-action';
import { deletePredictiveTestEdit, markAnswerEdit } from '@/lib/predictive-test/edit-definitions';
import {
  computeScore,
  countMarkedQuestions,
  sumPoints,
} from '@/lib/predictive-test/predictive-test';
import { findRow } from '@/lib/sync/rows';

export default function PredictiveTestRoute(): ReactElement {
  const { t } = useTranslation('predictive');
  const { testId } = useLocalSearchParams<{ testId: string }>();
  const { chapter } = useOpenChapter();
  const { ResultNotice } = useServices();
  const tests = usePredictiveTests(chapter.id);
  const retry = useRetryPredictiveTest();
  const enqueueEdit = useEnqueueEdit();
  const runExclusively = useExclusiveAction();
  const showError = useErrorToast();
  const test = findRow(tests.data, testId);
  const reference = { id: testId, chapter_id: chapter.id };

  async function deleteTest(): Promise<void> {
    if (await enqueueEdit(deletePredictiveTestEdit, reference, { undoMessage: t('deleted') }))
      navigateBack();
  }

  function renderContent(): ReactElement {
    if (tests.data === undefined) return <LoadFallback source={tests} />;
    if (test === undefined) {
      return <MissingState title={t('missing.title')} message={t('missing.message')} />;
    }
    if (test.status !== 'ready')
      return (
        <GenerationState test={test} onRetry={() => retry.mutate(testId, { onError: showError })} />
      );

    const score = computeScore(test);
    return (
      <>
        {ResultNotice && <ResultNotice />}
        <StyleNotes notes={test.style_notes} />
        <ExamPaper
          test={test}
          chapter={chapter}
          onMark={(mark) => void enqueueEdit(markAnswerEdit, { ...reference, mark })}
        />
        {score !== undefined && (
          <>
            <ScoreSummary
              score={score}
              total={sumPoints(test.questions)}
              message={t('paper.scoreMessage')}
            />
            <Button
              icon="sparkles"
              label={t('paper.another')}
              onPress={() => router.replace(`/chapters/${chapter.id}/predictive-tests/new`)}
            />
          </>
        )}
      </>
    );
  }

  return (
    <Screen
      onRefresh={tests.refetch}
      header={
        <StackHeader
          title={t('title')}
          subtitle={
            test?.status === 'ready'
              ? t('list.ready', { count: countMarkedQuestions(test), total: test.questions.length })
              : chapter.title
          }
          actions={
            test && (
              <IconButton
                icon="trash-outline"
                label={t('delete')}
                onPress={() => runExclusively(deleteTest)}
              />
            )
          }
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
