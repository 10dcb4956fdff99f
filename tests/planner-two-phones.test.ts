import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { SeedAccount } from '@/dev/seed/create-account';
import { createTestStudent } from '@/dev/seed/test-accounts';
import { profileCollection } from '@/lib/account/profile-collection';
import type { PlannerItem } from '@/lib/planner/planner-types';
import { createSessionEdit } from '@/lib/planner/session-edits';
import { changeTimeZone } from '@/lib/planner/time-zone-change';

import { formatStarts } from './support/planner-builders';
import { TestPhone } from './support/test-phone';

const HOUR_MS = 3_600_000;
const TAHITI = 'Pacific/Tahiti';

let student: SeedAccount;
let first: TestPhone;
let second: TestPhone;
/** The test that both phones hold at the start. */
let item: PlannerItem;

beforeEach(async () => {
  student = await createTestStudent();
  first = await TestPhone.create(student);
  await first.addTest('2038-01-18');
  await first.sync();
  second = await TestPhone.create(student);
  item = second.items[0]!;
});

afterEach(async () => {
  await Promise.all([first.stop(), second.stop()]);
});

/** Edit times are in milliseconds, so this makes the next edit strictly later. */
function waitForClockTick(): Promise<void> {
  return sleep(3);
}

/** Syncs the phones in order, and returns the items on which they and the server then agree. */
async function syncPhones(...phones: [TestPhone, TestPhone]): Promise<PlannerItem[]> {
  for (const phone of [...phones, phones[0]]) await phone.sync();
  const { items } = await student.api.request('get', '/items');
  for (const phone of phones) {
    expect(phone.account.editQueue.getEdits()).toEqual([]);
    expect(phone.items).toEqual(items);
  }
  return items;
}

describe('edit against edit', () => {
  test('the later edit of a field wins, even when it arrives first', async () => {
    await first.updateItem(item, { title: 'Earlier' });
    await waitForClockTick();
    await second.updateItem(item, { title: 'Later' });

    expect(await syncPhones(second, first)).toMatchObject([{ title: 'Later' }]);
  });

  test('edits of different fields both survive', async () => {
    await first.updateItem(item, { title: 'Les séismes' });
    await second.updateItem(item, { subject: 'Géologie' });

    expect(await syncPhones(second, first)).toMatchObject([
      { title: 'Les séismes', subject: 'Géologie' },
    ]);
  });

  test('two new due dates leave one set of sessions, that of the later edit', async () => {
    await first.updateItem(item, { due_date: '2038-02-10' });
    await waitForClockTick();
    await second.updateItem(item, { due_date: '2038-03-10' });

    const [result] = await syncPhones(second, first);

    expect(formatStarts(result?.sessions)).toEqual([
      '2038-03-05 18:00',
      '2038-03-07 18:00',
      '2038-03-09 18:00',
    ]);
  });

  test('a session completed on one phone survives a new due date from the other', async () => {
    const session = item.sessions[0]!;
    await first.updateSession(session, { status: 'done' });
    await second.updateItem(item, { due_date: '2038-03-10' });

    const [result] = await syncPhones(second, first);

    expect(result?.sessions).toContainEqual({ ...session, status: 'done' });
  });
});

describe('edit against delete', () => {
  test('a later edit does not bring a deleted test back', async () => {
    await first.deleteItem(item);
    await waitForClockTick();
    await second.updateItem(item, { due_date: '2038-03-10' });

    expect(await syncPhones(first, second)).toEqual([]);
  });

  test('a deletion wins when it arrives after a later edit', async () => {
    await first.deleteItem(item);
    await waitForClockTick();
    await second.updateItem(item, { title: 'Later' });

    expect(await syncPhones(second, first)).toEqual([]);
  });

  test('the completion of a session of a deleted test is dropped', async () => {
    await first.deleteItem(item);
    await second.updateSession(item.sessions[0]!, { status: 'done' });

    expect(await syncPhones(first, second)).toEqual([]);
  });
});

