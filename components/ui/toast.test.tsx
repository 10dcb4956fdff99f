import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { UNDO_DURATION_MS, useToast } from '@/components/ui/toast';
import { renderComponent } from '@/tests/support/render-component';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function showUndoToast() {
  const callbacks = { onUndo: jest.fn(), onExpire: jest.fn() };
  function DeleteButton() {
    const { showToast } = useToast();
    return (
      <Button label="Supprimer" onPress={() => showToast({ message: 'Supprimé', ...callbacks })} />
    );
  }
  renderComponent(<DeleteButton />);
  fireEvent.press(await screen.findByRole('button', { name: 'Supprimer' }));
  return callbacks;
}

test('a toast expires once when it times out', async () => {
  const { onExpire } = await showUndoToast();

  act(() => jest.advanceTimersByTime(2 * UNDO_DURATION_MS));

  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('a toast never expires after Undo', async () => {
  const { onUndo, onExpire } = await showUndoToast();

  fireEvent.press(screen.getByRole('button', { name: 'Annuler' }));
  act(() => jest.advanceTimersByTime(UNDO_DURATION_MS));

  expect([onUndo.mock.calls.length, onExpire.mock.calls.length]).toEqual([1, 0]);
});

test('a toast expires when another replaces it', async () => {
  const { onExpire } = await showUndoToast();

  fireEvent.press(screen.getByRole('button', { name: 'Supprimer' }));

  expect(onExpire).toHaveBeenCalledTimes(1);
});
