import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { incidents } from '../database/schema/incidents.ts';
import { notes } from '../database/schema/notes.ts';
import { reports } from '../database/schema/reports.ts';
import { users } from '../database/schema/users.ts';
import type { Instant } from '../domain/instant.ts';
import type { TimelineEntry } from '../schemas/clients.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import { defineKeyset } from './keyset.ts';
import { attachPhotoUrls } from './photos.ts';

interface TimelineQuery extends PageRequest {
  orgId: string;
  clientId: string;
}

function listNoteEntries(database: Database, { orgId, clientId, cursor, limit }: TimelineQuery) {
  const newestFirst = defineKeyset(notes.createdAt, notes.id, 'desc');
  return database
    .select({
      type: sql<'note'>`'note'`,
      id: notes.id,
      occurredAt: notes.createdAt,
      shiftId: notes.shiftId,
      authorName: users.name,
      text: notes.body,
    })
    .from(notes)
    .innerJoin(users, eq(users.id, notes.authorId))
    .where(and(eq(notes.orgId, orgId), eq(notes.clientId, clientId), newestFirst.isAfter(cursor)))
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1)
    .all();
}

function listReportEntries(database: Database, { orgId, clientId, cursor, limit }: TimelineQuery) {
  const newestFirst = defineKeyset(reports.submittedAt, reports.id, 'desc');
  return database
    .select({
      type: sql<'report'>`'report'`,
      id: reports.id,
      occurredAt: sql<Instant>`${reports.submittedAt}`,
      shiftId: reports.shiftId,
      authorName: users.name,
      text: reports.summary,
      mood: reports.mood,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.authorId))
    .where(
      and(
        eq(reports.orgId, orgId),
        eq(reports.clientId, clientId),
        isNotNull(reports.submittedAt),
        newestFirst.isAfter(cursor),
      ),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1)
    .all();
}

function listIncidentEntries(
  database: Database,
  { orgId, clientId, cursor, limit }: TimelineQuery,
) {
  const newestFirst = defineKeyset(incidents.occurredAt, incidents.id, 'desc');
  return database
    .select({
      type: sql<'incident'>`'incident'`,
      id: incidents.id,
      occurredAt: incidents.occurredAt,
      shiftId: incidents.shiftId,
      authorName: users.name,
      text: incidents.description,
      category: incidents.category,
      severity: incidents.severity,
    })
    .from(incidents)
    .innerJoin(users, eq(users.id, incidents.reporterId))
    .where(
      and(
        eq(incidents.orgId, orgId),
        eq(incidents.clientId, clientId),
        newestFirst.isAfter(cursor),
      ),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1)
    .all();
}

/** Returns up to `limit + 1` notes, submitted reports and incidents, newest first. */
export function listTimelineEntries(
  database: Database,
  orgId: string,
  clientId: string,
  page: PageRequest,
): TimelineEntry[] {
  const query = { ...page, orgId, clientId };
  // An instant has a fixed width, so the concatenation sorts in the order of the keysets.
  const entries = [
    ...listNoteEntries(database, query),
    ...listReportEntries(database, query),
    ...listIncidentEntries(database, query),
  ].sort((left, right) => (left.occurredAt + left.id < right.occurredAt + right.id ? 1 : -1));
  return attachPhotoUrls(database, orgId, entries.slice(0, page.limit + 1));
}
