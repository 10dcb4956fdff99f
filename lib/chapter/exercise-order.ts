import type { Exercise } from './types';

/** Returns the next exercise that is not solved, after `currentId` and then from the start. */
export function findNextExercise(
  exercises: readonly Exercise[],
  currentId?: string,
): Exercise | undefined {
  const nextIndex = exercises.findIndex(({ id }) => id === currentId) + 1;
  return [...exercises.slice(nextIndex), ...exercises.slice(0, nextIndex)].find(
    ({ id, status }) => id !== currentId && status !== 'solved',
  );
}

export function countSolvedExercises(exercises: readonly Exercise[]): number {
  return exercises.filter(({ status }) => status === 'solved').length;
}

export function splitAnswerSteps(answer: string): string[] {
  return answer.split('\n').filter((step) => step.trim() !== '');
}
