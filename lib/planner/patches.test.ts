import {
  buildHomework,
  buildScheduleContext,
  buildSlot,
  buildTest,
  formatStarts,
} from '@/tests/support/planner-builders';

import { buildItemPatch, buildSlotPatch } from './patches';

const context = buildScheduleContext();

test('an edit holds only the changed fields', () => {
  const homework = buildHomework({ subject: 'SVT' });

  const patch = buildItemPatch(homework, { subject: 'SVT', title: 'Schéma' }, context);

  expect(patch).toEqual({ title: 'Schéma' });
});

test('saving unchanged values makes no edit', () => {
  const item = buildTest();

  expect(buildItemPatch(item, { due_date: item.due_date, done: false }, context)).toBeNull();
});

test('a new title or subject keeps the sessions', () => {
  const patch = buildItemPatch(buildTest(), { title: 'DS', subject: 'SVT' }, context);

  expect(patch).not.toHaveProperty('planned_sessions');
});

test('a new due date regenerates the planned sessions', () => {
  const patch = buildItemPatch(buildTest(), { due_date: '2027-01-14' }, context);

  expect(formatStarts(patch?.planned_sessions)).toEqual(['2027-01-13 18:00']);
});

test('ticking a test removes its planned sessions', () => {
  expect(buildItemPatch(buildTest(), { done: true }, context)?.planned_sessions).toEqual([]);
});

test('unticking a test plans its sessions again', () => {
  const patch = buildItemPatch(buildTest({ done: true }), { done: false }, context);

  expect(patch?.planned_sessions).toHaveLength(3);
});

test('homework that becomes a test gets sessions', () => {
  const patch = buildItemPatch(buildHomework(), { type: 'test' }, context);

  expect(patch?.planned_sessions).toHaveLength(3);
});

test('a test that becomes homework loses its planned sessions', () => {
  expect(buildItemPatch(buildTest(), { type: 'homework' }, context)?.planned_sessions).toEqual([]);
});

test('an edit of a class holds only the changed fields', () => {
  const slot = buildSlot({ room: '204' });

  expect(buildSlotPatch(slot, { ...slot, room: null })).toEqual({ room: null });
});

test('an edit of one time of a class carries both times', () => {
  const slot = buildSlot();

  const patch = buildSlotPatch(slot, { ...slot, end_time: '10:00' });

  expect(patch).toEqual({ start_time: '08:00', end_time: '10:00' });
});
