import fc from 'fast-check';

import { applyMark, computeScore, listMarkChoices } from './predictive-test';

const paper = {
  status: 'ready',
  marks: [],
  questions: [
    { n: 1, points: 3 },
    { n: 2, points: 2 },
  ],
};

test('there is no score while a revealed answer is unmarked', () => {
  expect(computeScore(applyMark(applyMark(paper, { n: 1, points: 3 }), { n: 2 }))).toBeUndefined();
});

test('the score adds the latest mark of each question', () => {
  const marks = [
    { n: 1, points: 3 },
    { n: 2, points: 0 },
    { n: 1, points: 1.5 },
  ];

  expect(computeScore(marks.reduce(applyMark, paper))).toBe(1.5);
});

test('revealing an answer again keeps its mark', () => {
  expect(applyMark(applyMark(paper, { n: 1, points: 3 }), { n: 1 }).marks).toEqual([
    { n: 1, points: 3 },
  ]);
});

test('the marks offered are half points from nothing to the whole', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 40 }), (halfPointCount) => {
      const choices = listMarkChoices(halfPointCount / 2);

      expect([choices[0], choices.at(-1)]).toEqual([0, halfPointCount / 2]);
      expect(choices.every((choice) => Number.isInteger(choice * 2))).toBe(true);
    }),
    { seed: 1 },
  );
});
