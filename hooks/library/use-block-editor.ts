import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { SheetBlock, TextBlock, TextBlockKind } from '@/lib/library/sheet-blocks';
import type { EditorBlock } from '@/lib/library/sheet-draft';
import {
  replaceSelection,
  splitTypedText,
  toggleBold,
  type EditedText,
  type TextSelection,
} from '@/lib/library/text-editing';

const EMPTY_PARAGRAPH: TextBlock = { kind: 'paragraph', text: '' };

/** `isRequested` asks the block's input to take the focus and this selection. */
export type Caret = TextSelection & { blockId: string; isRequested: boolean };

export type BlockEditor = {
  caret: Caret | undefined;
  /** The kind of the block that the toolbar acts on. */
  activeKind: TextBlockKind | undefined;
  moveCaret: (blockId: string, selection: TextSelection) => void;
  changeText: (block: TextBlock & { id: string }, text: string) => void;
  removeBlock: (blockId: string) => void;
  appendParagraph: () => void;
  insertImage: (source: string) => void;
  toggleKind: (kind: TextBlockKind) => void;
  toggleBold: () => void;
  insertSymbol: (symbol: string) => void;
};

/** The editing actions on a sheet's body. They apply at the caret, or else to the last text. */
export function useBlockEditor(
  blocks: readonly EditorBlock[],
  onChange: (blocks: EditorBlock[]) => void,
): BlockEditor {
  const [caret, setCaret] = useState<Caret>();
  const textBlocks = blocks.filter((block) => block.kind !== 'image');
  const activeBlock = textBlocks.find(({ id }) => id === caret?.blockId) ?? textBlocks.at(-1);

  function requestCaret(block: EditorBlock | undefined, cursor?: number): void {
    if (block === undefined || block.kind === 'image') return;
    const position = cursor ?? block.text.length;
    setCaret({ blockId: block.id, start: position, end: position, isRequested: true });
  }

  function replaceBlock(blockId: string, replacements: EditorBlock[]): void {
    onChange(blocks.flatMap((block) => (block.id === blockId ? replacements : [block])));
  }

  function createBlock(block: SheetBlock): EditorBlock {
    return { ...block, id: randomUUID() };
  }

  function editActiveText(edit: (text: string, selection: TextSelection) => EditedText): void {
    if (!activeBlock) return;
    const end = activeBlock.text.length;
    const { text, cursor } = edit(
      activeBlock.text,
      caret?.blockId === activeBlock.id ? caret : { start: end, end },
    );
    replaceBlock(activeBlock.id, [{ ...activeBlock, text }]);
    requestCaret(activeBlock, cursor);
  }

  return {
    caret,
    activeKind: activeBlock?.kind,
    moveCaret: (blockId, selection) => setCaret({ ...selection, blockId, isRequested: false }),

    changeText(block, text) {
      const lines = splitTypedText({ kind: block.kind, text }).map((line, index) =>
        index === 0 ? { ...line, id: block.id } : createBlock(line),
      );
      replaceBlock(block.id, lines);
      const isReturnKey = text.length === block.text.length + 1;
      if (lines.length > 1) requestCaret(lines.at(-1), isReturnKey ? 0 : undefined);
      else if (caret?.isRequested) setCaret({ ...caret, isRequested: false });
    },

    removeBlock(blockId) {
      if (textBlocks.every(({ id }) => id === blockId)) return;
      const index = blocks.findIndex(({ id }) => id === blockId);
      replaceBlock(blockId, []);
      if (blocks[index]?.kind !== 'image') requestCaret(blocks[index - 1]);
    },

    appendParagraph() {
      const paragraph = createBlock(EMPTY_PARAGRAPH);
      onChange([...blocks, paragraph]);
      requestCaret(paragraph);
    },

    insertImage(source) {
      if (!activeBlock) return;
      const paragraph = createBlock(EMPTY_PARAGRAPH);
      const keptBlocks = activeBlock.text === '' ? [] : [activeBlock];
      replaceBlock(activeBlock.id, [
        ...keptBlocks,
        createBlock({ kind: 'image', source }),
        paragraph,
      ]);
      setCaret({ blockId: paragraph.id, start: 0, end: 0, isRequested: false });
    },

    toggleKind(kind) {
      if (!activeBlock) return;
      replaceBlock(activeBlock.id, [
        { ...activeBlock, kind: activeBlock.kind === kind ? 'paragraph' : kind },
      ]);
      requestCaret(activeBlock, caret?.blockId === activeBlock.id ? caret.end : undefined);
    },

    toggleBold: () => editActiveText(toggleBold),
    insertSymbol: (symbol) =>
      editActiveText((text, selection) => replaceSelection(text, selection, symbol)),
  };
}
