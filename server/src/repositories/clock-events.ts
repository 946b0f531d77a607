import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { createRowPlaceholders, definePreparedQuery } from '../database/prepared-query.ts';
import { clockEvents } from '../database/schema/clock-events.ts';
import type { ClockEvent } from '../schemas/clock-events.ts';

const { orgId: orgIdColumn, ...clockEventColumns } = getTableColumns(clockEvents);

const getListQuery = definePreparedQuery((database) =>
  database
    .select(clockEventColumns)
    .from(clockEvents)
    .where(
      and(
        eq(orgIdColumn, sql.placeholder('orgId')),
        eq(clockEvents.shiftId, sql.placeholder('shiftId')),
      ),
    )
    .orderBy(clockEvents.deviceAt, clockEvents.id)
    .prepare(),
);

const getInsertQuery = definePreparedQuery((database) =>
  database.insert(clockEvents).values(createRowPlaceholders(clockEvents)).prepare(),
);

export function listClockEvents(database: Database, orgId: string, shiftId: string): ClockEvent[] {
  return getListQuery(database).all({ orgId, shiftId });
}

export function insertClockEvent(database: Database, orgId: string, event: ClockEvent): void {
  getInsertQuery(database).run({ ...event, orgId });
}
