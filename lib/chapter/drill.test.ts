import fc from 'fast-check';

import { buildFlashcard } from '@/tests/support/chapter-builders';

import {
  addDrillStep,
  createDrill,
  type Drill,
  getPendingCardIds,
  restrictDrill,
  getMissedCardIds,
  undoDrillStep,
} from './drill';
import type { FlashcardAnswer } from './flashcard-schedule';

/** Answers the current card once per entry of `answers`, stopping when the drill ends. */
function answerCards(drill: Drill, answers: FlashcardAnswer[]): Drill {
  return answers.reduce((current, answer) => {
    const cardId = getPendingCardIds(current).at(0);
    return cardId === undefined
      ? current
      : addDrillStep(current, { cardId, answer, previousSchedule: buildFlashcard() });
  }, drill);
}

describe('drill', () => {
  it('removes a known card from the session', () => {
    expect(getPendingCardIds(answerCards(createDrill(['a', 'b']), ['known']))).toEqual(['b']);
  });

  it('shows an unknown card again after four others', () => {
    const drill = answerCards(createDrill([...'abcdefg']), ['unknown']);
    expect(getPendingCardIds(drill).join('')).toBe('bcdeafg');
  });

  it('does not end on an unknown last card', () => {
    expect(getPendingCardIds(answerCards(createDrill(['a']), ['unknown']))).toEqual(['a']);
  });

  it('brings the last card back when its answer is undone', () => {
    const drill = answerCards(createDrill(['a', 'b']), ['known', 'known']);
    expect(getPendingCardIds(undoDrillStep(drill))).toEqual(['b']);
  });

  it('drops a card deleted during the session', () => {
    const drill = answerCards(createDrill([...'abc']), ['unknown']);
    expect(getPendingCardIds(restrictDrill(drill, new Set('bc')))).toEqual(['b', 'c']);
  });

  it('reports a card as missed even when it was known afterwards', () => {
    const drill = answerCards(createDrill(['a', 'b']), ['unknown', 'known', 'known']);
    expect(getMissedCardIds(drill)).toEqual(['a']);
  });

  it('keeps each card pending exactly once until it is known', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.uuid(), { minLength: 1 }),
        fc.array(fc.constantFrom<FlashcardAnswer>('known', 'unknown'), { maxLength: 30 }),
        (cardIds, answers) => {
          const drill = answerCards(createDrill(cardIds), answers);
          const knownCardIds = drill.steps
            .filter((step) => step.answer === 'known')
            .map((step) => step.cardId);
          expect([...knownCardIds, ...getPendingCardIds(drill)].sort()).toEqual(
            [...cardIds].sort(),
          );
        },
      ),
      { seed: 1 },
    );
  });
});
