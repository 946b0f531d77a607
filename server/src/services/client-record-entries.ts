import {
  INCIDENT_CATEGORY_LABELS,
  INCIDENT_ENTRY_LABELS,
  INCIDENT_SEVERITY_LABELS,
  INCIDENT_STATUS_LABELS,
  NOTIFICATION_LABELS,
  REPORTABLE_CATEGORY_LABELS,
} from '../domain/incident-labels.ts';
import type { Instant } from '../domain/instant.ts';
import { MOOD_LABELS } from '../domain/report.ts';
import { formatDateWithYear, formatTime, formatTimeRange } from '../domain/time-format.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import type { PdfField } from '../formats/pdf-writer.ts';
import type { RecordedNote, RecordedReport } from '../repositories/client-record.ts';
import type { RegisteredIncident } from '../repositories/incident-register.ts';

export interface RecordEntry {
  title: string;
  fields: PdfField[];
}

/** "11 Jan 2027" */
export function formatRecordDate(instant: Instant, timeZone: string): string {
  return formatDateWithYear(toLocalDate(instant, timeZone));
}

/** "11 Jan 2027, 9:00 am" */
export function formatRecordDateTime(instant: Instant, timeZone: string): string {
  return `${formatRecordDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

function describePhotos(photoUrls: string[]): PdfField {
  return ['Photos', photoUrls.length > 0 ? `${photoUrls.length} held in Alongside` : null];
}

export function describeReport(
  { start, end, authorName, report }: RecordedReport,
  timeZone: string,
): RecordEntry {
  const wakeUps = report.wakeUps.map(
    (wakeUp) => `${formatTimeRange(wakeUp.start, wakeUp.end, timeZone)}: ${wakeUp.reason}`,
  );
  const medication = [report.medicationGiven ? 'Given' : 'None given', report.medicationDetail];
  return {
    title: `${formatRecordDate(start, timeZone)}, ${formatTimeRange(start, end, timeZone)}  ·  ${authorName}`,
    fields: [
      ['Summary', report.summary],
      ['Tasks completed', report.tasksDone.join('; ')],
      ['Mood', report.mood ? `${MOOD_LABELS[report.mood - 1]} (${report.mood} of 5)` : null],
      ['Meals and fluids', report.mealsFluids],
      ['Medication', medication.filter(Boolean).join(': ')],
      ['Wake-ups', wakeUps.join('\n')],
      ['Handover', report.handover],
    ],
  };
}

export function describeNote(note: RecordedNote, timeZone: string): RecordEntry {
  return {
    title: `${formatRecordDateTime(note.createdAt, timeZone)}  ·  ${note.authorName}`,
    fields: [['Note', note.body], describePhotos(note.photoUrls)],
  };
}

export function describeIncident(incident: RegisteredIncident, timeZone: string): RecordEntry {
  const { reportableCategory, awareAt } = incident;
  const formatInstant = (instant: Instant): string => formatRecordDateTime(instant, timeZone);
  const notifications = incident.notifications.map(
    ({ kind, dueAt, notifiedAt, reference }): PdfField => {
      const outcome = notifiedAt
        ? `Made ${formatInstant(notifiedAt)}, reference ${reference}`
        : 'Outstanding';
      return [NOTIFICATION_LABELS[kind], `Due ${formatInstant(dueAt)}. ${outcome}.`];
    },
  );
  const reviewLog = incident.entries.map(({ kind, createdAt, authorName, comment }): PdfField => [
    INCIDENT_ENTRY_LABELS[kind],
    `${formatInstant(createdAt)}, ${authorName}: ${comment}`,
  ]);
  return {
    title: `${formatInstant(incident.occurredAt)}  ·  ${INCIDENT_CATEGORY_LABELS[incident.category]}`,
    fields: [
      ['Severity', INCIDENT_SEVERITY_LABELS[incident.severity]],
      ['Status', INCIDENT_STATUS_LABELS[incident.status]],
      ['Reported by', `${incident.reporterName}, ${formatInstant(incident.createdAt)}`],
      ['Location', incident.location],
      ['What happened', incident.description],
      ['Action taken', incident.actionTaken],
      ['Witnesses', incident.witnesses],
      describePhotos(incident.photoUrls),
      ['Reportable as', reportableCategory && REPORTABLE_CATEGORY_LABELS[reportableCategory]],
      ['Became aware', awareAt && formatInstant(awareAt)],
      ...notifications,
      ...reviewLog,
    ],
  };
}
