import { buildChapter, buildFlashcard, buildStudySet } from '@/tests/support/chapter-builders';

import { getGenerationState } from './generation-state';

const emptySet = buildStudySet();
const filledSet = buildStudySet({ flashcards: [buildFlashcard()] });
const thinChapter = buildChapter({ status: 'failed', failure_code: 'material_too_thin' });

describe('getGenerationState', () => {
  it('keeps waiting until the study set of a ready chapter has arrived', () => {
    expect(getGenerationState(buildChapter({ revision: 2 }), emptySet)).toBe('generating');
  });

  it('explains a thin lesson until the student has written a card', () => {
    expect(getGenerationState(thinChapter, emptySet)).toBe('tooThin');
    expect(getGenerationState(thinChapter, filledSet)).toBeNull();
  });

  it('offers Retry after a failure, even beside earlier cards', () => {
    const chapter = buildChapter({ status: 'failed', failure_code: 'generation_failed' });
    expect(getGenerationState(chapter, filledSet)).toBe('failed');
  });

  it('does not offer Retry for a lesson that is too long', () => {
    const chapter = buildChapter({ status: 'failed', failure_code: 'lesson_too_long' });
    expect(getGenerationState(chapter, emptySet)).toBe('tooLong');
  });
});
