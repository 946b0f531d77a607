import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { createRowPlaceholders, definePreparedQuery } from '../database/prepared-query.ts';
import { shiftRequests, type ShiftRequestRow } from '../database/schema/shift-requests.ts';

export type RequestOutcome = Pick<
  ShiftRequestRow,
  'status' | 'reviewerId' | 'reviewerComment' | 'reviewedAt'
>;

const getInsertQuery = definePreparedQuery((database) =>
  database.insert(shiftRequests).values(createRowPlaceholders(shiftRequests)).prepare(),
);

export function insertShiftRequest(
  database: Database,
  orgId: string,
  request: Omit<ShiftRequestRow, 'orgId'>,
): void {
  getInsertQuery(database).run({ ...request, orgId });
}

export function updateShiftRequest(
  database: Database,
  orgId: string,
  requestId: string,
  outcome: RequestOutcome,
): void {
  database
    .update(shiftRequests)
    .set(outcome)
    .where(and(eq(shiftRequests.orgId, orgId), eq(shiftRequests.id, requestId)))
    .run();
}

const getPendingQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(shiftRequests)
    .where(
      and(
        // The unary plus keeps SQLite from reading the organization's whole queue.
        sql`+${shiftRequests.orgId} = ${sql.placeholder('orgId')}`,
        eq(shiftRequests.shiftId, sql.placeholder('shiftId')),
        sql`${shiftRequests.status} = 'pending'`,
      ),
    )
    .prepare(),
);

export function listPendingRequests(
  database: Database,
  orgId: string,
  shiftId: string,
): ShiftRequestRow[] {
  return getPendingQuery(database).all({ orgId, shiftId });
}

export function listWorkerPendingRequests(
  database: Database,
  orgId: string,
  workerId: string,
): ShiftRequestRow[] {
  return database
    .select()
    .from(shiftRequests)
    .where(
      and(
        eq(shiftRequests.orgId, orgId),
        eq(shiftRequests.workerId, workerId),
        eq(shiftRequests.status, 'pending'),
      ),
    )
    .all();
}
