import { and, desc, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { assignments, clients, type ClientRow } from '../database/schema/clients.ts';
import { shifts } from '../database/schema/shifts.ts';
import { normalizeSearchText } from '../domain/text.ts';
import type { ClientSummary } from '../schemas/clients.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import type { AssignmentKey } from './assignments.ts';
import { defineKeyset } from './keyset.ts';

const byName = defineKeyset(clients.searchName, clients.id, 'asc');

export interface ClientFilter {
  search?: string;
  active?: boolean;
  /** Limits the list to this worker's current assignments. */
  workerId?: string;
}

function matchSearch(search: string): SQL | undefined {
  const searchText = normalizeSearchText(search);
  return or(
    sql`instr(${clients.searchName}, ${searchText})`,
    sql`instr(lower(${clients.suburb}), ${searchText})`,
  );
}

function matchAssignedWorker(database: Database, workerId: string): SQL {
  const clientIds = database
    .select({ id: assignments.clientId })
    .from(assignments)
    .where(and(eq(assignments.workerId, workerId), isNull(assignments.endedAt)));
  return inArray(clients.id, clientIds);
}

/** Returns up to `limit + 1` clients, by name. */
export function listClientSummaries(
  database: Database,
  orgId: string,
  { search, active, workerId }: ClientFilter,
  { cursor, limit }: PageRequest,
): ClientSummary[] {
  return database
    .select({
      id: clients.id,
      preferredName: clients.preferredName,
      suburb: clients.suburb,
      photoUrl: clients.photoUrl,
      hasMedicalAlerts: sql`${clients.medicalAlerts} <> ''`.mapWith(Boolean),
      active: clients.active,
    })
    .from(clients)
    .where(
      and(
        eq(clients.orgId, orgId),
        search ? matchSearch(search) : undefined,
        active === undefined ? undefined : eq(clients.active, active),
        workerId ? matchAssignedWorker(database, workerId) : undefined,
        byName.isAfter(cursor),
      ),
    )
    .orderBy(...byName.orderBy)
    .limit(limit + 1)
    .all();
}

export function updateClientRow(
  database: Database,
  orgId: string,
  clientId: string,
  changes: Partial<ClientRow>,
): void {
  const searchName = changes.preferredName && normalizeSearchText(changes.preferredName);
  database
    .update(clients)
    .set({ ...changes, searchName })
    .where(and(eq(clients.orgId, orgId), eq(clients.id, clientId)))
    .run();
}

export function hasShiftWithClient(
  database: Database,
  orgId: string,
  { workerId, clientId }: AssignmentKey,
): boolean {
  const latestShift = database
    .select({ id: shifts.id })
    .from(shifts)
    .where(
      and(eq(shifts.orgId, orgId), eq(shifts.workerId, workerId), eq(shifts.clientId, clientId)),
    )
    .orderBy(desc(shifts.start))
    .get();
  return latestShift !== undefined;
}
