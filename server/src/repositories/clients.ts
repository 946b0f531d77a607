import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import {
  createRowPlaceholders,
  definePreparedQuery,
  fillColumnDefaults,
} from '../database/prepared-query.ts';
import { clients, type ClientRow } from '../database/schema/clients.ts';
import { normalizeSearchText } from '../domain/text.ts';

export type NewClient = Omit<typeof clients.$inferInsert, 'orgId' | 'searchName'>;

const getInsertQuery = definePreparedQuery((database) =>
  database.insert(clients).values(createRowPlaceholders(clients)).returning().prepare(),
);

export function insertClient(database: Database, orgId: string, client: NewClient): ClientRow {
  const values = { ...client, orgId, searchName: normalizeSearchText(client.preferredName) };
  return getInsertQuery(database).get(fillColumnDefaults(clients, values));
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
