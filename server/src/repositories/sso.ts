// Sign-in resolves the organization, so most of these queries take no orgId.
import { and, eq, lte } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import {
  ssoAttempts,
  ssoCodes,
  ssoConnections,
  type SsoAttemptRow,
  type SsoCodeRow,
  type SsoConnectionRow,
} from '../database/schema/sso.ts';
import { users, type UserRow } from '../database/schema/users.ts';
import type { Instant } from '../domain/instant.ts';

type SsoIdentity = Pick<SsoCodeRow, 'issuer' | 'subject'>;

export function upsertSsoConnection(database: Database, connection: SsoConnectionRow): void {
  database
    .insert(ssoConnections)
    .values(connection)
    .onConflictDoUpdate({ target: ssoConnections.orgId, set: connection })
    .run();
}

export function findSsoConnection(database: Database, orgId: string): SsoConnectionRow | undefined {
  return database.select().from(ssoConnections).where(eq(ssoConnections.orgId, orgId)).get();
}

export function findSsoConnectionByDomain(
  database: Database,
  emailDomain: string,
): SsoConnectionRow | undefined {
  return database
    .select()
    .from(ssoConnections)
    .where(eq(ssoConnections.emailDomain, emailDomain))
    .get();
}

export function insertSsoAttempt(database: Database, attempt: SsoAttemptRow): void {
  database.insert(ssoAttempts).values(attempt).run();
}

/** Returns the deleted attempt. */
export function deleteSsoAttempt(database: Database, stateHash: string): SsoAttemptRow | undefined {
  return database.delete(ssoAttempts).where(eq(ssoAttempts.stateHash, stateHash)).returning().get();
}

export function insertSsoCode(database: Database, code: SsoCodeRow): void {
  database.insert(ssoCodes).values(code).run();
}

export function findSsoCode(database: Database, codeHash: string): SsoCodeRow | undefined {
  return database.select().from(ssoCodes).where(eq(ssoCodes.codeHash, codeHash)).get();
}

export function deleteSsoCode(database: Database, codeHash: string): void {
  database.delete(ssoCodes).where(eq(ssoCodes.codeHash, codeHash)).run();
}

export function deleteExpiredSsoRows(database: Database, now: Instant): void {
  database.delete(ssoAttempts).where(lte(ssoAttempts.expiresAt, now)).run();
  database.delete(ssoCodes).where(lte(ssoCodes.expiresAt, now)).run();
}

export function findUserBySsoIdentity(
  database: Database,
  orgId: string,
  { issuer, subject }: SsoIdentity,
): UserRow | undefined {
  return database
    .select()
    .from(users)
    .where(
      and(eq(users.authIssuer, issuer), eq(users.authSubject, subject), eq(users.orgId, orgId)),
    )
    .get();
}
