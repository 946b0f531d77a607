import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import {
  incidentNotifications,
  incidents,
  type IncidentNotificationRow,
} from '../database/schema/incidents.ts';
import { users } from '../database/schema/users.ts';
import type { Instant } from '../domain/instant.ts';
import type { NotificationDeadline } from '../domain/reportable-incident.ts';
import type { IncidentNotification } from '../schemas/incidents.ts';

const isOutstanding = isNull(incidentNotifications.notifiedAt);

/** Earliest due time first. */
export function listIncidentNotifications(
  database: Database,
  orgId: string,
  incidentIds: string[],
): (IncidentNotification & { incidentId: string })[] {
  return database
    .select({
      incidentId: incidentNotifications.incidentId,
      kind: incidentNotifications.kind,
      dueAt: incidentNotifications.dueAt,
      notifiedAt: incidentNotifications.notifiedAt,
      reference: incidentNotifications.reference,
      recordedByName: users.name,
    })
    .from(incidentNotifications)
    .leftJoin(users, eq(users.id, incidentNotifications.recordedById))
    .where(
      and(
        eq(incidentNotifications.orgId, orgId),
        inArray(incidentNotifications.incidentId, incidentIds),
      ),
    )
    .orderBy(incidentNotifications.dueAt)
    .all();
}

/** Replaces the incident's outstanding notifications with `deadlines`. A recorded one is unchanged. */
export function replaceOutstandingNotifications(
  database: Database,
  orgId: string,
  incidentId: string,
  deadlines: NotificationDeadline[],
): void {
  database
    .delete(incidentNotifications)
    .where(
      and(
        eq(incidentNotifications.orgId, orgId),
        eq(incidentNotifications.incidentId, incidentId),
        isOutstanding,
      ),
    )
    .run();
  for (const deadline of deadlines) {
    database
      .insert(incidentNotifications)
      .values({ ...deadline, orgId, incidentId })
      .onConflictDoNothing()
      .run();
  }
}

export function updateIncidentNotification(
  database: Database,
  orgId: string,
  { incidentId, kind, ...changes }: Omit<IncidentNotificationRow, 'orgId' | 'dueAt'>,
): void {
  database
    .update(incidentNotifications)
    .set(changes)
    .where(
      and(
        eq(incidentNotifications.orgId, orgId),
        eq(incidentNotifications.incidentId, incidentId),
        eq(incidentNotifications.kind, kind),
      ),
    )
    .run();
}

/** The outstanding notifications of each incident that has one due at or before `dueUntil`. */
export function listOutstandingNotifications(
  database: Database,
  orgId: string,
  dueUntil: Instant,
): (NotificationDeadline & { incidentId: string })[] {
  return database
    .select({
      incidentId: incidents.id,
      kind: incidentNotifications.kind,
      dueAt: incidentNotifications.dueAt,
    })
    .from(incidents)
    .innerJoin(incidentNotifications, eq(incidentNotifications.incidentId, incidents.id))
    .where(
      and(
        eq(incidents.orgId, orgId),
        lte(incidents.nextNotificationDueAt, dueUntil),
        isOutstanding,
      ),
    )
    .all();
}
