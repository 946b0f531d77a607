import { createSelector } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { Shift } from '@/api/generated';
import { ROUTES } from '@/constants/routes';
import type { Reminder } from '@/lib/device/device-services';
import { useAppSelector, useDeviceServices } from '@/lib/hooks/use-app';
import { getNow } from '@/lib/hooks/use-now';
import type { RootState } from '@/lib/store/store';
import { overlayClockEvents } from '@/lib/sync/overlay';
import { listNextReminders, planReminders } from './plan-reminders';

// Only the latest snapshot's shifts count: any other cached shift may have been reassigned.
const selectReminders = createSelector(
  [
    (state: RootState) => state.session.user,
    (state: RootState) => state.readCache.entries,
    (state: RootState) => state.sync,
    (state: RootState) => state.preferences,
  ],
  (user, entries, queue, preferences) => {
    if (user?.role !== 'worker') return [];
    const shifts = Object.entries(entries)
      .filter(([key, entry]) => entry.isPrefetched && key.startsWith('getShift('))
      .map(([, entry]) => overlayClockEvents(entry.data as Shift, queue, user.id))
      .filter((shift) => shift.workerId === user.id);
    return planReminders(shifts, preferences, user.organization.timeZone);
  },
);

function areRemindersEqual(a: Reminder[], b: Reminder[]): boolean {
  return a.length === b.length && a.every((reminder, index) => shallowEqual(reminder, b[index]));
}

/** Keeps the phone's reminders equal to the worker's shifts; with nobody signed in there are none. */
export function useShiftReminders(): void {
  const { notifications } = useDeviceServices();
  const reminders = useAppSelector(selectReminders, areRemindersEqual);
  const isWorker = useAppSelector((state) => state.session.user?.role === 'worker');

  useEffect(() => {
    function scheduleReminders(): void {
      notifications.replaceReminders(listNextReminders(reminders, getNow())).catch(console.error);
    }

    scheduleReminders();
    // The permission may have been granted in the phone's settings meanwhile.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') scheduleReminders();
    });
    return () => subscription.remove();
  }, [notifications, reminders]);

  useEffect(() => {
    if (!isWorker) return;
    return notifications.subscribeToReminderPress((shiftId) => router.push(ROUTES.shift(shiftId)));
  }, [notifications, isWorker]);
}
