import type { ReactElement } from 'react';

import { useFlashcardActions } from '@/hooks/chapter/use-flashcard-actions';
import type { Flashcard } from '@/lib/chapter/types';

import { FlashcardFormSheet } from './flashcard-form-sheet';

type FlashcardEditSheetProps = { card: Flashcard; onClose: () => void };

/** Edits or deletes a saved card. */
export function FlashcardEditSheet({ card, onClose }: FlashcardEditSheetProps): ReactElement {
  const { editCard, deleteCard } = useFlashcardActions();
  return (
    <FlashcardFormSheet
      card={card}
      onSave={(text) => editCard(card, text)}
      onDelete={() => deleteCard(card)}
      onClose={onClose}
    />
  );
}
