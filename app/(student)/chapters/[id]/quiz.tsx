import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyWorkshop } from '@/components/chapter/study/empty-workshop';
import { QuestionFormSheet } from '@/components/chapter/study/question-form-sheet';
import { QuitQuizDialog } from '@/components/chapter/study/quit-quiz-dialog';
import { QuizQuestionView } from '@/components/chapter/study/quiz-question-view';
import { QuizResult } from '@/components/chapter/study/quiz-result';
import { ResultFooter } from '@/components/chapter/study/result-footer';
import { StudyHeader } from '@/components/chapter/study/study-header';
import { Button } from '@/components/ui/button';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useOpenChapter } from '@/contexts/chapter-context';
import { useQuestionActions } from '@/hooks/chapter/use-question-actions';
import { useQuiz } from '@/hooks/chapter/use-quiz';
import type { QuizQuestion } from '@/lib/chapter/types';

function QuizSession(): ReactElement {
  const { t } = useTranslation('study');
  const { chapter, studySet } = useOpenChapter();
  const questionActions = useQuestionActions();
  const [editedQuestion, setEditedQuestion] = useState<QuizQuestion>();
  const quiz = useQuiz(chapter.id, studySet);
  const { questions, answers, index, attempt } = quiz.run;

  const question = questions[index];

  if (!question) return <EmptyWorkshop workshop="quiz" chapterId={chapter.id} />;
  if (!attempt) {
    return (
      <Screen
        scrollable={false}
        header={
          <StudyHeader
            position={index + 1}
            completedCount={answers.length}
            total={questions.length}
          />
        }
      >
        <QuizQuestionView
          key={index}
          question={question}
          subject={chapter.subject}
          answer={answers.at(index)}
          isLast={index === questions.length - 1}
          onSelect={quiz.selectOption}
          onContinue={quiz.advanceQuiz}
        />
        <QuitQuizDialog hasUnsavedAnswers={answers.length > 0} />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader leadingButton="close" title={t('quiz.title')} subtitle={chapter.title} />
      }
      footer={
        <ResultFooter>
          {quiz.missedQuestions.length > 0 ? (
            <Button
              variant="warning"
              icon="refresh"
              label={t('quiz.retry')}
              onPress={quiz.retryMistakes}
            />
          ) : (
            <Button variant="tinted" label={t('quiz.restart')} onPress={quiz.restartQuiz} />
          )}
        </ResultFooter>
      }
    >
      <QuizResult
        attempt={attempt}
        questions={studySet.quiz_questions}
        onEditQuestion={setEditedQuestion}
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

export default function QuizScreen(): ReactElement {
  const { chapter, studySet } = useOpenChapter();
  if (studySet.quiz_questions.length === 0) {
    return <EmptyWorkshop workshop="quiz" chapterId={chapter.id} />;
  }
  return <QuizSession />;
}
