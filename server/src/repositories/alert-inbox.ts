import { and, count, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery, toRowLimit } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { alerts } from '../database/schema/alerts.ts';
import type { Instant } from '../domain/instant.ts';
import type { Alert } from '../schemas/alerts.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import { CURSOR_PLACEHOLDERS, defineKeyset } from './keyset.ts';

const newestFirst = defineKeyset(alerts.createdAt, alerts.id, 'desc');

const ALERT_COLUMNS = {
  id: alerts.id,
  userId: alerts.userId,
  kind: alerts.kind,
  title: alerts.title,
  body: alerts.body,
  linkType: alerts.linkType,
  linkId: alerts.linkId,
  readAt: alerts.readAt,
  createdAt: alerts.createdAt,
};

const isUserAlert = and(
  eq(alerts.orgId, sql.placeholder('orgId')),
  eq(alerts.userId, sql.placeholder('userId')),
);
const isUnreadUserAlert = and(isUserAlert, isNull(alerts.readAt));

const getListQuery = definePreparedQuery((database, isUnreadOnly: boolean, hasCursor: boolean) => {
  const isAfterCursor = newestFirst.isAfter(CURSOR_PLACEHOLDERS);
  return prepareRowReader(
    database
      .select(ALERT_COLUMNS)
      .from(alerts)
      .where(
        and(isUnreadOnly ? isUnreadUserAlert : isUserAlert, hasCursor ? isAfterCursor : undefined),
      )
      .orderBy(...newestFirst.orderBy)
      .limit(toRowLimit(sql.placeholder('rowCount'))),
  );
});

const getUnreadCountQuery = definePreparedQuery((database) =>
  database.select({ count: count() }).from(alerts).where(isUnreadUserAlert).prepare(),
);

/** Returns up to `limit + 1` alerts, newest first. */
export function listAlerts(
  database: Database,
  orgId: string,
  { userId, isUnreadOnly = false }: { userId: string; isUnreadOnly?: boolean },
  { cursor, limit }: PageRequest,
): Alert[] {
  const query = getListQuery(database, isUnreadOnly, cursor !== undefined);
  return query.all({ ...cursor, orgId, userId, rowCount: limit + 1 });
}

export function countUnreadAlerts(database: Database, orgId: string, userId: string): number {
  return getUnreadCountQuery(database).get({ orgId, userId })?.count ?? 0;
}

/** Keeps an earlier `readAt`. Returns undefined unless the alert is the user's. */
export function setAlertReadAt(
  database: Database,
  orgId: string,
  { userId, alertId }: { userId: string; alertId: string },
  readAt: Instant,
): Alert | undefined {
  return database
    .update(alerts)
    .set({ readAt: sql`coalesce(${alerts.readAt}, ${readAt})` })
    .where(and(isUserAlert, eq(alerts.id, alertId)))
    .returning(ALERT_COLUMNS)
    .get({ orgId, userId });
}

export function setUnreadAlertsReadAt(
  database: Database,
  orgId: string,
  userId: string,
  readAt: Instant,
): void {
  database.update(alerts).set({ readAt }).where(isUnreadUserAlert).run({ orgId, userId });
}
