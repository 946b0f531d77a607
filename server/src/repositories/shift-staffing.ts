import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import {
  createRowPlaceholders,
  definePreparedQuery,
  listDefinedColumnNames,
} from '../database/prepared-query.ts';
import { shifts, type ShiftRow } from '../database/schema/shifts.ts';
import { timesheets } from '../database/schema/timesheets.ts';
import { extendObject } from '../domain/extend-object.ts';
import type { Instant } from '../domain/instant.ts';

export type NewShift = Omit<typeof shifts.$inferInsert, 'orgId'>;

// A column that is not named takes its default.
const getInsertQuery = definePreparedQuery((database, ...columnNames: string[]) => {
  const placeholders = createRowPlaceholders(shifts);
  const values = Object.entries(placeholders).filter(([name]) => columnNames.includes(name));
  return database
    .insert(shifts)
    .values(Object.fromEntries(values) as typeof placeholders)
    .returning()
    .prepare();
});

export function insertShift(database: Database, orgId: string, shift: NewShift): ShiftRow {
  const values = extendObject(shift, { orgId });
  return getInsertQuery(database, ...listDefinedColumnNames(values)).get(values);
}

type UnstartedShiftFilter = { now: Instant; from?: Instant; to?: Instant } & (
  { workerId: string; clientId?: string } | { workerId?: string; clientId: string }
);

/**
 * Lists, by start time, the open, requested and assigned shifts that start after `now`. With
 * `from` or `to`, only those that overlap `[from, to)`.
 */
export function listUnstartedShifts(
  database: Database,
  orgId: string,
  { now, workerId, clientId, from, to }: UnstartedShiftFilter,
): ShiftRow[] {
  return database
    .select()
    .from(shifts)
    .where(
      and(
        // The unary plus keeps SQLite on the worker's or the client's index.
        sql`+${shifts.orgId} = ${orgId}`,
        workerId === undefined ? undefined : eq(shifts.workerId, workerId),
        clientId === undefined ? undefined : eq(shifts.clientId, clientId),
        sql`${shifts.status} in ('open', 'requested', 'assigned')`,
        gt(shifts.start, now),
        from ? gt(shifts.end, from) : undefined,
        to ? lt(shifts.start, to) : undefined,
      ),
    )
    .orderBy(shifts.start, shifts.id)
    .all();
}

/** Whether the shift has a submitted or approved timesheet. */
export function hasLockedTimesheet(database: Database, orgId: string, shiftId: string): boolean {
  const timesheet = database
    .select({ id: timesheets.id })
    .from(timesheets)
    .where(
      and(
        eq(timesheets.orgId, orgId),
        eq(timesheets.shiftId, shiftId),
        ne(timesheets.status, 'draft'),
      ),
    )
    .get();
  return timesheet !== undefined;
}
