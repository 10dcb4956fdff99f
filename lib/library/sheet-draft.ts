import type { Grade } from '@/constants/grades';
import type { Schema } from '@/lib/api/api-request';

import { isBlank, type SheetBlock } from './sheet-blocks';
import { formatSheetHtml } from './sheet-html';

export const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 20_000;
export const MAX_IMAGE_COUNT = 10;

/** The name of the draft of a sheet that was never sent to the server. */
export const NEW_SHEET_DRAFT = 'sheet/new';

/** A media URL's length, which a photo will take in the body once it is uploaded. */
const MEDIA_URL_LENGTH = 43;

export type Sheet = Schema<'Sheet'>;
export type SheetSummary = Schema<'SheetSummary'>;

/** `id` keeps a block's input mounted while blocks around it come and go. */
export type EditorBlock = SheetBlock & { id: string };

export type SheetDraft = {
  id: string;
  title: string;
  subject: string;
  grade: Grade;
  blocks: EditorBlock[];
};

export type DraftErrors = {
  title?: 'titleMissing';
  subject?: 'subjectMissing';
  body?: 'bodyMissing' | 'bodyTooLong';
};

export function getDraftName(sheetId: string | undefined): string {
  return sheetId === undefined ? NEW_SHEET_DRAFT : `sheet/${sheetId}`;
}

/** Counts as the server does: the characters of the body's HTML. */
function countBodyCharacters(blocks: readonly SheetBlock[]): number {
  const uploadedBlocks = blocks.map((block) =>
    block.kind === 'image' ? { ...block, source: ' '.repeat(MEDIA_URL_LENGTH) } : block,
  );
  return [...formatSheetHtml(uploadedBlocks)].length;
}

/** A sheet kept as a draft may have an empty body; a submitted one may not. */
export function validateDraft(draft: SheetDraft, { submit }: { submit: boolean }): DraftErrors {
  const errors: DraftErrors = {};
  if (draft.title.trim() === '') errors.title = 'titleMissing';
  if (draft.subject.trim() === '') errors.subject = 'subjectMissing';
  if (submit && draft.blocks.every(isBlank)) errors.body = 'bodyMissing';
  if (countBodyCharacters(draft.blocks) > MAX_BODY_LENGTH) errors.body = 'bodyTooLong';
  return errors;
}
