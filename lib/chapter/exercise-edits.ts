import { buildRequest } from '@/lib/api/api-request';
import { i18n } from '@/lib/i18n/i18n';
import { defineEdit } from '@/lib/sync/collection';
import { updateRow } from '@/lib/sync/rows';

import { getStudySetCollection } from './collections';
import type { Exercise, StudySet } from './types';

type ExerciseMark = Pick<Exercise, 'id' | 'chapter_id' | 'status'>;

function markExercise(studySet: StudySet, { id, status }: ExerciseMark): StudySet {
  return {
    ...studySet,
    exercises: updateRow(studySet.exercises, id, (exercise) => ({ ...exercise, status })),
  };
}

export const markExerciseEdit = defineEdit({
  kind: 'exercise.mark',
  getCollection: (mark: ExerciseMark) => getStudySetCollection(mark.chapter_id),
  getRowId: ({ id }) => id,
  buildRequest: ({ id, status }) =>
    buildRequest('patch', '/exercises/{id}', { path: { id }, body: { status } }),
  applyEdit: markExercise,
  applyReply: (studySet, exercise) => markExercise(studySet, exercise),
  describeEdit: (mark) => ({
    label: i18n.t('chapter:edits.exercise'),
    route: `/chapters/${mark.chapter_id}/exercises`,
  }),
});
