import type { RequestContext } from '../context.ts';
import type { IncidentNotificationRow } from '../database/schema/incidents.ts';
import { NOTIFICATION_KINDS, type NotificationKind } from '../domain/enums.ts';
import {
  INCIDENT_CATEGORY_LABELS,
  INCIDENT_ENTRY_LABELS,
  INCIDENT_SEVERITY_LABELS,
  INCIDENT_STATUS_LABELS,
  NOTIFICATION_LABELS,
  REPORTABLE_CATEGORY_LABELS,
} from '../domain/incident-labels.ts';
import { toInstantRange, validateLocalDateRange } from '../domain/local-date-range.ts';
import { toLocalDate, toLocalDateTime } from '../domain/time-zone.ts';
import { assertValidFields } from '../errors.ts';
import type { FileContent } from '../files.ts';
import { defineDateTimeColumns, streamCsv, type CsvColumn } from '../formats/csv.ts';
import {
  listRegisteredIncidents,
  type RegisteredIncident,
} from '../repositories/incident-register.ts';
import type { IncidentRegisterQuery } from '../schemas/exports.ts';
import { recordAuditEvent } from './audit.ts';
import { iterateBatches } from './export-batches.ts';

type RegisterColumn = CsvColumn<RegisteredIncident>;

function defineNotificationColumns(kind: NotificationKind, timeZone: string): RegisterColumn[] {
  const label = NOTIFICATION_LABELS[kind];
  const findNotification = (row: RegisteredIncident): IncidentNotificationRow | undefined =>
    row.notifications.find((notification) => notification.kind === kind);
  return [
    ...defineDateTimeColumns<RegisteredIncident>(
      `${label} due`,
      (row) => findNotification(row)?.dueAt,
      timeZone,
    ),
    ...defineDateTimeColumns<RegisteredIncident>(
      `${label} made`,
      (row) => findNotification(row)?.notifiedAt,
      timeZone,
    ),
    { heading: `${label} reference`, getValue: (row) => findNotification(row)?.reference },
  ];
}

function formatReviewLog({ entries }: RegisteredIncident, timeZone: string): string {
  return entries
    .map(({ createdAt, authorName, kind, comment }) => {
      const { date, time } = toLocalDateTime(createdAt, timeZone);
      return `${date} ${time} ${INCIDENT_ENTRY_LABELS[kind]} (${authorName}): ${comment}`;
    })
    .join('\n');
}

function defineRegisterColumns(timeZone: string): RegisterColumn[] {
  return [
    ...defineDateTimeColumns<RegisteredIncident>('Incident', (row) => row.occurredAt, timeZone),
    { heading: 'Client', getValue: (row) => row.clientName },
    { heading: 'Legal name', getValue: (row) => row.clientLegalName },
    { heading: 'NDIS number', getValue: (row) => row.ndisNumber },
    { heading: 'Location', getValue: (row) => row.location },
    { heading: 'Category', getValue: (row) => INCIDENT_CATEGORY_LABELS[row.category] },
    { heading: 'Severity', getValue: (row) => INCIDENT_SEVERITY_LABELS[row.severity] },
    { heading: 'Description', getValue: (row) => row.description },
    { heading: 'Action taken', getValue: (row) => row.actionTaken },
    { heading: 'Witnesses', getValue: (row) => row.witnesses },
    { heading: 'Photos', getValue: (row) => row.photoUrls.length },
    { heading: 'Reported by', getValue: (row) => row.reporterName },
    ...defineDateTimeColumns<RegisteredIncident>('Reported', (row) => row.createdAt, timeZone),
    { heading: 'Status', getValue: (row) => INCIDENT_STATUS_LABELS[row.status] },
    {
      heading: 'Reportable category',
      getValue: (row) =>
        row.reportableCategory && REPORTABLE_CATEGORY_LABELS[row.reportableCategory],
    },
    ...defineDateTimeColumns<RegisteredIncident>('Became aware', (row) => row.awareAt, timeZone),
    ...NOTIFICATION_KINDS.flatMap((kind) => defineNotificationColumns(kind, timeZone)),
    { heading: 'Review and follow-up', getValue: (row) => formatReviewLog(row, timeZone) },
    { heading: 'Incident ID', getValue: (row) => row.id },
  ];
}

/** Without dates, the register holds every incident up to today. */
export function exportIncidentRegister(
  context: RequestContext,
  query: IncidentRegisterQuery,
): FileContent {
  const { database, clock, organization } = context;
  const { from, to = toLocalDate(clock.now(), organization.timeZone) } = query;
  assertValidFields(validateLocalDateRange({ from, to }));
  recordAuditEvent(context, {
    action: 'incident_register.exported',
    entityId: organization.id,
    newValues: { from, to },
  });
  const range = toInstantRange({ from, to }, organization.timeZone);
  const batches = iterateBatches(
    (page) => listRegisteredIncidents(database, organization.id, { range }, page),
    (incident) => incident.occurredAt,
  );
  return {
    fileName: `incident-register-${from ? `${from}-` : ''}to-${to}.csv`,
    content: streamCsv(defineRegisterColumns(organization.timeZone), batches),
  };
}
