import type { Schema } from '@/lib/api/api-request';

export type Chapter = Schema<'Chapter'>;
export type ChapterPage = Schema<'ChapterPage'>;
export type NewChapterPage = Schema<'NewChapterPage'>;
export type LineCorrection = Schema<'LineCorrection'>;
export type StudySet = Schema<'StudySet'>;
export type Flashcard = Schema<'Flashcard'>;
export type QuizQuestion = Schema<'QuizQuestion'>;
export type QuizAttempt = Schema<'QuizAttempt'>;
export type QuizAnswer = Schema<'QuizAnswer'>;
export type Exercise = Schema<'Exercise'>;

export type FlashcardText = Pick<Flashcard, 'front' | 'back'>;
