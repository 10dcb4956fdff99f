import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './press-button';

export async function pressRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Opens the date or time field whose label matches `name`, and picks `value`. */
export async function pickValue(name: RegExp, value: string): Promise<void> {
  await pressButton(name);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
}

/** Returns what a screen reader says for each button whose label matches `name`. */
export function listButtonLabels(name: RegExp): string[] {
  return screen.queryAllByLabelText(name).map((button) => button.props.accessibilityLabel);
}

/** Adds a maths test from the empty Planner. */
export async function addFirstTest(dueDate: string): Promise<void> {
  await pressButton('Ajouter à la main');
  await pressButton(/^Un contrôle/);
  fireEvent.changeText(await screen.findByLabelText('Titre'), 'Les fractions');
  await pressRadio('Maths');
  await pickValue(/^Pour quand/, dueDate);
  await pressButton('Ajouter le contrôle');
  await screen.findByText(/^Ajouté pour/);
}
