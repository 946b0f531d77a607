import type { FieldErrors } from '@domain/field-errors';
import { validateIncident, type IncidentCategory, type IncidentSeverity } from '@domain/incident';
import type { Instant } from '@domain/instant';
import { validateLocalTime } from '@domain/shift';
import { formatLocalDate, formatShiftTimes } from '@domain/time-format';
import { toInstant, toLocalDateTime, type LocalDateTime } from '@domain/time-zone';
import type { Shift } from '@/api/generated';
import type { Person } from '@/components/forms';
import type { FailedItem } from '@/lib/hooks/use-failed-item';
import type { EnqueueRequest } from '@/lib/sync/queue-types';

export interface LinkedShift {
  id: string;
  clientId: string | null;
  label: string;
}

export interface IncidentValues extends LocalDateTime {
  client: Person | null;
  shift: LinkedShift | null;
  location: string;
  category: IncidentCategory | null;
  severity: IncidentSeverity | null;
  description: string;
  actionTaken: string;
  witnesses: string;
  photoFileNames: string[];
}

export function toLinkedShift(shift: Shift, timeZone: string): LinkedShift {
  return {
    id: shift.id,
    clientId: shift.clientId,
    label: formatShiftTimes(shift, timeZone),
  };
}

/** Keeps the link to a shift whose details cannot be read, so that reporting is never blocked. */
export function createUnreadLinkedShift(id: string, clientId: string | null): LinkedShift {
  return { id, clientId, label: 'The shift you started from' };
}

export function createBlankValues(now: Instant, timeZone: string): IncidentValues {
  return {
    ...toLocalDateTime(now, timeZone),
    client: null,
    shift: null,
    location: '',
    category: null,
    severity: null,
    description: '',
    actionTaken: '',
    witnesses: '',
    photoFileNames: [],
  };
}

export function getShiftValues(
  shift: Shift,
  timeZone: string,
): Pick<IncidentValues, 'client' | 'shift' | 'location'> {
  const { preferredName, address } = shift.client;
  return {
    client: preferredName === null ? null : { id: shift.clientId, name: preferredName },
    shift: toLinkedShift(shift, timeZone),
    location: address ?? '',
  };
}

export function getFailedItemValues(
  { item, photoFileNames }: FailedItem<'incident'>,
  timeZone: string,
): IncidentValues {
  const { occurredAt, clientId = null, shiftId, witnesses = '', ...fields } = item.body;
  return {
    ...fields,
    ...toLocalDateTime(occurredAt, timeZone),
    client: clientId ? { id: clientId, name: item.clientName ?? 'Your client' } : null,
    shift: shiftId ? createUnreadLinkedShift(shiftId, clientId) : null,
    witnesses,
    photoFileNames,
  };
}

export function validateIncidentValues(
  values: IncidentValues,
  now: Instant,
  timeZone: string,
): FieldErrors {
  const { occurredAt: futureMessage, ...errors } = validateIncident(
    { ...values, occurredAt: toInstant(values, timeZone) },
    now,
  );
  return { ...errors, time: validateLocalTime(values, timeZone) ?? futureMessage };
}

/** `values` must have passed `validateIncidentValues`. */
export function toEnqueueRequest(values: IncidentValues, timeZone: string): EnqueueRequest {
  const { client, category, severity } = values;
  if (!category || !severity) throw new Error('toEnqueueRequest requires category and severity');
  const shiftId = values.shift?.id ?? null;
  return {
    write: {
      type: 'incident',
      shiftId,
      clientName: client?.name,
      body: {
        clientId: client?.id ?? null,
        shiftId,
        occurredAt: toInstant(values, timeZone),
        location: values.location.trim(),
        category,
        severity,
        description: values.description.trim(),
        actionTaken: values.actionTaken.trim(),
        witnesses: values.witnesses.trim(),
      },
    },
    subject: [client?.name, formatLocalDate(values.date)].filter(Boolean).join(' · '),
    photoFileNames: values.photoFileNames,
  };
}
