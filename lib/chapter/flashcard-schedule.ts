import { addDays, type CalendarDate } from '@/lib/dates/calendar-date';

import type { Flashcard } from './types';

export const FIRST_BOX = 1;
export const LAST_BOX = 5;

const SECONDS_PER_CARD = 15;
const MAX_DUE_DRILL_LENGTH = 20;

export type DrillScope = 'due' | 'all';
export type FlashcardAnswer = 'known' | 'unknown';
export type FlashcardSchedule = Pick<Flashcard, 'box' | 'next_due' | 'last_answered_on'>;

/** Returns the days until a card is due again: 1, 2, 4, 8 and 16 for boxes 1 to 5. */
function getIntervalDays(box: number): number {
  return 2 ** (box - FIRST_BOX);
}

/** Returns the fields of `card` that an answer changes. */
export function getFlashcardSchedule(card: FlashcardSchedule): FlashcardSchedule {
  return { box: card.box, next_due: card.next_due, last_answered_on: card.last_answered_on };
}

/**
 * Returns the card's schedule after `answer`. Only the first answer of a day can move a card up,
 * so repeating a drill, or knowing a card a minute after missing it, proves nothing.
 */
export function applyFlashcardAnswer(
  card: FlashcardSchedule,
  answer: FlashcardAnswer,
  today: CalendarDate,
): FlashcardSchedule {
  const isAnsweredToday = card.last_answered_on !== null && card.last_answered_on >= today;
  if (answer === 'known' && isAnsweredToday) {
    return getFlashcardSchedule(card);
  }
  const box = answer === 'known' ? Math.min(card.box + 1, LAST_BOX) : FIRST_BOX;
  return {
    box,
    next_due: addDays(today, getIntervalDays(box)),
    last_answered_on: today,
  };
}

/** Returns the cards due on or before `today`, lowest box first. */
export function selectDueFlashcards<Card extends FlashcardSchedule>(
  cards: readonly Card[],
  today: CalendarDate,
): Card[] {
  return sortByBox(cards.filter((card) => card.next_due <= today));
}

/** Returns the cards of one session: every card, or a manageable number of the due ones. */
export function selectDrillCards<Card extends FlashcardSchedule>(
  cards: readonly Card[],
  scope: DrillScope,
  today: CalendarDate,
): Card[] {
  return scope === 'all'
    ? sortByBox(cards)
    : selectDueFlashcards(cards, today).slice(0, MAX_DUE_DRILL_LENGTH);
}

/** Orders cards from the least to the best known, keeping lesson order within a box. */
function sortByBox<Card extends FlashcardSchedule>(cards: readonly Card[]): Card[] {
  return [...cards].sort((first, second) => first.box - second.box);
}

/** Returns the number of cards in each box, first box first. */
export function countCardsByBox(cards: readonly FlashcardSchedule[]): number[] {
  return Array.from(
    { length: LAST_BOX },
    (_, index) => cards.filter((card) => card.box === index + 1).length,
  );
}

/** Returns 0 when every card is in the first box and 1 when every card is in the last. */
export function computeMastery(cards: readonly FlashcardSchedule[]): number {
  if (cards.length === 0) {
    return 0;
  }
  const promotionCount = cards.reduce((sum, card) => sum + card.box - FIRST_BOX, 0);
  return promotionCount / (cards.length * (LAST_BOX - FIRST_BOX));
}

export function estimateDrillMinutes(cardCount: number): number {
  return Math.ceil((cardCount * SECONDS_PER_CARD) / 60);
}
