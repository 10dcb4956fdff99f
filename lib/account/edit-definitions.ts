import { CHAPTER_EDIT_DEFINITIONS } from '@/lib/chapter/edit-definitions';
import { PLANNER_EDIT_DEFINITIONS } from '@/lib/planner/edit-definitions';
import { PREDICTIVE_TEST_EDIT_DEFINITIONS } from '@/lib/predictive-test/edit-definitions';
import type { EditDefinition } from '@/lib/sync/collection';

import { updateProfileEdit } from './profile-collection';

/** Every kind of edit that an account's queue can hold. */
export const EDIT_DEFINITIONS: readonly EditDefinition[] = [
  updateProfileEdit,
  ...PLANNER_EDIT_DEFINITIONS,
  ...CHAPTER_EDIT_DEFINITIONS,
  ...PREDICTIVE_TEST_EDIT_DEFINITIONS,
];
