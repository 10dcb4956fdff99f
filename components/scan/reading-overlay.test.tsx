import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/render-component';

import { ReadingOverlay } from './reading-overlay';

test('Android’s back button cancels the reading', async () => {
  const onCancel = jest.fn();
  renderComponent(<ReadingOverlay phase="uploading" photoCount={1} onCancel={onCancel} />);

  fireEvent(await screen.findByRole('heading'), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a new phase does not cancel the reading', async () => {
  const onCancel = jest.fn();
  renderComponent(<ReadingOverlay phase="uploading" photoCount={1} onCancel={onCancel} />);
  await screen.findByRole('heading');

  screen.rerender(<ReadingOverlay phase="extracting" photoCount={1} onCancel={onCancel} />);

  expect(onCancel).not.toHaveBeenCalled();
});
