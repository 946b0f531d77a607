import { desc, eq, lte, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { createRowPlaceholders, definePreparedQuery } from '../database/prepared-query.ts';
import { queuedEmails, type QueuedEmailRow } from '../database/schema/queued-emails.ts';
import { extendObject } from '../domain/extend-object.ts';
import type { Instant } from '../domain/instant.ts';

const getInsertQuery = definePreparedQuery((database) =>
  database
    .insert(queuedEmails)
    .values({ ...createRowPlaceholders(queuedEmails), id: sql`null` })
    .prepare(),
);

export function insertQueuedEmail(
  database: Database,
  orgId: string,
  email: Omit<QueuedEmailRow, 'id' | 'orgId'>,
): void {
  getInsertQuery(database).run(extendObject(email, { orgId }));
}

// The sending job serves every organization, so the queries below take no orgId.

/** Urgent emails come first, so that a bulk invitation does not delay them. */
export function listDueEmails(database: Database, now: Instant, limit: number): QueuedEmailRow[] {
  return database
    .select()
    .from(queuedEmails)
    .where(lte(queuedEmails.nextAttemptAt, now))
    .orderBy(desc(queuedEmails.isUrgent), queuedEmails.nextAttemptAt, queuedEmails.id)
    .limit(limit)
    .all();
}

export function updateQueuedEmail(
  database: Database,
  emailId: number,
  changes: Pick<QueuedEmailRow, 'attemptCount' | 'nextAttemptAt'>,
): void {
  database.update(queuedEmails).set(changes).where(eq(queuedEmails.id, emailId)).run();
}

export function deleteQueuedEmail(database: Database, emailId: number): void {
  database.delete(queuedEmails).where(eq(queuedEmails.id, emailId)).run();
}
