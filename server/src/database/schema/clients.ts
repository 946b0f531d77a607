import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import { organizations } from './organizations.ts';
import { users } from './users.ts';

export const clients = sqliteTable(
  'clients',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    preferredName: text().notNull(),
    /** `normalizeSearchText(preferredName)`, for sorting and search. */
    searchName: text().notNull(),
    legalName: text().notNull().default(''),
    ndisNumber: text().notNull().default(''),
    dob: text().notNull(),
    address: text().notNull(),
    suburb: text().notNull().default(''),
    lat: real(),
    lng: real(),
    supportNeeds: text().notNull().default(''),
    communication: text().notNull().default(''),
    medicalAlerts: text().notNull().default(''),
    emergencyContact: text().notNull().default(''),
    goals: text().notNull().default(''),
    photoUrl: text(),
    active: integer({ mode: 'boolean' }).notNull().default(true),
    createdAt: text().notNull(),
  },
  (table) => [
    index('clients_name').on(table.orgId, table.searchName, table.id),
    check('clients_coordinates', sql`(${table.lat} is null) = (${table.lng} is null)`),
  ],
);

/** One row for each pair. Assigning a worker again clears `endedAt`; the audit log has the history. */
export const assignments = sqliteTable(
  'assignments',
  {
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    workerId: text()
      .notNull()
      .references(() => users.id),
    clientId: text()
      .notNull()
      .references(() => clients.id),
    createdAt: text().notNull(),
    endedAt: text(),
  },
  (table) => [
    primaryKey({ columns: [table.workerId, table.clientId] }),
    index('assignments_client').on(table.clientId),
  ],
);

export type ClientRow = typeof clients.$inferSelect;
export type AssignmentRow = typeof assignments.$inferSelect;
