import { buildItem } from '@/lib/planner/item-changes';
import type { PlannerItem } from '@/lib/planner/planner-types';
import { buildChapter, buildFlashcard, buildStudySet } from '@/tests/support/chapter-builders';

import { formatCardSchedule, formatChapterCaption } from './chapter-labels';
import {
  buildChapterOverview,
  findNextTest,
  matchesQuery,
  sortByNextTest,
} from './chapter-overview';

const TODAY = '2027-01-11';

function buildTest(fields: Partial<PlannerItem>): PlannerItem {
  return buildItem({
    id: 'test-1',
    type: 'test',
    subject: 'SVT',
    title: 'Séismes',
    due_date: TODAY,
    chapter_id: 'chapter-1',
    ...fields,
  });
}

describe('findNextTest', () => {
  it('returns the soonest linked test that is neither done nor past', () => {
    const expected = buildTest({ due_date: '2027-01-14' });
    const items = [
      buildTest({ due_date: '2027-01-20' }),
      buildTest({ due_date: '2027-01-10' }),
      buildTest({ done: true }),
      buildTest({ type: 'homework' }),
      buildTest({ chapter_id: 'other' }),
      expected,
    ];
    expect(findNextTest('chapter-1', items, TODAY)).toBe(expected);
  });
});

describe('sortByNextTest', () => {
  it('puts the chapters with a coming test first', () => {
    const items = [
      buildTest({ chapter_id: 'b', due_date: '2027-02-01' }),
      buildTest({ chapter_id: 'd' }),
    ];
    const overviews = [...'abcd'].map((id) =>
      buildChapterOverview(buildChapter({ id }), undefined, items, TODAY),
    );
    expect(sortByNextTest(overviews).map(({ chapter }) => chapter.id)).toEqual([...'dbac']);
  });
});

describe('formatChapterCaption', () => {
  const dueSet = buildStudySet({ flashcards: [buildFlashcard()] });
  const learnedSet = buildStudySet({ flashcards: [buildFlashcard({ next_due: '2027-01-12' })] });
  const thinChapter = buildChapter({ status: 'failed', failure_code: 'material_too_thin' });

  it.each([
    ['En préparation…', buildChapter({ status: 'generating' }), dueSet, []],
    ['Contrôle aujourd’hui', buildChapter(), dueSet, [buildTest({})]],
    ['Contrôle demain', buildChapter(), dueSet, [buildTest({ due_date: '2027-01-12' })]],
    ['Contrôle dans 5\u00a0jours', buildChapter(), dueSet, [buildTest({ due_date: '2027-01-16' })]],
    ['1 carte à revoir', thinChapter, dueSet, []],
    ['À jour', buildChapter(), learnedSet, []],
    ['Pas encore chargé', buildChapter(), undefined, []],
  ])('says "%s"', (expected, chapter, studySet, items) => {
    expect(formatChapterCaption(buildChapterOverview(chapter, studySet, items, TODAY), TODAY)).toBe(
      expected,
    );
  });
});

describe('formatCardSchedule', () => {
  it('says that an overdue card is due today', () => {
    expect(formatCardSchedule(buildFlashcard(), TODAY)).toBe('Boîte 1 · à revoir aujourd’hui');
  });
});

describe('matchesQuery', () => {
  it.each([
    ['seisme svt', true],
    ['', true],
    ['seisme maths', false],
  ])('needs every word of "%s", without accents', (query, expected) => {
    expect(matchesQuery(['Séismes et volcans', 'SVT'], query)).toBe(expected);
  });
});
