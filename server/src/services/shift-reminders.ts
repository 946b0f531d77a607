import type { OrganizationContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import { addMinutes } from '../domain/instant.ts';
import { formatShiftTimes, formatTime } from '../domain/time-format.ts';
import { listDueReminders } from '../repositories/shift-reminders.ts';
import { alertUsers, formatAlertBody } from './alert-delivery.ts';

const REMINDER_LEAD_MINUTES = 60;

/** Covers every shift that starts within the lead time, so a run after downtime catches up. */
export function createShiftReminders(context: OrganizationContext): void {
  const { database, clock, organization } = context;
  const now = clock.now();
  const reminders = listDueReminders(database, organization.id, {
    startAfter: now,
    startUntil: addMinutes(now, REMINDER_LEAD_MINUTES),
  });
  runInTransaction(database, () => {
    for (const reminder of reminders) {
      alertUsers(context, [reminder.workerId], {
        kind: 'shift_reminder',
        title: `Your shift starts at ${formatTime(reminder.start, organization.timeZone)}`,
        body: formatAlertBody(
          reminder.clientName,
          formatShiftTimes(reminder, organization.timeZone),
        ),
        link: { type: 'shift', id: reminder.shiftId },
        deduplicationKey: reminder.deduplicationKey,
      });
    }
  });
}
