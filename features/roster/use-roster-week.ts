import type { Instant } from '@domain/instant';
import { addDays, type LocalDate } from '@domain/local-date';
import { toInstantRange } from '@domain/local-date-range';
import { calculateWorkingHours } from '@domain/working-time';
import { useMemo } from 'react';
import type { RosterScope } from '@/api/roster-window.api';
import { useTimeZone } from '@/lib/hooks/use-app';
import { overlapsRange } from './offline-snapshot';
import { listWindowIndexes } from './roster-windows';
import { useRoster, type Roster } from './use-roster';

interface RosterWeek extends Roster {
  /** False when an empty `shifts` would mean "not loaded" rather than "no shifts". */
  isKnown: boolean;
  /** Undefined while only part of the week is known. */
  workingHours: number | undefined;
  /** The start of the first shift after the week. */
  nextShiftStart: Instant | undefined;
}

export function useRosterWeek(scope: RosterScope, weekStart: LocalDate): RosterWeek {
  const timeZone = useTimeZone();
  const windowIndexes = useMemo(() => listWindowIndexes(weekStart, 7), [weekStart]);
  const roster = useRoster(scope, windowIndexes);
  const range = useMemo(
    () => toInstantRange({ from: weekStart, to: addDays(weekStart, 6) }, timeZone),
    [weekStart, timeZone],
  );
  const shifts = useMemo(
    () => roster.shifts.filter((shift) => overlapsRange(shift, range)),
    [roster.shifts, range],
  );

  const snapshotRange = roster.snapshot?.range;
  const isComplete =
    roster.windows.every((window) => window.data) ||
    (!!snapshotRange && snapshotRange.from <= range.from && snapshotRange.to >= range.to);
  const workedShifts = shifts.filter((shift) => shift.status !== 'cancelled');
  return {
    ...roster,
    shifts,
    isKnown: isComplete || shifts.length > 0,
    workingHours: isComplete
      ? calculateWorkingHours(workedShifts, { start: range.from, end: range.to })
      : undefined,
    nextShiftStart:
      roster.shifts.find((shift) => shift.start >= range.to)?.start ??
      roster.windows.at(-1)?.data?.nextShiftStart ??
      undefined,
  };
}
