import { sql } from 'drizzle-orm';
import { check, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { organizations } from './organizations.ts';
import { users } from './users.ts';

/** The weekly local times at which a worker cannot work. */
export const unavailablePeriods = sqliteTable(
  'unavailable_periods',
  {
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    workerId: text()
      .notNull()
      .references(() => users.id),
    /** Monday is 1. */
    weekday: integer().notNull(),
    startTime: text().notNull(),
    /** Exclusive; `24:00` is the end of the day. */
    endTime: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workerId, table.weekday, table.startTime] }),
    check('unavailable_periods_weekday', sql`${table.weekday} between 1 and 7`),
    check('unavailable_periods_times', sql`${table.endTime} > ${table.startTime}`),
  ],
);

export type UnavailablePeriodRow = typeof unavailablePeriods.$inferSelect;
