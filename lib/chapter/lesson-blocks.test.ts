import fc from 'fast-check';

import { splitLessonBlocks } from './lesson-blocks';

describe('splitLessonBlocks', () => {
  it.each([
    ['II. La République\nLe roi est arrêté.', true],
    ['Les volcans\nLe magma remonte.', true],
    ['Vocabulary\na journey : un trajet', true],
    ['Le magma est un mélange\nde roches fondues.', false],
    ['Le magma remonte.', false],
    ['Foyer : lieu de la rupture', false],
  ])('tells whether %j opens with a heading', (text, expected) => {
    expect(splitLessonBlocks(text)[0].isHeading).toBe(expected);
  });

  it('loses no word', () => {
    const listWords = (text: string) => text.split(/\s+/).filter(Boolean);
    fc.assert(
      fc.property(fc.stringMatching(/^[aIB. \r\n]*$/), (text) => {
        expect(splitLessonBlocks(text).flatMap((block) => listWords(block.text))).toEqual(
          listWords(text),
        );
      }),
      { seed: 1 },
    );
  });
});
