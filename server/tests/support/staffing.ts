import { eq } from 'drizzle-orm';
import { createId } from '../../src/database/columns.ts';
import { alerts } from '../../src/database/schema/alerts.ts';
import { leaveApplications } from '../../src/database/schema/leave.ts';
import { queuedEmails } from '../../src/database/schema/queued-emails.ts';
import { findShift } from '../../src/repositories/shifts.ts';
import { setUpProvider } from './factories.ts';

/** The times of a shift on a day of January 2027 in Sydney. The 11th is a Monday. */
export function buildTimes(day: number, startTime: string, endTime: string, endDay = day) {
  return {
    start: new Date(`2027-01-${day}T${startTime}+11:00`).toISOString(),
    end: new Date(`2027-01-${endDay}T${endTime}+11:00`).toISOString(),
  };
}

/** A provider with a second worker, who has no client, and readers for the stored results. */
export async function setUpStaffing() {
  const provider = await setUpProvider();
  const { database, context } = provider.server;
  const orgId = provider.organization.id;

  function createLeave(values: Partial<typeof leaveApplications.$inferInsert> = {}) {
    database
      .insert(leaveApplications)
      .values({
        id: createId(),
        orgId,
        workerId: provider.worker.id,
        type: 'annual',
        startDate: '2027-01-12',
        endDate: '2027-01-12',
        status: 'approved',
        createdAt: context.clock.now(),
        ...values,
      })
      .run();
  }

  return {
    ...provider,
    otherWorker: provider.createUser({ name: 'Arjun Kapoor' }),
    /** Inserts leave: by default the worker's, approved, on 12 January. */
    createLeave,
    /** Inserts an open shift: by default 9:00 am to 1:00 pm on 12 January. */
    createOpenShift: (values: Parameters<typeof provider.createShift>[0] = {}) =>
      provider.createShift({ ...buildTimes(12, '09:00', '13:00'), workerId: null, ...values }),
    getShift: (shiftId: string) => findShift(database, orgId, shiftId),
    listAlerts: (user: { id: string }) =>
      database.select().from(alerts).where(eq(alerts.userId, user.id)).all(),
    listEmails: () => database.select().from(queuedEmails).all(),
  };
}
