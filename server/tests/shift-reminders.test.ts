import { describe, expect, it } from 'vitest';
import { alerts } from '../src/database/schema/alerts.ts';
import { shifts } from '../src/database/schema/shifts.ts';
import { runForEachOrganization } from '../src/jobs/job.ts';
import { createShiftReminders } from '../src/services/shift-reminders.ts';
import { setUpProvider } from './support/factories.ts';
import type { TestServer } from './support/test-server.ts';

/** Runs the job at `now` and returns every alert that exists afterwards. */
function runReminderJob(server: TestServer, now: string) {
  server.setTime(now);
  runForEachOrganization(server.context, createShiftReminders);
  return server.database.select().from(alerts).all();
}

describe('createShiftReminders', () => {
  it('alerts the worker 60 minutes before the start', async () => {
    const { server, worker, createShift } = await setUpProvider();
    const shift = createShift();

    expect(runReminderJob(server, '2027-01-11T08:00+11:00')).toMatchObject([
      { userId: worker.id, title: 'Your shift starts at 9:00 am', linkId: shift.id },
    ]);
  });

  it('creates no reminder 61 minutes before the start', async () => {
    const { server, createShift } = await setUpProvider();
    createShift();

    expect(runReminderJob(server, '2027-01-11T07:59+11:00')).toHaveLength(0);
  });

  it('catches up after downtime', async () => {
    const { server, createShift } = await setUpProvider();
    createShift();

    expect(runReminderJob(server, '2027-01-11T08:55+11:00')).toHaveLength(1);
  });

  it('creates no reminder after the start', async () => {
    const { server, createShift } = await setUpProvider();
    createShift();

    expect(runReminderJob(server, '2027-01-11T09:01+11:00')).toHaveLength(0);
  });

  it('does not repeat a reminder', async () => {
    const { server, createShift } = await setUpProvider();
    createShift();
    runReminderJob(server, '2027-01-11T08:00+11:00');

    expect(runReminderJob(server, '2027-01-11T08:01+11:00')).toHaveLength(1);
  });

  it('reminds again when the start time changes', async () => {
    const { server, createShift } = await setUpProvider();
    createShift();
    runReminderJob(server, '2027-01-11T08:00+11:00');
    server.database.update(shifts).set({ start: '2027-01-10T23:00:00.000Z' }).run();

    expect(runReminderJob(server, '2027-01-11T09:00+11:00')).toHaveLength(2);
  });

  it('reminds the new worker of a reassigned shift', async () => {
    const { server, createUser, createShift } = await setUpProvider();
    createShift();
    runReminderJob(server, '2027-01-11T08:00+11:00');
    server.database.update(shifts).set({ workerId: createUser().id }).run();

    expect(runReminderJob(server, '2027-01-11T08:10+11:00')).toHaveLength(2);
  });

  it('skips a cancelled shift', async () => {
    const { server, createShift } = await setUpProvider();
    createShift({ status: 'cancelled' });

    expect(runReminderJob(server, '2027-01-11T08:00+11:00')).toEqual([]);
  });

  it('reminds at 1:30 am for a 3:30 am shift when daylight saving starts', async () => {
    const { server, createShift } = await setUpProvider();
    createShift({ start: '2027-10-03T03:30+11:00', end: '2027-10-03T07:30+11:00' });
    runReminderJob(server, '2027-10-03T01:29+10:00');

    expect(runReminderJob(server, '2027-10-03T01:30+10:00')).toMatchObject([
      { createdAt: '2027-10-02T15:30:00.000Z' },
    ]);
  });
});
