import { AccountStorage } from '@/lib/sync/account-storage';
import { DraftStore } from '@/lib/sync/draft-store';
import { createMemoryStorage } from '@/tests/support/memory-stores';

import { deviceFileStore } from './file-store';

jest.mock('expo-file-system', () => {
  class Path {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  return { Directory: Path, File: Path, Paths: { document: 'file:///new/Documents' } };
});

test('a draft finds its photos after an update has moved the app’s directory', async () => {
  const storage = new AccountStorage(createMemoryStorage(), 'first', 'drafts');
  const photos = [{ uri: 'file:///old/Documents/accounts/first/page.jpg' }];
  await new DraftStore(storage).setDraft('scan', { title: 'accounts/a/b', photos });

  const drafts = new DraftStore(storage);
  await drafts.restore(deviceFileStore.relocateUri);

  expect(drafts.getDraft('scan')).toEqual({
    title: 'accounts/a/b',
    photos: [{ uri: 'file:///new/Documents/accounts/first/page.jpg' }],
  });
});
