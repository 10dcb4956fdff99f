import { buildExercise } from '@/tests/support/chapter-builders';

import { findNextExercise } from './exercise-order';

const exercises = [
  buildExercise({ id: 'a', status: 'solved' }),
  buildExercise({ id: 'b', status: 'redo' }),
  buildExercise({ id: 'c', status: 'todo' }),
];

describe('findNextExercise', () => {
  it('starts on the first exercise that is not solved', () => {
    expect(findNextExercise(exercises)?.id).toBe('b');
  });

  it('returns to an exercise to redo after the last one', () => {
    expect(findNextExercise(exercises, 'c')?.id).toBe('b');
  });

  it('ends when only the current exercise is left', () => {
    expect(findNextExercise(exercises.slice(0, 2), 'b')).toBeUndefined();
  });
});
