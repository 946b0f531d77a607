import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { clients } from '../database/schema/clients.ts';
import {
  incidentEntries,
  incidentNotifications,
  incidents,
  type IncidentEntryRow,
  type IncidentNotificationRow,
  type IncidentRow,
} from '../database/schema/incidents.ts';
import { users } from '../database/schema/users.ts';
import type { InstantRange } from '../domain/local-date-range.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import { isInRemainingRange } from './instant-range.ts';
import { defineKeyset } from './keyset.ts';
import { attachPhotoUrls } from './photos.ts';

export interface RegisteredIncident extends IncidentRow {
  reporterName: string;
  clientName: string | null;
  clientLegalName: string | null;
  ndisNumber: string | null;
  photoUrls: string[];
  notifications: IncidentNotificationRow[];
  /** Oldest first. */
  entries: (IncidentEntryRow & { authorName: string })[];
}

const oldestFirst = defineKeyset(incidents.occurredAt, incidents.id, 'asc');

/** Incidents that occurred in `range`, oldest first, each with its review log and notifications. */
export function listRegisteredIncidents(
  database: Database,
  orgId: string,
  { range, clientId }: { range: InstantRange; clientId?: string },
  { cursor, limit }: PageRequest,
): RegisteredIncident[] {
  const rows = database
    .select({
      ...getTableColumns(incidents),
      reporterName: users.name,
      clientName: clients.preferredName,
      clientLegalName: clients.legalName,
      ndisNumber: clients.ndisNumber,
    })
    .from(incidents)
    .innerJoin(users, eq(users.id, incidents.reporterId))
    .leftJoin(clients, eq(clients.id, incidents.clientId))
    .where(
      and(
        eq(incidents.orgId, orgId),
        clientId ? eq(incidents.clientId, clientId) : undefined,
        isInRemainingRange(incidents.occurredAt, range, cursor),
        oldestFirst.isAfter(cursor),
      ),
    )
    .orderBy(...oldestFirst.orderBy)
    .limit(limit)
    .all();

  if (rows.length === 0) return [];

  const incidentIds = rows.map((row) => row.id);
  const notifications = database
    .select()
    .from(incidentNotifications)
    .where(inArray(incidentNotifications.incidentId, incidentIds))
    .orderBy(incidentNotifications.dueAt)
    .all();
  const entries = database
    .select({ ...getTableColumns(incidentEntries), authorName: users.name })
    .from(incidentEntries)
    .innerJoin(users, eq(users.id, incidentEntries.authorId))
    .where(inArray(incidentEntries.incidentId, incidentIds))
    .orderBy(incidentEntries.createdAt, incidentEntries.id)
    .all();
  return attachPhotoUrls(database, orgId, rows).map((row) => ({
    ...row,
    notifications: notifications.filter(({ incidentId }) => incidentId === row.id),
    entries: entries.filter(({ incidentId }) => incidentId === row.id),
  }));
}
