import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database/connection.ts';
import { clients } from '../database/schema/clients.ts';
import { clockEvents } from '../database/schema/clock-events.ts';
import { shifts } from '../database/schema/shifts.ts';
import { timesheets } from '../database/schema/timesheets.ts';
import { users } from '../database/schema/users.ts';
import type { Instant } from '../domain/instant.ts';
import type { ClockedTimes } from '../domain/timesheet.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import { matchIds } from './conditions.ts';
import { defineKeyset } from './keyset.ts';
import type { TimesheetRecord } from './timesheets.ts';

/** A timesheet with the names and shift times that its review needs. */
export interface TimesheetListing extends TimesheetRecord, ClockedTimes {
  workerName: string;
  clientName: string;
  shiftEnd: Instant;
  hasFlaggedClockEvent: boolean;
}

const reviewers = alias(users, 'reviewers');
const earliestShiftFirst = defineKeyset(timesheets.shiftStart, timesheets.id, 'asc');
const latestDecisionFirst = defineKeyset(timesheets.reviewedAt, timesheets.id, 'desc');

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
      hasFlaggedClockEvent:
        sql`exists (select 1 from ${clockEvents} where ${clockEvents.shiftId} = ${shifts.id} and ${clockEvents.flags} <> '[]')`.mapWith(
          Boolean,
        ),
    })
    .from(timesheets)
    .innerJoin(shifts, eq(shifts.id, timesheets.shiftId))
    .innerJoin(clients, eq(clients.id, shifts.clientId))
    .innerJoin(users, eq(users.id, timesheets.workerId))
    .leftJoin(reviewers, eq(reviewers.id, timesheets.reviewerId));
}

export function listTimesheetListingsById(
  database: Database,
  orgId: string,
  timesheetIds: string[],
): TimesheetListing[] {
  return selectListings(database)
    .where(matchIds(timesheets.orgId, timesheets.id))
    .all({ orgId, ids: JSON.stringify(timesheetIds) });
}

/** Returns up to `limit + 1` timesheets that await a decision, earliest shift first. */
export function listSubmittedTimesheets(
  database: Database,
  orgId: string,
  { cursor, limit }: PageRequest,
): TimesheetListing[] {
  return selectListings(database)
    .where(
      and(
        eq(timesheets.orgId, orgId),
        eq(timesheets.status, 'submitted'),
        earliestShiftFirst.isAfter(cursor),
      ),
    )
    .orderBy(...earliestShiftFirst.orderBy)
    .limit(limit + 1)
    .all();
}

/** Returns up to `limit + 1` approved or sent-back timesheets, latest decision first. */
export function listDecidedTimesheets(
  database: Database,
  orgId: string,
  { cursor, limit }: PageRequest,
): TimesheetListing[] {
  return selectListings(database)
    .where(
      and(
        eq(timesheets.orgId, orgId),
        isNotNull(timesheets.reviewedAt),
        sql`${timesheets.status} <> 'submitted'`,
        latestDecisionFirst.isAfter(cursor),
      ),
    )
    .orderBy(...latestDecisionFirst.orderBy)
    .limit(limit + 1)
    .all();
}
