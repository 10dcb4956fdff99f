import type { FlashcardAnswer, FlashcardSchedule } from './flashcard-schedule';

/** How many other cards are shown before an unknown card returns. */
const RETRY_DISTANCE = 4;

type DrillStep = {
  cardId: string;
  answer: FlashcardAnswer;
  /** The card's schedule before the answer, which Undo restores. */
  previousSchedule: FlashcardSchedule;
};

/**
 * One flashcard session. The pending cards are derived from the steps, so Undo only drops a step
 * and a card deleted during the session simply leaves it.
 */
export type Drill = {
  cardIds: readonly string[];
  steps: readonly DrillStep[];
};

export function createDrill(cardIds: readonly string[]): Drill {
  return { cardIds, steps: [] };
}

export function addDrillStep(drill: Drill, step: DrillStep): Drill {
  return { ...drill, steps: [...drill.steps, step] };
}

export function undoDrillStep(drill: Drill): Drill {
  return { ...drill, steps: drill.steps.slice(0, -1) };
}

/** Returns the drill without the cards that are missing from `existingCardIds`. */
export function restrictDrill(drill: Drill, existingCardIds: ReadonlySet<string>): Drill {
  return {
    cardIds: drill.cardIds.filter((cardId) => existingCardIds.has(cardId)),
    steps: drill.steps.filter((step) => existingCardIds.has(step.cardId)),
  };
}

/** Returns the cards still to show, current card first. The drill ends when there is none. */
export function getPendingCardIds(drill: Drill): string[] {
  const pendingCardIds = [...drill.cardIds];
  for (const { cardId, answer } of drill.steps) {
    pendingCardIds.splice(pendingCardIds.indexOf(cardId), 1);
    if (answer === 'unknown') {
      pendingCardIds.splice(RETRY_DISTANCE, 0, cardId);
    }
  }
  return pendingCardIds;
}

/** Returns the cards marked unknown at least once. */
export function getMissedCardIds(drill: Drill): string[] {
  const missedSteps = drill.steps.filter((step) => step.answer === 'unknown');
  return [...new Set(missedSteps.map((step) => step.cardId))];
}
