import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { QuestionCard } from '@/components/chapter/study/question-card';
import { QuestionFormSheet } from '@/components/chapter/study/question-form-sheet';
import { ScoreHistory } from '@/components/chapter/study/score-history';
import { StackHeader } from '@/components/ui/header';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import { useOpenChapter } from '@/contexts/chapter-context';
import { useProfile } from '@/hooks/account/use-profile';
import { useQuestionActions } from '@/hooks/chapter/use-question-actions';
import { selectScoredAttempts } from '@/lib/chapter/quiz';
import type { QuizQuestion } from '@/lib/chapter/types';

const SHOWN_SCORE_COUNT = 10;

export default function QuestionListScreen(): ReactElement {
  const { t } = useTranslation(['study', 'chapter']);
  const timeZone = useProfile().time_zone;
  const { chapter, studySet, refetch } = useOpenChapter();
  const questionActions = useQuestionActions();
  const [editedQuestion, setEditedQuestion] = useState<QuizQuestion>();
  const attempts = selectScoredAttempts(studySet.quiz_attempts).slice(0, SHOWN_SCORE_COUNT);

  return (
    <Screen
      scrollable={false}
      header={<StackHeader title={t('chapter:detail.questions')} subtitle={chapter.title} />}
    >
      <FlatList
        data={studySet.quiz_questions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <QuestionCard question={item} onEdit={() => setEditedQuestion(item)} />
        )}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        refreshControl={<PullToRefresh onRefresh={refetch} />}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <SectionHeader title={t('questions.scores')} />
            <ScoreHistory attempts={attempts} timeZone={timeZone} />
            <SectionHeader
              title={t('chapter:count.questions', { count: studySet.quiz_questions.length })}
            />
          </View>
        }
      />
      {editedQuestion && (
        <QuestionFormSheet
          {...questionActions}
          question={editedQuestion}
          onClose={() => setEditedQuestion(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: SPACING.md } });
