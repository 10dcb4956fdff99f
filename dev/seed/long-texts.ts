import type { QuestionValues } from '@/lib/chapter/question-patch';
import type { FlashcardText } from '@/lib/chapter/types';

import { REVOLUTION_LESSON } from './lessons';
import { createStudentWithChapter } from './test-chapters';

/** As long as a generated card gets: about 300 and 360 characters. */
export const LONG_CARD: FlashcardText = {
  front:
    'La Révolution française\nComplète la phrase du cours :\n« Réunis à Versailles en mai 1789 ' +
    'pour résoudre la crise financière du royaume, les députés du tiers état, rejoints par ' +
    'quelques membres du clergé et de la noblesse, se proclament … et jurent de donner une ' +
    'Constitution à la France. »',
  back:
    'L’Assemblée nationale : elle affirme que la souveraineté n’appartient plus au roi mais à la ' +
    'nation, représentée par ses députés. Devenue constituante le 9 juillet 1789, elle abolit les ' +
    'privilèges dans la nuit du 4 août, adopte la Déclaration des droits de l’homme et du citoyen ' +
    'le 26 août, puis rédige la première Constitution du pays, achevée en 1791.',
};

/** Each option has about 150 characters, the most that a generated one has. */
export const LONG_QUESTION: QuestionValues = {
  prompt:
    'La Révolution française\nQue font les députés du tiers état, réunis à Versailles en mai 1789 ' +
    'pour résoudre la crise financière du royaume, lorsque le roi refuse le vote par tête ?',
  options: [
    'Ils rentrent dans leurs bailliages pour rédiger de nouveaux cahiers de doléances, puis demandent au roi de convoquer une seconde fois les trois ordres',
    'Ils votent les impôts que réclame le roi, à la condition que la noblesse et le clergé renoncent aussitôt à la plupart de leurs privilèges fiscaux',
    'Ils se proclament Assemblée nationale, puis jurent dans la salle du Jeu de paume de ne pas se séparer avant d’avoir donné une Constitution à la France',
    'Ils appellent le peuple de Paris à prendre les armes, puis font arrêter la famille royale et proclament la République dès le lendemain à Versailles',
  ],
  correct_index: 2,
  explanation:
    '« Le roi refusant le vote par tête, les députés du tiers état, rejoints par quelques membres ' +
    'du clergé, perdent patience : ils se proclament Assemblée nationale, puis jurent dans la ' +
    'salle du Jeu de paume de ne pas se séparer avant d’avoir donné une Constitution à la France. »',
};

/** The chapter's first card is `LONG_CARD`, and its first question is `LONG_QUESTION`. */
export async function createStudentWithLongTexts(): ReturnType<typeof createStudentWithChapter> {
  const student = await createStudentWithChapter(REVOLUTION_LESSON);
  const { api } = student.account;
  const [card] = student.studySet.flashcards;
  const [question] = student.studySet.quiz_questions;
  if (!card || !question) throw new Error('REVOLUTION_LESSON generated no card or no question');
  await api.request('patch', '/flashcards/{id}', { path: { id: card.id }, body: LONG_CARD });
  await api.request('patch', '/quiz-questions/{id}', {
    path: { id: question.id },
    body: LONG_QUESTION,
  });
  return student;
}
