import type { EditDefinition } from '@/lib/sync/collection';

export const PLANNER_EDIT_DEFINITIONS: readonly EditDefinition[] = [];
