import { sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { createRowPlaceholders, definePreparedQuery } from '../database/prepared-query.ts';
import { auditEvents, type AuditEventRow } from '../database/schema/audit-events.ts';
import { extendObject } from '../domain/extend-object.ts';

const getInsertQuery = definePreparedQuery((database) =>
  database
    .insert(auditEvents)
    .values({ ...createRowPlaceholders(auditEvents), id: sql`null` })
    .prepare(),
);

export function insertAuditEvent(
  database: Database,
  orgId: string,
  event: Omit<AuditEventRow, 'id' | 'orgId'>,
): void {
  getInsertQuery(database).run(extendObject(event, { orgId }));
}
