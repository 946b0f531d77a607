import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, NotificationService, Reminder } from '../device-services';

const CHANNEL_ID = 'shift-reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Shift reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;
  await createChannel();
  for (const { title, body, shiftId, at } of reminders) {
    // iOS rejects a trigger date that has passed, which would drop the reminders after it.
    if (Date.parse(at) <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { shiftId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createNativeNotifications(): NotificationService {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  let lastReplacement: Promise<unknown> = Promise.resolve();

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its permission prompt only once a channel exists.
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },
    replaceReminders(reminders) {
      // Replacements run in sequence, so an earlier one cannot schedule after a later one cancels.
      const replacement = lastReplacement.then(() => scheduleReminders(reminders));
      lastReplacement = Promise.allSettled([replacement]);
      return replacement;
    },
    subscribeToReminderPress(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const shiftId = response?.notification.request.content.data?.shiftId;
        if (typeof shiftId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(shiftId);
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
