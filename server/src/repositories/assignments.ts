import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { assignments, type AssignmentRow } from '../database/schema/clients.ts';
import type { Instant } from '../domain/instant.ts';

export interface AssignmentKey {
  workerId: string;
  clientId: string;
}

const getFindQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(assignments)
    .where(
      and(
        eq(assignments.orgId, sql.placeholder('orgId')),
        eq(assignments.workerId, sql.placeholder('workerId')),
        eq(assignments.clientId, sql.placeholder('clientId')),
      ),
    )
    .prepare(),
);

export function findAssignment(
  database: Database,
  orgId: string,
  { workerId, clientId }: AssignmentKey,
): AssignmentRow | undefined {
  return getFindQuery(database).get({ orgId, workerId, clientId });
}

/** Creates the assignment, or restarts one that has ended. */
export function upsertAssignment(
  database: Database,
  orgId: string,
  { workerId, clientId }: AssignmentKey,
  createdAt: Instant,
): AssignmentRow {
  return database
    .insert(assignments)
    .values({ orgId, workerId, clientId, createdAt })
    .onConflictDoUpdate({
      target: [assignments.workerId, assignments.clientId],
      set: { createdAt, endedAt: null },
    })
    .returning()
    .get();
}
