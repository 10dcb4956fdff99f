import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { ScrollView } from 'react-native';

import { FormScrollView } from './form-scroll-view';

test.each([
  ['scroll', 'onScroll'],
  ['layout', 'onLayout'],
])('the %s event reaches the list that owns the view', (eventName, propName) => {
  const listener = jest.fn();
  render(<FormScrollView testID="view" {...{ [propName]: listener }} />);

  fireEvent(screen.getByTestId('view'), eventName, { nativeEvent: { contentOffset: { y: 40 } } });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('its owner can scroll it through the ref', () => {
  const ref = createRef<ScrollView>();

  render(<FormScrollView ref={ref} />);

  expect(ref.current?.scrollTo).toEqual(expect.any(Function));
});
