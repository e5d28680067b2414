import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier, Permission } from '@/api/notifier';
import { i18n } from '@/i18n';

const CHANNEL_ID = 'payday';
// Android drops and iOS rejects a trigger whose date has passed by the time it is registered.
const MIN_LEAD_TIME_MS = 5000;

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android 13+ reports `denied` before the first request, so only `canAskAgain` is reliable. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function createTrigger(date: Date): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS !== 'ios') return { type: DATE, date, channelId: CHANNEL_ID };
  // On iOS a DATE trigger is an elapsed interval. A CALENDAR trigger follows the wall clock.
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    second: date.getSeconds(),
  };
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(identifier, date, title, body) {
      await createChannel();
      const triggerDate = new Date(Math.max(date.getTime(), Date.now() + MIN_LEAD_TIME_MS));
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true },
        trigger: createTrigger(triggerDate),
      });
    },
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    onTap(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        listener(notification.request.identifier);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
