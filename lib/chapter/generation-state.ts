import { hasStudyMaterial } from './chapter-overview';
import { isStudySetOutdated } from './collections';
import type { Chapter, StudySet } from './types';

export type GenerationState =
  'generating' | 'needsCorrection' | 'tooThin' | 'tooLong' | 'failed' | 'empty';

/** Returns what the chapter's screen must explain, or null when the workshops speak for themselves. */
export function getGenerationState(chapter: Chapter, studySet: StudySet): GenerationState | null {
  const hasMaterial = hasStudyMaterial(studySet);
  if (chapter.status === 'generating') return 'generating';
  if (chapter.status === 'needs_correction') return 'needsCorrection';
  if (chapter.failure_code === 'lesson_too_long') return 'tooLong';
  // Cards written by hand are the answer to a thin lesson, so the message ends with the first one.
  if (chapter.failure_code === 'material_too_thin') return hasMaterial ? null : 'tooThin';
  if (chapter.status === 'failed') return 'failed';
  if (hasMaterial) return null;
  // The list says "ready" a moment before the new study set arrives.
  return isStudySetOutdated(chapter, studySet) ? 'generating' : 'empty';
}
