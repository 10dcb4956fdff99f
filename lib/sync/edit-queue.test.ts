import { AxiosError } from 'axios';

import { createHttpClient } from '@/lib/api/http-client';
import { createMemoryStorage } from '@/tests/support/memory-stores';

import { openAccountStore } from './account-store';
import { defineEdit } from './collection';

const notes = {
  key: 'notes',
  fetchData: (api) => api.sendRequest({ method: 'get', url: '/notes' }),
};

function defineNoteEdit(method) {
  return defineEdit({
    kind: `note.${method}`,
    getCollection: () => notes,
    getRowId: ({ id }) => id,
    buildRequest: (body) => ({ method, url: `/notes/${body.id}`, body }),
    applyEdit: (data, { id, text }) => ({ ...data, [id]: text }),
    applyReply: (data, { id, text }) => ({ ...data, [id]: text }),
    describeEdit: ({ id }) => ({ label: id, route: '/' }),
  });
}

const createNote = defineNoteEdit('post');
const updateNote = defineNoteEdit('patch');
const deleteNote = defineNoteEdit('delete');

/** Opens an account on a server that echoes each edit with the status that `getStatus` picks. */
async function openPhone({ storage = createMemoryStorage(), accountId = 'first' } = {}) {
  const server = { requests: [], getStatus: (_body) => 200, readNotes: async () => ({}) };
  const httpClient = createHttpClient('https://api.example.org');
  httpClient.defaults.adapter = async (config) => {
    if (config.method === 'get') return { status: 200, data: await server.readNotes(), config };
    const body = JSON.parse(config.data);
    server.requests.push({ ...body, editId: config.headers['Edit-Id'] });
    const status = server.getStatus(body);
    if (status === 200) return { status, data: body, config };
    if (status === 'timeout') throw new AxiosError('timeout', 'ECONNABORTED', config);
    throw new AxiosError('failed', undefined, config, null, {
      status,
      data: { code: 'refused' },
      headers: {},
    });
  };
  const store = await openAccountStore({
    credentials: { accountId, token: 'token' },
    httpClient,
    storage,
    definitions: [createNote, updateNote, deleteNote],
    createId: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
    onUnauthorized: () => undefined,
  });
  await store.cache.setData(notes, {});

  async function edit(definition, payload, options) {
    const editId = await store.editQueue.enqueueEdit(definition, payload, options);
    await jest.advanceTimersByTimeAsync(2000);
    return editId;
  }

  return { ...store, server, storage, edit };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an accepted edit leaves the queue and its reply is stored on disk', async () => {
  const phone = await openPhone();

  await phone.edit(updateNote, { id: 'a', text: 'new' });

  expect(phone.editQueue.getEdits()).toEqual([]);
  expect(phone.storage.values.get('first/cache/notes')).toBe('{"a":"new"}');
});

test('an edit that cannot be written to disk is not shown as saved', async () => {
  const phone = await openPhone();
  phone.storage.setItem = () => Promise.reject(new Error('disk full'));

  await expect(phone.edit(updateNote, { id: 'a', text: 'new' })).rejects.toThrow('disk full');

  expect(phone.readCollection(notes)).toEqual({});
});

test.each([500, 'timeout'])(
  'after a %s an edit is retried twice with one id, then stays queued',
  async (status) => {
    const phone = await openPhone();
    phone.server.getStatus = () => status;

    const editId = await phone.edit(createNote, { id: 'a', text: 'new' });

    expect(phone.server.requests.map((request) => request.editId)).toEqual([
      editId,
      editId,
      editId,
    ]);
    expect(phone.editQueue.getEdits()).toHaveLength(1);
  },
);

test.each([401, 429])('a %d keeps the edit queued and not refused', async (status) => {
  const phone = await openPhone();
  phone.server.getStatus = () => status;

  await phone.edit(updateNote, { id: 'a', text: 'new' });

  expect(phone.editQueue.getEdits().map((edit) => edit.refusalCode)).toEqual([undefined]);
});

test('a queued edit is sent again without the student doing anything', async () => {
  const phone = await openPhone();
  phone.server.getStatus = () => 429;
  await phone.edit(updateNote, { id: 'a', text: 'new' });

  phone.server.getStatus = () => 200;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.editQueue.getEdits()).toEqual([]);
});

test('a refetch does not hide an unsent edit', async () => {
  const phone = await openPhone();
  phone.server.getStatus = () => 429;
  phone.server.readNotes = async () => ({ a: 'old', b: 'other' });
  await phone.edit(updateNote, { id: 'a', text: 'new' });

  await phone.cache.fetchCollection(notes);

  expect(phone.readCollection(notes)).toEqual({ a: 'new', b: 'other' });
});

test('a fetch that began before an edit was accepted does not overwrite it', async () => {
  const phone = await openPhone();
  phone.server.readNotes = () => new Promise((resolve) => setTimeout(resolve, 1000, { a: 'old' }));
  phone.cache.fetchCollection(notes).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(10);
  phone.server.readNotes = async () => ({ a: 'new' });

  await phone.edit(updateNote, { id: 'a', text: 'new' });

  expect(phone.readCollection(notes)).toEqual({ a: 'new' });
  expect(phone.storage.values.get('first/cache/notes')).toBe('{"a":"new"}');
});

