import { useMemo } from 'react';
import type { RequestEligibility, Shift } from '@/api/generated';
import type { RosterScope } from '@/api/roster-window.api';
import { useAppSelector, useTimeZone } from '@/lib/hooks/use-app';
import type { QueryStatus } from '@/lib/hooks/use-cached-query';
import { useNow } from '@/lib/hooks/use-now';
import { useOverlaidShifts } from '@/lib/hooks/use-shift';
import { applySnapshot, readStoredSnapshot, type StoredSnapshot } from './offline-snapshot';
import { getWindowArg } from './roster-windows';
import { useWindowStates, type WindowState } from './use-window-states';

export interface Roster {
  /** Every known shift of the windows, once, by start. Open shifts that have ended are left out. */
  shifts: Shift[];
  eligibilityByShiftId: Map<string, RequestEligibility>;
  windows: WindowState[];
  /** Set while it stands in for a window that could not be read. */
  snapshot: StoredSnapshot | undefined;
  status: QueryStatus;
  onVisibleRowsChange(rowIds: string[]): void;
}

function listWindowShifts(window: WindowState, snapshot: StoredSnapshot | undefined): Shift[] {
  const shifts = window.data?.items ?? [];
  const isSnapshotNewer =
    snapshot && !window.isCurrent && snapshot.fetchedAtMs > (window.staleAtMs ?? 0);
  return isSnapshotNewer ? applySnapshot(shifts, window.arg, snapshot) : shifts;
}

function mergeShifts(windows: WindowState[], snapshot: StoredSnapshot | undefined): Shift[] {
  const shifts = windows.flatMap((window) => listWindowShifts(window, snapshot));
  const shiftsById = new Map(shifts.map((shift) => [shift.id, shift]));
  return [...shiftsById.values()].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

/** The shifts of the windows in `windowIndexes`, which must be memoized and ascending. */
export function useRoster(scope: RosterScope, windowIndexes: number[]): Roster {
  const timeZone = useTimeZone();
  const now = useNow();
  const args = useMemo(
    () => windowIndexes.map((index) => getWindowArg(scope, index, timeZone)),
    [scope, windowIndexes, timeZone],
  );
  const { windows, refetch, onVisibleRowsChange } = useWindowStates(args);

  const needsSnapshot = scope === 'mine' && windows.some((window) => !window.isCurrent);
  const readCache = useAppSelector((state) => (needsSnapshot ? state.readCache : undefined));
  const snapshot = useMemo(
    () => readCache && readStoredSnapshot(readCache, timeZone),
    [readCache, timeZone],
  );

  const mergedShifts = useMemo(() => mergeShifts(windows, snapshot), [windows, snapshot]);
  const overlaidShifts = useOverlaidShifts(mergedShifts) ?? mergedShifts;
  const shifts = useMemo(
    () => (scope === 'open' ? overlaidShifts.filter((shift) => shift.end > now) : overlaidShifts),
    [scope, overlaidShifts, now],
  );
  const eligibilityByShiftId = useMemo(() => {
    const eligibility = windows.flatMap((window) => window.data?.eligibility ?? []);
    return new Map(eligibility.map((item) => [item.shiftId, item]));
  }, [windows]);

  const failedWindow = windows.find((window) => window.failure);
  const snapshotAtMs = shifts.length > 0 ? snapshot?.fetchedAtMs : undefined;
  const fetchedAtMs = failedWindow && (failedWindow.staleAtMs ?? snapshotAtMs);
  return {
    shifts,
    eligibilityByShiftId,
    windows,
    snapshot,
    status: { failure: failedWindow?.failure, fetchedAtMs, refetch },
    onVisibleRowsChange,
  };
}
