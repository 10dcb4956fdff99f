import { buildChapter } from '@/tests/support/chapter-builders';

import { rankChapters, suggestChapter } from './chapter-suggestion';

const fractions = buildChapter({ subject: 'Maths', title: 'Les fractions' });
const pythagoras = buildChapter({
  subject: 'Maths',
  title: 'Le théorème de Pythagore',
  created_at: '2027-01-08T10:00:00Z',
});
const volcanoes = buildChapter({ created_at: '2027-01-09T10:00:00Z' });
const chapters = [fractions, pythagoras, volcanoes];

describe('suggestChapter', () => {
  it.each(['Contrôle fractions', 'ÉVAL sur la Fraction', 'DS de maths : les fractions'])(
    'matches "%s" by its topic',
    (title) => {
      expect(suggestChapter({ subject: 'maths', title }, chapters)).toBe(fractions);
    },
  );

  it('suggests the subject’s newest chapter when the title names no topic', () => {
    const test = { subject: 'Maths', title: 'Contrôle de maths' };
    expect(suggestChapter(test, chapters)).toBe(pythagoras);
  });

  it('suggests nothing when the title names another topic', () => {
    expect(suggestChapter({ subject: 'Maths', title: 'Interro Thalès' }, chapters)).toBeUndefined();
  });

  it('never suggests a chapter of another subject', () => {
    expect(suggestChapter({ subject: 'Anglais', title: 'Volcans' }, chapters)).toBeUndefined();
  });

  it('never suggests an archived chapter', () => {
    const archived = { ...fractions, is_archived: true };
    expect(suggestChapter({ subject: 'Maths', title: 'Fractions' }, [archived])).toBeUndefined();
  });
});

describe('rankChapters', () => {
  it('lists the test’s subject first, closest title first', () => {
    expect(rankChapters({ subject: 'Maths', title: 'Fractions' }, [...chapters].reverse())).toEqual(
      [fractions, pythagoras, volcanoes],
    );
  });
});
