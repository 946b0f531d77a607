import { calculateDistanceMeters, toCoordinates, type Coordinates } from './distance.ts';
import type { ClockKind, RecordFlag, ShiftStatus } from './enums.ts';
import { addMinutes, type Instant } from './instant.ts';

/** A worker with no clock-in this long after the start counts as late. */
export const CLOCK_IN_GRACE_MINUTES = 10;
const CLOCK_IN_LEAD_MINUTES = 15;
const MAX_ACCURACY_M = 100;

/** How far a phone's clock may run ahead of the server's, and how late a receipt is on time. */
export const DEVICE_CLOCK_TOLERANCE_MINUTES = 5;

export type ClockInWindowState = 'not_open' | 'open' | 'closed';

export function getClockInOpeningTime(shift: { start: Instant }): Instant {
  return addMinutes(shift.start, -CLOCK_IN_LEAD_MINUTES);
}

// The window is half-open: it includes its opening time and excludes the shift's end.
export function getClockInWindowState(
  shift: { start: Instant; end: Instant },
  at: Instant,
): ClockInWindowState {
  if (at < getClockInOpeningTime(shift)) return 'not_open';
  return at < shift.end ? 'open' : 'closed';
}

export interface ReportedPosition {
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
}

export interface PositionAssessment {
  distanceM: number | null;
  /** Any flag here requires a reason from the worker. */
  flags: RecordFlag[];
}

export function assessPosition(
  position: ReportedPosition,
  clientCoordinates: Coordinates | null,
  clockRadiusM: number,
): PositionAssessment {
  const coordinates = toCoordinates(position);
  if (!coordinates) return { distanceM: null, flags: ['no_location'] };
  if (!clientCoordinates) return { distanceM: null, flags: [] };

  const distanceM = calculateDistanceMeters(coordinates, clientCoordinates);
  // Phones report an unknown accuracy as null, zero or a negative number.
  const accuracyM = position.accuracyM ?? 0;
  const flags: RecordFlag[] = [];
  if (distanceM > clockRadiusM) flags.push('outside_radius');
  if (accuracyM <= 0 || accuracyM > MAX_ACCURACY_M) flags.push('low_accuracy');
  return { distanceM, flags };
}

/** The first clock event that a shift should have by `now` and lacks. */
export function getMissingClockKind(
  shift: {
    end: Instant;
    status: ShiftStatus;
    clockInAt: Instant | null;
    clockOutAt: Instant | null;
  },
  now: Instant,
): ClockKind | null {
  if (shift.clockOutAt || now < shift.end) return null;
  if (shift.clockInAt) return 'out';
  return shift.status === 'assigned' ? 'in' : null;
}
