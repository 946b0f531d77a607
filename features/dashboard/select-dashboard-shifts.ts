import { getClockInWindowState } from '@domain/clock';
import type { Instant } from '@domain/instant';
import { DASHBOARD_SHIFT_COUNT } from '@domain/offline-snapshot';
import type { Dashboard, Shift } from '@/api/generated';

interface DashboardShifts {
  /** The latest shift with a clock-in and no clock-out, or else the next shift. */
  mainShift: Shift | undefined;
  otherClockedInShifts: Shift[];
  /** A shift that is open for clock-in while an earlier one still holds the main card. */
  dueShift: Shift | undefined;
}

/**
 * The shifts that had no clock-out when they were read. A full list of upcoming shifts continues
 * with the offline snapshot's, so that it does not run out over several days without a connection.
 */
export function listUnfinishedShifts(dashboard: Dashboard, snapshotShifts: Shift[]): Shift[] {
  const lastShift = dashboard.upcomingShifts[DASHBOARD_SHIFT_COUNT - 1];
  const laterShifts = snapshotShifts
    .filter(({ start, status }) => lastShift && start > lastShift.start && status === 'assigned')
    .sort((a, b) => a.start.localeCompare(b.start));
  return [...dashboard.clockedInShifts, ...dashboard.upcomingShifts, ...laterShifts];
}

/** `shifts` may be a stored response, so what has ended since then is left out here. */
export function selectDashboardShifts(shifts: Shift[], now: Instant): DashboardShifts {
  const [clockedInShift, ...otherClockedInShifts] = shifts
    .filter((shift) => shift.clockInAt && !shift.clockOutAt)
    .sort((a, b) => b.start.localeCompare(a.start));
  const nextShift = shifts.find((shift) => shift.status === 'assigned' && shift.end > now);
  const isNextShiftDue = nextShift && getClockInWindowState(nextShift, now) === 'open';
  return {
    mainShift: clockedInShift ?? nextShift,
    otherClockedInShifts,
    dueShift: clockedInShift && isNextShiftDue ? nextShift : undefined,
  };
}
