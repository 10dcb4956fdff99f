import { buildCorrections, listPendingLines } from './line-review';

const bounding_box = { x: 0, y: 0, width: 1, height: 0.1 };
const lines = listPendingLines([
  {
    id: 'page-1',
    image_url: '/media/1',
    text: '\n',
    is_read: true,
    uncertain_lines: [0, 1].map((index) => ({ index, text: 'cel1ule', bounding_box })),
  },
]);

describe('buildCorrections', () => {
  it('sends only the lines that the student has checked', () => {
    expect(
      buildCorrections(lines, { [lines[1].key]: { action: 'keep', text: 'cellule' } }),
    ).toEqual([{ page_id: 'page-1', index: 1, text: 'cellule' }]);
  });

  it('sends an empty text for a discarded line', () => {
    const decisions = { [lines[0].key]: { action: 'discard', text: 'cel1ule' } } as const;
    expect(buildCorrections(lines, decisions)[0].text).toBe('');
  });
});
