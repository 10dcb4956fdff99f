import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/dates/use-now';
import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import {
  createFlashcardsEdit,
  deleteFlashcardEdit,
  updateFlashcardEdit,
} from '@/lib/chapter/flashcard-edits';
import type { FlashcardSchedule } from '@/lib/chapter/flashcard-schedule';
import type { Flashcard, FlashcardText } from '@/lib/chapter/types';
import { pickChangedFields } from '@/lib/sync/changed-fields';

/** Each action resolves to true once its edit is on disk. */
type FlashcardActions = {
  addCards: (chapterId: string, cards: readonly FlashcardText[]) => Promise<boolean>;
  editCard: (card: Flashcard, text: FlashcardText) => Promise<boolean>;
  scheduleCard: (card: Flashcard, schedule: FlashcardSchedule) => Promise<boolean>;
  deleteCard: (card: Flashcard) => Promise<boolean>;
};

export function useFlashcardActions(): FlashcardActions {
  const { t } = useTranslation('study');
  const today = useToday();
  const enqueueEdit = useEnqueueEdit();
  const getReference = (card: Flashcard): { id: string; chapterId: string } => ({
    id: card.id,
    chapterId: card.chapter_id,
  });

  return {
    addCards: (chapterId, cards) =>
      enqueueEdit(createFlashcardsEdit, {
        chapter_id: chapterId,
        next_due: today,
        flashcards: cards.map((card) => ({ ...card, id: randomUUID() })),
      }),
    async editCard(card, text) {
      const patch = pickChangedFields(card, text);
      return patch === null || enqueueEdit(updateFlashcardEdit, { ...getReference(card), patch });
    },
    async scheduleCard(card, schedule) {
      if (pickChangedFields(card, schedule) === null) return true;
      // The whole schedule is sent, so that two phones never mix one's box with the other's date.
      return enqueueEdit(updateFlashcardEdit, { ...getReference(card), patch: schedule });
    },
    deleteCard: (card) =>
      enqueueEdit(deleteFlashcardEdit, getReference(card), { undoMessage: t('cards.deleted') }),
  };
}
