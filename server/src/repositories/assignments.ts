import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { assignments, type AssignmentRow } from '../database/schema/clients.ts';
import type { Instant } from '../domain/instant.ts';

export interface AssignmentKey {
  workerId: string;
  clientId: string;
}

export function findAssignment(
  database: Database,
  orgId: string,
  { workerId, clientId }: AssignmentKey,
): AssignmentRow | undefined {
  return database
    .select()
    .from(assignments)
    .where(
      and(
        eq(assignments.orgId, orgId),
        eq(assignments.workerId, workerId),
        eq(assignments.clientId, clientId),
      ),
    )
    .get();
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
