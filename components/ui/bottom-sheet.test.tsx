import { fireEvent, screen } from '@testing-library/react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { renderComponent } from '@/tests/support/render-component';

async function requestClose(hasUnsavedChanges: boolean) {
  const onClose = jest.fn();
  renderComponent(
    <BottomSheet visible title="Devoir" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose} />,
  );
  // Android's back button sends this event to the modal.
  fireEvent(await screen.findByText('Devoir'), 'requestClose');
  return onClose;
}

test('a sheet without changes closes at once', async () => {
  expect(await requestClose(false)).toHaveBeenCalledTimes(1);
});

test('a sheet with changes stays open when the student chooses to go on', async () => {
  const onClose = await requestClose(true);

  fireEvent.press(screen.getByRole('button', { name: 'Continuer à modifier' }));

  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet with changes closes once they are discarded', async () => {
  const onClose = await requestClose(true);

  fireEvent.press(screen.getByRole('button', { name: 'Abandonner' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
