import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { clients, type ClientRow } from '../database/schema/clients.ts';
import { normalizeSearchText } from '../domain/text.ts';

export type NewClient = Omit<typeof clients.$inferInsert, 'orgId' | 'searchName'>;

export function insertClient(database: Database, orgId: string, client: NewClient): ClientRow {
  return database
    .insert(clients)
    .values({ ...client, orgId, searchName: normalizeSearchText(client.preferredName) })
    .returning()
    .get();
}

export function findClient(
  database: Database,
  orgId: string,
  clientId: string,
): ClientRow | undefined {
  return database
    .select()
    .from(clients)
    .where(and(eq(clients.orgId, orgId), eq(clients.id, clientId)))
    .get();
}
