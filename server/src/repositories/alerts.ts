import type { Database } from '../database/connection.ts';
import { createRowPlaceholders, definePreparedQuery } from '../database/prepared-query.ts';
import { alerts, type AlertRow } from '../database/schema/alerts.ts';
import { extendObject } from '../domain/extend-object.ts';

const getInsertQuery = definePreparedQuery((database) =>
  database.insert(alerts).values(createRowPlaceholders(alerts)).onConflictDoNothing().prepare(),
);

/** Returns false when the user already has an alert with this `deduplicationKey`. */
export function insertAlert(
  database: Database,
  orgId: string,
  alert: Omit<AlertRow, 'orgId'>,
): boolean {
  return getInsertQuery(database).run(extendObject(alert, { orgId })).changes > 0;
}
