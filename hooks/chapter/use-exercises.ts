import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/contexts/account-context';
import { useErrorToast } from '@/hooks/api/use-error-toast';
import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { useExclusiveAction } from '@/hooks/sync/use-exclusive-action';
import { getStudySetCollection } from '@/lib/chapter/collections';
import { markExerciseEdit } from '@/lib/chapter/exercise-edits';
import { findNextExercise } from '@/lib/chapter/exercise-order';
import type { Exercise } from '@/lib/chapter/types';
import { findRow, upsertRow } from '@/lib/sync/rows';

type ExercisesState = {
  /** Undefined once no other exercise is left to solve. */
  currentExercise: Exercise | undefined;
  isCreatingVariant: boolean;
  selectExercise: (id: string) => void;
  /** Saves the status, then shows the next unsolved exercise. */
  markExercise: (exercise: Exercise, status: Exercise['status']) => void;
  createVariant: (exercise: Exercise) => void;
};

export function useExercises(exercises: readonly Exercise[]): ExercisesState {
  const { api, cache } = useAccount();
  const showError = useErrorToast();
  const enqueueEdit = useEnqueueEdit();
  const runExclusively = useExclusiveAction();
  const [currentId, setCurrentId] = useState(() => findNextExercise(exercises)?.id);

  const variant = useMutation({
    mutationFn: ({ id }: Exercise) =>
      api.request('post', '/exercises/{id}/variants', { path: { id } }),
    async onSuccess(exercise) {
      await cache.updateData(getStudySetCollection(exercise.chapter_id), (studySet) => ({
        ...studySet,
        exercises: upsertRow(studySet.exercises, exercise),
      }));
      setCurrentId(exercise.id);
    },
    onError: showError,
  });

  return {
    currentExercise: currentId === undefined ? undefined : findRow(exercises, currentId),
    isCreatingVariant: variant.isPending,
    selectExercise: setCurrentId,
    markExercise: ({ id, chapter_id }, status) =>
      runExclusively(async () => {
        const isSaved = await enqueueEdit(markExerciseEdit, { id, chapter_id, status });
        if (isSaved) setCurrentId(findNextExercise(exercises, id)?.id);
      }),
    createVariant: variant.mutate,
  };
}
