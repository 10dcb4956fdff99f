import { useMemo } from 'react';

import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import type { Schema } from '@/lib/api/api-request';
import { IDEMPOTENT_REQUEST } from '@/lib/api/http-client';
import type { LocalFile } from '@/lib/device/file-store';
import type { PhotoEdit } from '@/lib/photo/photo-geometry';
import { renderPhoto, type LocalPhoto } from '@/lib/photo/render-photo';

type PhotoFiles = {
  savePhoto: (sourceUri: string, edit: PhotoEdit) => Promise<LocalPhoto>;
  deletePhotos: (photos: readonly LocalPhoto[]) => Promise<void>;
  /** Returns the media URL. A 5xx or a timeout is retried twice. */
  uploadFile: (file: LocalFile, signal?: AbortSignal) => Promise<string>;
  /** Returns the media URLs in order. After a failure, the next call sends only what is missing. */
  uploadPhotos: (photos: readonly LocalPhoto[], signal?: AbortSignal) => Promise<string[]>;
};

const UPLOAD_TIMEOUT_MS = 60_000;

export function usePhotoFiles(): PhotoFiles {
  const { accountId, api } = useAccount();
  const { fileStore } = useServices();

  return useMemo(() => {
    const mediaUrlsByUri = new Map<string, string>();

    async function uploadFile(file: LocalFile, signal?: AbortSignal): Promise<string> {
      const { url } = await api.sendRequest<Schema<'UploadedMedia'>>(
        { method: 'post', url: '/media', body: await fileStore.createUploadForm(file) },
        // A repeated upload is harmless: the server deletes the media that nothing uses.
        {
          ...IDEMPOTENT_REQUEST,
          signal,
          timeout: UPLOAD_TIMEOUT_MS,
          headers: { 'Content-Type': 'multipart/form-data' },
        },
      );
      return url;
    }

    return {
      uploadFile,

      async uploadPhotos(photos, signal) {
        const mediaUrls: string[] = [];
        for (const { uri } of photos) {
          const mediaUrl =
            mediaUrlsByUri.get(uri) ??
            (await uploadFile({ uri, name: 'photo.jpg', mimeType: 'image/jpeg' }, signal));
          mediaUrlsByUri.set(uri, mediaUrl);
          mediaUrls.push(mediaUrl);
        }
        // The server keeps unused media for a day only, so a later call starts afresh.
        mediaUrlsByUri.clear();
        return mediaUrls;
      },

      async savePhoto(sourceUri, edit) {
        return { uri: await fileStore.persistFile(accountId, await renderPhoto(sourceUri, edit)) };
      },

      async deletePhotos(photos) {
        // A leftover file only wastes space, so it must not fail the action that made it useless.
        await Promise.allSettled(photos.map(({ uri }) => fileStore.deleteFile(uri)));
      },
    };
  }, [accountId, api, fileStore]);
}
