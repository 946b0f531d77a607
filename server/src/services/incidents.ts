import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import { INCIDENT_CATEGORY_LABELS, INCIDENT_SEVERITY_LABELS } from '../domain/incident-labels.ts';
import { isSeriousIncident, validateIncident } from '../domain/incident.ts';
import { assertValidFields, requireRecord } from '../errors.ts';
import { assertIncidentLinksPermitted, requireVisibleIncident } from '../policies/incidents.ts';
import { getOwnerFilter } from '../policies/records.ts';
import { listIncidentNotifications } from '../repositories/incident-notifications.ts';
import {
  insertIncident,
  listIncidentEntries,
  listIncidentListings,
  type IncidentListing,
} from '../repositories/incidents.ts';
import type { CreateIncidentBody, Incident, ListIncidentsQuery } from '../schemas/incidents.ts';
import { toPage, type Page } from '../schemas/pagination.ts';
import { alertCoordinators, formatAlertBody } from './alert-delivery.ts';
import { recordAuditEvent } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';

// The fields are named, so that a new review column is hidden from workers by default.
function toReporterView(listing: IncidentListing): Incident {
  return {
    id: listing.id,
    reporterId: listing.reporterId,
    reporterName: listing.reporterName,
    clientId: listing.clientId,
    clientName: listing.clientName,
    shiftId: listing.shiftId,
    occurredAt: listing.occurredAt,
    location: listing.location,
    category: listing.category,
    severity: listing.severity,
    description: listing.description,
    actionTaken: listing.actionTaken,
    witnesses: listing.witnesses,
    photoUrls: listing.photoUrls,
    status: listing.status,
    clientTempId: listing.clientTempId,
    createdAt: listing.createdAt,
  };
}

/** Builds responses for the caller's role: only a coordinator gets review and reportable detail. */
function toIncidents(
  { database, organization, caller }: RequestContext,
  listings: IncidentListing[],
): Incident[] {
  if (caller.role !== 'coordinator') return listings.map(toReporterView);

  const incidentIds = listings.map(({ id }) => id);
  const entries = listIncidentEntries(database, organization.id, incidentIds);
  const notifications = listIncidentNotifications(database, organization.id, incidentIds);
  return listings.map((listing) => {
    const { id, reportableCategory, awareAt, causedHarm, nextNotificationDueAt } = listing;
    const incident = toReporterView(listing);
    incident.entries = entries.filter((row) => row.incidentId === id).map((row) => row.entry);
    if (reportableCategory && awareAt) {
      incident.reportable = {
        category: reportableCategory,
        awareAt,
        causedHarm,
        nextNotificationDueAt,
        notifications: notifications
          .filter((row) => row.incidentId === id)
          .map(({ incidentId, ...notification }) => notification),
      };
    }
    return incident;
  });
}

export function getIncident(context: RequestContext, incidentId: string): Incident {
  const [incident] = toIncidents(context, [requireVisibleIncident(context, incidentId)]);
  return requireRecord(incident);
}

export function listIncidents(context: RequestContext, query: ListIncidentsQuery): Page<Incident> {
  const { database, organization, caller } = context;
  const listings = listIncidentListings(database, organization.id, {
    ...query,
    reporterId: getOwnerFilter(caller),
  });
  return toPage(toIncidents(context, listings), query.limit, (incident) => incident.occurredAt);
}

export function createIncident(
  context: RequestContext,
  body: CreateIncidentBody,
): CreateResult<Incident> {
  const { database, clock, organization, caller } = context;
  return createOnce(context, 'createIncident', body.clientTempId, () => {
    const now = clock.now();
    assertIncidentLinksPermitted(context, body);
    assertValidFields(validateIncident(body, now));

    const incident = {
      ...body,
      id: createId(),
      reporterId: caller.id,
      clientId: body.clientId || null,
      shiftId: body.shiftId || null,
      // A phone clock that runs ahead must not date an incident in the future.
      occurredAt: body.occurredAt < now ? body.occurredAt : now,
      status: 'submitted' as const,
      createdAt: now,
    };
    insertIncident(database, organization.id, incident);
    recordAuditEvent(context, {
      action: 'incident.created',
      entityId: incident.id,
      newValues: incident,
    });
    if (isSeriousIncident(incident)) {
      alertCoordinators(context, {
        kind: 'incident_reported',
        title: 'A serious incident was reported',
        body: formatAlertBody(
          INCIDENT_CATEGORY_LABELS[incident.category],
          `${INCIDENT_SEVERITY_LABELS[incident.severity]} severity`,
          caller.name,
        ),
        link: { type: 'incident', id: incident.id },
        isUrgent: true,
      });
    }
    return getIncident(context, incident.id);
  });
}
