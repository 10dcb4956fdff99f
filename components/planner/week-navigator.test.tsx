import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderComponent } from '@/tests/support/render-component';

import { WeekNavigator } from './week-navigator';

const TODAY = '2027-01-13';

async function renderNavigator(fontScale: number) {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
  const onSelectDate = jest.fn();
  renderComponent(<WeekNavigator date="2027-01-27" today={TODAY} onSelectDate={onSelectDate} />);
  await screen.findByText('Dans 2 semaines');
  return onSelectDate;
}

test('the button back to today shows its label on a small phone', async () => {
  await renderNavigator(1);
  expect(screen.getByText('Aujourd’hui')).toBeOnTheScreen();
});

test('with large text, an icon replaces that label and still selects today', async () => {
  const onSelectDate = await renderNavigator(2);
  expect(screen.queryByText('Aujourd’hui')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Aujourd’hui' }));
  expect(onSelectDate).toHaveBeenCalledWith(TODAY);
});
