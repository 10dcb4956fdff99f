import { Parser } from 'htmlparser2';

import {
  BOLD_MARKER,
  isBlank,
  splitBoldSpans,
  type SheetBlock,
  type TextBlock,
  type TextBlockKind,
} from './sheet-blocks';

const TAGS_BY_KIND: Record<TextBlockKind, string> = {
  paragraph: 'p',
  heading: 'h2',
  listItem: 'li',
  keyPoint: 'blockquote',
};

const KINDS_BY_TAG = new Map(
  Object.entries(TAGS_BY_KIND).map(([kind, tag]) => [tag, kind as TextBlockKind]),
);

function escapeText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function formatBlock(block: SheetBlock): string {
  if (block.kind === 'image') return `<img src="${block.source}">`;
  const content = splitBoldSpans(block.text.trim())
    .map(({ text, isBold }) => (isBold ? `<strong>${escapeText(text)}</strong>` : escapeText(text)))
    .join('')
    .replaceAll('\n', '<br>');
  const tag = TAGS_BY_KIND[block.kind];
  return block.kind === 'listItem' ? `<ul><li>${content}</li></ul>` : `<${tag}>${content}</${tag}>`;
}

/** Returns the `body_html` of blocks whose photos are uploaded. */
export function formatSheetHtml(blocks: readonly SheetBlock[]): string {
  return blocks
    .filter((block) => !isBlank(block))
    .map(formatBlock)
    .join('')
    .replaceAll('</ul><ul>', '');
}

/** Reads a `body_html`. It drops no text, so a moderator sees all that readers will. */
export function parseSheetHtml(html: string): SheetBlock[] {
  const blocks: SheetBlock[] = [];
  let openBlock: TextBlock | undefined;

  function appendText(text: string): void {
    if (!openBlock) blocks.push((openBlock = { kind: 'paragraph', text: '' }));
    openBlock.text += text;
  }

  new Parser({
    ontext: appendText,
    onopentag(tag, attributes) {
      const kind = KINDS_BY_TAG.get(tag);
      if (kind) blocks.push((openBlock = { kind, text: '' }));
      if (tag === 'br') appendText('\n');
      if (tag === 'strong') appendText(BOLD_MARKER);
      if (tag === 'img' && attributes.src) {
        blocks.push({ kind: 'image', source: attributes.src });
        openBlock = undefined;
      }
    },
    onclosetag(tag) {
      if (tag === 'strong') appendText(BOLD_MARKER);
      if (KINDS_BY_TAG.has(tag)) openBlock = undefined;
    },
  }).end(html);

  return blocks.filter((block) => !isBlank(block));
}
