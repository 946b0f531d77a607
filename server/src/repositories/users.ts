import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import {
  createRowPlaceholders,
  definePreparedQuery,
  fillColumnDefaults,
} from '../database/prepared-query.ts';
import { users, type UserRow } from '../database/schema/users.ts';
import type { Role } from '../domain/enums.ts';
import { normalizeSearchText } from '../domain/text.ts';

export type NewUser = Omit<typeof users.$inferInsert, 'orgId' | 'searchName'>;

const getInsertQuery = definePreparedQuery((database) =>
  database.insert(users).values(createRowPlaceholders(users)).returning().prepare(),
);

export function insertUser(database: Database, orgId: string, user: NewUser): UserRow {
  const values = { ...user, orgId, searchName: normalizeSearchText(user.name) };
  return getInsertQuery(database).get(fillColumnDefaults(users, values));
}

export function findUser(database: Database, orgId: string, userId: string): UserRow | undefined {
  return database
    .select()
    .from(users)
    .where(and(eq(users.orgId, orgId), eq(users.id, userId)))
    .get();
}

export function listUsersById(database: Database, orgId: string, userIds: string[]): UserRow[] {
  // The unary plus keeps SQLite on the primary key instead of reading the organization's users.
  const isInOrganization = sql`+${users.orgId} = ${orgId}`;
  return database
    .select()
    .from(users)
    .where(and(isInOrganization, inArray(users.id, userIds)))
    .all();
}

export function listActiveUsers(database: Database, orgId: string, role: Role): UserRow[] {
  return database
    .select()
    .from(users)
    .where(and(eq(users.orgId, orgId), eq(users.role, role), eq(users.active, true)))
    .all();
}
