import { splitTypedText, toggleBold } from './text-editing';

test('bold applies to the whole word under the cursor', () => {
  expect(toggleBold('un angle droit', { start: 5, end: 5 }).text).toBe('un **angle** droit');
});

test('bold leaves out the spaces around a selection', () => {
  expect(toggleBold('un angle droit', { start: 2, end: 9 }).text).toBe('un **angle** droit');
});

test('bold on bold words makes them plain', () => {
  expect(toggleBold('un **angle** droit', { start: 7, end: 7 }).text).toBe('un angle droit');
});

test('bold with no word puts the cursor between two markers', () => {
  expect(toggleBold('un ', { start: 3, end: 3 })).toEqual({ text: 'un ****', cursor: 5 });
});

test('Return after a heading starts a paragraph', () => {
  expect(splitTypedText({ kind: 'heading', text: 'Titre\n' })).toEqual([
    { kind: 'heading', text: 'Titre' },
    { kind: 'paragraph', text: '' },
  ]);
});

test('lines pasted in a list become items', () => {
  expect(splitTypedText({ kind: 'listItem', text: 'un\r\ndeux' })).toEqual([
    { kind: 'listItem', text: 'un' },
    { kind: 'listItem', text: 'deux' },
  ]);
});

test('Return on an empty item ends the list', () => {
  expect(splitTypedText({ kind: 'listItem', text: '\n' })).toEqual([
    { kind: 'paragraph', text: '' },
  ]);
});
