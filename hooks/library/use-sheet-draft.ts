import type { UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAccount } from '@/contexts/account-context';
import { useProfile } from '@/hooks/account/use-profile';
import { usePhotoFiles } from '@/hooks/photo/use-photo-files';
import { useDraft } from '@/hooks/sync/use-draft';
import { buildRequest } from '@/lib/api/api-request';
import { IDEMPOTENT_REQUEST } from '@/lib/api/http-client';
import { isUploaded, type SheetBlock } from '@/lib/library/sheet-blocks';
import {
  getDraftName,
  type EditorBlock,
  type Sheet,
  type SheetDraft,
} from '@/lib/library/sheet-draft';
import { formatSheetHtml, parseSheetHtml } from '@/lib/library/sheet-html';
import type { LocalPhoto } from '@/lib/photo/render-photo';

import { useLibraryMutation } from './use-library-mutation';

export type SheetDraftState = {
  draft: SheetDraft;
  /** Whether the phone holds changes that the server does not have. */
  hasLocalChanges: boolean;
  updateDraft: (changes: Partial<SheetDraft>) => void;
  discardDraft: () => void;
  /** Uploads the photos, saves the sheet, and only then forgets the local draft. */
  save: UseMutationResult<void, Error, { submit: boolean }>;
};

function listLocalPhotos(blocks: readonly SheetBlock[]): LocalPhoto[] {
  return blocks.flatMap((block) =>
    block.kind === 'image' && !isUploaded(block) ? [{ uri: block.source }] : [],
  );
}

function toEditorBlocks(html: string): EditorBlock[] {
  const blocks = parseSheetHtml(html);
  if (blocks.length === 0) blocks.push({ kind: 'paragraph', text: '' });
  return blocks.map((block) => ({ ...block, id: randomUUID() }));
}

/** The draft of `sheet`, or of a new sheet. Each change is stored on the phone as it is typed. */
export function useSheetDraft(sheet: Sheet | undefined): SheetDraftState {
  const { api } = useAccount();
  const profile = useProfile();
  const { uploadPhotos, deletePhotos } = usePhotoFiles();
  const [storedDraft, setStoredDraft] = useDraft<SheetDraft>(getDraftName(sheet?.summary.id));
  const [initialDraft] = useState<SheetDraft>(() => ({
    id: sheet?.summary.id ?? randomUUID(),
    title: sheet?.summary.title ?? '',
    subject: sheet?.summary.subject ?? '',
    grade: sheet?.summary.grade ?? profile.grade ?? '6e',
    blocks: toEditorBlocks(sheet?.body_html ?? ''),
  }));
  const draft = storedDraft ?? initialDraft;
  const localPhotos = listLocalPhotos(draft.blocks);

  function discardDraft(): void {
    setStoredDraft(undefined);
    void deletePhotos(localPhotos);
  }

  function updateDraft(changes: Partial<SheetDraft>): void {
    const nextDraft = { ...draft, ...changes };
    const keptUris = listLocalPhotos(nextDraft.blocks).map(({ uri }) => uri);
    setStoredDraft(nextDraft);
    void deletePhotos(localPhotos.filter(({ uri }) => !keptUris.includes(uri)));
  }

  const save = useLibraryMutation(async ({ submit }: { submit: boolean }) => {
    const mediaUrls = await uploadPhotos(localPhotos);
    const mediaUrlsByUri = new Map(localPhotos.map(({ uri }, index) => [uri, mediaUrls[index]]));
    const { blocks, ...fields } = draft;
    const uploadedBlocks = blocks.map((block) =>
      block.kind === 'image'
        ? { ...block, source: mediaUrlsByUri.get(block.source) ?? block.source }
        : block,
    );
    const body = { ...fields, body_html: formatSheetHtml(uploadedBlocks), submit };
    await api.sendRequest(buildRequest('post', '/sheets', { body }), IDEMPOTENT_REQUEST);
    discardDraft();
  });

  return { draft, hasLocalChanges: storedDraft !== undefined, updateDraft, discardDraft, save };
}
