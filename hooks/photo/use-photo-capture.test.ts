import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { getCameraPermissionsAsync, type PermissionResponse } from 'expo-image-picker';
import { Platform } from 'react-native';

import { usePhotoCapture } from './use-photo-capture';

jest.mock('./use-photo-files', () => ({ usePhotoFiles: () => ({}) }));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: async () => null,
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [{ uri: 'photo.jpg' }] }),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

function renderCapture() {
  return renderHook(() => usePhotoCapture({ remainingCount: 1, onPhoto: jest.fn() })).result;
}

async function returnFromSettings(granted: boolean) {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('on iOS the crop editor opens only once the picker has closed', async () => {
  const capture = renderCapture();

  await act(async () => capture.current.pickPhotos());
  expect(capture.current.pendingUris).toEqual(Platform.OS === 'ios' ? [] : ['photo.jpg']);

  act(() => jest.runOnlyPendingTimers());
  expect(capture.current.pendingUris).toEqual(['photo.jpg']);
});

test('the camera is offered again once it is allowed in the settings', async () => {
  const capture = renderCapture();
  await act(async () => capture.current.takePhoto());

  await returnFromSettings(true);

  expect(capture.current.failure).toBeNull();
});

test('the library stays on offer while the camera is still denied', async () => {
  const capture = renderCapture();
  await act(async () => capture.current.takePhoto());

  await returnFromSettings(false);

  expect(capture.current.failure).toBe('cameraDenied');
});
