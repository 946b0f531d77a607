import { alertExpiringCredentials } from '../services/credential-alerts.ts';
import { sendIncidentDeadlineAlerts } from '../services/reportable-incidents.ts';
import { sendQueuedEmails } from '../services/email-sending.ts';
import { createShiftReminders } from '../services/shift-reminders.ts';
import { deleteExpiredSignInData } from '../services/sign-in.ts';
import { extendShiftSeries } from './extend-shift-series.ts';
import { runForEachOrganization, type Job } from './job.ts';

export const jobs: Job[] = [
  { name: 'delete-expired-sign-in-data', schedule: '17 * * * *', run: deleteExpiredSignInData },
  {
    name: 'alert-expiring-credentials',
    // Hourly, because the local date changes at a different hour in each time zone.
    schedule: '7 * * * *',
    run: (context) => runForEachOrganization(context, alertExpiringCredentials),
  },
  {
    name: 'send-incident-deadline-alerts',
    schedule: '* * * * *',
    run: (context) => runForEachOrganization(context, sendIncidentDeadlineAlerts),
  },
  { name: 'send-queued-emails', schedule: '*/2 * * * * *', run: sendQueuedEmails },
  {
    name: 'create-shift-reminders',
    schedule: '* * * * *',
    run: (context) => runForEachOrganization(context, createShiftReminders),
  },
  { name: 'extend-shift-series', schedule: '37 * * * *', run: extendShiftSeries },
];
