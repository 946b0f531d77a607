// Sign-in resolves the organization, so these queries take no orgId.
import { and, eq, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { Caller, OrganizationSettings } from '../context.ts';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { organizations, type OrganizationRow } from '../database/schema/organizations.ts';
import { sessions } from '../database/schema/sessions.ts';
import { users, type UserRow } from '../database/schema/users.ts';
import type { Instant } from '../domain/instant.ts';

export interface Account {
  user: UserRow;
  organization: OrganizationRow;
}

interface ActiveSession {
  lastUsedAt: Instant;
  caller: Caller;
  organization: OrganizationSettings;
}

const getActiveSessionQuery = definePreparedQuery((database) =>
  database
    .select({
      lastUsedAt: sessions.lastUsedAt,
      caller: { id: users.id, name: users.name, role: users.role },
      organization: {
        id: organizations.id,
        name: organizations.name,
        timeZone: organizations.timeZone,
        clockRadiusM: organizations.clockRadiusM,
      },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), eq(users.active, true)))
    .prepare(),
);

export function findActiveSession(
  database: Database,
  tokenHash: string,
): ActiveSession | undefined {
  return getActiveSessionQuery(database).get({ tokenHash });
}

function listActiveAccounts(database: Database, condition: SQL): Account[] {
  return database
    .select({ user: users, organization: organizations })
    .from(users)
    .innerJoin(organizations, eq(organizations.id, users.orgId))
    .where(and(condition, eq(users.active, true)))
    .orderBy(organizations.name)
    .all();
}

export function listAccountsByEmail(database: Database, email: string): Account[] {
  return listActiveAccounts(database, eq(users.email, email));
}

export function findAccount(database: Database, userId: string): Account | undefined {
  return listActiveAccounts(database, eq(users.id, userId))[0];
}

export function insertSession(database: Database, values: typeof sessions.$inferInsert): void {
  database.insert(sessions).values(values).run();
}

export function updateSessionLastUsedAt(
  database: Database,
  tokenHash: string,
  lastUsedAt: Instant,
): void {
  database.update(sessions).set({ lastUsedAt }).where(eq(sessions.tokenHash, tokenHash)).run();
}

export function deleteSession(database: Database, tokenHash: string): void {
  database.delete(sessions).where(eq(sessions.tokenHash, tokenHash)).run();
}

export function deleteIdleSessions(database: Database, lastUsedUntil: Instant): void {
  database.delete(sessions).where(lte(sessions.lastUsedAt, lastUsedUntil)).run();
}

export function deleteUserSessions(
  database: Database,
  userId: string,
  exceptTokenHash?: string,
): void {
  const isRevoked = exceptTokenHash ? ne(sessions.tokenHash, exceptTokenHash) : undefined;
  database
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), isRevoked))
    .run();
}
