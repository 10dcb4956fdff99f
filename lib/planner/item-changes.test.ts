import { buildTest, formatStarts } from '@/tests/support/planner-builders';

import { addSession, applyItemPatch, applySessionPatch } from './item-changes';
import type { ReviewSession, ReviewSessionPatch } from './planner-types';

function patchOnlySession(status: ReviewSession['status'], patch: ReviewSessionPatch) {
  const item = buildTest({}, { '2027-01-13 18:00': status });
  return applySessionPatch(item, item.sessions[0]!.id, patch).sessions[0];
}

test('regenerating keeps done and missed sessions and replaces planned ones', () => {
  const item = buildTest(
    {},
    { '2027-01-13 18:00': 'done', '2027-01-15 18:00': 'missed', '2027-01-17 18:00': 'planned' },
  );
  const replacement = { id: 'new', scheduled_at: '2027-01-19T17:00:00Z', duration_min: 30 };

  const { sessions } = applyItemPatch(item, { planned_sessions: [replacement] });

  expect(formatStarts(sessions)).toEqual([
    '2027-01-13 18:00',
    '2027-01-15 18:00',
    '2027-01-19 18:00',
  ]);
});

test('adding a session twice adds it once', () => {
  const session = { id: 'new', scheduled_at: '2027-01-19T17:00:00Z', duration_min: 30 };

  expect(addSession(addSession(buildTest(), session), session).sessions).toHaveLength(1);
});

test('moving a missed session plans it again', () => {
  const session = patchOnlySession('missed', { scheduled_at: '2027-01-16T17:00:00Z' });

  expect(session?.status).toBe('planned');
});

test('a missed session can be completed', () => {
  expect(patchOnlySession('missed', { status: 'done' })?.status).toBe('done');
});

test('a done session stays done', () => {
  expect(patchOnlySession('done', { scheduled_at: '2027-01-16T17:00:00Z' })?.status).toBe('done');
});
