import fc from 'fast-check';
import Papa from 'papaparse';

import { parsePastedList, planCardImport } from './pasted-list';

const DOG = { front: 'dog', back: 'chien' };
const CAT = { front: 'cat', back: 'chat' };

describe('parsePastedList', () => {
  it.each([
    ['tabs', 'dog\tchien\ncat\tchat'],
    ['semicolons', 'dog;chien\ncat ; chat'],
    ['commas', 'dog,chien\ncat, chat'],
    ['dashes', 'dog - chien\ncat – chat'],
    ['dashes without spaces', 'dog-chien\ncat-chat'],
    ['colons and bullets', '- dog\u00a0: chien\n• cat: chat'],
    ['CRLF line ends and empty rows', 'dog\tchien\r\n\t\r\n\r\ncat\tchat\r\n'],
    ['empty spreadsheet columns', ';dog;chien;;\n;cat;chat;;'],
    ['a title line', 'Les animaux\ndog\tchien\ncat\tchat'],
    ['column names', 'Anglais;Français\ndog;chien\ncat;chat'],
    ['Anki’s header and tags', '#separator:tab\n#tags column:3\ndog\tchien\tunit1\ncat\tchat\t'],
  ])('reads a list with %s', (_, text) => {
    expect(parsePastedList(text).cards).toEqual([DOG, CAT]);
  });

  it('keeps the hyphens of a term', () => {
    expect(parsePastedList('arc-en-ciel - rainbow').cards).toEqual([
      { front: 'arc-en-ciel', back: 'rainbow' },
    ]);
  });

  it('keeps the commas of a definition', () => {
    expect(parsePastedList('big, grand, gros\nsmall, petit').cards[0].back).toBe('grand, gros');
  });

  it('prefers dashes to the decimal commas beside them', () => {
    expect(parsePastedList('1/2 - 0,5\n1/4 - 0,25').cards[0]).toEqual({
      front: '1/2',
      back: '0,5',
    });
  });

  it('does not take one stray semicolon for the separator', () => {
    expect(parsePastedList('dog, chien; toutou\ncat, chat\ncow, vache').separator).toBe('comma');
  });

  it('reads the rows after an unbalanced quote', () => {
    expect(parsePastedList('"Hi\tsalut\ndog\tchien').cards).toContainEqual(DOG);
  });

  it('uses the separator that the student chose', () => {
    expect(parsePastedList('a;b,c', 'comma').cards).toEqual([{ front: 'a;b', back: 'c' }]);
  });

  it('reports the lines that give no card', () => {
    const longLine = `long\t${'x'.repeat(1001)}`;
    const { skippedLines } = parsePastedList(`Animaux\ndog\tchien\n\n${longLine}`);
    expect(skippedLines).toEqual(['Animaux', longLine.replace('\t', ' ')]);
  });

  it('reads back any two columns that a spreadsheet exports', () => {
    const cells = fc.stringMatching(/^[a-z]{2}[a-zé ,;"\n-]{0,12}[0-9]$/);
    const cardLists = fc.array(fc.record({ front: cells, back: cells }), { minLength: 1 });
    fc.assert(
      fc.property(cardLists, (cards) => {
        const rows = cards.map((card) => [card.front, card.back]);
        expect(parsePastedList(Papa.unparse(rows, { delimiter: '\t' }), 'tab').cards).toEqual(
          cards,
        );
      }),
      { seed: 1 },
    );
  });

  it('never returns a card with an empty side', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[ab\t;,:" \n-]*$/), (text) => {
        const sides = parsePastedList(text).cards.flatMap((card) => [card.front, card.back]);
        expect(sides).not.toContain('');
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('planCardImport', () => {
  it('drops cards that the chapter or the list already holds', () => {
    const cards = [{ front: 'Dog', back: 'Chien' }, CAT, CAT];
    expect(planCardImport(cards, [DOG], false)).toMatchObject({
      newCards: [CAT],
      duplicateCount: 2,
    });
  });

  it('swaps the sides on request', () => {
    expect(planCardImport([DOG], [], true).newCards).toEqual([{ front: 'chien', back: 'dog' }]);
  });

  it('stops at 500 cards in the chapter', () => {
    const existingCards = Array(499).fill({ front: 'a', back: 'b' });
    expect(planCardImport([DOG, CAT], existingCards, false)).toMatchObject({
      newCards: [DOG],
      excessCount: 1,
    });
  });
});
