import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderComponent } from '@/tests/support/render-component';

import { TimerControls } from './timer-controls';

test('with large text, a button is too wide to share its row', async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } });
  renderComponent(
    <TimerControls state="ready" onResume={jest.fn()} onPause={jest.fn()} onFinish={jest.fn()} />,
  );
  expect(await screen.findByRole('button', { name: 'Commencer' })).toHaveStyle({ flexBasis: 300 });
});
