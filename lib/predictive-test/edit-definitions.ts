import { buildRequest } from '@/lib/api/api-request';
import { i18n } from '@/lib/i18n/i18n';
import {
  defineEdit,
  type Collection,
  type EditDefinition,
  type EditDescription,
} from '@/lib/sync/collection';
import { removeRow, updateRow, upsertRow } from '@/lib/sync/rows';

import { applyMark, type PredictiveMark, type PredictiveTest } from './predictive-test';

type TestReference = Pick<PredictiveTest, 'id' | 'chapter_id'>;

/** A chapter's predictive tests, in full and newest first. */
export function getPredictiveTestsCollection(chapterId: string): Collection<PredictiveTest[]> {
  return {
    key: `predictive-tests.${chapterId}`,
    fetchData: async (api) =>
      (await api.request('get', '/predictive-tests', { query: { chapter_id: chapterId } }))
        .predictive_tests,
  };
}

function describeTest({ id, chapter_id }: TestReference): EditDescription {
  return {
    label: i18n.t('predictive:title'),
    route: `/chapters/${chapter_id}/predictive-tests/${id}`,
  };
}

export const markAnswerEdit = defineEdit({
  kind: 'predictive-test.mark',
  getCollection: (payload: TestReference & { mark: PredictiveMark }) =>
    getPredictiveTestsCollection(payload.chapter_id),
  getRowId: ({ id }) => id,
  buildRequest: ({ id, mark }) =>
    buildRequest('patch', '/predictive-tests/{id}', { path: { id }, body: mark }),
  applyEdit: (tests, { id, mark }) => updateRow(tests, id, (test) => applyMark(test, mark)),
  applyReply: (tests, reply) => upsertRow(tests, reply.predictive_test),
  describeEdit: (payload) => describeTest(payload),
});

export const deletePredictiveTestEdit = defineEdit({
  kind: 'predictive-test.delete',
  getCollection: (payload: TestReference) => getPredictiveTestsCollection(payload.chapter_id),
  getRowId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/predictive-tests/{id}', { path: { id } }),
  applyEdit: (tests, { id }) => removeRow(tests, id),
  applyReply: (tests, _reply, { id }) => removeRow(tests, id),
  describeEdit: describeTest,
});

export const PREDICTIVE_TEST_EDIT_DEFINITIONS: readonly EditDefinition[] = [
  markAnswerEdit,
  deletePredictiveTestEdit,
];
