import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/render-component';

import { ActionMenu } from './action-menu';

test('two actions with the same label are distinct rows', async () => {
  const logError = jest.spyOn(console, 'error');
  const action = { label: 'Les fractions', onPress: jest.fn() };

  renderComponent(
    <ActionMenu visible title="Chapitres" actions={[action, action]} onClose={jest.fn()} />,
  );

  expect(await screen.findAllByRole('button', { name: 'Les fractions' })).toHaveLength(2);
  expect(logError).not.toHaveBeenCalled();
});
