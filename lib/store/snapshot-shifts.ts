import type { ShiftDetail } from '@/api/generated';
import type { ReadCacheState } from './read-cache-slice';

/** The worker's shifts in the latest offline snapshot, in no particular order. */
export function listSnapshotShifts(entries: ReadCacheState['entries']): ShiftDetail[] {
  return Object.entries(entries)
    .filter(([key, entry]) => entry.isPrefetched && key.startsWith('getShift('))
    .map(([, entry]) => entry.data as ShiftDetail);
}
