import { and, eq, getTableColumns, isNull, lte, ne, or, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { credentials, type CredentialRow } from '../database/schema/credentials.ts';
import { users } from '../database/schema/users.ts';
import type { LocalDate } from '../domain/local-date.ts';

export type CredentialKey = Pick<CredentialRow, 'workerId' | 'type'>;

function hasKey(orgId: string, { workerId, type }: CredentialKey) {
  return and(
    eq(credentials.orgId, orgId),
    eq(credentials.workerId, workerId),
    eq(credentials.type, type),
  );
}

export function findCredential(
  database: Database,
  orgId: string,
  key: CredentialKey,
): CredentialRow | undefined {
  return database.select().from(credentials).where(hasKey(orgId, key)).get();
}

export function listWorkerCredentials(
  database: Database,
  orgId: string,
  workerId: string,
): CredentialRow[] {
  // The unary plus keeps SQLite on the worker's index.
  return database
    .select()
    .from(credentials)
    .where(and(sql`+${credentials.orgId} = ${orgId}`, eq(credentials.workerId, workerId)))
    .all();
}

export function upsertCredential(
  database: Database,
  orgId: string,
  { workerId, type, number, expiryDate, alertedStage }: Omit<CredentialRow, 'orgId'>,
): void {
  database
    .insert(credentials)
    .values({ orgId, workerId, type, number, expiryDate, alertedStage })
    .onConflictDoUpdate({
      target: [credentials.workerId, credentials.type],
      set: { number, expiryDate, alertedStage },
    })
    .run();
}

export function deleteCredential(database: Database, orgId: string, key: CredentialKey): void {
  database.delete(credentials).where(hasKey(orgId, key)).run();
}

/** Active workers' credentials that expire by `throughDate` and have an alert still to come. */
export function listCredentialsAwaitingAlert(
  database: Database,
  orgId: string,
  throughDate: LocalDate,
): (CredentialRow & { workerName: string })[] {
  return database
    .select({ ...getTableColumns(credentials), workerName: users.name })
    .from(credentials)
    .innerJoin(users, eq(users.id, credentials.workerId))
    .where(
      and(
        eq(credentials.orgId, orgId),
        lte(credentials.expiryDate, throughDate),
        or(isNull(credentials.alertedStage), ne(credentials.alertedStage, 'expired')),
        eq(users.active, true),
      ),
    )
    .all();
}
