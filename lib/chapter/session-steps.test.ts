import {
  buildFlashcard,
  buildQuizAttempt,
  buildQuizQuestion,
  buildStudySet,
} from '@/tests/support/chapter-builders';

import { listSessionSteps } from './session-steps';

const DAY = { today: '2027-01-11', timeZone: 'Pacific/Noumea', isLessonRead: false };

describe('listSessionSteps', () => {
  it('leaves out what the chapter does not have', () => {
    expect(listSessionSteps(buildStudySet({ flashcards: [buildFlashcard()] }), DAY)).toEqual([
      { kind: 'flashcards', count: 1, isDone: false },
    ]);
  });

  it.each([
    ['2027-01-11', true],
    ['2027-01-10', false],
  ])('ticks the cards only when all were answered today (last on %s)', (date, expected) => {
    const flashcards = [DAY.today, date].map((day) => buildFlashcard({ last_answered_on: day }));
    expect(listSessionSteps(buildStudySet({ flashcards }), DAY)[0].isDone).toBe(expected);
  });

  it.each([
    ['2027-01-10T13:30:00Z', true],
    ['2027-01-10T12:30:00Z', false],
  ])('ticks the quiz by the student’s local day (played at %s)', (created_at, expected) => {
    const studySet = buildStudySet({
      quiz_questions: [buildQuizQuestion()],
      quiz_attempts: [buildQuizAttempt({ created_at })],
    });
    expect(listSessionSteps(studySet, DAY)[0].isDone).toBe(expected);
  });
});
