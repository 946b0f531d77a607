import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { assignments, clients } from '../database/schema/clients.ts';
import { users } from '../database/schema/users.ts';
import type { Instant } from '../domain/instant.ts';
import type { Assignment, AssignmentFilter } from '../schemas/assignments.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import type { AssignmentKey } from './assignments.ts';
import { defineKeyset } from './keyset.ts';

const byClientName = defineKeyset(clients.searchName, clients.id, 'asc');
const byWorkerName = defineKeyset(users.searchName, users.id, 'asc');

function matchAssignments(
  orgId: string,
  { workerId, clientId }: AssignmentFilter,
): SQL | undefined {
  return and(
    eq(assignments.orgId, orgId),
    workerId ? eq(assignments.workerId, workerId) : undefined,
    clientId ? eq(assignments.clientId, clientId) : undefined,
  );
}

function selectAssignments(database: Database) {
  return database
    .select({
      workerId: assignments.workerId,
      workerName: users.name,
      clientId: assignments.clientId,
      clientName: clients.preferredName,
      clientSuburb: clients.suburb,
      clientPhotoUrl: clients.photoUrl,
      createdAt: assignments.createdAt,
      endedAt: assignments.endedAt,
    })
    .from(assignments)
    .innerJoin(users, eq(users.id, assignments.workerId))
    .innerJoin(clients, eq(clients.id, assignments.clientId));
}

export function findAssignmentListing(
  database: Database,
  orgId: string,
  key: AssignmentKey,
): Assignment | undefined {
  return selectAssignments(database).where(matchAssignments(orgId, key)).get();
}

/**
 * Lists the current assignments of a worker to active clients, by client name, or else those of a
 * client to active workers, by worker name. With `page`, it returns up to `limit + 1` rows.
 */
export function listCurrentAssignments(
  database: Database,
  orgId: string,
  filter: AssignmentFilter,
  page?: PageRequest,
): Assignment[] {
  const keyset = filter.workerId ? byClientName : byWorkerName;
  const query = selectAssignments(database)
    .where(
      and(
        matchAssignments(orgId, filter),
        isNull(assignments.endedAt),
        eq(filter.workerId ? clients.active : users.active, true),
        keyset.isAfter(page?.cursor),
      ),
    )
    .orderBy(...keyset.orderBy);
  return (page ? query.limit(page.limit + 1) : query).all();
}

export function setAssignmentEndedAt(
  database: Database,
  orgId: string,
  key: AssignmentKey,
  endedAt: Instant,
): void {
  database.update(assignments).set({ endedAt }).where(matchAssignments(orgId, key)).run();
}
