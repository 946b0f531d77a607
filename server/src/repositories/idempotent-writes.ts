import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { createRowPlaceholders, definePreparedQuery } from '../database/prepared-query.ts';
import { idempotentWrites } from '../database/schema/idempotent-writes.ts';
import { extendObject } from '../domain/extend-object.ts';

export interface IdempotencyKey {
  userId: string;
  operation: string;
  clientTempId: string;
}

const getFindQuery = definePreparedQuery((database) =>
  database
    .select({ response: idempotentWrites.response })
    .from(idempotentWrites)
    .where(
      and(
        eq(idempotentWrites.orgId, sql.placeholder('orgId')),
        eq(idempotentWrites.userId, sql.placeholder('userId')),
        eq(idempotentWrites.operation, sql.placeholder('operation')),
        eq(idempotentWrites.clientTempId, sql.placeholder('clientTempId')),
      ),
    )
    .prepare(),
);

const getInsertQuery = definePreparedQuery((database) =>
  database.insert(idempotentWrites).values(createRowPlaceholders(idempotentWrites)).prepare(),
);

export function findStoredResponse(
  database: Database,
  orgId: string,
  key: IdempotencyKey,
): unknown {
  return getFindQuery(database).get(extendObject(key, { orgId }))?.response;
}

export function insertStoredResponse(
  database: Database,
  orgId: string,
  key: IdempotencyKey,
  response: unknown,
): void {
  getInsertQuery(database).run(extendObject(key, { orgId, response }));
}
