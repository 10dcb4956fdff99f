import { formatParentCode, hasParentCodeLength, normalizeParentCode } from './parent-code';

test.each(['acde3467', ' ACDE 3467\n', 'acde-3467', 'ACDE\u00a0–\u00a03467'])(
  'the typed code %j is read as ACDE3467',
  (typedCode) => {
    expect(normalizeParentCode(typedCode)).toBe('ACDE3467');
  },
);

test.each(['', 'ACDE 346', 'ACDE34679'])('%j does not have the length of a code', (typedCode) => {
  expect(hasParentCodeLength(typedCode)).toBe(false);
});

test('a code is shown as two groups of four', () => {
  expect(formatParentCode('ACDE3467')).toBe('ACDE 3467');
});
