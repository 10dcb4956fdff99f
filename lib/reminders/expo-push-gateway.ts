import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/lib/i18n/i18n';

import type { PendingReminder, PushGateway, ReminderContent } from './push-gateway';

const ANDROID_CHANNEL_ID = 'review-sessions';

export function createExpoPushGateway(): PushGateway {
  // Without a handler, a reminder that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    register: requestPermission,
    schedule: scheduleReminder,
    cancel: Notifications.cancelScheduledNotificationAsync,
    listPending: listPendingReminders,
    subscribeToTaps,
  };
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('session:reminder.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const permission = await Notifications.getPermissionsAsync();
  if (permission.granted || !permission.canAskAgain) return permission.granted;
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function scheduleReminder(
  sessionId: string,
  at: Date,
  content: ReminderContent,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: sessionId,
    // iOS reads a date trigger back as a time interval, so the instant travels in `data`.
    content: { ...content, sound: true, data: { at: at.toISOString() } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

async function listPendingReminders(): Promise<PendingReminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    sessionId: identifier,
    at: new Date(String(content.data?.at)),
    content: { title: content.title ?? '', body: content.body ?? '' },
  }));
}

function subscribeToTaps(listener: (sessionId: string) => void): () => void {
  const handleResponse = (response: Notifications.NotificationResponse): void => {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  };
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
