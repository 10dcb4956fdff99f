import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/section-header';
import type { QuizAttempt, QuizQuestion } from '@/lib/chapter/types';
import { findRow } from '@/lib/sync/rows';

import { QuestionCard } from './question-card';
import { ScoreSummary } from './score-summary';

type QuizResultProps = {
  attempt: QuizAttempt;
  /** The chapter's questions as they are now, so that an edit or a deletion shows. */
  questions: readonly QuizQuestion[];
  onEditQuestion: (question: QuizQuestion) => void;
};

/** The score, then the corrections: mistakes first. */
export function QuizResult({ attempt, questions, onEditQuestion }: QuizResultProps): ReactElement {
  const { t } = useTranslation('study');

  function renderCorrections(isCorrect: boolean): ReactElement | null {
    const cards = attempt.answers.flatMap(({ question_id, selected_index, is_correct }) => {
      const question = findRow(questions, question_id);
      if (!question || is_correct !== isCorrect) return [];
      const isWrong = selected_index !== question.correct_index;
      return (
        <QuestionCard
          key={question.id}
          question={question}
          wrongOption={isWrong ? question.options[selected_index] : undefined}
          onEdit={() => onEditQuestion(question)}
        />
      );
    });
    if (cards.length === 0) return null;
    return (
      <>
        <SectionHeader title={t(isCorrect ? 'quiz.correctAnswers' : 'quiz.mistakes')} />
        {cards}
      </>
    );
  }

  return (
    <>
      <ScoreSummary
        score={attempt.score}
        total={attempt.total}
        message={
          attempt.is_retry ? t('quiz.retrySummary') : t('quiz.summary', { count: attempt.score })
        }
      />
      {renderCorrections(false)}
      {renderCorrections(true)}
    </>
  );
}
