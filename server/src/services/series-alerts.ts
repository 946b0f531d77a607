import type { OrganizationContext } from '../context.ts';
import type { ShiftSeriesRow } from '../database/schema/shift-series.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import { formatSeriesPattern } from '../domain/shift-series.ts';
import { formatCount } from '../domain/text.ts';
import { formatLocalDate } from '../domain/time-format.ts';
import { listPendingRequests } from '../repositories/shift-requests.ts';
import { alertUsers, formatAlertBody } from './alert-delivery.ts';
import type { SeriesPlan } from './series-plan.ts';
import { alertAffectedWorkers } from './shift-alerts.ts';
import { alertUnassignedWorkers } from './shift-staffing.ts';

function serializeTimes(shifts: ShiftRow[]): string {
  return shifts
    .map(({ start, end, sleepoverStart, sleepoverEnd }) =>
      [start, end, sleepoverStart, sleepoverEnd].join(),
    )
    .sort()
    .join();
}

function alertRequesters(context: OrganizationContext, { shifts }: SeriesPlan): void {
  const affectedShifts = shifts.flatMap(({ storedShift, times }) => {
    if (storedShift?.status !== 'requested') return [];
    if (storedShift.start === times.start && storedShift.end === times.end) return [];
    const shift = { id: storedShift.id, ...times };
    const requests = listPendingRequests(context.database, storedShift.orgId, storedShift.id);
    return requests.map(({ workerId }) => ({ workerId, shift }));
  });
  alertAffectedWorkers(context, affectedShifts, {
    kind: 'shift_changed',
    title: 'A shift you requested has new times',
    formatPluralTitle: (shiftCount) => `${shiftCount} shifts you requested have new times`,
    isLinked: true,
  });
}

/** Sends one alert to each worker whose roster the applied `plan` changed. */
export function alertSeriesWorkers(
  context: OrganizationContext,
  series: ShiftSeriesRow,
  plan: SeriesPlan,
  savedShifts: ShiftRow[],
): void {
  alertRequesters(context, plan);
  const previousShifts = [
    ...plan.shifts.flatMap(({ storedShift }) => storedShift ?? []),
    ...plan.removedShifts,
  ];
  const heldShifts = savedShifts.filter(({ workerId }) => workerId !== null);
  const [firstShift] = heldShifts;
  alertUnassignedWorkers(
    context,
    previousShifts.filter(({ workerId }) => workerId !== firstShift?.workerId),
  );
  if (!firstShift?.workerId) return;

  const previouslyHeld = previousShifts.filter(({ workerId }) => workerId === firstShift.workerId);
  if (serializeTimes(previouslyHeld) === serializeTimes(heldShifts)) return;

  const isNew = previouslyHeld.length === 0;
  const clashCount = savedShifts.length - heldShifts.length;
  const exceptions = clashCount > 0 ? `You're not on ${formatCount(clashCount, 'date')}` : null;
  alertUsers(context, [firstShift.workerId], {
    kind: isNew ? 'shift_assigned' : 'shift_changed',
    title: isNew ? 'You have a new repeating shift' : 'Your repeating shift has changed',
    body: formatAlertBody(
      formatSeriesPattern(series),
      `From ${formatLocalDate(series.startDate)}`,
      exceptions,
    ),
    link: { type: 'shift', id: firstShift.id },
  });
}
