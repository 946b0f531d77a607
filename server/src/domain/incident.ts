import { DEVICE_CLOCK_TOLERANCE_MINUTES } from './clock.ts';
import type { INCIDENT_CATEGORIES, INCIDENT_SEVERITIES } from './enums.ts';
import type { FieldErrors } from './field-errors.ts';
import { addMinutes, type Instant } from './instant.ts';
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from './limits.ts';
import { validateRequiredText, validateTextLength } from './text.ts';

export type IncidentCategory = (typeof INCIDENT_CATEGORIES)[number];
export type IncidentSeverity = (typeof INCIDENT_SEVERITIES)[number];

interface IncidentFields {
  occurredAt: Instant;
  location: string;
  category?: IncidentCategory | null;
  severity?: IncidentSeverity | null;
  description: string;
  actionTaken: string;
  witnesses?: string;
}

/** Returns the user-facing message when `instant` is further ahead of `now` than clock drift explains. */
export function validateNotInFuture(instant: Instant, now: Instant): string | undefined {
  return instant > addMinutes(now, DEVICE_CLOCK_TOLERANCE_MINUTES)
    ? "That time hasn't happened yet. Check the date and time."
    : undefined;
}

export function validateIncident(
  incident: IncidentFields,
  now: Instant,
): FieldErrors<keyof IncidentFields> {
  return {
    occurredAt: validateNotInFuture(incident.occurredAt, now),
    location: validateRequiredText(
      incident.location,
      MAX_SHORT_TEXT_LENGTH,
      'Say where it happened.',
    ),
    category: incident.category ? undefined : 'Choose the type of incident.',
    severity: incident.severity ? undefined : 'Choose how serious it was.',
    description: validateRequiredText(
      incident.description,
      MAX_LONG_TEXT_LENGTH,
      'Describe what happened.',
    ),
    actionTaken: validateRequiredText(
      incident.actionTaken,
      MAX_LONG_TEXT_LENGTH,
      'Say what you did about it.',
    ),
    witnesses: validateTextLength(incident.witnesses ?? '', MAX_LONG_TEXT_LENGTH),
  };
}

export function isHighSeverity(severity: IncidentSeverity): boolean {
  return severity === 'high' || severity === 'critical';
}

/** Whether every coordinator is alerted and emailed as soon as the incident arrives. */
export function isSeriousIncident(incident: {
  category: IncidentCategory;
  severity: IncidentSeverity;
}): boolean {
  return isHighSeverity(incident.severity) || incident.category === 'abuse_or_neglect';
}