describe('a replay after a lost reply', () => {
  test('creates the test and its sessions once', async () => {
    await first.addTest('2038-03-10');
    await first.sendEdits('dropReplies');

    const items = await syncPhones(first, second);

    expect(items.map(({ sessions }) => sessions.length)).toEqual([3, 3]);
  });

  test('does not undo what the other phone changed meanwhile', async () => {
    first.clockOffsetMs = HOUR_MS;
    await first.updateItem(item, { title: 'Replayed' });
    await first.sendEdits('dropReplies');
    await waitForClockTick();
    await second.updateItem(item, { title: 'Later' });

    expect(await syncPhones(second, first)).toMatchObject([{ title: 'Later' }]);
  });

  test('awards the points of a session once', async () => {
    const scheduled_at = new Date(Date.now() - HOUR_MS).toISOString();
    const session = { id: randomUUID(), scheduled_at, duration_min: 30 };
    await first.account.editQueue.enqueueEdit(createSessionEdit, { testId: item.id, session });
    await first.sync();
    await first.updateSession(first.items[0]!.sessions[0]!, { status: 'done' });
    await first.sendEdits('dropReplies');

    await syncPhones(first, second);

    expect(second.account.readCollection(profileCollection)?.points).toBe(10);
  });
});

describe('a wrong clock', () => {
  test('an edit dated in the future does not beat the edits that follow it', async () => {
    first.clockOffsetMs = 1000 * HOUR_MS;
    await first.updateItem(item, { title: 'From the future' });
    await first.sync();
    await waitForClockTick();
    await second.updateItem(item, { title: 'Later' });

    expect(await syncPhones(second, first)).toMatchObject([{ title: 'Later' }]);
  });

  test('an edit dated in the past loses to one that the server dates later', async () => {
    await second.updateItem(item, { title: 'On time' });
    first.clockOffsetMs = -HOUR_MS;
    await first.updateItem(item, { title: 'From the past' });

    expect(await syncPhones(second, first)).toMatchObject([{ title: 'On time' }]);
  });
});

describe('a restart with edits queued', () => {
  test('shows them with no network', async () => {
    await first.updateItem(item, { title: 'Queued' });

    await first.restart();

    expect(first.items).toMatchObject([{ title: 'Queued' }]);
  });

  test('sends them in order', async () => {
    await first.addTest('2038-03-10');
    await first.updateItem(first.items[1]!, { title: 'Queued' });
    await first.deleteItem(item);

    await first.restart();

    expect(await syncPhones(first, second)).toMatchObject([{ title: 'Queued' }]);
  });
});

test('after a 401, the unsent edits are sent at the next sign-in', async () => {
  await first.revokeToken();
  await first.updateItem(item, { title: 'Unsent' });
  await first.sendEdits();
  expect(first.isSignedIn).toBe(false);

  await first.signIn();

  expect(await syncPhones(first, second)).toMatchObject([{ title: 'Unsent' }]);
});

describe('a change of time zone', () => {
  const expectedStarts = ['2038-01-13 18:00', '2038-01-15 18:00', '2038-01-17 18:00'];

  test('keeps the wall-clock time of planned sessions while offline', async () => {
    await changeTimeZone(first.account, TAHITI);

    expect(formatStarts(first.items[0]?.sessions, TAHITI)).toEqual(expectedStarts);
  });

  test('moves the sessions once, whether they were planned before or after it', async () => {
    await first.addTest('2038-02-18');
    await changeTimeZone(first.account, TAHITI);
    await first.addTest('2038-03-18');

    const items = await syncPhones(first, second);

    const starts = formatStarts(
      items.flatMap(({ sessions }) => sessions),
      TAHITI,
    );
    expect(starts.map((start) => start.slice(-5))).toEqual(Array(9).fill('18:00'));
  });
});
