import { focusManager } from '@tanstack/react-query';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { PhotoEdit } from '@/lib/photo/photo-geometry';
import type { LocalPhoto } from '@/lib/photo/render-photo';

import { usePhotoFiles } from './use-photo-files';

type PhotoCaptureOptions = {
  /** How many more photos may be added. */
  remainingCount: number;
  onPhoto: (photo: LocalPhoto) => void;
};

export type PhotoCapture = {
  failure: 'cameraDenied' | 'cameraUnavailable' | 'unreadable' | null;
  /** The picked photos that wait for their crop. The first one is in the editor. */
  pendingUris: readonly string[];
  isSaving: boolean;
  takePhoto: () => void;
  pickPhotos: () => void;
  confirmCrop: (edit: PhotoEdit) => void;
  cancelCrop: () => void;
};

/** The duration of the animation that closes iOS's camera and photo library, with a margin. */
const IOS_PICKER_DISMISSAL_MS = 650;

function listAssetUris(result: ImagePickerResult): string[] {
  return result.assets?.map(({ uri }) => uri) ?? [];
}

/** Takes or picks photos, has each one cropped, and saves it. Render `PhotoCaptureView` with the result. */
export function usePhotoCapture({ remainingCount, onPhoto }: PhotoCaptureOptions): PhotoCapture {
  const { savePhoto } = usePhotoFiles();
  const [pickedUris, setPickedUris] = useState<string[]>([]);
  const [failure, setFailure] = useState<PhotoCapture['failure']>(null);
  const [isSaving, setIsSaving] = useState(false);
  // Some Android galleries ignore the selection limit.
  const pendingUris = pickedUris.slice(0, remainingCount);

  // Android may kill the app behind the camera, and then holds the photo for the next launch.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    getPendingResultAsync().then(
      (result) => {
        if (result && 'assets' in result) setPickedUris(listAssetUris(result));
      },
      () => setFailure('unreadable'),
    );
  }, []);

  // The student may allow the camera in the phone's settings, then come back.
  useEffect(() => {
    if (failure !== 'cameraDenied') return undefined;
    return focusManager.subscribe(async () => {
      if ((await getCameraPermissionsAsync()).granted) setFailure(null);
    });
  }, [failure]);

  /** iOS returns the photos while its picker is closing, and presents no modal until it has closed. */
  function openCropEditor(result: ImagePickerResult): void {
    if (result.canceled) return;
    const uris = listAssetUris(result);
    if (Platform.OS === 'ios') setTimeout(() => setPickedUris(uris), IOS_PICKER_DISMISSAL_MS);
    else setPickedUris(uris);
  }

  async function takePhoto(): Promise<void> {
    const { granted } = await requestCameraPermissionsAsync();
    setFailure(granted ? null : 'cameraDenied');
    if (granted) openCropEditor(await launchCameraAsync({ mediaTypes: 'images', quality: 1 }));
  }

  async function pickPhotos(): Promise<void> {
    setFailure(null);
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 1,
      allowsMultipleSelection: remainingCount > 1,
      orderedSelection: true,
      selectionLimit: remainingCount,
    });
    openCropEditor(result);
  }

  async function confirmCrop(edit: PhotoEdit): Promise<void> {
    const [sourceUri, ...nextUris] = pendingUris;
    if (sourceUri === undefined) return;
    setIsSaving(true);
    try {
      onPhoto(await savePhoto(sourceUri, edit));
    } catch {
      setFailure('unreadable');
    }
    setIsSaving(false);
    setPickedUris(nextUris);
  }

  return {
    failure,
    pendingUris,
    isSaving,
    takePhoto: () => void takePhoto().catch(() => setFailure('cameraUnavailable')),
    pickPhotos: () => void pickPhotos().catch(() => setFailure('unreadable')),
    confirmCrop: (edit) => void confirmCrop(edit),
    cancelCrop: () => {
      if (!isSaving) setPickedUris(pendingUris.slice(1));
    },
  };
}
