// Sign-in runs before the organization is known, so these queries take no orgId.
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { signInCodes, type SignInCodeRow } from '../database/schema/sessions.ts';
import type { Instant } from '../domain/instant.ts';

export function insertSignInCode(
  database: Database,
  values: typeof signInCodes.$inferInsert,
): void {
  database.insert(signInCodes).values(values).run();
}

/** Newest first. */
export function listSignInCodes(
  database: Database,
  email: string,
  createdAfter: Instant,
): SignInCodeRow[] {
  return database
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.email, email), gt(signInCodes.createdAt, createdAfter)))
    .orderBy(desc(signInCodes.createdAt), desc(signInCodes.id))
    .all();
}

export function updateSignInCode(
  database: Database,
  id: string,
  changes: Partial<Pick<SignInCodeRow, 'failedAttemptCount' | 'usedAt'>>,
): void {
  database.update(signInCodes).set(changes).where(eq(signInCodes.id, id)).run();
}

export function deleteSignInCodes(database: Database, createdUntil: Instant): void {
  database.delete(signInCodes).where(lte(signInCodes.createdAt, createdUntil)).run();
}
