import fc from 'fast-check';
import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import type { SeedAccount } from '@/dev/seed/create-account';
import { createTestStudent } from '@/dev/seed/test-accounts';
import { updateProfileEdit } from '@/lib/account/profile-collection';
import { addDays } from '@/lib/dates/calendar-date';

import { TestPhone } from './support/test-phone';

const FIRST_DUE_DATE = '2038-01-18';
const PENDING_LIMIT = 60;
/** Their 63 sessions exceed the limit. */
const TERM_TEST_COUNT = 21;

type Step = { action: keyof typeof ACTIONS; index: number };
type Action = (phone: TestPhone, index: number, student: SeedAccount) => Promise<unknown> | void;

function pickItem(phone: TestPhone, index: number) {
  return phone.items[index % phone.items.length];
}

function pickSession(phone: TestPhone, index: number) {
  const sessions = phone.items.flatMap((item) => item.sessions);
  return sessions[index % sessions.length];
}

const ACTIONS = {
  add: (phone, index) => phone.addTest(addDays(FIRST_DUE_DATE, index)),
  moveTest(phone, index) {
    const item = pickItem(phone, index);
    return item && phone.updateItem(item, { due_date: addDays(FIRST_DUE_DATE, index) });
  },
  toggleTest(phone, index) {
    const item = pickItem(phone, index);
    return item && phone.updateItem(item, { done: !item.done });
  },
  deleteTest(phone, index) {
    const item = pickItem(phone, index);
    return item && phone.deleteItem(item);
  },
  moveSession(phone, index) {
    const session = pickSession(phone, index);
    const date = index % 3 === 0 ? '2020-01-01' : addDays(FIRST_DUE_DATE, -index);
    return session && phone.updateSession(session, { scheduled_at: `${date}T12:00:00Z` });
  },
  completeSession(phone, index) {
    const session = pickSession(phone, index);
    return session && phone.updateSession(session, { status: 'done' });
  },
  async deleteOnAnotherPhone(phone, index, { api }) {
    const { items } = await api.request('get', '/items');
    const item = items[index % items.length];
    if (item) await api.request('delete', '/items/{id}', { path: { id: item.id } });
    await phone.sync();
  },
  sync: (phone) => phone.sync(),
  restart: (phone) => phone.restart(),
  signOut: (phone) => phone.signOut(),
} satisfies Record<string, Action>;

async function listPendingReminders(phone: TestPhone): Promise<string[]> {
  await waitForMicrotasks();
  const reminders = await phone.pushGateway.listPending();
  return reminders.map(({ at, sessionId }) => `${at.toISOString()} ${sessionId}`).sort();
}

function listFuturePlannedSessions(phone: TestPhone): string[] {
  return phone.items
    .flatMap((item) => item.sessions)
    .filter(
      ({ status, scheduled_at }) => status === 'planned' && new Date(scheduled_at) > new Date(),
    )
    .map(({ scheduled_at, id }) => `${new Date(scheduled_at).toISOString()} ${id}`)
    .sort();
}

async function runWithPhone(run: (phone: TestPhone, student: SeedAccount) => Promise<void>) {
  const student = await createTestStudent();
  const phone = await TestPhone.create(student);
  try {
    await run(phone, student);
  } finally {
    await phone.stop();
  }
}

test('after any sequence of steps, the pending reminders are the soonest future planned sessions', async () => {
  const step = fc.record<Step>({
    action: fc.constantFrom(...(Object.keys(ACTIONS) as Step['action'][])),
    index: fc.nat(40),
  });
  const steps = fc.array(step, { minLength: 15, maxLength: 25 });

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(2, TERM_TEST_COUNT), steps, (testCount, sequence) =>
      runWithPhone(async (phone, student) => {
        for (let index = 0; index < testCount; index += 1) await ACTIONS.add(phone, index);
        for (const { action, index } of sequence) {
          if (phone.isSignedIn) await ACTIONS[action](phone, index, student);
          else await phone.signIn().then(() => phone.sync());

          const expected = listFuturePlannedSessions(phone).slice(0, PENDING_LIMIT);
          expect(await listPendingReminders(phone)).toEqual(expected);
        }
      }),
    ),
    { seed: 1, numRuns: 8, endOnFailure: true },
  );
});

test('permission is not asked before the first session exists', () =>
  runWithPhone(async (phone) => {
    await waitForMicrotasks();

    expect(phone.pushGateway.calls).toEqual([]);
  }));

test('permission is asked once, before the first reminder is scheduled', () =>
  runWithPhone(async (phone) => {
    await phone.addTest(FIRST_DUE_DATE);
    await phone.sync();
    await waitForMicrotasks();

    const methods = phone.pushGateway.calls.map(({ method }) => method);
    expect(methods).toEqual(['register', 'schedule', 'schedule', 'schedule']);
  }));

test('turning reminders off cancels them', () =>
  runWithPhone(async (phone) => {
    await phone.addTest(FIRST_DUE_DATE);

    await phone.account.editQueue.enqueueEdit(updateProfileEdit, { reminders_enabled: false });

    expect(await listPendingReminders(phone)).toEqual([]);
  }));

test('renaming a test updates the text of its reminders', () =>
  runWithPhone(async (phone) => {
    await phone.addTest(FIRST_DUE_DATE);

    await phone.updateItem(phone.items[0]!, { title: 'Les séismes' });

    await waitForMicrotasks();
    const [reminder] = await phone.pushGateway.listPending();
    expect(reminder?.content.body).toContain('Les séismes');
  }));
