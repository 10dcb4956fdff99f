import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPushGateway } from './expo-push-gateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const gateway = createExpoPushGateway();

afterEach(() => jest.clearAllMocks());

test('only Android creates a channel, and it does so before asking permission', async () => {
  notifications.getPermissionsAsync.mockImplementation(async () => {
    const expectedCount = Platform.OS === 'android' ? 1 : 0;
    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
    return { granted: false, canAskAgain: true };
  });

  expect(await gateway.register()).toBe(true);
});

test('a final refusal is not asked again', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await gateway.register()).toBe(false);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a scheduled reminder is listed as it was given', async () => {
  const at = new Date('2027-01-13T17:00:00Z');
  const content = { title: 'Maths', body: 'Les fractions' };
  await gateway.schedule('session-id', at, content);
  const requests = notifications.scheduleNotificationAsync.mock.lastCall;
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue(requests);

  expect(await gateway.listPending()).toEqual([{ sessionId: 'session-id', at, content }]);
});

test('the tap that launched the app is reported, then cleared', () => {
  const response = { notification: { request: { identifier: 'session-id' } } };
  notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  gateway.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('session-id');
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
