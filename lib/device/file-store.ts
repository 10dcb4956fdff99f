import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type LocalFile = { uri: string; name: string; mimeType: string };

/** The phone's files: photos and PDFs that wait for upload, and exports. */
export type FileStore = {
  /** Copies a temporary file to the account's directory, where it survives restarts. */
  persistFile(accountId: string, temporaryUri: string): Promise<string>;
  /** Returns where a persisted file is now, since an iOS update moves it. Other text is unchanged. */
  relocateUri(text: string): string;
  deleteFile(uri: string): Promise<void>;
  deleteAccountFiles(accountId: string): Promise<void>;
  getByteCount(uri: string): Promise<number>;
  /** Returns a multipart body that holds `file` in the field "file". */
  createUploadForm(file: LocalFile): Promise<FormData>;
  /** Opens the share sheet on a new JSON file. */
  shareJsonFile(name: string, json: string): Promise<void>;
};

const PERSISTED_URI_PATTERN = /^file:\/\/.*\/accounts\/([\w-]+)\/([\w.-]+)$/;

function getAccountDirectory(accountId: string): Directory {
  return new Directory(Paths.document, 'accounts', accountId);
}

export const deviceFileStore: FileStore = {
  async persistFile(accountId, temporaryUri) {
    const directory = getAccountDirectory(accountId);
    directory.create({ intermediates: true, idempotent: true });
    const source = new File(temporaryUri);
    const destination = new File(directory, `${randomUUID()}${source.extension}`);
    source.copy(destination);
    return destination.uri;
  },

  relocateUri(text) {
    const [, accountId, fileName] = PERSISTED_URI_PATTERN.exec(text) ?? [];
    return accountId && fileName ? new File(getAccountDirectory(accountId), fileName).uri : text;
  },

  async deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async deleteAccountFiles(accountId) {
    const directory = getAccountDirectory(accountId);
    if (directory.exists) directory.delete();
  },

  getByteCount: async (uri) => new File(uri).size,

  async createUploadForm({ uri, name, mimeType }) {
    const form = new FormData();
    // React Native streams a part from its URI; the DOM typings only know Blob parts.
    form.append('file', { uri, name, type: mimeType } as unknown as Blob);
    return form;
  },

  async shareJsonFile(name, json) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
