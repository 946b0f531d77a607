import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import {
  createRowPlaceholders,
  definePreparedQuery,
  fillColumnDefaults,
} from '../database/prepared-query.ts';
import { clients, type ClientRow } from '../database/schema/clients.ts';
import { extendObject } from '../domain/extend-object.ts';
import { normalizeSearchText } from '../domain/text.ts';

export type NewClient = Omit<typeof clients.$inferInsert, 'orgId' | 'searchName'>;

const getInsertQuery = definePreparedQuery((database) =>
  database.insert(clients).values(createRowPlaceholders(clients)).returning().prepare(),
);

export function insertClient(database: Database, orgId: string, client: NewClient): ClientRow {
  const values = extendObject(client, {
    orgId,
    searchName: normalizeSearchText(client.preferredName),
  });
  return getInsertQuery(database).get(fillColumnDefaults(clients, values));
}

const getFindQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(clients)
    .where(
      and(eq(clients.orgId, sql.placeholder('orgId')), eq(clients.id, sql.placeholder('clientId'))),
    )
    .prepare(),
);

export function findClient(
  database: Database,
  orgId: string,
  clientId: string,
): ClientRow | undefined {
  return getFindQuery(database).get({ orgId, clientId });
}
