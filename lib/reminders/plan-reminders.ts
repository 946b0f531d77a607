import { addMinutes, type Instant } from '@domain/instant';
import { formatTime } from '@domain/time-format';
import type { Shift } from '@/api/generated';
import type { Reminder } from '@/lib/device/device-services';
import type { Preferences } from '@/lib/store/preferences-slice';

export const CLOCK_OUT_REMINDER_DELAY_MINUTES = 15;

// iOS keeps only 64 pending notifications.
const MAX_SCHEDULED_REMINDERS = 50;

type ShiftTimes = Pick<Shift, 'id' | 'status' | 'start' | 'end' | 'clockInAt' | 'clockOutAt'>;

/** The text shows on a locked screen, so it holds times only and nothing about the client. */
export function planReminders(
  shifts: ShiftTimes[],
  { shiftReminderMinutes, isClockOutReminderOn }: Omit<Preferences, 'theme'>,
  timeZone: string,
): Reminder[] {
  return shifts.flatMap((shift): Reminder | [] => {
    if (shiftReminderMinutes !== null && shift.status === 'assigned') {
      return {
        shiftId: shift.id,
        at: addMinutes(shift.start, -shiftReminderMinutes),
        title: `Your shift starts at ${formatTime(shift.start, timeZone)}`,
        body: 'Tap to see the details and clock in.',
      };
    }
    if (isClockOutReminderOn && shift.clockInAt && !shift.clockOutAt) {
      return {
        shiftId: shift.id,
        at: addMinutes(shift.end, CLOCK_OUT_REMINDER_DELAY_MINUTES),
        title: "You're still clocked in",
        body: `Your shift was due to end at ${formatTime(shift.end, timeZone)}. Tap to clock out.`,
      };
    }
    return [];
  });
}

export function listNextReminders(reminders: Reminder[], now: Instant): Reminder[] {
  return reminders
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at.localeCompare(b.at))
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
