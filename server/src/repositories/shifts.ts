import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { createColumnPlaceholders, definePreparedQuery } from '../database/prepared-query.ts';
import { formerShiftWorkers, shifts, type ShiftRow } from '../database/schema/shifts.ts';
import { extendObject } from '../domain/extend-object.ts';

export type ShiftChanges = Partial<Omit<ShiftRow, 'id' | 'orgId' | 'version' | 'createdAt'>>;

const isTargetShift = and(
  eq(shifts.orgId, sql.placeholder('orgId')),
  eq(shifts.id, sql.placeholder('shiftId')),
);

const getFindQuery = definePreparedQuery((database) =>
  database.select().from(shifts).where(isTargetShift).prepare(),
);

// Only the changed columns are set, because SQLite rewrites the index entries of every set column.
const getUpdateQuery = definePreparedQuery((database, ...columnNames: string[]) =>
  database.update(shifts).set(createColumnPlaceholders(columnNames)).where(isTargetShift).prepare(),
);

export function findShift(
  database: Database,
  orgId: string,
  shiftId: string,
): ShiftRow | undefined {
  return getFindQuery(database).get({ orgId, shiftId });
}

export function updateShift(
  database: Database,
  orgId: string,
  shiftId: string,
  changes: ShiftChanges & Pick<ShiftRow, 'version'>,
): void {
  getUpdateQuery(database, ...Object.keys(changes)).run(extendObject(changes, { orgId, shiftId }));
}

export function insertFormerWorker(
  database: Database,
  orgId: string,
  shiftId: string,
  workerId: string,
): void {
  database
    .insert(formerShiftWorkers)
    .values({ orgId, shiftId, workerId })
    .onConflictDoNothing()
    .run();
}

export function isFormerWorker(
  database: Database,
  orgId: string,
  shiftId: string,
  workerId: string,
): boolean {
  const row = database
    .select()
    .from(formerShiftWorkers)
    .where(
      and(
        eq(formerShiftWorkers.orgId, orgId),
        eq(formerShiftWorkers.shiftId, shiftId),
        eq(formerShiftWorkers.workerId, workerId),
      ),
    )
    .get();
  return row !== undefined;
}
