import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { useRef } from 'react';

import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { usePhotoFiles } from '@/hooks/photo/use-photo-files';
import { ApiError } from '@/lib/api/api-error';
import { buildRequest } from '@/lib/api/api-request';
import type { LessonMaterial } from '@/lib/chapter/lesson-material';
import { MAX_LESSON_LENGTH, MAX_PAGE_COUNT, MAX_PDF_BYTE_COUNT } from '@/lib/chapter/limits';
import type { NewChapterPage } from '@/lib/chapter/types';
import type { LocalFile } from '@/lib/device/file-store';

const PDF_MIME_TYPE = 'application/pdf';
const PDF_IMPORT_TIMEOUT_MS = 90_000;

export type PdfFiles = {
  /** Resolves to null when the student cancels, and rejects for an oversized file. */
  pickPdf: () => Promise<LocalFile | null>;
  deletePdf: (pdf: LocalFile) => Promise<void>;
};

type LessonMaterialFiles = PdfFiles & {
  /** Uploads the files and returns the pages: the PDF's, the photos, then the typed text. */
  uploadMaterial: (material: LessonMaterial) => Promise<NewChapterPage[]>;
  deleteMaterial: (material: LessonMaterial) => Promise<void>;
};

export function useLessonMaterial(): LessonMaterialFiles {
  const { accountId, api } = useAccount();
  const { fileStore } = useServices();
  const { uploadPhotos, uploadFile, deletePhotos } = usePhotoFiles();
  // Sending the same material again reuses its page ids, so a lost reply duplicates no page.
  const pagesByMaterial = useRef(new WeakMap<LessonMaterial, NewChapterPage[]>());

  async function pickPdf(): Promise<LocalFile | null> {
    const asset = (await getDocumentAsync({ type: PDF_MIME_TYPE })).assets?.[0];
    if (!asset) return null;
    const byteCount = asset.size ?? (await fileStore.getByteCount(asset.uri));
    if (byteCount > MAX_PDF_BYTE_COUNT) {
      throw new ApiError('pdf_too_large', null, `PDF has ${byteCount} bytes`);
    }
    const uri = await fileStore.persistFile(accountId, asset.uri);
    return { uri, name: asset.name, mimeType: PDF_MIME_TYPE };
  }

  async function importPdf(pdf: LocalFile): Promise<NewChapterPage[]> {
    const request = buildRequest('post', '/pdf-imports', { body: { url: await uploadFile(pdf) } });
    return (await api.sendRequest(request, { timeout: PDF_IMPORT_TIMEOUT_MS })).pages;
  }

  async function createPages({ pdf, photos, text }: LessonMaterial): Promise<NewChapterPage[]> {
    if (text.length > MAX_LESSON_LENGTH) {
      throw new ApiError('lesson_too_long', null, `text has ${text.length} characters`);
    }
    const pages = [
      ...(pdf ? await importPdf(pdf) : []),
      ...(await uploadPhotos(photos)).map((url) => ({ id: randomUUID(), image_url: url })),
      ...(text.trim() === '' ? [] : [{ id: randomUUID(), text }]),
    ];
    if (pages.length > MAX_PAGE_COUNT) {
      throw new ApiError('too_many_pages', null, `material has ${pages.length} pages`);
    }
    return pages;
  }

  return {
    pickPdf,
    deletePdf: (pdf) => fileStore.deleteFile(pdf.uri),
    async uploadMaterial(material) {
      const pages = pagesByMaterial.current.get(material) ?? (await createPages(material));
      pagesByMaterial.current.set(material, pages);
      return pages;
    },
    async deleteMaterial({ photos, pdf }) {
      await Promise.all([deletePhotos(photos), pdf && fileStore.deleteFile(pdf.uri)]);
    },
  };
}
