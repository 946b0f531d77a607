import { sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { createRowPlaceholders, definePreparedQuery } from '../database/prepared-query.ts';
import { queuedEmails, type QueuedEmailRow } from '../database/schema/queued-emails.ts';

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
  getInsertQuery(database).run({ ...email, orgId });
}
