import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { KeyboardPaddingView } from './keyboard-padding-view';

const SCREEN_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const SYSTEM_BARS_HEIGHT = 72;

/** iOS views listen to the "Will" events, and Android views to the "Did" events. */
async function emitKeyboardEvents(change: 'Show' | 'Hide', screenY: number) {
  await act(async () => {
    DeviceEventEmitter.emit(`keyboardWill${change}`, { endCoordinates: { screenY } });
    DeviceEventEmitter.emit(`keyboardDid${change}`, { endCoordinates: { screenY } });
  });
}

const showKeyboard = () => emitKeyboardEvents('Show', SCREEN_HEIGHT - KEYBOARD_HEIGHT);
const hideKeyboard = () => emitKeyboardEvents('Hide', SCREEN_HEIGHT - SYSTEM_BARS_HEIGHT);

beforeEach(async () => {
  render(<KeyboardPaddingView testID="view" />);
  const layout = { x: 0, y: 0, width: 390, height: SCREEN_HEIGHT };
  fireEvent(screen.getByTestId('view'), 'layout', { persist() {}, nativeEvent: { layout } });
  await showKeyboard();
  await hideKeyboard();
});

test('no gap remains once the keyboard is hidden', () => {
  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 0 });
});

test('the content rises again when the keyboard comes back', async () => {
  await showKeyboard();

  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});
