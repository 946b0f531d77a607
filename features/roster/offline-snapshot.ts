import type { Instant } from '@domain/instant';
import { getOfflineSnapshotRange } from '@domain/offline-snapshot';
import type { Shift } from '@/api/generated';
import type { ReadCacheState } from '@/lib/store/read-cache-slice';
import { listSnapshotShifts } from '@/lib/store/snapshot-shifts';

interface Range {
  from: Instant;
  to: Instant;
}

export interface StoredSnapshot {
  shifts: Shift[];
  /** `shifts` holds every one of the worker's shifts in this range. */
  range: Range;
  fetchedAtMs: number;
}

export function overlapsRange(shift: Shift, { from, to }: Range): boolean {
  return shift.start < to && shift.end > from;
}

export function readStoredSnapshot(
  { entries, snapshotFetchedAtMs }: ReadCacheState,
  timeZone: string,
): StoredSnapshot | undefined {
  if (!snapshotFetchedAtMs) return undefined;
  return {
    shifts: listSnapshotShifts(entries),
    range: getOfflineSnapshotRange(new Date(snapshotFetchedAtMs).toISOString(), timeZone),
    fetchedAtMs: snapshotFetchedAtMs,
  };
}

/** Replaces the part of a window's older `shifts` that the snapshot covers. */
export function applySnapshot(shifts: Shift[], range: Range, snapshot: StoredSnapshot): Shift[] {
  return [
    ...shifts.filter((shift) => !overlapsRange(shift, snapshot.range)),
    ...snapshot.shifts.filter((shift) => overlapsRange(shift, range)),
  ];
}