describe('a refused edit', () => {
  async function openPhoneWithRefusedCreation() {
    const phone = await openPhone();
    phone.server.getStatus = ({ text }) => (text === 'invalid' ? 422 : 200);
    const editId = await phone.edit(createNote, { id: 'a', text: 'invalid' });
    phone.server.requests = [];
    return { ...phone, editId };
  }

  test('stays visible with its error code', async () => {
    const phone = await openPhoneWithRefusedCreation();

    expect(phone.readCollection(notes)).toEqual({ a: 'invalid' });
    expect(phone.editQueue.getEdits()[0].refusalCode).toBe('refused');
  });

  test('blocks only the later edits of its row', async () => {
    const phone = await openPhoneWithRefusedCreation();

    await phone.edit(updateNote, { id: 'a', done: true });
    await phone.edit(updateNote, { id: 'b', done: true });

    expect(phone.server.requests.map(({ id }) => id)).toEqual(['b']);
  });

  test('is sent again once its field is corrected', async () => {
    const phone = await openPhoneWithRefusedCreation();

    await phone.edit(updateNote, { id: 'a', text: 'valid' });

    expect(phone.server.requests[0]).toEqual({ id: 'a', text: 'valid', editId: phone.editId });
    expect(phone.editQueue.getEdits()).toEqual([]);
  });

  test('takes the later edits of its row with it when a creation is discarded', async () => {
    const phone = await openPhoneWithRefusedCreation();
    await phone.edit(updateNote, { id: 'a', done: true });

    await phone.editQueue.discardEdit(phone.editId);

    expect(phone.editQueue.getEdits()).toEqual([]);
  });

  test('goes away when its row is deleted', async () => {
    const phone = await openPhoneWithRefusedCreation();
    phone.server.getStatus = () => 404;

    await phone.edit(deleteNote, { id: 'a' });

    expect(phone.editQueue.getEdits()).toEqual([]);
  });
});

test('an edit of a row that another phone deleted is dropped with the row', async () => {
  const phone = await openPhone();
  await phone.cache.setData(notes, { a: 'old' });
  phone.server.getStatus = () => 410;

  await phone.edit(updateNote, { id: 'a', text: 'late' });

  expect(phone.readCollection(notes)).toEqual({});
});

test('a deletion is sent only once its Undo has expired', async () => {
  const phone = await openPhone();

  await phone.edit(deleteNote, { id: 'a' }, { undoWindowMs: 5000 });
  expect(phone.server.requests).toEqual([]);

  await jest.advanceTimersByTimeAsync(5000);
  expect(phone.server.requests).toHaveLength(1);
});

test('an undone deletion is never sent', async () => {
  const phone = await openPhone();
  const editId = await phone.edit(deleteNote, { id: 'a' }, { undoWindowMs: 5000 });

  await phone.editQueue.discardEdit(editId);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.server.requests).toEqual([]);
});

describe('after sign-out', () => {
  async function signOutWithUnsentEdit() {
    const phone = await openPhone();
    phone.server.getStatus = () => 429;
    await phone.edit(updateNote, { id: 'a', text: 'unsent' });
    await phone.drafts.setDraft('scan', 'draft');
    await phone.close();
    return phone;
  }

  test('the cache is gone from the disk', async () => {
    const { storage } = await signOutWithUnsentEdit();

    expect([...storage.values.keys()].sort()).toEqual(['first/drafts/scan', 'first/queue/edits']);
  });

  test('the same account sends its unsent edits at its next sign-in', async () => {
    const { storage } = await signOutWithUnsentEdit();

    const phone = await openPhone({ storage });
    await phone.editQueue.flushEditQueue();

    expect(phone.server.requests).toMatchObject([{ id: 'a', text: 'unsent' }]);
  });

  test('a sibling sees no edit and no draft of the first account', async () => {
    const { storage } = await signOutWithUnsentEdit();

    const sibling = await openPhone({ storage, accountId: 'second' });

    expect(sibling.editQueue.getEdits()).toEqual([]);
    expect(sibling.drafts.getDraft('scan')).toBeUndefined();
  });

  test('a deleted account leaves nothing on the phone', async () => {
    const phone = await signOutWithUnsentEdit();

    await phone.deleteUnsentData();

    expect(phone.storage.values.size).toBe(0);
  });
});

test('a refused edit is sent again when the student retries', async () => {
  const phone = await openPhone();
  phone.server.getStatus = () => 409;
  await phone.edit(createNote, { id: 'a', text: 'new' });
  phone.server.getStatus = () => 200;

  await phone.editQueue.retryEdits();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.editQueue.getEdits()).toEqual([]);
  expect(phone.cache.getData(notes)).toEqual({ a: 'new' });
});

test('an unreadable cache does not keep the account and its unsent edits from opening', async () => {
  const phone = await openPhone();
  phone.server.getStatus = () => 503;
  await phone.edit(updateNote, { id: 'a', text: 'new' });
  await phone.storage.setItem('first/cache/notes', '{"truncated');

  const restartedPhone = await openPhone({ storage: phone.storage });

  expect(restartedPhone.editQueue.getEdits()).toHaveLength(1);
});
