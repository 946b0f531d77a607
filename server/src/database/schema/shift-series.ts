import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { clients } from './clients.ts';
import { organizations } from './organizations.ts';
import { users } from './users.ts';

/** The current pattern of a repeating shift. Each occurrence is an ordinary row of `shifts`. */
export const shiftSeries = sqliteTable(
  'shift_series',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    clientId: text()
      .notNull()
      .references(() => clients.id),
    workerId: text().references(() => users.id),
    /** The first date of the current pattern; `intervalWeeks` counts from its week. */
    startDate: text().notNull(),
    /** Inclusive. It precedes `startDate` when every occurrence of the pattern was cancelled. */
    endDate: text(),
    startTime: text().notNull(),
    endTime: text().notNull(),
    sleepoverStartTime: text(),
    sleepoverEndTime: text(),
    weekdays: text({ mode: 'json' }).$type<number[]>().notNull(),
    intervalWeeks: integer().notNull(),
    tasks: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    notes: text().notNull().default(''),
    /** Every occurrence up to and including this date has been created. */
    generatedThroughDate: text().notNull(),
    version: integer().notNull().default(1),
    createdAt: text().notNull(),
  },
  (table) => [
    index('shift_series_generation')
      .on(table.orgId, table.generatedThroughDate)
      .where(sql`end_date is null or end_date > generated_through_date`),
    index('shift_series_worker').on(table.orgId, table.workerId),
    index('shift_series_client').on(table.orgId, table.clientId),
  ],
);

export type ShiftSeriesRow = typeof shiftSeries.$inferSelect;
