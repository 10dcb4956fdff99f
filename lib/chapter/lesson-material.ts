import type { LocalFile } from '@/lib/device/file-store';
import type { LocalPhoto } from '@/lib/photo/render-photo';

/** A lesson as the student gives it, before any upload. It is stored in drafts, as JSON. */
export type LessonMaterial = {
  photos: LocalPhoto[];
  pdf: LocalFile | null;
  text: string;
};

export const EMPTY_MATERIAL: LessonMaterial = { photos: [], pdf: null, text: '' };

export const MATERIAL_SOURCES = ['photos', 'pdf', 'text'] as const;

export type MaterialSource = (typeof MATERIAL_SOURCES)[number];

export function listFilledSources({ photos, pdf, text }: LessonMaterial): MaterialSource[] {
  const isFilled = { photos: photos.length > 0, pdf: pdf !== null, text: text.trim() !== '' };
  return MATERIAL_SOURCES.filter((source) => isFilled[source]);
}
