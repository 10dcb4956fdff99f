import type { EditDefinition } from '@/lib/sync/collection';

export const PREDICTIVE_TEST_EDIT_DEFINITIONS: readonly EditDefinition[] = [];
