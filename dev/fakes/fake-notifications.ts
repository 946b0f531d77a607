import type {
  NotificationPermission,
  NotificationService,
  Reminder,
} from '@/lib/device/device-services';

export interface FakeNotifications extends NotificationService {
  permission: NotificationPermission;
  reminders: Reminder[];
  pressReminder(reminder: Reminder): void;
}

/** Grants a permission request unless `permission` is already `denied`. */
export function createFakeNotifications(): FakeNotifications {
  const pressListeners = new Set<(shiftId: string) => void>();
  const notifications: FakeNotifications = {
    permission: 'undetermined',
    reminders: [],
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') notifications.permission = 'granted';
      return notifications.permission;
    },
    async replaceReminders(reminders) {
      notifications.reminders = notifications.permission === 'granted' ? reminders : [];
    },
    subscribeToReminderPress(listener) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
    pressReminder: ({ shiftId }) => pressListeners.forEach((listener) => listener(shiftId)),
  };
  return notifications;
}
