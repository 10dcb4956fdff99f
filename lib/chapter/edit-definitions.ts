import type { EditDefinition } from '@/lib/sync/collection';

import { deleteChapterEdit, updateChapterEdit } from './chapter-edits';
import { markExerciseEdit } from './exercise-edits';
import {
  completeFlashcardSessionEdit,
  createFlashcardsEdit,
  deleteFlashcardEdit,
  updateFlashcardEdit,
} from './flashcard-edits';
import {
  createQuizAttemptEdit,
  deleteQuizQuestionEdit,
  updateQuizQuestionEdit,
} from './quiz-edits';

export const CHAPTER_EDIT_DEFINITIONS: readonly EditDefinition[] = [
  updateChapterEdit,
  deleteChapterEdit,
  createFlashcardsEdit,
  updateFlashcardEdit,
  deleteFlashcardEdit,
  completeFlashcardSessionEdit,
  updateQuizQuestionEdit,
  deleteQuizQuestionEdit,
  createQuizAttemptEdit,
  markExerciseEdit,
];
