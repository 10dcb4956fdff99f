import { countActivity, sortActiveSubjectsFirst } from './student-summary';

const IDLE = {
  quiz_average: null,
  quiz_count: 0,
  completed_session_count: 0,
  upcoming_test_dates: [],
};
const SUBJECTS = [
  { ...IDLE, subject: 'EPS' },
  { ...IDLE, subject: 'SVT', upcoming_test_dates: ['2027-01-18', '2027-01-25'] },
  { ...IDLE, subject: 'Anglais', quiz_average: 0, quiz_count: 1, completed_session_count: 3 },
];

test('activity is summed over the subjects', () => {
  expect(countActivity(SUBJECTS)).toEqual({ quizzes: 1, sessions: 3, tests: 2 });
});

test('subjects without activity come last', () => {
  expect(sortActiveSubjectsFirst(SUBJECTS).map(({ subject }) => subject)).toEqual([
    'SVT',
    'Anglais',
    'EPS',
  ]);
});
