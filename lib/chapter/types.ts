import type { components } from '@/lib/api/schema.generated';

type Schemas = components['schemas'];

export type Chapter = Schemas['Chapter'];
export type ChapterPage = Schemas['ChapterPage'];
export type NewChapterPage = Schemas['NewChapterPage'];
export type LineCorrection = Schemas['LineCorrection'];
export type StudySet = Schemas['StudySet'];
export type Flashcard = Schemas['Flashcard'];
export type QuizQuestion = Schemas['QuizQuestion'];
export type QuizAttempt = Schemas['QuizAttempt'];
export type QuizAnswer = Schemas['QuizAnswer'];
export type Exercise = Schemas['Exercise'];

export type FlashcardText = Pick<Flashcard, 'front' | 'back'>;
