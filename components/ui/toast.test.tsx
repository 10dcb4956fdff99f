import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { UNDO_DURATION_MS, useToast } from '@/components/ui/toast';
import { renderComponent } from '@/tests/support/render-component';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function showUndoToast() {
  const onUndo = jest.fn();
  function ToastButtons() {
    const { showToast } = useToast();
    return (
      <>
        <Button label="Supprimer" onPress={() => showToast({ message: 'Supprimé', onUndo })} />
        <Button
          label="Terminer"
          onPress={() => showToast({ message: '+5 points', waitsForUndo: true })}
        />
      </>
    );
  }
  renderComponent(<ToastButtons />);
  fireEvent.press(await screen.findByRole('button', { name: 'Supprimer' }));
  return onUndo;
}

test('a toast disappears when it times out', async () => {
  await showUndoToast();

  act(() => jest.advanceTimersByTime(UNDO_DURATION_MS));

  expect(screen.queryByText('Supprimé')).toBeNull();
});

test('Undo runs its callback and hides the toast', async () => {
  const onUndo = await showUndoToast();

  fireEvent.press(screen.getByRole('button', { name: 'Annuler' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Supprimé')).toBeNull();
});

test('a toast that replaces another gets its whole duration', async () => {
  await showUndoToast();
  act(() => jest.advanceTimersByTime(UNDO_DURATION_MS - 1));

  fireEvent.press(screen.getByRole('button', { name: 'Supprimer' }));
  act(() => jest.advanceTimersByTime(UNDO_DURATION_MS - 1));

  expect(screen.getByText('Supprimé')).toBeOnTheScreen();
});

test('a toast with waitsForUndo shows once the offer to undo has expired', async () => {
  await showUndoToast();

  fireEvent.press(screen.getByRole('button', { name: 'Terminer' }));
  expect(screen.getByText('Supprimé')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(UNDO_DURATION_MS));

  expect(screen.getByText('+5 points')).toBeOnTheScreen();
});
