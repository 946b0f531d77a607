import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { ROLES } from '../../domain/enums.ts';
import { isOneOf } from '../columns.ts';
import { organizations } from './organizations.ts';

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    orgId: text()
      .notNull()
      .references(() => organizations.id),
    authIssuer: text(),
    authSubject: text(),
    name: text().notNull(),
    /** `normalizeSearchText(name)`, for sorting and search. */
    searchName: text().notNull(),
    email: text().notNull(),
    phone: text(),
    payrollId: text(),
    role: text({ enum: ROLES }).notNull(),
    active: integer({ mode: 'boolean' }).notNull().default(true),
    emailRosterChanges: integer({ mode: 'boolean' }).notNull().default(true),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('users_email').on(table.email, table.orgId),
    uniqueIndex('users_sso_identity').on(table.authIssuer, table.authSubject, table.orgId),
    index('users_name').on(table.orgId, table.searchName, table.id),
    index('users_role').on(table.orgId, table.role, table.active),
    check('users_role_value', isOneOf(table.role, ROLES)),
  ],
);

export type UserRow = typeof users.$inferSelect;
