import { queuedEmails } from '../../../server/src/database/schema/queued-emails.ts';
import { addMinutes } from '../../../server/src/domain/instant.ts';
import { createBroadcast } from '../../../server/src/services/alerts.ts';
import { alertExpiringCredentials } from '../../../server/src/services/credential-alerts.ts';
import { createShiftReminders } from '../../../server/src/services/shift-reminders.ts';
import type { FeaturedShifts } from './featured-shifts.ts';
import type { DemoProvider } from './provider.ts';

/** Adds the alerts that jobs would have sent, and leaves unread only those since yesterday began. */
export function seedAlerts(
  { context, createContext, getInstant }: DemoProvider,
  { startingSoon }: FeaturedShifts,
): void {
  createBroadcast(createContext('grace', getInstant(-4, '09:30')), {
    title: 'Manual handling refresher',
    body: 'We are running a paid two-hour refresher at the office next month. Ring Daniel to choose a session.',
  });
  alertExpiringCredentials({ ...createContext('grace', getInstant(-2, '00:07')), caller: null });
  createShiftReminders({
    ...createContext('grace', addMinutes(startingSoon.start, -60)),
    caller: null,
  });

  const { database } = context;
  database.$client
    .prepare('update alerts set read_at = created_at where created_at < ?')
    .run(getInstant(-1, '00:00'));
  // These emails belong to past events, so the sending job must not deliver them at start.
  database.delete(queuedEmails).run();
}
