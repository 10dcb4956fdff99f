import { buildQuizAttempt, buildStudySet } from '@/tests/support/chapter-builders';

import { createFlashcardsEdit } from './flashcard-edits';
import { createQuizAttemptEdit } from './quiz-edits';

describe('an edit whose reply was lost', () => {
  it('shows a new card once', () => {
    const body = {
      chapter_id: 'chapter-1',
      next_due: '2027-01-11',
      flashcards: [{ id: 'a', front: 'b', back: 'c' }],
    };
    const studySet = createFlashcardsEdit.applyEdit(buildStudySet(), body);
    expect(createFlashcardsEdit.applyEdit(studySet, body).flashcards).toHaveLength(1);
  });

  it('shows an attempt once, behind the newer ones', () => {
    const older = buildQuizAttempt({ id: 'older' });
    const newer = buildQuizAttempt({ id: 'newer', created_at: '2027-01-05T18:00:00Z' });
    const studySet = buildStudySet({ quiz_attempts: [newer, older] });
    expect(createQuizAttemptEdit.applyEdit(studySet, older).quiz_attempts).toEqual([newer, older]);
  });
});
