import type {
  Chapter,
  Exercise,
  Flashcard,
  QuizAttempt,
  QuizQuestion,
  StudySet,
} from '@/lib/chapter/types';

export function buildChapter(fields: Partial<Chapter> = {}): Chapter {
  return {
    id: 'chapter-1',
    subject: 'SVT',
    title: 'Séismes et volcans',
    status: 'ready',
    failure_code: null,
    is_archived: false,
    created_at: '2027-01-04T10:00:00Z',
    revision: 1,
    ...fields,
  };
}

export function buildFlashcard(fields: Partial<Flashcard> = {}): Flashcard {
  return {
    id: 'card-1',
    chapter_id: 'chapter-1',
    front: 'Qu’est-ce que le foyer ?',
    back: 'Le lieu de la rupture des roches.',
    box: 1,
    next_due: '2027-01-04',
    last_answered_on: null,
    ...fields,
  };
}

export function buildQuizQuestion(fields: Partial<QuizQuestion> = {}): QuizQuestion {
  return {
    id: 'question-1',
    chapter_id: 'chapter-1',
    prompt: 'Quel appareil enregistre les ondes sismiques ?',
    options: ['Le sismographe', 'Le baromètre', 'Le thermomètre', 'Le voltmètre'],
    correct_index: 0,
    explanation: '« Le sismographe enregistre les ondes sismiques. »',
    ...fields,
  };
}

export function buildQuizAttempt(fields: Partial<QuizAttempt> = {}): QuizAttempt {
  return {
    id: 'attempt-1',
    chapter_id: 'chapter-1',
    score: 0,
    total: 1,
    is_retry: false,
    answers: [],
    created_at: '2027-01-04T18:00:00Z',
    ...fields,
  };
}

export function buildExercise(fields: Partial<Exercise> = {}): Exercise {
  return {
    id: 'exercise-1',
    chapter_id: 'chapter-1',
    statement: 'Explique l’origine d’un séisme.',
    answer: 'Les roches subissent des contraintes.\nElles finissent par rompre.',
    has_variants: false,
    status: 'todo',
    ...fields,
  };
}

export function buildStudySet(fields: Partial<StudySet> = {}): StudySet {
  return {
    revision: 1,
    pages: [],
    flashcards: [],
    quiz_questions: [],
    quiz_attempts: [],
    exercises: [],
    ...fields,
  };
}
