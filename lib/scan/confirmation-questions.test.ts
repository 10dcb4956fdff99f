import { buildSlot, buildTimetable } from '@/tests/support/planner-builders';
import { buildItemRow, buildSlotRow } from '@/tests/support/scan-builders';

import {
  createDefaultAnswers,
  hasQuestions,
  listConfirmationQuestions,
  resolveWeekAMonday,
} from './confirmation-questions';

const TODAY = '2027-01-13';

test('complete homework is confirmed with no question, even beside a saved timetable', () => {
  expect(
    hasQuestions(
      listConfirmationQuestions([buildItemRow()], buildTimetable({ slots: [buildSlot()] })),
    ),
  ).toBe(false);
});

test('a timetable is never replaced without the question', () => {
  const questions = listConfirmationQuestions([buildSlotRow()], buildTimetable());

  expect(createDefaultAnswers(questions, buildTimetable(), TODAY).timetableMode).toBe('merge');
});

test('"this week is B" makes the previous Monday a week A', () => {
  expect(resolveWeekAMonday('B', buildTimetable(), TODAY)).toBe('2027-01-04');
});

test.each(['A', null] as const)(
  'the answer %s keeps a saved alternation that it does not contradict',
  (answer) => {
    expect(resolveWeekAMonday(answer, buildTimetable({ weekAMonday: '2026-12-28' }), TODAY)).toBe(
      '2026-12-28',
    );
  },
);
