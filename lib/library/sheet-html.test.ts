import fc from 'fast-check';

import { splitBoldSpans } from './sheet-blocks';
import { formatSheetHtml, parseSheetHtml } from './sheet-html';

test('consecutive items make one list', () => {
  const html = formatSheetHtml([
    { kind: 'listItem', text: 'un' },
    { kind: 'listItem', text: '**deux**' },
  ]);

  expect(html).toBe('<ul><li>un</li><li><strong>deux</strong></li></ul>');
});

test('typed markup stays text', () => {
  expect(formatSheetHtml([{ kind: 'paragraph', text: '<b> & x < 3' }])).toBe(
    '<p>&lt;b&gt; &amp; x &lt; 3</p>',
  );
});

test('a power is not read as bold', () => {
  expect(splitBoldSpans('2**3 + (a+b)**2')).toEqual([{ text: '2**3 + (a+b)**2', isBold: false }]);
});

test('text outside any block is still shown', () => {
  expect(parseSheetHtml('avant<ol>dedans<li>un</li></ol>après').map(({ text }) => text)).toEqual([
    'avantdedans',
    'un',
    'après',
  ]);
});

test('any body is read back as it was written', () => {
  const fragments = fc.constantFrom(
    'mot',
    'é',
    ' ',
    '**',
    '*',
    '<',
    '>',
    '&amp;',
    '</p>',
    '"',
    '\n',
    '√',
  );
  const textBlocks = fc.record({
    kind: fc.constantFrom('paragraph', 'heading', 'listItem', 'keyPoint'),
    text: fc.array(fragments).map((parts) => `${parts.join('')}.`.trim()),
  });
  const imageBlocks = fc.uuid().map((id) => ({ kind: 'image', source: `/media/${id}` }));

  fc.assert(
    fc.property(fc.array(fc.oneof(textBlocks, imageBlocks)), (blocks) => {
      expect(parseSheetHtml(formatSheetHtml(blocks))).toEqual(blocks);
    }),
    { seed: 1 },
  );
});
