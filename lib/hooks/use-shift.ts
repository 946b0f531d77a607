import { useMemo } from 'react';
import type { Shift } from '@/api/generated';
import { overlayClockEvents, overlayShiftDetail, type ShiftView } from '@/lib/sync/overlay';
import { useAppSelector, useCurrentUser } from './use-app';
import { useCachedQuery, type CachedQuery } from './use-cached-query';

/** A shift's detail, with the user's unsent records laid over it. */
export function useShift(shiftId: string): CachedQuery<ShiftView> {
  const user = useCurrentUser();
  const queue = useAppSelector((state) => state.sync);
  const query = useCachedQuery('getShift', { id: shiftId });
  const data = useMemo(
    () => query.data && overlayShiftDetail(query.data, queue, user),
    [query.data, queue, user],
  );
  return { ...query, data };
}

/** Lays the user's unsent clock events over `shifts`. An unaffected shift keeps its identity. */
export function useOverlaidShifts<Target extends Shift>(
  shifts: Target[] | undefined,
): Target[] | undefined {
  const userId = useCurrentUser().id;
  const queue = useAppSelector((state) => state.sync);
  return useMemo(
    () => shifts?.map((shift) => overlayClockEvents(shift, queue, userId)),
    [shifts, queue, userId],
  );
}
