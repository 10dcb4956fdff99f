import { readFile, stat } from 'node:fs/promises';

import type { FileStore } from '@/lib/device/file-store';
import type { Credentials, TokenStore } from '@/lib/device/token-store';
import type { KeyValueStorage } from '@/lib/sync/account-storage';

export function createMemoryStorage(): KeyValueStorage & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: async (key, value) => void values.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createMemoryTokenStore(credentials: Credentials | null = null): TokenStore {
  return {
    readCredentials: async () => credentials,
    writeCredentials: async (newCredentials) => void (credentials = newCredentials),
    deleteCredentials: async () => void (credentials = null),
  };
}

/** Treats each URI as a path on this computer, and never writes or deletes a file. */
export function createReadOnlyFileStore(): FileStore {
  return {
    persistFile: async (_accountId, uri) => uri,
    relocateUri: (text) => text,
    deleteFile: jest.fn(async () => undefined),
    deleteAccountFiles: jest.fn(async () => undefined),
    shareJsonFile: jest.fn(async () => undefined),
    getByteCount: async (uri) => (await stat(uri)).size,
    async createUploadForm({ uri, name, mimeType }) {
      const form = new FormData();
      form.append('file', new Blob([await readFile(uri)], { type: mimeType }), name);
      return form;
    },
  };
}
