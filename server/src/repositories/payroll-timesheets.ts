import {
  and,
  count,
  eq,
  exists,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery, toRowLimit } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { clients } from '../database/schema/clients.ts';
import { exportedTimesheets, payrollExports } from '../database/schema/payroll-exports.ts';
import { shifts, type ShiftRow } from '../database/schema/shifts.ts';
import { timesheets, type TimesheetRow } from '../database/schema/timesheets.ts';
import { users } from '../database/schema/users.ts';
import type { Instant } from '../domain/instant.ts';
import type { InstantRange } from '../domain/local-date-range.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import { CURSOR_PLACEHOLDERS, defineKeyset } from './keyset.ts';

const payColumns = {
  start: timesheets.start,
  end: timesheets.end,
  breakMin: timesheets.breakMin,
  workedMin: timesheets.workedMin,
  hours: timesheets.hours,
  km: timesheets.km,
  sleepoverMin: timesheets.sleepoverMin,
  wakeUpMin: timesheets.wakeUpMin,
};

export interface PayrollWorker {
  workerId: string;
  workerName: string;
  payrollId: string | null;
}

export interface ApprovedTimesheet
  extends
    PayrollWorker,
    Pick<TimesheetRow, 'id' | 'shiftId' | 'shiftStart' | keyof typeof payColumns> {
  workerEmail: string;
  clientName: string;
}

export interface UnapprovedShift
  extends PayrollWorker, Pick<ShiftRow, 'id' | 'start' | 'end' | 'clockOutAt'> {
  isWorkerActive: boolean;
  clientName: string;
  timesheetId: string | null;
  timesheetStatus: TimesheetRow['status'] | null;
}

const earliestShiftFirst = defineKeyset(shifts.start, shifts.id, 'asc');
const workerColumns = { workerId: users.id, workerName: users.name, payrollId: users.payrollId };

const payOrder = defineKeyset(timesheets.shiftStart, timesheets.id, 'asc');
const reviewOrder = defineKeyset(timesheets.reviewedAt, timesheets.id, 'asc');

function selectApprovedTimesheets(database: Database, condition: SQL | undefined) {
  return database
    .select({
      ...payColumns,
      ...workerColumns,
      id: timesheets.id,
      shiftId: timesheets.shiftId,
      shiftStart: timesheets.shiftStart,
      workerEmail: users.email,
      clientName: clients.preferredName,
    })
    .from(timesheets)
    .innerJoin(users, eq(users.id, timesheets.workerId))
    .innerJoin(shifts, eq(shifts.id, timesheets.shiftId))
    .innerJoin(clients, eq(clients.id, shifts.clientId))
    .where(and(eq(timesheets.status, 'approved'), condition))
    .orderBy(...payOrder.orderBy);
}

// A long export runs this thousands of times, and each unprepared statement holds native memory
// until it is garbage collected.
const getApprovedPageQuery = definePreparedQuery((database) =>
  prepareRowReader(
    selectApprovedTimesheets(
      database,
      and(
        eq(timesheets.orgId, sql.placeholder('orgId')),
        payOrder.isAfter(CURSOR_PLACEHOLDERS),
        lt(timesheets.shiftStart, sql.placeholder('end')),
      ),
    ).limit(toRowLimit(sql.placeholder('limit'))),
  ),
);

/** The approved timesheets of shifts that start in `range`, earliest shift first. */
export function listApprovedTimesheets(
  database: Database,
  orgId: string,
  range: Required<InstantRange>,
  { cursor, limit }: PageRequest,
): ApprovedTimesheet[] {
  // Every id sorts after the empty string, so the first page includes `range.from` itself.
  const after = cursor ?? { sortValue: range.from, id: '' };
  return getApprovedPageQuery(database).all({ ...after, orgId, end: range.to, limit });
}

export function listApprovedTimesheetsById(
  database: Database,
  orgId: string,
  timesheetIds: string[],
): ApprovedTimesheet[] {
  // The unary plus keeps the planner on the primary key instead of an index that starts with orgId.
  const condition = and(inArray(timesheets.id, timesheetIds), eq(sql`+${timesheets.orgId}`, orgId));
  return selectApprovedTimesheets(database, condition).all();
}

/** Timesheets that were approved or sent back at or after `reviewedSince`, in review order. */
export function listReviewedTimesheets(
  database: Database,
  orgId: string,
  reviewedSince: Instant,
  { cursor, limit }: PageRequest,
): { id: string; reviewedAt: Instant; shiftStart: Instant }[] {
  return database
    .select({
      id: timesheets.id,
      reviewedAt: sql<Instant>`${timesheets.reviewedAt}`,
      shiftStart: timesheets.shiftStart,
    })
    .from(timesheets)
    .where(
      and(
        eq(timesheets.orgId, orgId),
        gte(timesheets.reviewedAt, cursor?.sortValue ?? reviewedSince),
        reviewOrder.isAfter(cursor),
      ),
    )
    .orderBy(...reviewOrder.orderBy)
    .limit(limit)
    .all();
}

const getUnapprovedPageQuery = definePreparedQuery((database) =>
  prepareRowReader(
    database
      .select({
        ...workerColumns,
        id: shifts.id,
        start: shifts.start,
        end: shifts.end,
        clockOutAt: shifts.clockOutAt,
        isWorkerActive: users.active,
        clientName: clients.preferredName,
        timesheetId: timesheets.id,
        timesheetStatus: timesheets.status,
      })
      .from(shifts)
      .innerJoin(users, eq(users.id, shifts.workerId))
      .innerJoin(clients, eq(clients.id, shifts.clientId))
      .leftJoin(timesheets, eq(timesheets.shiftId, shifts.id))
      .where(
        and(
          eq(shifts.orgId, sql.placeholder('orgId')),
          earliestShiftFirst.isAfter(CURSOR_PLACEHOLDERS),
          lt(shifts.start, sql.placeholder('end')),
          or(ne(shifts.status, 'cancelled'), isNotNull(shifts.clockInAt)),
          or(isNull(timesheets.id), ne(timesheets.status, 'approved')),
        ),
      )
      .orderBy(...earliestShiftFirst.orderBy)
      .limit(toRowLimit(sql.placeholder('limit'))),
  ),
);

/** Shifts that start in `range` and are payable, but have no approved timesheet. */
export function listUnapprovedShifts(
  database: Database,
  orgId: string,
  range: Required<InstantRange>,
  { cursor, limit }: PageRequest,
): UnapprovedShift[] {
  const after = cursor ?? { sortValue: range.from, id: '' };
  return getUnapprovedPageQuery(database).all({ ...after, orgId, end: range.to, limit });
}

/** Counts exported timesheets of shifts before `end` that were sent back and await approval again. */
export function countReopenedTimesheets(database: Database, orgId: string, end: Instant): number {
  const completedExports = database
    .select({ id: exportedTimesheets.id })
    .from(exportedTimesheets)
    .innerJoin(payrollExports, eq(payrollExports.id, exportedTimesheets.exportId))
    .where(
      and(eq(exportedTimesheets.timesheetId, timesheets.id), isNotNull(payrollExports.completedAt)),
    );
  const row = database
    .select({ timesheetCount: count() })
    .from(timesheets)
    .where(
      and(
        eq(timesheets.orgId, orgId),
        inArray(timesheets.status, ['draft', 'submitted']),
        lt(timesheets.shiftStart, end),
        exists(completedExports),
      ),
    )
    .get();
  return row?.timesheetCount ?? 0;
}
