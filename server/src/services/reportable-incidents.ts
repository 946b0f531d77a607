import type { OrganizationContext, RequestContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import type { NotificationKind } from '../domain/enums.ts';
import { NOTIFICATION_LABELS } from '../domain/incident-labels.ts';
import { validateNotInFuture } from '../domain/incident.ts';
import { addMilliseconds, HOUR_MS, type Instant } from '../domain/instant.ts';
import {
  calculateNotificationDeadlines,
  validateNotificationRecord,
} from '../domain/reportable-incident.ts';
import { formatDateTime } from '../domain/time-format.ts';
import { assertValidFields, BusinessRuleError, ConflictError } from '../errors.ts';
import { requireVisibleIncident } from '../policies/incidents.ts';
import {
  listIncidentNotifications,
  listOutstandingNotifications,
  replaceOutstandingNotifications,
  updateIncidentNotification,
} from '../repositories/incident-notifications.ts';
import { updateIncident, type IncidentChanges } from '../repositories/incidents.ts';
import type { Incident, MarkReportableBody, RecordNotificationBody } from '../schemas/incidents.ts';
import { alertCoordinators, formatAlertBody } from './alert-delivery.ts';
import { diffValues, recordAuditEvent } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import { appendIncidentEntry } from './incident-review.ts';
import { getIncident } from './incidents.ts';

const WARNING_LEAD_MS: Record<NotificationKind, number> = {
  immediate: 4 * HOUR_MS,
  five_day: 24 * HOUR_MS,
};
function findNextDueAt(
  { database, organization }: RequestContext,
  incidentId: string,
): Instant | null {
  const notifications = listIncidentNotifications(database, organization.id, [incidentId]);
  return notifications.find(({ notifiedAt }) => notifiedAt === null)?.dueAt ?? null;
}

/** Sets or corrects the classification, and recalculates the notifications that are outstanding. */
export function markIncidentReportable(
  context: RequestContext,
  incidentId: string,
  { category, awareAt, causedHarm }: MarkReportableBody,
): Incident {
  const { database, clock, organization } = context;
  return runInTransaction(database, () => {
    const incident = requireVisibleIncident(context, incidentId);
    // A default of false would silently give a harmful practice the later deadline.
    const isHarmUnanswered =
      category === 'unauthorised_restrictive_practice' && causedHarm === undefined;
    assertValidFields({
      awareAt: validateNotInFuture(awareAt, clock.now()),
      causedHarm: isHarmUnanswered ? 'Say whether it caused harm.' : undefined,
    });

    const classification = { category, awareAt, causedHarm: causedHarm ?? false };
    const deadlines = calculateNotificationDeadlines(classification, organization.timeZone);
    replaceOutstandingNotifications(database, organization.id, incidentId, deadlines);
    const nextNotificationDueAt = findNextDueAt(context, incidentId);
    // A closed incident never has a notification outstanding, so a new one reopens it.
    const isReopened = incident.status === 'closed' && nextNotificationDueAt !== null;
    const changes: IncidentChanges = {
      reportableCategory: category,
      awareAt,
      causedHarm: classification.causedHarm,
      nextNotificationDueAt,
      status: isReopened ? 'under_review' : incident.status,
    };
    updateIncident(database, organization.id, incidentId, changes);
    if (isReopened) {
      appendIncidentEntry(context, {
        incidentId,
        kind: 'review_started',
        comment: 'Reopened because the NDIS Commission needs to be notified.',
      });
    }
    recordAuditEvent(context, {
      action: 'incident.marked_reportable',
      entityId: incidentId,
      ...diffValues(incident, changes),
    });
    return getIncident(context, incidentId);
  });
}

/** Reverses a mistaken classification, which would otherwise prevent the incident from closing. */
export function clearIncidentReportable(
  context: RequestContext,
  incidentId: string,
  reason: string,
): Incident {
  const { database, organization } = context;
  return runInTransaction(database, () => {
    const incident = requireVisibleIncident(context, incidentId);
    if (!incident.reportableCategory) {
      throw new ConflictError('not_reportable', 'This incident is not marked as reportable.');
    }
    const notifications = listIncidentNotifications(database, organization.id, [incidentId]);
    if (notifications.some(({ notifiedAt }) => notifiedAt !== null)) {
      throw new BusinessRuleError(
        'already_notified',
        'The NDIS Commission has been notified, so this incident stays reportable.',
      );
    }

    const changes = {
      reportableCategory: null,
      awareAt: null,
      causedHarm: false,
      nextNotificationDueAt: null,
    };
    replaceOutstandingNotifications(database, organization.id, incidentId, []);
    updateIncident(database, organization.id, incidentId, changes);
    appendIncidentEntry(context, {
      incidentId,
      kind: 'follow_up',
      comment: `Marked as not reportable: ${reason}`,
    });
    recordAuditEvent(context, {
      action: 'incident.marked_not_reportable',
      entityId: incidentId,
      ...diffValues(incident, changes),
      reason,
    });
    return getIncident(context, incidentId);
  });
}

export function recordIncidentNotification(
  context: RequestContext,
  incidentId: string,
  { clientTempId, ...record }: RecordNotificationBody,
): CreateResult<Incident> {
  const { database, clock, organization, caller } = context;
  return createOnce(context, 'recordIncidentNotification', clientTempId, () => {
    const { awareAt } = requireVisibleIncident(context, incidentId);
    const notification = listIncidentNotifications(database, organization.id, [incidentId]).find(
      ({ kind }) => kind === record.kind,
    );
    if (!awareAt || !notification) {
      throw new BusinessRuleError(
        'notification_not_required',
        `This incident doesn't need a ${NOTIFICATION_LABELS[record.kind]}.`,
      );
    }
    if (notification.notifiedAt) {
      throw new ConflictError('already_recorded', 'That notification has already been recorded.');
    }
    assertValidFields(validateNotificationRecord(record, awareAt, clock.now()));

    updateIncidentNotification(database, organization.id, {
      ...record,
      incidentId,
      recordedById: caller.id,
    });
    updateIncident(database, organization.id, incidentId, {
      nextNotificationDueAt: findNextDueAt(context, incidentId),
    });
    recordAuditEvent(context, {
      action: 'incident.notification_recorded',
      entityId: incidentId,
      newValues: record,
    });
    return getIncident(context, incidentId);
  });
}

/** Alerts coordinators once before, and once at, the due time of each outstanding notification. */
export function sendIncidentDeadlineAlerts(context: OrganizationContext): void {
  const { database, clock, organization } = context;
  const now = clock.now();
  const dueUntil = addMilliseconds(now, Math.max(...Object.values(WARNING_LEAD_MS)));
  runInTransaction(database, () => {
    const notifications = listOutstandingNotifications(database, organization.id, dueUntil);
    for (const { incidentId, kind, dueAt } of notifications) {
      if (addMilliseconds(now, WARNING_LEAD_MS[kind]) < dueAt) continue;
      const isDue = dueAt <= now;
      alertCoordinators(context, {
        kind: 'incident_deadline',
        title: `An NDIS Commission notification is due ${isDue ? 'now' : 'soon'}`,
        body: formatAlertBody(
          `${NOTIFICATION_LABELS[kind]} due ${formatDateTime(dueAt, organization.timeZone)}`,
          "Alongside doesn't notify the Commission",
        ),
        link: { type: 'incident', id: incidentId },
        deduplicationKey: `incident_deadline:${incidentId}:${kind}:${dueAt}:${isDue ? 'due' : 'warning'}`,
        isUrgent: true,
      });
    }
  });
}
