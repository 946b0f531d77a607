import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { NotificationPermission } from '@/lib/device/device-services';
import { useDeviceServices } from '@/lib/hooks/use-app';

interface NotificationPermissionState {
  /** Null until the phone has answered. */
  permission: NotificationPermission | null;
  requestPermission(): Promise<void>;
}

/** Reads the permission again on each return to the app, which may be from the phone's settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useDeviceServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    function readPermission(): void {
      notifications.getPermission().then(setPermission, console.error);
    }

    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifications]);

  return {
    permission,
    requestPermission: () => notifications.requestPermission().then(setPermission, console.error),
  };
}
