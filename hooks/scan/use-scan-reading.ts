import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useAccount } from '@/contexts/account-context';
import { useToday } from '@/hooks/dates/use-now';
import { usePhotoFiles } from '@/hooks/photo/use-photo-files';
import { useTimetable } from '@/hooks/planner/use-timetable';
import { toApiError, type ApiError } from '@/lib/api/api-error';
import { buildRequest } from '@/lib/api/api-request';
import { addReadings, listUnreadPhotos, type PhotoReading } from '@/lib/scan/scan-draft';
import { buildScanRequest } from '@/lib/scan/scan-requests';

import type { ScanDraftControls } from './use-scan-draft';

export type ReadingPhase = 'uploading' | 'extracting';

type ScanReading = {
  /** Null while nothing is being read. */
  phase: ReadingPhase | null;
  error: ApiError | null;
  /** Reads the photos that have not been read yet, then opens the review. */
  startReading: () => void;
  cancelReading: () => void;
};

/** Eight photos may wait behind other students' on a busy server. */
const SCAN_TIMEOUT_MS = 180_000;

export function useScanReading({ draft, updateDraft }: ScanDraftControls): ScanReading {
  const { api } = useAccount();
  const { uploadPhotos } = usePhotoFiles();
  const { timetable } = useTimetable();
  const today = useToday();
  const [phase, setPhase] = useState<ReadingPhase | null>(null);
  const [error, setError] = useState<ApiError | null>(null);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function fetchReadings(signal: AbortSignal): Promise<PhotoReading[]> {
    const photos = listUnreadPhotos(draft);
    if (photos.length === 0) return [];
    setPhase('uploading');
    const mediaUrls = await uploadPhotos(photos, signal);
    const uploads = photos.map((photo, index) => ({ ...photo, mediaUrl: mediaUrls[index] ?? '' }));
    if (!signal.aborted) setPhase('extracting');
    const request = buildRequest('post', '/scan', {
      body: buildScanRequest(uploads, timetable, today),
    });
    const { rows } = await api.sendRequest(request, { signal, timeout: SCAN_TIMEOUT_MS });
    return uploads.map(({ id, mediaUrl }) => ({
      photoId: id,
      rows: rows.filter((row) => row.media_url === mediaUrl),
    }));
  }

  async function startReading(): Promise<void> {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setError(null);
    try {
      const readings = await fetchReadings(signal);
      if (signal.aborted) return;
      updateDraft((current) => addReadings(current, readings, randomUUID));
    } catch (cause) {
      if (signal.aborted) return;
      setError(toApiError(cause));
    }
    setPhase(null);
  }

  const cancelReading = useCallback(() => {
    abortControllerRef.current?.abort();
    setPhase(null);
  }, []);

  return { phase, error, startReading: () => void startReading(), cancelReading };
}
