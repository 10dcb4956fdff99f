import { bindPunctuation } from './bind-punctuation';

test('quotation marks and double punctuation cannot start or end a line alone', () => {
  expect(bindPunctuation('Définis « faille » : pourquoi ?')).toBe(
    'Définis «\u00a0faille\u00a0»\u00a0: pourquoi\u00a0?',
  );
});
