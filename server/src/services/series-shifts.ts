// Every function here writes several rows, so call it inside a transaction.
import type { OrganizationContext } from '../context.ts';
import type { ShiftSeriesRow } from '../database/schema/shift-series.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import { extendObject } from '../domain/extend-object.ts';
import { isUnfilled } from '../domain/shift-status.ts';
import type { PlannedShift } from './series-plan.ts';
import { applyShiftChanges } from './shift-changes.ts';
import { getAssignmentChanges, settleRequests, storeShift } from './shift-staffing.ts';

/** Creates or updates the shift of one occurrence. It sends the series' worker no alert. */
export function savePlannedShift(
  context: OrganizationContext,
  series: ShiftSeriesRow,
  { date, times, workerId, storedShift }: PlannedShift,
): ShiftRow {
  const { id: seriesId, clientId, tasks, notes } = series;
  const values = extendObject(times, { workerId, tasks, notes });
  if (!storedShift) return storeShift(context, { ...values, clientId, seriesId, seriesDate: date });

  const unfilledStatus = isUnfilled(storedShift.status) ? storedShift.status : 'open';
  const staffing = workerId
    ? getAssignmentChanges(context, storedShift, workerId)
    : { status: unfilledStatus };
  const shift = applyShiftChanges(
    context,
    storedShift,
    { ...values, ...staffing },
    { action: 'shift.updated' },
  );
  if (workerId && storedShift.status === 'requested') settleRequests(context, shift);
  return shift;
}

/**
 * Clears `seriesDate` on shifts that were cancelled along with their series, so that a later edit
 * can fill those dates again. A shift that was cancelled singly keeps its date and is never recreated.
 */
export function clearSeriesDates(context: OrganizationContext, shifts: ShiftRow[]): void {
  for (const shift of shifts) {
    applyShiftChanges(
      context,
      shift,
      { seriesDate: null },
      { action: 'shift.removed_from_series' },
    );
  }
}
