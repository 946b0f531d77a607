import type { Instant } from '@domain/instant';
import type { HomeShiftGroup, Shift } from '@/api/generated';
import { ROUTES } from '@/constants/routes';

export const HOME_SHIFT_GROUPS: Record<
  HomeShiftGroup,
  { title: string; emptyTitle: string; emptyMessage: string }
> = {
  today: {
    title: "Today's shifts",
    emptyTitle: 'No shifts today',
    emptyMessage: 'Shifts rostered for today appear here.',
  },
  on_shift: {
    title: 'On shift now',
    emptyTitle: 'Nobody is on shift',
    emptyMessage: 'Workers appear here once they clock in.',
  },
  late: {
    title: 'Late today',
    emptyTitle: 'Nobody is late',
    emptyMessage: 'A shift appears here when there is no clock-in 10 minutes after it starts.',
  },
  unfilled: {
    title: 'Unfilled today',
    emptyTitle: 'Today is covered',
    emptyMessage: 'No shift today is waiting for a worker.',
  },
  finished: {
    title: 'Finished today',
    emptyTitle: 'Nothing has finished yet',
    emptyMessage: 'Shifts appear here once the worker clocks out.',
  },
  missing_clock_in: {
    title: 'No clock-in',
    emptyTitle: 'Everyone has clocked in',
    emptyMessage: 'A shift appears here when there is no clock-in 10 minutes after it starts.',
  },
  missing_clock_out: {
    title: 'No clock-out',
    emptyTitle: 'Everyone has clocked out',
    emptyMessage: 'A shift appears here when there is no clock-out 30 minutes after it ends.',
  },
  unfilled_soon: {
    title: 'Unfilled in 24 hours',
    emptyTitle: 'The next 24 hours are covered',
    emptyMessage: 'No shift is waiting for a worker.',
  },
};

/** A shift that can still be filled opens Find a worker; any other opens its detail. */
export function getHomeShiftHref(shift: Shift, now: Instant): string {
  const needsWorker = shift.workerId === null && shift.status !== 'cancelled' && shift.end > now;
  return needsWorker ? ROUTES.findWorker(shift.id) : ROUTES.manageShift(shift.id);
}
