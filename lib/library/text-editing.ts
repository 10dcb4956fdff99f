import { BOLD_MARKER, BOLD_PATTERN, type TextBlock } from './sheet-blocks';

export type TextSelection = { start: number; end: number };

/** A text after a toolbar action, and where its cursor goes. */
export type EditedText = { text: string; cursor: number };

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

export function replaceSelection(
  text: string,
  { start, end }: TextSelection,
  replacement: string,
): EditedText {
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    cursor: start + replacement.length,
  };
}

/** Trims the spaces around a selection, then extends it to whole words. */
function extendToWords(text: string, selection: TextSelection): TextSelection {
  let { start, end } = selection;
  while (start < end && text.charAt(start).trim() === '') start += 1;
  while (end > start && text.charAt(end - 1).trim() === '') end -= 1;
  while (WORD_CHARACTER.test(text.charAt(start - 1))) start -= 1;
  while (WORD_CHARACTER.test(text.charAt(end))) end += 1;
  return { start, end };
}

/** Makes the selected words bold, or plain when the selection touches bold words. */
export function toggleBold(text: string, selection: TextSelection): EditedText {
  const boldMatch = [...text.matchAll(BOLD_PATTERN)].find(
    (match) => match.index <= selection.end && selection.start <= match.index + match[0].length,
  );
  if (boldMatch) {
    const boldRange = { start: boldMatch.index, end: boldMatch.index + boldMatch[0].length };
    return replaceSelection(text, boldRange, boldMatch[1] ?? '');
  }

  const words = extendToWords(text, selection);
  if (words.start === words.end) {
    const emptyPair = replaceSelection(text, words, BOLD_MARKER + BOLD_MARKER);
    return { ...emptyPair, cursor: words.start + BOLD_MARKER.length };
  }
  const boldLines = text
    .slice(words.start, words.end)
    .replace(/\S(.*\S)?/g, `${BOLD_MARKER}$&${BOLD_MARKER}`);
  return replaceSelection(text, words, boldLines);
}

/**
 * Returns the blocks that typed or pasted text makes: one for each line, except in a key point.
 * A list goes on until Return is pressed on an empty item.
 */
export function splitTypedText({ kind, text }: TextBlock): TextBlock[] {
  if (kind === 'keyPoint') return [{ kind, text }];
  if (kind === 'listItem' && text === '\n') return [{ kind: 'paragraph', text: '' }];
  return text.split(/\r?\n/).map((line, index) => ({
    kind: index === 0 || kind === 'listItem' ? kind : 'paragraph',
    text: line,
  }));
}
