import type { RequestContext } from '../context.ts';
import { requireRecord } from '../errors.ts';
import { findAssignment } from '../repositories/assignments.ts';
import { findIncident, type IncidentListing } from '../repositories/incidents.ts';
import type { CreateIncidentBody } from '../schemas/incidents.ts';
import { assertOwnerOrCoordinator, requireClient } from './records.ts';
import { requireHeldShift, requireShift } from './shifts.ts';

export function requireVisibleIncident(
  { database, organization, caller }: RequestContext,
  incidentId: string,
): IncidentListing {
  const incident = requireRecord(findIncident(database, organization.id, incidentId));
  assertOwnerOrCoordinator(caller, incident.reporterId);
  return incident;
}

/** A worker may name any shift or client that they have ever had, so that ended access loses no incident. */
export function assertIncidentLinksPermitted(
  context: RequestContext,
  { shiftId, clientId }: Pick<CreateIncidentBody, 'shiftId' | 'clientId'>,
): void {
  const { database, organization, caller } = context;
  if (caller.role === 'coordinator') {
    if (shiftId) requireShift(context, shiftId);
    if (clientId) requireClient(context, clientId);
    return;
  }
  const shift = shiftId ? requireHeldShift(context, shiftId) : undefined;
  const isClientOfOwnShift = shift?.workerId === caller.id && shift.clientId === clientId;
  if (clientId && !isClientOfOwnShift) {
    requireRecord(findAssignment(database, organization.id, { workerId: caller.id, clientId }));
  }
}
