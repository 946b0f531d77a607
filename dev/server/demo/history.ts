import { createId } from '../../../server/src/database/columns.ts';
import type { Database } from '../../../server/src/database/connection.ts';
import { clockEvents } from '../../../server/src/database/schema/clock-events.ts';
import { notes } from '../../../server/src/database/schema/notes.ts';
import { reports } from '../../../server/src/database/schema/reports.ts';
import { shifts } from '../../../server/src/database/schema/shifts.ts';
import { timesheets } from '../../../server/src/database/schema/timesheets.ts';
import { assessPosition } from '../../../server/src/domain/clock.ts';
import { toCoordinates } from '../../../server/src/domain/distance.ts';
import { addMinutes } from '../../../server/src/domain/instant.ts';
import { calculateTimesheetTotals } from '../../../server/src/domain/timesheet.ts';
import type { DemoProvider } from './provider.ts';
import { toShiftValues } from './shift-plan.ts';
import type { ShiftWork } from './shift-work.ts';

// SQLite allows 32,766 parameters in one statement.
const ROWS_PER_INSERT = 500;

type Table = Parameters<Database['insert']>[0];

function insertRows<Target extends Table>(
  database: Database,
  table: Target,
  rows: Target['$inferInsert'][],
): void {
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    database
      .insert<Table>(table)
      .values(rows.slice(index, index + ROWS_PER_INSERT))
      .run();
  }
}

function buildRows(provider: DemoProvider, work: ShiftWork) {
  const { organization, users, clients } = provider;
  const { shift, clockIn, clockOut, note, report, timesheet, submittedAt } = work;
  const client = clients[shift.client];
  const workerId = users[shift.worker].id;
  const createKeys = () => ({ id: createId(), orgId: organization.id, shiftId: shift.id });
  const authorship = { clientId: client.id, authorId: workerId };
  const reviewedAt = addMinutes(submittedAt, 24 * 60);

  return {
    shift: {
      ...toShiftValues(provider, shift),
      status: 'completed' as const,
      version: 3,
      clockInAt: clockIn.deviceAt,
      clockOutAt: clockOut.deviceAt,
      timesheetSubmittedAt: submittedAt,
    },
    clockEvents: [clockIn, clockOut].map((event) => ({
      ...event,
      ...createKeys(),
      ...assessPosition(event, toCoordinates(client), organization.clockRadiusM),
      workerId,
      recordedById: workerId,
      at: event.deviceAt,
    })),
    note: {
      ...note,
      ...createKeys(),
      ...authorship,
      flags: [],
      createdAt: note.deviceAt,
      receivedAt: note.deviceAt,
    },
    report: { ...report, ...createKeys(), ...authorship, submittedAt, updatedAt: submittedAt },
    timesheet: {
      ...timesheet,
      ...createKeys(),
      ...calculateTimesheetTotals(timesheet, { sleepoverStart: null, sleepoverEnd: null }),
      workerId,
      shiftStart: shift.start,
      status: 'approved' as const,
      submittedAt,
      reviewerId: users.grace.id,
      reviewedAt,
      updatedAt: reviewedAt,
    },
  };
}

/**
 * Inserts completed shifts with their records and approved timesheets, but no audit events. Sending
 * months of work through the services would take several seconds at each start.
 */
export function insertHistory(provider: DemoProvider, history: ShiftWork[]): void {
  const { database } = provider.context;
  const rows = history.map((work) => buildRows(provider, work));
  insertRows(
    database,
    shifts,
    rows.map((row) => row.shift),
  );
  insertRows(
    database,
    clockEvents,
    rows.flatMap((row) => row.clockEvents),
  );
  insertRows(
    database,
    notes,
    rows.map((row) => row.note),
  );
  insertRows(
    database,
    reports,
    rows.map((row) => row.report),
  );
  insertRows(
    database,
    timesheets,
    rows.map((row) => row.timesheet),
  );
}
