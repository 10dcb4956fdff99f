import type { FileStore } from '@/lib/device/file-store';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A persisted file is a data URI, which lives and dies with the draft that holds it. */
export const browserFileStore: FileStore = {
  persistFile: async (_accountId, temporaryUri) => toDataUri(await readBlob(temporaryUri)),
  relocateUri: (text) => text,
  deleteFile: () => Promise.resolve(),
  deleteAccountFiles: () => Promise.resolve(),
  getByteCount: async (uri) => (await readBlob(uri)).size,

  async createUploadForm({ uri, name, mimeType }) {
    const form = new FormData();
    form.append('file', new Blob([await readBlob(uri)], { type: mimeType }), name);
    return form;
  },

  async shareJsonFile(name, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = name;
    link.click();
  },
};
