import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
  type PermissionResponse,
} from 'expo-image-picker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

// Stands in for the native image code: the "edited" photo is the picked file, unchanged.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      const image = { width: 1200, height: 1600, saveAsync: async () => ({ uri }), release() {} };
      const context = {
        rotate: () => context,
        crop: () => context,
        resize: () => context,
        renderAsync: async () => image,
        release() {},
      };
      return context;
    },
  },
}));

function buildPickerResult(filePaths: string[]): ImagePickerResult {
  return { canceled: false, assets: filePaths.map((uri) => ({ uri, width: 1200, height: 1600 })) };
}

/** Presses the library button, picks files by their paths from the project's root, and accepts each crop. */
export async function addPhotos(filePaths: string[], cropCount = filePaths.length) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(buildPickerResult(filePaths));
  fireEvent.press(await screen.findByRole('button', { name: /galerie/i }));
  for (let index = 0; index < cropCount; index += 1) {
    const confirmButton = await screen.findByRole('button', { name: 'Utiliser cette photo' });
    await act(async () => fireEvent.press(confirmButton));
  }
}

export function denyNextCameraRequest() {
  jest
    .mocked(requestCameraPermissionsAsync)
    .mockResolvedValueOnce({ granted: false } as PermissionResponse);
}

/** Simulates a photo that was taken while the system killed the app. */
export function setPendingPhoto(filePath: string) {
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce(buildPickerResult([filePath]));
}
