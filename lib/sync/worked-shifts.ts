import type { ShiftDetail, WorkedShift } from '@/api/generated';
import { listItems, listSentAndQueuedItems, overlayClockEvents, type SyncStatus } from './overlay';
import type { StoredQueue } from './queue-types';

export interface WorkedShiftView extends WorkedShift {
  /** Of the shift's unsent clock events and report; `failed` if any of them is. */
  syncStatus?: SyncStatus;
}

/** Applies the user's clock events and report. An unaffected shift keeps its identity. */
export function overlayWorkedShift(
  shift: WorkedShift,
  queue: StoredQueue,
  userId: string,
): WorkedShiftView {
  const clockedShift = overlayClockEvents(shift, queue, userId);
  const isReportSubmitted =
    shift.isReportSubmitted ||
    listItems(listSentAndQueuedItems(queue), 'report', shift.id).some(
      ({ body }) => body.status === 'submitted',
    );
  const unsentItems = [
    ...listItems(queue.items, 'clock', shift.id),
    ...listItems(queue.items, 'report', shift.id),
  ];
  const syncStatus = (unsentItems.find(({ status }) => status === 'failed') ?? unsentItems[0])
    ?.status;
  return syncStatus || isReportSubmitted !== shift.isReportSubmitted
    ? { ...clockedShift, isReportSubmitted, syncStatus }
    : clockedShift;
}

/** The `shifts` whose clock-out is still in the queue, which no list from the server has as worked. */
export function listUnsentWorkedShifts(shifts: ShiftDetail[], queue: StoredQueue): WorkedShift[] {
  return shifts
    .filter(({ id }) => listItems(queue.items, 'clock', id).some(({ body }) => body.kind === 'out'))
    .map((shift) => ({
      ...shift,
      missingClockKind: null,
      isReportSubmitted: shift.report?.status === 'submitted',
    }));
}
