import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { buildTimetable, PARIS } from '@/tests/support/planner-builders';
import { renderComponent } from '@/tests/support/render-component';

import { PAGES_PER_SIDE } from './week-pager';
import { WeekStrip } from './week-strip';

const TODAY = '2027-01-13';
const DATA = { items: [], timetable: buildTimetable(), timeZone: PARIS };

jest.useFakeTimers();

/** Returns a mock that receives each date that the strip selects. */
async function renderStrip(initialDate = TODAY) {
  const onSelectDate = jest.fn();
  function StatefulStrip() {
    const [date, setDate] = useState(initialDate);
    onSelectDate.mockImplementation(setDate);
    return <WeekStrip data={DATA} date={date} today={TODAY} onSelectDate={onSelectDate} />;
  }
  renderComponent(<StatefulStrip />);
  await act(() => jest.runOnlyPendingTimersAsync());
  return onSelectDate;
}

/** `pageOffset` counts pages from the initial week. */
function fireScrollEvent(eventName: string, pageOffset: number) {
  const pager = screen.getByTestId('week-pager');
  const { width } = StyleSheet.flatten(pager.props.style);
  fireEvent(pager, eventName, {
    nativeEvent: {
      contentOffset: { x: (PAGES_PER_SIDE + pageOffset) * width, y: 0 },
      contentSize: { width: (2 * PAGES_PER_SIDE + 1) * width, height: 58 },
      layoutMeasurement: { width, height: 58 },
    },
  });
}

/** Drags through each of `pageOffsets`, and comes to rest on the last. */
function dragStrip(pageOffsets: number[]) {
  fireScrollEvent('scrollBeginDrag', 0);
  pageOffsets.forEach((pageOffset) => fireScrollEvent('scroll', pageOffset));
  fireScrollEvent('momentumScrollEnd', pageOffsets.at(-1));
}

test('a drag past halfway and back keeps the selected day', async () => {
  const onSelectDate = await renderStrip();
  dragStrip([0.2, 0.7, 0.2, 0]);
  expect(onSelectDate).not.toHaveBeenCalled();
});

test('a swipe selects the Monday of the week on which it ends', async () => {
  const onSelectDate = await renderStrip();
  dragStrip([0.7, 0, -0.7, -1]);
  expect(onSelectDate.mock.calls).toEqual([['2027-01-04']]);
});

test('a swipe to the current week selects today', async () => {
  const onSelectDate = await renderStrip('2027-01-21');
  dragStrip([-0.7, -1]);
  expect(onSelectDate.mock.calls).toEqual([[TODAY]]);
});

test('a late scroll event from a week button does not undo the next press', async () => {
  const onSelectDate = await renderStrip();
  fireEvent.press(screen.getByLabelText('Semaine suivante'));
  fireEvent.press(screen.getByLabelText('Semaine suivante'));
  fireScrollEvent('momentumScrollEnd', 1);
  expect(onSelectDate).toHaveBeenLastCalledWith('2027-01-27');
});

test('a week that spans two months shows its seven days', async () => {
  await renderStrip('2027-03-31');
  const days = screen.getAllByLabelText(/ (mars|avril)/);
  expect(days).toHaveLength(7);
  expect(days[6]).toHaveAccessibleName(/^dimanche 4 avril/);
});
