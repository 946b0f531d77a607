import { and, eq, isNull, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { assignments } from '../database/schema/clients.ts';
import { shiftRequests } from '../database/schema/shift-requests.ts';
import { formerShiftWorkers, shifts } from '../database/schema/shifts.ts';
import { users } from '../database/schema/users.ts';

export interface CandidateRow {
  workerId: string;
  workerName: string;
  searchName: string;
  phone: string | null;
  completedShiftCount: number;
  createsAssignment: boolean;
  hasRequested: boolean;
  isFormerWorker: boolean;
}

const shiftId = sql.placeholder('shiftId');
const clientId = sql.placeholder('clientId');

function selectIsJoined(column: SQLiteColumn) {
  return sql`${column} is not null`.mapWith(Boolean);
}

const getCandidateQuery = definePreparedQuery((database) =>
  database
    .select({
      workerId: users.id,
      workerName: users.name,
      searchName: users.searchName,
      phone: users.phone,
      // The literal status lets SQLite count inside the partial index shifts_completed_by_client.
      completedShiftCount: database.$count(
        shifts,
        and(
          eq(shifts.clientId, clientId),
          eq(shifts.workerId, users.id),
          eq(shifts.orgId, sql.placeholder('orgId')),
          sql`${shifts.status} = 'completed'`,
        ),
      ),
      createsAssignment: isNull(assignments.workerId).mapWith(Boolean),
      hasRequested: selectIsJoined(shiftRequests.workerId),
      isFormerWorker: selectIsJoined(formerShiftWorkers.workerId),
    })
    .from(users)
    .leftJoin(
      assignments,
      and(
        eq(assignments.workerId, users.id),
        eq(assignments.clientId, clientId),
        isNull(assignments.endedAt),
      ),
    )
    .leftJoin(
      shiftRequests,
      and(
        eq(shiftRequests.shiftId, shiftId),
        eq(shiftRequests.workerId, users.id),
        sql`${shiftRequests.status} = 'pending'`,
      ),
    )
    .leftJoin(
      formerShiftWorkers,
      and(eq(formerShiftWorkers.shiftId, shiftId), eq(formerShiftWorkers.workerId, users.id)),
    )
    .where(
      and(
        eq(users.orgId, sql.placeholder('orgId')),
        eq(users.role, 'worker'),
        eq(users.active, true),
      ),
    )
    .prepare(),
);

/** Every active worker, with their relation to the shift and its client, in one query. */
export function listCandidateRows(
  database: Database,
  orgId: string,
  shift: { id: string; clientId: string },
): CandidateRow[] {
  return getCandidateQuery(database).all({
    orgId,
    shiftId: shift.id,
    clientId: shift.clientId,
  });
}
