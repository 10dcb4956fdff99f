export type TextBlockKind = 'paragraph' | 'heading' | 'listItem' | 'keyPoint';

/** In `text`, bold words stand between two `BOLD_MARKER`s. */
export type TextBlock = { kind: TextBlockKind; text: string };

/** `source` is a media URL, or the URI of a photo that is not uploaded yet. */
export type ImageBlock = { kind: 'image'; source: string };

/** One line, box or photo of a sheet's body. */
export type SheetBlock = TextBlock | ImageBlock;

export type TextSpan = { text: string; isBold: boolean };

export const BOLD_MARKER = '**';

/** A marker that follows a letter, a digit or a bracket is a power, as in "2**3". */
export const BOLD_PATTERN = /(?<![\p{L}\p{N})])\*\*(\S(?:.*?\S)??)\*\*/gu;

export function splitBoldSpans(text: string): TextSpan[] {
  return text
    .split(BOLD_PATTERN)
    .map((part, index) => ({ text: part, isBold: index % 2 === 1 }))
    .filter((span) => span.text !== '');
}

export function isUploaded(block: ImageBlock): boolean {
  return block.source.startsWith('/media/');
}

export function isBlank(block: SheetBlock): boolean {
  return block.kind !== 'image' && block.text.trim() === '';
}
