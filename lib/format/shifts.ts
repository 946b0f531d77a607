import { CLOCK_IN_GRACE_MINUTES } from '@domain/clock';
import { addMinutes, type Instant } from '@domain/instant';
import { formatCount } from '@domain/text';
import { formatLocalDate } from '@domain/time-format';
import { toLocalDate } from '@domain/time-zone';
import type { Shift } from '@/api/generated';
import type { Tone } from '@/theme';

const STATUS_BADGES: Record<Shift['status'], { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'warning' },
  requested: { label: 'Requested', tone: 'accent' },
  assigned: { label: 'Assigned', tone: 'info' },
  in_progress: { label: 'In progress', tone: 'success' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

const NO_CLOCK_IN_BADGE = { label: 'No clock-in', tone: 'warning' } as const;

export function getShiftBadge(
  shift: Pick<Shift, 'status' | 'end'>,
  now: Instant,
): { label: string; tone: Tone } {
  if (shift.status === 'assigned' && shift.end <= now) return NO_CLOCK_IN_BADGE;
  if (shift.status === 'in_progress' && shift.end <= now)
    return { label: 'No clock-out', tone: 'warning' };
  return STATUS_BADGES[shift.status];
}

/** Coordinators see a missing clock-in while the shift can still be covered, not only after it ends. */
export function getLateBadge(
  shift: Pick<Shift, 'status' | 'start'>,
  now: Instant,
): typeof NO_CLOCK_IN_BADGE | undefined {
  const isLate =
    shift.status === 'assigned' && addMinutes(shift.start, CLOCK_IN_GRACE_MINUTES) <= now;
  return isLate ? NO_CLOCK_IN_BADGE : undefined;
}

/** The client's name, or the suburb of an open shift whose client the worker may not see. */
export function getShiftTitle({
  client,
}: {
  client: Pick<Shift['client'], 'preferredName' | 'suburb'>;
}): string {
  return client.preferredName ?? (client.suburb ? `Shift in ${client.suburb}` : 'Open shift');
}

/** "Jack W. · Mon 11 Jan" */
export function formatShiftSubject(
  shift: Pick<Shift, 'client' | 'start'>,
  timeZone: string,
): string {
  return `${getShiftTitle(shift)} · ${formatLocalDate(toLocalDate(shift.start, timeZone))}`;
}

/** "50 m", "2.0 km" */
export function formatDistance(distanceM: number): string {
  return Math.round(distanceM) < 1000
    ? `${Math.round(distanceM)} m`
    : `${(distanceM / 1000).toFixed(1)} km`;
}

/** "3 future shifts will be cancelled." */
export function describeFutureShifts(count: number, outcome: 'reopened' | 'cancelled'): string {
  if (count === 0) return 'No future shifts are affected.';
  return `${formatCount(count, 'future shift')} will be ${outcome}.`;
}
