import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { playHaptic } from '@/components/ui/haptics';
import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { useExclusiveAction } from '@/hooks/sync/use-exclusive-action';
import {
  countCorrectAnswers,
  gradeAnswer,
  selectMissedQuestions,
  selectQuizQuestions,
} from '@/lib/chapter/quiz';
import { createQuizAttemptEdit } from '@/lib/chapter/quiz-edits';
import type { QuizAnswer, QuizAttempt, QuizQuestion, StudySet } from '@/lib/chapter/types';

type QuizRun = {
  /** A copy made at the start, which a regeneration meanwhile does not change. */
  questions: QuizQuestion[];
  answers: QuizAnswer[];
  index: number;
  isRetry: boolean;
  /** Set once the finished quiz is on disk. */
  attempt?: QuizAttempt;
};

type QuizState = {
  run: QuizRun;
  /** The finished quiz's wrongly answered questions that still exist. */
  missedQuestions: QuizQuestion[];
  selectOption: (optionIndex: number) => void;
  /** Shows the next question, or saves the attempt after the last one. */
  advanceQuiz: () => void;
  retryMistakes: () => void;
  restartQuiz: () => void;
};

function createRun(questions: QuizQuestion[], isRetry: boolean): QuizRun {
  return { questions, answers: [], index: 0, isRetry };
}

export function useQuiz(chapterId: string, studySet: StudySet): QuizState {
  const enqueueEdit = useEnqueueEdit();
  const runExclusively = useExclusiveAction();
  const createFullRun = (): QuizRun =>
    createRun(selectQuizQuestions(studySet.quiz_questions, studySet.quiz_attempts), false);
  const [run, setRun] = useState(createFullRun);
  const missedQuestions = selectMissedQuestions(studySet.quiz_questions, run.answers);

  function selectOption(optionIndex: number): void {
    const question = run.questions[run.index];
    if (!question || run.answers.length > run.index) return;
    const answer = gradeAnswer(question, optionIndex);
    playHaptic(answer.is_correct ? 'success' : 'error');
    setRun({ ...run, answers: [...run.answers, answer] });
  }

  async function saveAttempt(): Promise<void> {
    const attempt: QuizAttempt = {
      id: randomUUID(),
      chapter_id: chapterId,
      score: countCorrectAnswers(run.answers),
      total: run.answers.length,
      is_retry: run.isRetry,
      answers: run.answers,
      created_at: new Date().toISOString(),
    };
    if (await enqueueEdit(createQuizAttemptEdit, attempt)) setRun({ ...run, attempt });
  }

  function advanceQuiz(): void {
    if (run.index + 1 < run.questions.length) setRun({ ...run, index: run.index + 1 });
    else runExclusively(saveAttempt);
  }

  return {
    run,
    missedQuestions,
    selectOption,
    advanceQuiz,
    retryMistakes: () => setRun(createRun(missedQuestions, true)),
    restartQuiz: () => setRun(createFullRun()),
  };
}
