import type { EditDefinition } from '@/lib/sync/collection';

export const CHAPTER_EDIT_DEFINITIONS: readonly EditDefinition[] = [];
