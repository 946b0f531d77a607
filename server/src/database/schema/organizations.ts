import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const organizations = sqliteTable(
  'organizations',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    timeZone: text().notNull(),
    clockRadiusM: integer().notNull().default(300),
    onCallPhone: text(),
    createdAt: text().notNull(),
  },
  (table) => [check('organizations_clock_radius', sql`${table.clockRadiusM} > 0`)],
);

export type OrganizationRow = typeof organizations.$inferSelect;
