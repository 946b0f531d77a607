import { and, eq, getTableColumns, isNotNull, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery, toRowLimit } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { clients } from '../database/schema/clients.ts';
import { clockEvents } from '../database/schema/clock-events.ts';
import { shifts } from '../database/schema/shifts.ts';
import { timesheets } from '../database/schema/timesheets.ts';
import { users } from '../database/schema/users.ts';
import type { Instant } from '../domain/instant.ts';
import { MAX_SHIFT_HOURS } from '../domain/limits.ts';
import type { ClockedTimes } from '../domain/timesheet.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import { matchIds } from './conditions.ts';
import { CURSOR_PLACEHOLDERS, defineKeyset } from './keyset.ts';
import type { TimesheetRecord } from './timesheets.ts';

/** A timesheet with the names and shift times that its review needs. */
export interface TimesheetListing extends TimesheetRecord, ClockedTimes {
  workerName: string;
  clientName: string;
  shiftEnd: Instant;
  hasFlaggedClockEvent: boolean;
  isOverlapping: boolean;
}

/** The part of a listing that bulk approval assesses. */
export type TimesheetClaim = Pick<
  TimesheetListing,
  'id' | 'shiftStart' | 'start' | 'end' | 'hours' | 'reviewedAt' | 'shiftEnd' | keyof ClockedTimes
>;

const reviewers = alias(users, 'reviewers');
const earliestShiftFirst = defineKeyset(timesheets.shiftStart, timesheets.id, 'asc');
const latestDecisionFirst = defineKeyset(timesheets.reviewedAt, timesheets.id, 'desc');

const hasFlaggedClockEvent = sql`exists (select 1 from ${clockEvents} where ${clockEvents.shiftId} = ${shifts.id} and ${clockEvents.flags} <> '[]')`;
// The bounds on `shiftStart` limit the search of timesheets_worker to the neighbouring shifts.
const others = alias(timesheets, 'others');
const isOverlapping = sql`exists (
  select 1 from ${timesheets} as ${others}
  where ${others.orgId} = ${timesheets.orgId}
    and ${others.workerId} = ${timesheets.workerId}
    and ${others.status} in ('submitted', 'approved')
    and ${others.shiftStart} >= date(${timesheets.start}, ${`-${MAX_SHIFT_HOURS} hours`})
    and ${others.shiftStart} < date(${timesheets.end}, '+1 hour', '+1 day')
    and ${others.shiftId} <> ${timesheets.shiftId}
    and ${others.start} < ${timesheets.end}
    and ${others.end} > ${timesheets.start}
)`;
const isOrganizationTimesheet = eq(timesheets.orgId, sql.placeholder('orgId'));
const isSubmitted = and(isOrganizationTimesheet, eq(timesheets.status, 'submitted'));
const rowLimit = toRowLimit(sql.placeholder('rowCount'));

function selectListings(database: Database) {
  return database
    .select({
      ...getTableColumns(timesheets),
      reviewerName: reviewers.name,
      workerName: users.name,
      clientName: clients.preferredName,
      shiftEnd: shifts.end,
      clockInAt: shifts.clockInAt,
      clockOutAt: shifts.clockOutAt,
      hasFlaggedClockEvent: sql`${hasFlaggedClockEvent}`.mapWith(Boolean),
      isOverlapping: sql`${isOverlapping}`.mapWith(Boolean),
    })
    .from(timesheets)
    .innerJoin(shifts, eq(shifts.id, timesheets.shiftId))
    .innerJoin(clients, eq(clients.id, shifts.clientId))
    .innerJoin(users, eq(users.id, timesheets.workerId))
    .leftJoin(reviewers, eq(reviewers.id, timesheets.reviewerId));
}

const getByIdQuery = definePreparedQuery((database) =>
  selectListings(database).where(matchIds(timesheets.orgId, timesheets.id)).prepare(),
);

const getPageQueries = definePreparedQuery((database, hasCursor: boolean) => {
  const cursor = hasCursor ? CURSOR_PLACEHOLDERS : undefined;
  return {
    submitted: selectListings(database)
      .where(and(isSubmitted, earliestShiftFirst.isAfter(cursor)))
      .orderBy(...earliestShiftFirst.orderBy)
      .limit(rowLimit)
      .prepare(),
    decided: selectListings(database)
      .where(
        and(
          isOrganizationTimesheet,
          isNotNull(timesheets.reviewedAt),
          sql`${timesheets.status} <> 'submitted'`,
          latestDecisionFirst.isAfter(cursor),
        ),
      )
      .orderBy(...latestDecisionFirst.orderBy)
      .limit(rowLimit)
      .prepare(),
    claims: prepareRowReader(
      database
        .select({
          id: timesheets.id,
          shiftStart: timesheets.shiftStart,
          start: timesheets.start,
          end: timesheets.end,
          hours: timesheets.hours,
          reviewedAt: timesheets.reviewedAt,
          shiftEnd: shifts.end,
          clockInAt: shifts.clockInAt,
          clockOutAt: shifts.clockOutAt,
        })
        .from(timesheets)
        .innerJoin(shifts, eq(shifts.id, timesheets.shiftId))
        .where(
          and(
            isSubmitted,
            not(hasFlaggedClockEvent),
            not(isOverlapping),
            earliestShiftFirst.isAfter(cursor),
          ),
        )
        .orderBy(...earliestShiftFirst.orderBy)
        .limit(rowLimit),
    ),
  };
});

export function listTimesheetListingsById(
  database: Database,
  orgId: string,
  timesheetIds: string[],
): TimesheetListing[] {
  return getByIdQuery(database).all({ orgId, ids: JSON.stringify(timesheetIds) });
}

/** Returns up to `limit + 1` timesheets that await a decision, earliest shift first. */
export function listSubmittedTimesheets(
  database: Database,
  orgId: string,
  { cursor, limit }: PageRequest,
): TimesheetListing[] {
  return getPageQueries(database, cursor !== undefined).submitted.all({
    ...cursor,
    orgId,
    rowCount: limit + 1,
  });
}

/** Returns up to `limit + 1` approved or sent-back timesheets, latest decision first. */
export function listDecidedTimesheets(
  database: Database,
  orgId: string,
  { cursor, limit }: PageRequest,
): TimesheetListing[] {
  return getPageQueries(database, cursor !== undefined).decided.all({
    ...cursor,
    orgId,
    rowCount: limit + 1,
  });
}

/** Returns up to `limit + 1` submitted timesheets with no flag or overlap, earliest shift first. */
export function listUnflaggedClaims(
  database: Database,
  orgId: string,
  { cursor, limit }: PageRequest,
): TimesheetClaim[] {
  return getPageQueries(database, cursor !== undefined).claims.all({
    ...cursor,
    orgId,
    rowCount: limit + 1,
  });
}
