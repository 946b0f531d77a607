import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { CurrentUser } from '@/api/generated';
import type { DeviceServices } from '@/lib/device/device-services';
import { AppRuntimeContext, type AppRuntime } from '@/lib/session/app-runtime';
import type { AppDispatch, RootState } from '@/lib/store/store';
import type { SyncQueue } from '@/lib/sync/sync-queue';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const CurrentUserContext = createContext<CurrentUser | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) throw new Error('useAppRuntime was called outside RootApp');
  return runtime;
}

export function useDeviceServices(): DeviceServices {
  return useAppRuntime().services;
}

export function useSyncQueue(): SyncQueue {
  return useAppRuntime().sessionManager.getSyncQueue();
}

export function useCurrentUser(): CurrentUser {
  const user = useContext(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called outside a signed-in route');
  return user;
}

/** The organization's zone, in which every date and time is shown. */
export function useTimeZone(): string {
  return useCurrentUser().organization.timeZone;
}
