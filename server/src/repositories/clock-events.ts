import { getTableColumns } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { createRowPlaceholders, definePreparedQuery } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { clockEvents } from '../database/schema/clock-events.ts';
import { extendObject } from '../domain/extend-object.ts';
import type { ClockEvent } from '../schemas/clock-events.ts';
import { matchIds } from './conditions.ts';

const { orgId: orgIdColumn, ...clockEventColumns } = getTableColumns(clockEvents);

const getListQuery = definePreparedQuery((database) =>
  prepareRowReader(
    database
      .select(clockEventColumns)
      .from(clockEvents)
      .where(matchIds(orgIdColumn, clockEvents.shiftId))
      .orderBy(clockEvents.deviceAt, clockEvents.id),
  ),
);

const getInsertQuery = definePreparedQuery((database) =>
  database.insert(clockEvents).values(createRowPlaceholders(clockEvents)).prepare(),
);

export function listClockEventsByShiftId(
  database: Database,
  orgId: string,
  shiftIds: string[],
): ClockEvent[] {
  return getListQuery(database).all({ orgId, ids: JSON.stringify(shiftIds) });
}

export function listClockEvents(database: Database, orgId: string, shiftId: string): ClockEvent[] {
  return listClockEventsByShiftId(database, orgId, [shiftId]);
}

export function insertClockEvent(database: Database, orgId: string, event: ClockEvent): void {
  getInsertQuery(database).run(extendObject(event, { orgId }));
}
