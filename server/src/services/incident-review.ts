import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import { runInTransaction } from '../database/connection.ts';
import type { IncidentEntryRow } from '../database/schema/incidents.ts';
import { BusinessRuleError, ConflictError } from '../errors.ts';
import { requireVisibleIncident } from '../policies/incidents.ts';
import { insertIncidentEntry, updateIncident } from '../repositories/incidents.ts';
import type { CreateFollowUpBody, Incident, ReviewIncidentBody } from '../schemas/incidents.ts';
import { recordAuditEvent } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import { getIncident } from './incidents.ts';

export function appendIncidentEntry(
  { database, clock, organization, caller }: RequestContext,
  entry: Pick<IncidentEntryRow, 'incidentId' | 'kind' | 'comment'>,
): void {
  insertIncidentEntry(database, organization.id, {
    ...entry,
    id: createId(),
    authorId: caller.id,
    createdAt: clock.now(),
  });
}

export function reviewIncident(
  context: RequestContext,
  incidentId: string,
  { status, comment }: ReviewIncidentBody,
): Incident {
  const { database, organization } = context;
  return runInTransaction(database, () => {
    const incident = requireVisibleIncident(context, incidentId);
    if (incident.status === 'closed' || incident.status === status) {
      const state = incident.status === 'closed' ? 'closed' : 'under review';
      throw new ConflictError(
        'already_decided',
        `This was already decided. The incident is ${state}.`,
      );
    }
    if (status === 'closed' && incident.nextNotificationDueAt) {
      throw new BusinessRuleError(
        'notification_outstanding',
        'Record each NDIS Commission notification before you close this incident.',
      );
    }

    const kind = status === 'closed' ? 'closed' : 'review_started';
    updateIncident(database, organization.id, incidentId, { status });
    appendIncidentEntry(context, { incidentId, kind, comment });
    recordAuditEvent(context, {
      action: `incident.${kind}`,
      entityId: incidentId,
      oldValues: { status: incident.status },
      newValues: { status },
      reason: comment,
    });
    return getIncident(context, incidentId);
  });
}

export function createIncidentFollowUp(
  context: RequestContext,
  incidentId: string,
  { clientTempId, comment }: CreateFollowUpBody,
): CreateResult<Incident> {
  return createOnce(context, 'createIncidentFollowUp', clientTempId, () => {
    requireVisibleIncident(context, incidentId);
    appendIncidentEntry(context, { incidentId, kind: 'follow_up', comment });
    recordAuditEvent(context, {
      action: 'incident.follow_up_added',
      entityId: incidentId,
      newValues: { comment },
    });
    return getIncident(context, incidentId);
  });
}
