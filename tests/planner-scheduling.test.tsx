import { screen, waitFor } from '@testing-library/react-native';

import { createTestStudent } from '@/dev/seed/test-accounts';
import * as deviceTimeZone from '@/lib/device/device-time-zone';

import { formatStarts, parseWallClock, TIME_ZONES } from './support/planner-builders';
import { fetchItems, MONDAY, MONDAY_MORNING, saveTest } from './support/planner-seeds';
import { addFirstTest, listButtonLabels, pickValue } from './support/planner-steps';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

function setDeviceTimeZone(timeZone: string): void {
  jest.spyOn(deviceTimeZone, 'getDeviceTimeZone').mockReturnValue(timeZone);
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  describe.each(['00:30', '23:30'])('on Monday at %s', (time) => {
    const now = parseWallClock(`${MONDAY} ${time}`, timeZone).toISOString();

    beforeEach(() => setDeviceTimeZone(timeZone));

    test('a test added for next Monday gets sessions on Wednesday, Friday and Sunday at 18:00', async () => {
      await renderApp({ account: await createTestStudent({ time_zone: timeZone }), now });

      await addFirstTest('2038-01-18');
      await pressButton('Voir la semaine');

      expect(listButtonLabels(/^Révision, /)).toEqual([
        'Révision, Les fractions, mercredi 13 janvier à 18:00, Prévue',
        'Révision, Les fractions, vendredi 15 janvier à 18:00, Prévue',
        'Révision, Les fractions, dimanche 17 janvier à 18:00, Prévue',
      ]);
    });

    test('moving that test to Thursday leaves a single session, on Wednesday', async () => {
      const account = await createTestStudent({ time_zone: timeZone });
      const { id } = await saveTest(account);
      await renderApp({ account, now, route: `/items/${id}` });

      await pressButton('Modifier');
      await pickValue(/^Pour quand/, '2038-01-14');
      await pressButton('Enregistrer');

      await screen.findByText('Pour jeudi 14 janvier');
      expect(listButtonLabels(/, Prévue$/)).toEqual(['Mercredi 13 janvier, 18:00, Prévue']);
    });
  });
});

test('the profile follows the time zone of the phone, and sessions stay at 18:00', async () => {
  const account = await createTestStudent();
  await saveTest(account, {}, ['2038-01-13 18:00']);
  setDeviceTimeZone('Pacific/Noumea');

  await renderApp({ account, now: MONDAY_MORNING });

  await waitFor(async () => {
    const [item] = await fetchItems(account);
    expect(formatStarts(item?.sessions, 'Pacific/Noumea')).toEqual(['2038-01-13 18:00']);
  });
  await pressButton('Voir la semaine');
  expect(await screen.findByLabelText(/mercredi 13 janvier à 18:00/)).toBeOnTheScreen();
});
