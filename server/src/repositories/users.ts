import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import {
  createRowPlaceholders,
  definePreparedQuery,
  fillColumnDefaults,
} from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { users, type UserRow } from '../database/schema/users.ts';
import type { Role } from '../domain/enums.ts';
import { extendObject } from '../domain/extend-object.ts';
import { normalizeSearchText } from '../domain/text.ts';
import { matchIds } from './conditions.ts';

export type NewUser = Omit<typeof users.$inferInsert, 'orgId' | 'searchName'>;

const getInsertQuery = definePreparedQuery((database) =>
  database.insert(users).values(createRowPlaceholders(users)).returning().prepare(),
);

export function insertUser(database: Database, orgId: string, user: NewUser): UserRow {
  const values = extendObject(user, { orgId, searchName: normalizeSearchText(user.name) });
  return getInsertQuery(database).get(fillColumnDefaults(users, values));
}

const getFindQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(users)
    .where(and(eq(users.orgId, sql.placeholder('orgId')), eq(users.id, sql.placeholder('userId'))))
    .prepare(),
);

export function findUser(database: Database, orgId: string, userId: string): UserRow | undefined {
  return getFindQuery(database).get({ orgId, userId });
}

const getListQueries = definePreparedQuery((database) => ({
  byId: prepareRowReader(database.select().from(users).where(matchIds(users.orgId, users.id))),
  activeByRole: prepareRowReader(
    database
      .select()
      .from(users)
      .where(
        and(
          eq(users.orgId, sql.placeholder('orgId')),
          eq(users.role, sql.placeholder('role')),
          eq(users.active, true),
        ),
      ),
  ),
}));

export function listUsersById(database: Database, orgId: string, userIds: string[]): UserRow[] {
  return getListQueries(database).byId.all({ orgId, ids: JSON.stringify(userIds) });
}

export function listActiveUsers(database: Database, orgId: string, role: Role): UserRow[] {
  return getListQueries(database).activeByRole.all({ orgId, role });
}
