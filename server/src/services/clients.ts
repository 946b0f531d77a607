import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import { runInTransaction } from '../database/connection.ts';
import { normalizeNdisNumber, validateClient, type ClientFields } from '../domain/client.ts';
import { normalizeSearchText } from '../domain/text.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import { assertValidFields } from '../errors.ts';
import { requireVisibleClient } from '../policies/clients.ts';
import { getOwnerFilter, requireClient } from '../policies/records.ts';
import { listCurrentAssignments } from '../repositories/assignment-listings.ts';
import { listClientSummaries, updateClientRow } from '../repositories/client-directory.ts';
import { listTimelineEntries } from '../repositories/client-timeline.ts';
import { insertClient } from '../repositories/clients.ts';
import { listLatestHandovers } from '../repositories/handovers.ts';
import { listUnstartedShifts } from '../repositories/shift-staffing.ts';
import type {
  Client,
  ClientSummary,
  CreateClientBody,
  ListClientsQuery,
  TimelineEntry,
  UpdateClientBody,
} from '../schemas/clients.ts';
import { toPage, type Page, type PageRequest } from '../schemas/pagination.ts';
import { diffValues, recordAuditEvent } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import { clearSeriesDates } from './series-shifts.ts';
import { endClientSeries } from './series-staffing.ts';
import { cancelShifts } from './shift-staffing.ts';

/** Checks the caller's access and builds the profile. Every `Client` in a response comes from here. */
export function getClient(context: RequestContext, clientId: string): Client {
  const { database, organization, caller } = context;
  const client = requireVisibleClient(context, clientId);
  const profile: Client = {
    id: client.id,
    orgId: client.orgId,
    preferredName: client.preferredName,
    dob: client.dob,
    address: client.address,
    suburb: client.suburb,
    lat: client.lat,
    lng: client.lng,
    supportNeeds: client.supportNeeds,
    communication: client.communication,
    medicalAlerts: client.medicalAlerts,
    emergencyContact: client.emergencyContact,
    goals: client.goals,
    photoUrl: client.photoUrl,
    active: client.active,
    accessEndsAt: client.accessEndsAt,
    handovers: client.accessEndsAt ? [] : listLatestHandovers(database, organization.id, clientId),
  };
  if (caller.role === 'worker') return profile;
  return {
    ...profile,
    legalName: client.legalName,
    ndisNumber: client.ndisNumber,
    assignments: listCurrentAssignments(database, organization.id, { clientId }),
  };
}

export function listClients(
  { database, organization, caller }: RequestContext,
  query: ListClientsQuery,
): Page<ClientSummary> {
  const workerId = getOwnerFilter(caller);
  const filter = { search: query.search, active: workerId ? true : query.active, workerId };
  const clients = listClientSummaries(database, organization.id, filter, query);
  return toPage(clients, query.limit, (client) => normalizeSearchText(client.preferredName));
}

export function listClientTimeline(
  context: RequestContext,
  clientId: string,
  page: PageRequest,
): Page<TimelineEntry> {
  requireClient(context, clientId);
  const entries = listTimelineEntries(context.database, context.organization.id, clientId, page);
  return toPage(entries, page.limit, (entry) => entry.occurredAt);
}

function assertValidClient({ clock, organization }: RequestContext, client: ClientFields): void {
  assertValidFields(validateClient(client, toLocalDate(clock.now(), organization.timeZone)));
}

/** Stores a valid client and returns its id. Call it inside a transaction. */
export function storeClient(context: RequestContext, fields: ClientFields): string {
  const { database, clock, organization } = context;
  const newValues = { ...fields, ndisNumber: normalizeNdisNumber(fields.ndisNumber ?? '') };
  const { id } = insertClient(database, organization.id, {
    ...newValues,
    id: createId(),
    createdAt: clock.now(),
  });
  recordAuditEvent(context, { action: 'client.created', entityId: id, newValues });
  return id;
}

export function createClient(
  context: RequestContext,
  { clientTempId, ...fields }: CreateClientBody,
): CreateResult<Client> {
  return createOnce(context, 'createClient', clientTempId, () => {
    assertValidClient(context, fields);
    return getClient(context, storeClient(context, fields));
  });
}

function cancelFutureShifts(context: RequestContext, clientId: string): void {
  const { database, clock, organization } = context;
  const shifts = listUnstartedShifts(database, organization.id, { clientId, now: clock.now() });
  clearSeriesDates(context, cancelShifts(context, shifts, 'The client is no longer active.'));
  endClientSeries(context, clientId);
}

export function updateClient(
  context: RequestContext,
  clientId: string,
  body: UpdateClientBody,
): Client {
  const { database, organization } = context;
  return runInTransaction(database, () => {
    const client = requireClient(context, clientId);
    const { oldValues, newValues } = diffValues(client, {
      ...body,
      ndisNumber: body.ndisNumber && normalizeNdisNumber(body.ndisNumber),
    });
    if (Object.keys(newValues).length > 0) {
      assertValidClient(context, { ...client, ...newValues });
      updateClientRow(database, organization.id, clientId, newValues);
      recordAuditEvent(context, {
        action: 'client.updated',
        entityId: clientId,
        oldValues,
        newValues,
      });
      if (newValues.active === false) cancelFutureShifts(context, clientId);
    }
    return getClient(context, clientId);
  });
}
