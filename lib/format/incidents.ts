import type { IncidentCategory, IncidentSeverity } from '@domain/incident';
import { INCIDENT_CATEGORY_LABELS } from '@domain/incident-labels';
import { calculateMinutesBetween, type Instant } from '@domain/instant';
import { formatCount } from '@domain/text';
import type { Tone } from '@/theme';
import { formatMinutes } from './dates';

const DAY_MINUTES = 24 * 60;

export const INCIDENT_SEVERITY_TONES: Record<IncidentSeverity, Tone> = {
  low: 'info',
  medium: 'warning',
  high: 'danger',
  critical: 'danger',
};

/** "Injury · Jack W." */
export function formatIncidentTitle(incident: {
  category: IncidentCategory;
  clientName: string | null;
}): string {
  const category =
    incident.category === 'other' ? 'Incident' : INCIDENT_CATEGORY_LABELS[incident.category];
  return incident.clientName ? `${category} · ${incident.clientName}` : category;
}

function formatDuration(minutes: number): string {
  if (minutes < 2 * DAY_MINUTES) return formatMinutes(minutes);
  return formatCount(Math.floor(minutes / DAY_MINUTES), 'day');
}

/** "Due in 3 h 20 min", "Due in 4 days", "Overdue by 5 min". Rounded down, so it never overstates the time left. */
export function getCountdownBadge(dueAt: Instant, now: Instant): { label: string; tone: Tone } {
  const minutes = calculateMinutesBetween(now, dueAt);
  if (Math.abs(minutes) < 1) return { label: 'Due now', tone: 'danger' };
  return minutes < 0
    ? { label: `Overdue by ${formatDuration(-minutes)}`, tone: 'danger' }
    : { label: `Due in ${formatDuration(minutes)}`, tone: 'warning' };
}
