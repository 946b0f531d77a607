import { INCIDENT_CATEGORY_LABELS } from '@domain/incident-labels';
import type { Instant } from '@domain/instant';
import { formatCount } from '@domain/text';
import { toLocalDate } from '@domain/time-zone';
import type { CoordinatorHome, SeriousIncident, Shift } from '@/api/generated';
import type { IconName } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatAge, formatDayAndTimeRange } from '@/lib/format/dates';
import { getCountdownBadge } from '@/lib/format/incidents';
import { getFirstName } from '@/lib/format/names';
import { getShiftTitle } from '@/lib/format/shifts';
import type { Tone } from '@/theme';
import { getHomeShiftHref } from './home-shift-groups';

const MAX_SHIFT_ROWS_PER_GROUP = 2;

/** A row of "Needs you now". */
export interface UrgentItem {
  key: string;
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
  href: string;
}

type ItemText = Pick<UrgentItem, 'title' | 'subtitle'>;

function getIncidentTitle({ severity, category, nextNotificationDueAt }: SeriousIncident): string {
  if (severity === 'critical') return 'Critical incident';
  if (severity === 'high') return 'High-severity incident';
  return nextNotificationDueAt ? 'Reportable incident' : INCIDENT_CATEGORY_LABELS[category];
}

function listIncidentItems(
  { items, totalCount }: CoordinatorHome['seriousIncidents'],
  now: Instant,
): UrgentItem[] {
  const appearance = { icon: 'warning', tone: 'danger' } as const;
  const rows = items.map((incident) => ({
    ...appearance,
    key: incident.id,
    title: [getIncidentTitle(incident), incident.clientName].filter(Boolean).join(' · '),
    subtitle: incident.nextNotificationDueAt
      ? `NDIS notification ${getCountdownBadge(incident.nextNotificationDueAt, now).label.toLowerCase()}`
      : `${incident.reporterName} · ${formatAge(incident.occurredAt, now)}`,
    href: ROUTES.incident(incident.id),
  }));
  if (totalCount === items.length) return rows;
  const title = formatCount(totalCount - items.length, 'more serious incident');
  return [...rows, { ...appearance, key: 'incidents', title, href: ROUTES.approvals('incidents') }];
}

const SHIFT_GROUPS = {
  missing_clock_in: { field: 'missingClockIns', icon: 'alarm', overflowLabel: 'with no clock-in' },
  missing_clock_out: {
    field: 'missingClockOuts',
    icon: 'time',
    overflowLabel: 'with no clock-out',
  },
  unfilled_soon: {
    field: 'unfilledSoon',
    icon: 'person-add',
    overflowLabel: 'unfilled within 24 hours',
  },
} as const;

/** Most urgent first: incidents, missing clock events, then unfilled shifts. */
export function listUrgentItems(
  home: CoordinatorHome,
  now: Instant,
  timeZone: string,
): UrgentItem[] {
  function listShiftItems(
    group: keyof typeof SHIFT_GROUPS,
    describeShift: (shift: Shift) => ItemText,
  ): UrgentItem[] {
    const { field, icon, overflowLabel } = SHIFT_GROUPS[group];
    const { items, totalCount } = home[field];
    const appearance = { icon, tone: 'warning' } as const;
    const rows = items.slice(0, MAX_SHIFT_ROWS_PER_GROUP).map((shift) => ({
      ...appearance,
      ...describeShift(shift),
      key: shift.id,
      href: getHomeShiftHref(shift, now),
    }));
    if (totalCount === rows.length) return rows;
    const title = `${totalCount - rows.length} more ${overflowLabel}`;
    return [...rows, { ...appearance, key: group, title, href: ROUTES.homeShifts(group) }];
  }

  return [
    ...listIncidentItems(home.seriousIncidents, now),
    ...listShiftItems('missing_clock_in', (shift) => ({
      title: `${getFirstName(shift.workerName ?? '')} hasn't clocked in`,
      subtitle: `${getShiftTitle(shift)} · started ${formatAge(shift.start, now)}`,
    })),
    ...listShiftItems('missing_clock_out', (shift) => ({
      title: `${getFirstName(shift.workerName ?? '')} hasn't clocked out`,
      subtitle: `${getShiftTitle(shift)} · ended ${formatAge(shift.end, now)}`,
    })),
    ...listShiftItems('unfilled_soon', (shift) => ({
      title: `${getShiftTitle(shift)} needs a worker`,
      subtitle: formatDayAndTimeRange(shift, timeZone, toLocalDate(now, timeZone)),
    })),
  ];
}
