import { and, count, eq, gt, lt, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery, toRowLimit } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { shiftRequests } from '../database/schema/shift-requests.ts';
import { leaveApplications } from '../database/schema/leave.ts';
import { shifts } from '../database/schema/shifts.ts';
import { timesheets } from '../database/schema/timesheets.ts';
import type { Instant } from '../domain/instant.ts';
import { matchConstant, matchOrganization } from './conditions.ts';
import { getEarliestOverlappingStart } from './roster.ts';
import { selectShiftListings, type ShiftListing } from './shift-listings.ts';

const viewerId = sql.placeholder('viewerId');
const isOwnShift = and(eq(shifts.orgId, sql.placeholder('orgId')), eq(shifts.workerId, viewerId));

/** Needs a left join of `timesheets`. The first two terms select the index shifts_timesheet_due. */
export const isTimesheetDue = sql`${shifts.clockOutAt} is not null and ${shifts.timesheetSubmittedAt} is null and ${timesheets.submittedAt} is null`;

const getQueries = definePreparedQuery((database) => ({
  // No ORDER BY, for which SQLite would walk shifts_worker in place of shifts_clocked_in.
  clockedIn: prepareRowReader(
    selectShiftListings(database).where(
      and(isOwnShift, sql`${shifts.clockInAt} is not null and ${shifts.clockOutAt} is null`),
    ),
  ),
  upcoming: prepareRowReader(
    selectShiftListings(database)
      .where(
        and(
          matchOrganization(shifts.orgId),
          eq(shifts.workerId, viewerId),
          matchConstant(shifts.status, 'assigned'),
          gt(shifts.start, sql.placeholder('earliestStart')),
          gt(shifts.end, sql.placeholder('now')),
        ),
      )
      .orderBy(shifts.start, shifts.id)
      .limit(toRowLimit(sql.placeholder('rowCount'))),
  ),
  range: prepareRowReader(
    selectShiftListings(database)
      .where(
        and(
          matchOrganization(shifts.orgId),
          eq(shifts.workerId, viewerId),
          gt(shifts.start, sql.placeholder('earliestStart')),
          lt(shifts.start, sql.placeholder('to')),
          gt(shifts.end, sql.placeholder('from')),
        ),
      )
      .orderBy(shifts.start, shifts.id),
  ),
  dueTimesheetCount: database
    .select({ rowCount: count() })
    .from(shifts)
    .leftJoin(timesheets, eq(timesheets.shiftId, shifts.id))
    .where(and(isOwnShift, isTimesheetDue))
    .prepare(),
}));

const getPendingCountQuery = definePreparedQuery((database, kind: 'request' | 'leave') => {
  const table = kind === 'request' ? shiftRequests : leaveApplications;
  return database
    .select({ rowCount: count() })
    .from(table)
    .where(
      and(
        matchOrganization(table.orgId),
        eq(table.workerId, viewerId),
        matchConstant(table.status, 'pending'),
      ),
    )
    .prepare();
});

/** The worker's shifts with a clock-in and no clock-out, latest start first. */
export function listClockedInShifts(
  database: Database,
  orgId: string,
  workerId: string,
): ShiftListing[] {
  return getQueries(database)
    .clockedIn.all({ orgId, viewerId: workerId })
    .sort((first, second) => second.start.localeCompare(first.start));
}

/** The worker's first `rowCount` assigned shifts that end after `now`. */
export function listNextShifts(
  database: Database,
  orgId: string,
  workerId: string,
  { now, rowCount }: { now: Instant; rowCount: number },
): ShiftListing[] {
  const earliestStart = getEarliestOverlappingStart(now);
  return getQueries(database).upcoming.all({
    orgId,
    viewerId: workerId,
    earliestStart,
    now,
    rowCount,
  });
}

/** The worker's shifts of any status that overlap the range. */
export function listOwnShiftsInRange(
  database: Database,
  orgId: string,
  workerId: string,
  { from, to }: { from: Instant; to: Instant },
): ShiftListing[] {
  const earliestStart = getEarliestOverlappingStart(from);
  return getQueries(database).range.all({ orgId, viewerId: workerId, earliestStart, from, to });
}

export function countDueTimesheets(database: Database, orgId: string, workerId: string): number {
  return getQueries(database).dueTimesheetCount.get({ orgId, viewerId: workerId })?.rowCount ?? 0;
}

export function countPendingApplications(
  database: Database,
  orgId: string,
  workerId: string,
  kind: 'request' | 'leave',
): number {
  return getPendingCountQuery(database, kind).get({ orgId, viewerId: workerId })?.rowCount ?? 0;
}
