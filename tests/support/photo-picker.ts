import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';

export function buildPickerResult(filePaths: string[]): ImagePickerResult {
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
