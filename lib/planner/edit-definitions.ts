import type { EditDefinition } from '@/lib/sync/collection';

import { createItemEdit, deleteItemEdit, updateItemEdit } from './item-edits';
import { createSessionEdit, updateSessionEdit } from './session-edits';
import { createSlotEdit, deleteSlotEdit, updateSlotEdit } from './slot-edits';
import { shiftSessionsEdit } from './time-zone-change';

export const PLANNER_EDIT_DEFINITIONS: readonly EditDefinition[] = [
  createItemEdit,
  updateItemEdit,
  deleteItemEdit,
  createSessionEdit,
  updateSessionEdit,
  shiftSessionsEdit,
  createSlotEdit,
  updateSlotEdit,
  deleteSlotEdit,
];
