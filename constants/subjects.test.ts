import {
  CANONICAL_SUBJECTS,
  DEFAULT_SUBJECTS_BY_GRADE,
  getSubjectAppearance,
} from '@/constants/subjects';

test('a canonical subject gets its short label and its grid abbreviation', () => {
  expect(getSubjectAppearance('Histoire-Géographie')).toMatchObject({
    label: 'Histoire-Géo',
    abbreviation: 'HG',
  });
});

test.each([
  ['MATHS', 'Mathématiques'],
  ['Spé maths', 'Mathématiques'],
  ['francais', 'Français'],
  ['Anglais LV1', 'Anglais'],
  ['ED.PHYSIQUE', 'EPS'],
  ['Sciences physiques', 'Physique-Chimie'],
])('"%s" keeps its text and takes the colour and icon of %s', (spelling, canonicalName) => {
  expect(getSubjectAppearance(spelling)).toEqual({
    ...getSubjectAppearance(canonicalName),
    label: spelling,
  });
});

test('an unknown subject keeps its colour and icon whatever its case and accents', () => {
  const { tone, icon } = getSubjectAppearance('Théâtre');

  expect(getSubjectAppearance('THEATRE')).toMatchObject({ tone, icon });
});

test('every default subject is canonical', () => {
  expect(CANONICAL_SUBJECTS).toEqual(
    expect.arrayContaining(Object.values(DEFAULT_SUBJECTS_BY_GRADE).flat()),
  );
});
