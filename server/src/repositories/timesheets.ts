import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import {
  createColumnPlaceholders,
  definePreparedQuery,
  listDefinedColumnNames,
} from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { shifts } from '../database/schema/shifts.ts';
import { timesheets, type TimesheetRow } from '../database/schema/timesheets.ts';
import { users } from '../database/schema/users.ts';
import type { Instant } from '../domain/instant.ts';
import { matchIds, matchOrganization } from './conditions.ts';

export interface TimesheetRecord extends TimesheetRow {
  reviewerName: string | null;
}

export type TimesheetChanges = Partial<Omit<TimesheetRow, 'id' | 'orgId' | 'shiftId'>>;

const getListQuery = definePreparedQuery((database) =>
  prepareRowReader(
    database
      .select({ ...getTableColumns(timesheets), reviewerName: users.name })
      .from(timesheets)
      .leftJoin(users, eq(users.id, timesheets.reviewerId))
      .where(matchIds(timesheets.orgId, timesheets.shiftId)),
  ),
);

export function listTimesheetsByShiftId(
  database: Database,
  orgId: string,
  shiftIds: string[],
): TimesheetRecord[] {
  return getListQuery(database).all({ orgId, ids: JSON.stringify(shiftIds) });
}

export function findShiftTimesheet(
  database: Database,
  orgId: string,
  shiftId: string,
): TimesheetRecord | undefined {
  return listTimesheetsByShiftId(database, orgId, [shiftId])[0];
}

export function insertTimesheet(
  database: Database,
  orgId: string,
  timesheet: Omit<typeof timesheets.$inferInsert, 'orgId'>,
): void {
  database
    .insert(timesheets)
    .values({ ...timesheet, orgId })
    .run();
  if (timesheet.submittedAt)
    copySubmittedAt(database, orgId, timesheet.shiftId, timesheet.submittedAt);
}

const getUpdateQuery = definePreparedQuery((database, ...columnNames: string[]) =>
  database
    .update(timesheets)
    .set(createColumnPlaceholders(columnNames))
    .where(
      and(matchOrganization(timesheets.orgId), eq(timesheets.shiftId, sql.placeholder('shiftId'))),
    )
    .prepare(),
);

/** Changes nothing when the shift has no timesheet. */
export function updateShiftTimesheet(
  database: Database,
  orgId: string,
  shiftId: string,
  changes: TimesheetChanges,
): void {
  const columnNames = listDefinedColumnNames(changes);
  getUpdateQuery(database, ...columnNames).run({ ...changes, orgId, shiftId });
  if (changes.submittedAt !== undefined)
    copySubmittedAt(database, orgId, shiftId, changes.submittedAt);
}

// The copy only serves an index and is in no response, so the shift's version stays the same.
function copySubmittedAt(
  database: Database,
  orgId: string,
  shiftId: string,
  timesheetSubmittedAt: Instant | null,
): void {
  database
    .update(shifts)
    .set({ timesheetSubmittedAt })
    .where(and(eq(shifts.orgId, orgId), eq(shifts.id, shiftId)))
    .run();
}
