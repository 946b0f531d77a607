import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { PAYROLL_MARKS } from '../../domain/enums.ts';
import { organizations } from './organizations.ts';
import { timesheets } from './timesheets.ts';
import { users } from './users.ts';

export const payrollExports = sqliteTable(
  'payroll_exports',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    exportedById: text()
      .notNull()
      .references(() => users.id),
    /** Inclusive local dates. */
    from: text('from_date').notNull(),
    to: text('to_date').notNull(),
    timesheetCount: integer().notNull().default(0),
    hours: real().notNull().default(0),
    km: real().notNull().default(0),
    createdAt: text().notNull(),
    /** Null until the last row is sent. An export that never completes counts for nothing. */
    completedAt: text(),
  },
  (table) => [index('payroll_exports_organization').on(table.orgId, table.createdAt, table.id)],
);

/** One row for each version of a timesheet, written by the first export that lists that version. */
export const exportedTimesheets = sqliteTable(
  'exported_timesheets',
  {
    id: integer().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    exportId: text()
      .notNull()
      .references(() => payrollExports.id),
    timesheetId: text()
      .notNull()
      .references(() => timesheets.id),
    /** Every value that affects pay, serialised for comparison. */
    payValues: text().notNull(),
    hours: real().notNull(),
    km: real().notNull(),
    mark: text({ enum: PAYROLL_MARKS }),
    previousHours: real(),
    previousKm: real(),
  },
  (table) => [
    index('exported_timesheets_timesheet').on(table.timesheetId),
    index('exported_timesheets_marked')
      .on(table.exportId)
      .where(sql`mark is not null`),
  ],
);

export type PayrollExportRow = typeof payrollExports.$inferSelect;
export type ExportedTimesheetRow = typeof exportedTimesheets.$inferSelect;
