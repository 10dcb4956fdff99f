import fc from 'fast-check';

import { buildFlashcard } from '@/tests/support/chapter-builders';

import {
  applyFlashcardAnswer,
  computeMastery,
  countCardsByBox,
  estimateDrillMinutes,
  type FlashcardAnswer,
  type FlashcardSchedule,
  selectDrillCards,
  selectDueFlashcards,
} from './flashcard-schedule';

const TODAY = '2027-01-11';

function applyAnswers(box: number, answers: FlashcardAnswer[]): FlashcardSchedule {
  return answers.reduce<FlashcardSchedule>(
    (card, answer) => applyFlashcardAnswer(card, answer, TODAY),
    buildFlashcard({ box }),
  );
}

describe('applyFlashcardAnswer', () => {
  it.each([
    [1, 2, '2027-01-13'],
    [2, 3, '2027-01-15'],
    [3, 4, '2027-01-19'],
    [4, 5, '2027-01-27'],
    [5, 5, '2027-01-27'],
  ])('moves a known card from box %i to box %i, due on %s', (box, expectedBox, expectedDate) => {
    expect(applyAnswers(box, ['known'])).toEqual({
      box: expectedBox,
      next_due: expectedDate,
      last_answered_on: TODAY,
    });
  });

  it('returns an unknown card to box 1, due tomorrow', () => {
    expect(applyAnswers(4, ['unknown'])).toMatchObject({ box: 1, next_due: '2027-01-12' });
  });

  it('moves a card up again on the next day', () => {
    const card = applyAnswers(1, ['known']);
    expect(applyFlashcardAnswer(card, 'known', '2027-01-12').box).toBe(3);
  });

  it('does not move a card up twice when a time zone change turns the date back', () => {
    const card = applyAnswers(1, ['known']);
    expect(applyFlashcardAnswer(card, 'known', '2027-01-10').box).toBe(2);
  });

  const boxes = fc.integer({ min: 1, max: 5 });
  const answerLists = fc.array(fc.constantFrom<FlashcardAnswer>('known', 'unknown'));

  it('moves a card up at most once a day', () => {
    fc.assert(
      fc.property(boxes, answerLists, (box, answers) => {
        expect(applyAnswers(box, answers).box).toBeLessThanOrEqual(box + 1);
      }),
      { seed: 1 },
    );
  });

  it('keeps a card in box 1 for the rest of the day once it is marked unknown', () => {
    fc.assert(
      fc.property(boxes, answerLists, answerLists, (box, before, after) => {
        expect(applyAnswers(box, [...before, 'unknown', ...after]).box).toBe(1);
      }),
      { seed: 1 },
    );
  });
});

describe('selectDueFlashcards', () => {
  it('returns overdue cards and today’s, lowest box first', () => {
    const cards = [
      buildFlashcard({ id: 'overdue', box: 3, next_due: '2026-12-30' }),
      buildFlashcard({ id: 'tomorrow', box: 1, next_due: '2027-01-12' }),
      buildFlashcard({ id: 'today', box: 2, next_due: TODAY }),
    ];
    expect(selectDueFlashcards(cards, TODAY).map((card) => card.id)).toEqual(['today', 'overdue']);
  });
});

describe('selectDrillCards', () => {
  const cards = Array.from({ length: 30 }, (_, index) =>
    buildFlashcard({ next_due: index < 25 ? TODAY : '2027-02-01' }),
  );

  it('drills twenty due cards at a time', () => {
    expect(selectDrillCards(cards, 'due', TODAY)).toHaveLength(20);
  });

  it('drills every card of a full review, due or not', () => {
    expect(selectDrillCards(cards, 'all', TODAY)).toHaveLength(30);
  });
});

describe('chapter statistics', () => {
  const cards = [1, 1, 3, 5].map((box) => buildFlashcard({ box }));

  it('counts the cards of each of the five boxes', () => {
    expect(countCardsByBox(cards)).toEqual([2, 0, 1, 0, 1]);
  });

  it('measures mastery as the share of promotions earned', () => {
    expect(computeMastery(cards)).toBe(6 / 16);
  });

  it('gives a chapter without cards no mastery', () => {
    expect(computeMastery([])).toBe(0);
  });

  it('rounds a drill’s duration up to a whole minute', () => {
    expect([1, 18].map(estimateDrillMinutes)).toEqual([1, 5]);
  });
});
