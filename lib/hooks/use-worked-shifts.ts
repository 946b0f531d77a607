import { useMemo } from 'react';
import type { WorkedShift } from '@/api/generated';
import {
  listUnsentWorkedShifts,
  overlayWorkedShift,
  type WorkedShiftView,
} from '@/lib/sync/worked-shifts';
import { useAppSelector, useCurrentUser } from './use-app';
import { useSnapshotShifts } from './use-snapshot-shifts';

/**
 * Lays the user's unsent records over `shifts`, which are latest first. `includesUnsent` adds the
 * shifts that were finished offline, and is for a list that no filter could exclude them from.
 */
export function useWorkedShifts(
  shifts: WorkedShift[] | undefined,
  { includesUnsent }: { includesUnsent: boolean },
): WorkedShiftView[] | undefined {
  const userId = useCurrentUser().id;
  const queue = useAppSelector((state) => state.sync);
  const snapshotShifts = useSnapshotShifts();
  return useMemo(() => {
    const unlistedShifts = listUnsentWorkedShifts(
      includesUnsent ? snapshotShifts : [],
      queue,
    ).filter(({ id }) => !shifts?.some((shift) => shift.id === id));
    const allShifts =
      unlistedShifts.length > 0
        ? [...unlistedShifts, ...(shifts ?? [])].sort((a, b) => b.start.localeCompare(a.start))
        : shifts;
    return allShifts?.map((shift) => overlayWorkedShift(shift, queue, userId));
  }, [shifts, includesUnsent, snapshotShifts, queue, userId]);
}
