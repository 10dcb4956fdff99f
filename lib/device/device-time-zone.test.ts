import { getCalendars } from 'expo-localization';

import { getDeviceTimeZone } from './device-time-zone';

test.each([
  ['Pacific/Noumea', 'Pacific/Noumea'],
  [null, 'Europe/Paris'],
  ['Unknown/Zone', 'Europe/Paris'],
])('a phone that reports %s uses %s', (timeZone, expected) => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ ...getCalendars()[0], timeZone }]);

  expect(getDeviceTimeZone()).toBe(expected);
});
