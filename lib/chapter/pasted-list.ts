import Papa from 'papaparse';

import { foldText } from '@/lib/text/fold-text';

import { MAX_FLASHCARD_COUNT, MAX_STUDY_TEXT_LENGTH } from './limits';
import type { FlashcardText } from './types';

export type ListSeparator = 'tab' | 'semicolon' | 'dash' | 'colon' | 'comma';

export type PastedList = {
  cards: FlashcardText[];
  separator: ListSeparator;
  /** Lines that hold text but no card, such as a title, so that the preview can show them. */
  skippedLines: string[];
};

export type CardImportPlan = {
  newCards: FlashcardText[];
  duplicateCount: number;
  excessCount: number;
};

/** In order of preference: a comma is the likeliest to be part of a definition. */
export const LIST_SEPARATORS: readonly ListSeparator[] = [
  'tab',
  'semicolon',
  'dash',
  'colon',
  'comma',
];

const DELIMITERS = { tab: '\t', semicolon: ';', comma: ',' } as const;

/** Tried in order. Spaces are required first, so that "arc-en-ciel - rainbow" keeps its hyphens. */
const PUNCTUATION_PATTERNS = {
  dash: [/^(.+?)\s[-–—=→]\s(.+)$/, /^([^-–—]+)[-–—]([^-–—]+)$/],
  colon: [/^(.+?):\s(.+)$/],
} as const;

/** A less preferred separator must yield this many times more cards to be chosen. */
const PREFERENCE_MARGIN = 1.25;

const ANKI_HEADER_PATTERN = /^#[a-z ]+:.*$/gm;
const BULLET_PATTERN = /^\s*[-•*]\s+/;
const COLUMN_NAME_PATTERN =
  /^(recto|verso|front|back|question|reponse|answer|terme?|definition|mot|word|sens|traduction|translation|date|evenement|francais|anglais|espagnol|allemand|italien|latin|english|french)s?$/;

/** Reads cards from a list copied out of Quizlet, Anki, a spreadsheet or notes. */
export function parsePastedList(text: string, separator?: ListSeparator): PastedList {
  const listText = text.replace(/\r\n?/g, '\n').replace(ANKI_HEADER_PATTERN, '');
  const candidates = (separator ? [separator] : LIST_SEPARATORS).map((candidate) =>
    parseWithSeparator(listText, candidate),
  );
  return candidates.reduce((best, candidate) =>
    candidate.cards.length > best.cards.length * PREFERENCE_MARGIN ? candidate : best,
  );
}

/** Leaves out the cards that the chapter or the list already holds, and those past its limit. */
export function planCardImport(
  cards: readonly FlashcardText[],
  existingCards: readonly FlashcardText[],
  isReversed: boolean,
): CardImportPlan {
  const getKey = ({ front, back }: FlashcardText): string => `${front}\n${back}`.toLowerCase();
  const seenKeys = new Set(existingCards.map(getKey));
  const uniqueCards = cards
    .map((card) => (isReversed ? { front: card.back, back: card.front } : card))
    .filter((card) => {
      const isNew = !seenKeys.has(getKey(card));
      seenKeys.add(getKey(card));
      return isNew;
    });
  const newCards = uniqueCards.slice(0, Math.max(0, MAX_FLASHCARD_COUNT - existingCards.length));
  return {
    newCards,
    duplicateCount: cards.length - uniqueCards.length,
    excessCount: uniqueCards.length - newCards.length,
  };
}

function parseWithSeparator(text: string, separator: ListSeparator): PastedList {
  const list: PastedList = { cards: [], separator, skippedLines: [] };
  for (const cells of splitRows(text, separator)) {
    const card = toCard(cells, separator);
    const line = cells.join(' ').trim();
    if (card && !(list.cards.length === 0 && isColumnHeader(card))) {
      list.cards.push(card);
    } else if (line !== '') {
      list.skippedLines.push(line);
    }
  }
  return list;
}

function splitRows(text: string, separator: ListSeparator): string[][] {
  const lines = text.split('\n');
  if (separator === 'dash' || separator === 'colon') {
    return lines.map((line) => splitAtPunctuation(line, PUNCTUATION_PATTERNS[separator]));
  }
  const delimiter = DELIMITERS[separator];
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // Quizlet does not escape quotes, and an unbalanced one would swallow the following rows.
  return errors.length === 0 ? data : lines.map((line) => line.split(delimiter));
}

function splitAtPunctuation(line: string, patterns: readonly RegExp[]): string[] {
  const content = line.replace(BULLET_PATTERN, '');
  const match = patterns.map((pattern) => pattern.exec(content)).find(Boolean);
  return match ? match.slice(1) : [content];
}

function toCard(cells: readonly string[], separator: ListSeparator): FlashcardText | null {
  const [front = '', ...otherCells] = cells.filter((cell) => cell.trim() !== '');
  if (otherCells.length === 0) {
    return null;
  }
  // A third tab-separated column holds Anki's tags; a further comma is part of the definition.
  const isPunctuation = separator === 'comma' || separator === 'semicolon';
  const back = isPunctuation ? otherCells.join(DELIMITERS[separator]) : (otherCells[0] ?? '');
  const card = { front: front.trim(), back: back.trim() };
  return Math.max(card.front.length, card.back.length) <= MAX_STUDY_TEXT_LENGTH ? card : null;
}

function isColumnHeader(card: FlashcardText): boolean {
  return [card.front, card.back].every((side) => COLUMN_NAME_PATTERN.test(foldText(side)));
}
