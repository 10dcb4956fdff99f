import { formatDateRange, formatRelativeDay, formatRelativeWeek, formatRoom } from './day-labels';

const TODAY = '2027-01-13';

test.each([
  ['2027-01-11', 'lundi 11 janvier'],
  ['2027-01-12', 'hier'],
  ['2027-01-13', 'aujourd’hui'],
  ['2027-01-14', 'demain'],
  ['2027-01-19', 'mardi'],
  ['2027-01-20', 'mercredi 20 janvier'],
])('on Wednesday 13 January, %s reads "%s"', (date, expected) => {
  expect(formatRelativeDay(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-17', 'Cette semaine'],
  ['2027-01-18', 'Semaine prochaine'],
  ['2026-12-28', 'Il y a 2 semaines'],
])('on Wednesday 13 January, the week of %s reads "%s"', (date, expected) => {
  expect(formatRelativeWeek(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-11', '2027-01-17', '11 – 17 janvier'],
  ['2027-02-01', '2027-02-07', '1er – 7 février'],
  ['2026-12-28', '2027-01-03', '28 déc. – 3 janv.'],
])('%s to %s reads "%s"', (from, to, expected) => {
  expect(formatDateRange({ from, to })).toBe(expected);
});

test.each([
  ['204', 'Salle 204'],
  ['B12', 'Salle B12'],
  ['Gymnase', 'Gymnase'],
  ['Labo 2', 'Labo 2'],
])('room %s reads "%s"', (room, expected) => {
  expect(formatRoom(room)).toBe(expected);
});

test('a range that is too long abbreviates its month', () => {
  expect(formatDateRange({ from: '2027-09-20', to: '2027-09-26' }, 15)).toBe('20 – 26 sept.');
});
