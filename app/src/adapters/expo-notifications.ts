import { getInstant } from '@triada/domain/time/calendar';
import { Mutex } from 'async-mutex';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../ports/notifications';

const { AndroidImportance, SchedulableTriggerInputTypes } = ExpoNotifications;

/** Each operation makes several native calls. Interleaved, they could leave a notification after sign-out. */
const mutex = new Mutex();

// Without a handler, the system drops notifications that arrive while the app is in the foreground.
ExpoNotifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Ignores `status`, which Android 13 reports as denied before the first prompt. */
async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

/** Creates `channel`, or renames it after a change of language. */
async function upsertChannel({ id, name }: NotificationChannel): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(id, { name, importance: AndroidImportance.DEFAULT });
}

function buildTrigger(notification: ScheduledNotification): ExpoNotifications.NotificationTriggerInput {
  const { date, time, timeZone, channel } = notification;
  if (Platform.OS === 'android') {
    const instant = getInstant({ date, time }, timeZone);
    return { type: SchedulableTriggerInputTypes.DATE, date: instant, channelId: channel.id };
  }

  // Only iOS has calendar triggers. One with no zone follows the device's zone while the app is closed.
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
}

async function submitNotification(
  { id, channel, title, body, path }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> {
  await upsertChannel(channel);
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger,
  });
}

export const expoNotifications: Notifications = {
  getPermission,

  async requestPermission(channel) {
    await upsertChannel(channel);
    await ExpoNotifications.requestPermissionsAsync();
    return getPermission();
  },

  openPermissionSettings: () => Linking.openSettings(),

  showNotification: (notification) =>
    mutex.runExclusive(async () => {
      if ((await getPermission()) !== 'granted') return;
      await submitNotification(notification, { channelId: notification.channel.id });
    }),

  replaceSchedule: (notifications) =>
    mutex.runExclusive(async () => {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      for (const notification of notifications) {
        await submitNotification(notification, buildTrigger(notification));
      }
    }),

  dismissNotification: (id) => ExpoNotifications.dismissNotificationAsync(id),

  clearNotifications: () =>
    mutex.runExclusive(async () => {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
      ExpoNotifications.clearLastNotificationResponse();
    }),

  subscribeToTaps(listener) {
    function reportTap({ notification }: ExpoNotifications.NotificationResponse): void {
      ExpoNotifications.clearLastNotificationResponse();
      const path = notification.request.content.data?.path;
      if (typeof path === 'string') listener(path);
    }

    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
