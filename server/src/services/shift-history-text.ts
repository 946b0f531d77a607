import type { ShiftRow } from '../database/schema/shifts.ts';
import type { RecordFlag } from '../domain/enums.ts';
import type { Instant } from '../domain/instant.ts';
import { RECORD_FLAG_LABELS } from '../domain/record-flags.ts';
import { formatCount } from '../domain/text.ts';
import { formatDateTime } from '../domain/time-format.ts';
import type { ShiftAuditEvent } from '../repositories/shift-history.ts';
import type { ClockEvent } from '../schemas/clock-events.ts';
import type { ShiftHistoryEntry } from '../schemas/shift-history.ts';

type EntryText = Pick<ShiftHistoryEntry, 'title' | 'details'>;

/** The audited fields that the history shows, from any of a shift's records. */
interface AuditedValues extends Partial<ShiftRow> {
  flags?: RecordFlag[];
  breakMin?: number;
  km?: number;
  hours?: number;
}

const TITLES: Record<string, string> = {
  'shift.created': 'Shift created',
  'shift.assigned': 'Worker assigned',
  'shift.reopened': 'Shift reopened',
  'shift.released': "Worker can't make it",
  'shift.cancelled': 'Shift cancelled',
  'shift.removed_from_series': 'Removed from its repeating shift',
  'shift.clock_correction_requested': 'Asked for a missing clock time to be recorded',
  'shift_request.created': 'Shift requested',
  'shift_request.approved': 'Request approved',
  'shift_request.rejected': 'Request declined',
  'shift_request.withdrawn': 'Request withdrawn',
  'note.created': 'Note added',
  'report.submitted': 'Report submitted',
  'timesheet.submitted': 'Timesheet submitted',
  'timesheet.approved': 'Timesheet approved',
  'timesheet.sent_back': 'Timesheet sent back',
};

/** The text of each value by its label; an empty string when the value is absent. */
function formatValues(values: AuditedValues, timeZone: string): Record<string, string> {
  const formatInstant = (instant?: Instant | null) =>
    instant ? formatDateTime(instant, timeZone) : '';
  return {
    Start: formatInstant(values.start),
    End: formatInstant(values.end),
    'Sleepover start': formatInstant(values.sleepoverStart),
    'Sleepover end': formatInstant(values.sleepoverEnd),
    Tasks: values.tasks?.join('; ') ?? '',
    Notes: values.notes ?? '',
    Break: values.breakMin ? `${values.breakMin} min` : '',
    Distance: values.km ? `${values.km} km` : '',
    Total: values.hours === undefined ? '' : formatCount(values.hours, 'hour'),
    Flags: values.flags?.map((flag) => RECORD_FLAG_LABELS[flag]).join(', ') ?? '',
  };
}

function formatChanges(event: ShiftAuditEvent, timeZone: string): string[] {
  const oldTexts: Record<string, string | null> = {
    Client: event.oldClientName,
    Worker: event.oldWorkerName,
    ...formatValues(event.oldValues, timeZone),
  };
  const newTexts = {
    Client: event.newClientName,
    Worker: event.newWorkerName ?? event.requesterName,
    ...formatValues(event.newValues, timeZone),
  };
  return Object.entries(newTexts).flatMap(([label, newText]) => {
    const oldText = oldTexts[label];
    if (oldText) return `${label}: ${oldText} → ${newText || 'None'}`;
    return newText ? `${label}: ${newText}` : [];
  });
}

export function formatShiftAuditEvent(event: ShiftAuditEvent, timeZone: string): EntryText {
  const details = formatChanges(event, timeZone);
  if (event.action !== 'clock_event.created') {
    return { title: TITLES[event.action] ?? 'Shift edited', details };
  }
  const { kind, deviceAt, flags } = event.newValues as ClockEvent;
  return {
    title: flags.includes('manual_entry') ? `Clock-${kind} recorded` : `Clocked ${kind}`,
    details: [`Time: ${formatDateTime(deviceAt, timeZone)}`, ...details],
  };
}
