import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { TIMESHEET_STATUSES } from '../../domain/enums.ts';
import { isOneOf } from '../columns.ts';
import { organizations } from './organizations.ts';
import { shifts } from './shifts.ts';
import { users } from './users.ts';

export const timesheets = sqliteTable(
  'timesheets',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    shiftId: text()
      .notNull()
      .unique()
      .references(() => shifts.id),
    workerId: text()
      .notNull()
      .references(() => users.id),
    /** A copy of the shift's `start`, which decides the pay period. `applyShiftChanges` maintains it. */
    shiftStart: text().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    breakMin: integer().notNull(),
    km: real().notNull(),
    adjustmentReason: text(),
    /** Elapsed minutes less the break and the sleepover period; `hours` is this to the quarter hour. */
    workedMin: integer().notNull(),
    hours: real().notNull(),
    sleepoverMin: integer().notNull().default(0),
    wakeUpMin: integer().notNull().default(0),
    status: text({ enum: TIMESHEET_STATUSES }).notNull(),
    reviewerId: text().references(() => users.id),
    reviewerComment: text(),
    reviewedAt: text(),
    submittedAt: text(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('timesheets_queue').on(table.orgId, table.status, table.shiftStart, table.id),
    index('timesheets_worker').on(
      table.orgId,
      table.workerId,
      table.status,
      table.shiftStart,
      table.shiftId,
    ),
    index('timesheets_reviewed').on(table.orgId, table.reviewedAt, table.id),
    check('timesheets_status_value', isOneOf(table.status, TIMESHEET_STATUSES)),
    check('timesheets_times', sql`${table.end} > ${table.start}`),
    check('timesheets_km', sql`${table.km} between 0 and 1000`),
  ],
);

export type TimesheetRow = typeof timesheets.$inferSelect;
