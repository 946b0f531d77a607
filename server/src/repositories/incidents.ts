import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { clients } from '../database/schema/clients.ts';
import {
  incidentEntries,
  incidents,
  type IncidentEntryRow,
  type IncidentRow,
} from '../database/schema/incidents.ts';
import { users } from '../database/schema/users.ts';
import type { IncidentEntry, ListIncidentsQuery } from '../schemas/incidents.ts';
import { defineKeyset } from './keyset.ts';
import { attachPhotoUrls } from './photos.ts';

export interface IncidentListing extends IncidentRow {
  reporterName: string;
  clientName: string | null;
  photoUrls: string[];
}

/** What the reporter submitted is never updated. */
export type IncidentChanges = Partial<
  Pick<
    IncidentRow,
    'status' | 'reportableCategory' | 'awareAt' | 'causedHarm' | 'nextNotificationDueAt'
  >
>;

const newestFirst = defineKeyset(incidents.occurredAt, incidents.id, 'desc');

export function insertIncident(
  database: Database,
  orgId: string,
  incident: Omit<typeof incidents.$inferInsert, 'orgId'>,
): void {
  database
    .insert(incidents)
    .values({ ...incident, orgId })
    .run();
}

export function updateIncident(
  database: Database,
  orgId: string,
  incidentId: string,
  changes: IncidentChanges,
): void {
  database
    .update(incidents)
    .set(changes)
    .where(and(eq(incidents.orgId, orgId), eq(incidents.id, incidentId)))
    .run();
}

function selectListings(
  database: Database,
  orgId: string,
  condition: SQL | undefined,
  limit: number,
): IncidentListing[] {
  const rows = database
    .select({
      ...getTableColumns(incidents),
      reporterName: users.name,
      clientName: clients.preferredName,
    })
    .from(incidents)
    .innerJoin(users, eq(users.id, incidents.reporterId))
    .leftJoin(clients, eq(clients.id, incidents.clientId))
    .where(and(eq(incidents.orgId, orgId), condition))
    .orderBy(...newestFirst.orderBy)
    .limit(limit)
    .all();
  return attachPhotoUrls(database, orgId, rows);
}

export function findIncident(
  database: Database,
  orgId: string,
  incidentId: string,
): IncidentListing | undefined {
  return selectListings(database, orgId, eq(incidents.id, incidentId), 1)[0];
}

function hasStatus(status: NonNullable<ListIncidentsQuery['status']>): SQL {
  // The literal matches the condition of the partial index incidents_open.
  return status === 'open' ? sql`${incidents.status} <> 'closed'` : eq(incidents.status, status);
}

/** Returns up to `limit + 1` incidents, newest first. */
export function listIncidentListings(
  database: Database,
  orgId: string,
  { reporterId, status, cursor, limit }: ListIncidentsQuery & { reporterId?: string },
): IncidentListing[] {
  const condition = and(
    reporterId ? eq(incidents.reporterId, reporterId) : undefined,
    status && hasStatus(status),
    newestFirst.isAfter(cursor),
  );
  return selectListings(database, orgId, condition, limit + 1);
}

export function insertIncidentEntry(
  database: Database,
  orgId: string,
  entry: Omit<IncidentEntryRow, 'orgId'>,
): void {
  database
    .insert(incidentEntries)
    .values({ ...entry, orgId })
    .run();
}

/** Each incident's entries are oldest first. */
export function listIncidentEntries(
  database: Database,
  orgId: string,
  incidentIds: string[],
): { incidentId: string; entry: IncidentEntry }[] {
  return database
    .select({
      incidentId: incidentEntries.incidentId,
      entry: {
        id: incidentEntries.id,
        kind: incidentEntries.kind,
        comment: incidentEntries.comment,
        authorName: users.name,
        createdAt: incidentEntries.createdAt,
      },
    })
    .from(incidentEntries)
    .innerJoin(users, eq(users.id, incidentEntries.authorId))
    .where(and(eq(incidentEntries.orgId, orgId), inArray(incidentEntries.incidentId, incidentIds)))
    .orderBy(incidentEntries.incidentId, incidentEntries.createdAt, incidentEntries.id)
    .all();
}
