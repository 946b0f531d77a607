import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { SHIFT_STATUSES } from '../../domain/enums.ts';
import { isOneOf } from '../columns.ts';
import { clients } from './clients.ts';
import { organizations } from './organizations.ts';
import { shiftSeries } from './shift-series.ts';
import { users } from './users.ts';

export const shifts = sqliteTable(
  'shifts',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    clientId: text()
      .notNull()
      .references(() => clients.id),
    workerId: text().references(() => users.id),
    start: text().notNull(),
    end: text().notNull(),
    tasks: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    notes: text().notNull().default(''),
    status: text({ enum: SHIFT_STATUSES }).notNull(),
    version: integer().notNull().default(1),
    sleepoverStart: text(),
    sleepoverEnd: text(),
    seriesId: text().references(() => shiftSeries.id),
    /** The local date of the occurrence that this shift fills, whatever its times are now. */
    seriesDate: text(),
    /** Set by an edit of this shift alone, after which changes to its series skip it. */
    isDetached: integer({ mode: 'boolean' }).notNull().default(false),
    /** The `deviceAt` of the first clock event of each kind by the shift's worker. */
    clockInAt: text(),
    clockOutAt: text(),
    /** A copy from the timesheet, null again once it is sent back. It limits `shifts_timesheet_due`. */
    timesheetSubmittedAt: text(),
    cancelledAt: text(),
    cancelledById: text().references(() => users.id),
    cancelReason: text(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('shifts_organization').on(table.orgId, table.start, table.id),
    index('shifts_worker').on(table.workerId, table.start, table.id),
    index('shifts_client').on(table.clientId, table.start, table.id),
    index('shifts_status').on(table.orgId, table.status, table.start, table.id),
    index('shifts_unfilled')
      .on(table.orgId, table.start, table.id)
      .where(sql`status in ('open', 'requested')`),
    index('shifts_completed_by_client')
      .on(table.clientId, table.workerId, table.orgId)
      .where(sql`status = 'completed'`),
    index('shifts_clocked_in')
      .on(table.orgId, table.workerId)
      .where(sql`clock_in_at is not null and clock_out_at is null`),
    uniqueIndex('shifts_series_occurrence')
      .on(table.seriesId, table.seriesDate)
      .where(sql`series_id is not null`),
    index('shifts_timesheet_due')
      .on(table.orgId, table.workerId, table.start, table.id)
      .where(sql`clock_out_at is not null and timesheet_submitted_at is null`),
    check('shifts_status_value', isOneOf(table.status, SHIFT_STATUSES)),
    check('shifts_times', sql`${table.end} > ${table.start}`),
    check(
      'shifts_worker_matches_status',
      sql`${table.status} = 'cancelled' or (${table.workerId} is null) = (${table.status} in ('open', 'requested'))`,
    ),
  ],
);

/** Workers from whom a shift was taken. Records that they queued offline are still accepted. */
export const formerShiftWorkers = sqliteTable(
  'former_shift_workers',
  {
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    shiftId: text()
      .notNull()
      .references(() => shifts.id),
    workerId: text()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.shiftId, table.workerId] })],
);

export type ShiftRow = typeof shifts.$inferSelect;
