import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useAccount } from '@/contexts/account-context';
import { usePhotoFiles } from '@/hooks/photo/use-photo-files';
import { useDraft } from '@/hooks/sync/use-draft';
import { slotsCollection } from '@/lib/planner/collections';
import { removePhotos, type ScanDraft, type ScanPhoto, type ScanStep } from '@/lib/scan/scan-draft';

export type ScanDraftControls = {
  draft: ScanDraft;
  /** `update` gets the latest draft, even from a callback of an earlier render. */
  updateDraft: (update: (draft: ScanDraft) => ScanDraft) => void;
  showStep: (step: ScanStep) => void;
  /** Removes the photos, their files and their rows. */
  discardPhotos: (photos: readonly ScanPhoto[]) => void;
  discardDraft: () => void;
};

const DRAFT_NAME = 'scan';

/** Resumes the stored draft. A new one starts on the timetable when `startsWithTimetable` or none is saved. */
export function useScanDraft(startsWithTimetable: boolean): ScanDraftControls {
  const account = useAccount();
  const { deletePhotos } = usePhotoFiles();
  const [storedDraft, setDraft] = useDraft<ScanDraft>(DRAFT_NAME);
  // Shown while nothing is stored: before the first change, and while the screen closes.
  const [fallbackDraft, setFallbackDraft] = useState<ScanDraft>(() => {
    // Homework changes daily and the timetable does not, so a saved timetable skips its step.
    const hasTimetable = Boolean(account.readCollection(slotsCollection)?.length);
    const step = hasTimetable && !startsWithTimetable ? 'homework' : 'timetable';
    return { id: randomUUID(), step, photos: [], rows: [] };
  });
  // An Undo toast outlives the screen, and must not bring a discarded draft back.
  const isDiscardedRef = useRef(false);
  const readDraft = (): ScanDraft =>
    account.drafts.getDraft<ScanDraft>(DRAFT_NAME) ?? fallbackDraft;

  function updateDraft(update: (draft: ScanDraft) => ScanDraft): void {
    if (!isDiscardedRef.current) setDraft(update(readDraft()));
  }

  return {
    draft: storedDraft ?? fallbackDraft,
    updateDraft,
    showStep: (step) => updateDraft((draft) => ({ ...draft, step })),
    discardPhotos(photos) {
      updateDraft((draft) => removePhotos(draft, photos));
      void deletePhotos(photos);
    },
    discardDraft() {
      const draft = readDraft();
      setFallbackDraft(draft);
      isDiscardedRef.current = true;
      setDraft(undefined);
      void deletePhotos(draft.photos);
    },
  };
}
