import { useEffect, useRef, useState } from 'react';

import { useToday } from '@/hooks/dates/use-now';
import { useEnqueueEdit } from '@/hooks/sync/use-enqueue-edit';
import { useExclusiveAction } from '@/hooks/sync/use-exclusive-action';
import {
  addDrillStep,
  createDrill,
  getMissedCardIds,
  getPendingCardIds,
  restrictDrill,
  undoDrillStep,
} from '@/lib/chapter/drill';
import { completeFlashcardSessionEdit } from '@/lib/chapter/flashcard-edits';
import {
  applyFlashcardAnswer,
  getFlashcardSchedule,
  type FlashcardAnswer,
} from '@/lib/chapter/flashcard-schedule';
import type { Flashcard } from '@/lib/chapter/types';

import { useFlashcardActions } from './use-flashcard-actions';

export type DrillState = {
  /** Undefined once the drill has ended. */
  currentCard: Flashcard | undefined;
  cardCount: number;
  pendingCount: number;
  stepCount: number;
  missedCards: Flashcard[];
  answerCard: (answer: FlashcardAnswer) => void;
  undoAnswer: () => void;
  restartDrill: (cards: readonly Flashcard[]) => void;
};

/** Drills `initialCards`, and follows their later edits and deletions in `allCards`. */
export function useDrill(
  allCards: readonly Flashcard[],
  initialCards: readonly Flashcard[],
): DrillState {
  const today = useToday();
  const enqueueEdit = useEnqueueEdit();
  const runExclusively = useExclusiveAction();
  const { scheduleCard } = useFlashcardActions();
  const [fullDrill, setFullDrill] = useState(() => createDrill(initialCards.map(({ id }) => id)));

  const cardsById = new Map(allCards.map((card) => [card.id, card]));
  const getCards = (ids: readonly string[]): Flashcard[] =>
    ids.flatMap((id) => cardsById.get(id) ?? []);
  const drill = restrictDrill(fullDrill, new Set(cardsById.keys()));
  const pendingCards = getCards(getPendingCardIds(drill));
  const currentCard = pendingCards.at(0);

  async function claimPoints(): Promise<void> {
    for (const chapterId of new Set(getCards(drill.cardIds).map((card) => card.chapter_id))) {
      await enqueueEdit(completeFlashcardSessionEdit, { chapter_id: chapterId });
    }
  }

  // A drill ends with its last known card, or with the deletion of its last pending one.
  const isFinished = currentCard === undefined && drill.steps.length > 0;
  const wasFinished = useRef(false);
  useEffect(() => {
    if (isFinished && !wasFinished.current) void claimPoints();
    wasFinished.current = isFinished;
  });

  async function saveAnswer(answer: FlashcardAnswer): Promise<void> {
    if (!currentCard) return;
    if (!(await scheduleCard(currentCard, applyFlashcardAnswer(currentCard, answer, today))))
      return;
    const previousSchedule = getFlashcardSchedule(currentCard);
    setFullDrill(addDrillStep(fullDrill, { cardId: currentCard.id, answer, previousSchedule }));
  }

  async function revertAnswer(): Promise<void> {
    const step = drill.steps.at(-1);
    const card = step && cardsById.get(step.cardId);
    if (card && (await scheduleCard(card, step.previousSchedule))) {
      setFullDrill(undoDrillStep(drill));
    }
  }

  return {
    currentCard,
    cardCount: drill.cardIds.length,
    pendingCount: pendingCards.length,
    stepCount: drill.steps.length,
    missedCards: getCards(getMissedCardIds(drill)),
    answerCard: (answer) => runExclusively(() => saveAnswer(answer)),
    undoAnswer: () => runExclusively(revertAnswer),
    restartDrill: (cards) => setFullDrill(createDrill(cards.map(({ id }) => id))),
  };
}
