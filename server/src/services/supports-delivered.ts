import type { OrganizationContext } from '../context.ts';
import type { Instant } from '../domain/instant.ts';
import { calculateTimesheetTotals } from '../domain/timesheet.ts';
import {
  listDeliveredShifts,
  type ClientRecordFilter,
  type DeliveredShift,
} from '../repositories/client-record.ts';
import { iterateBatches } from './export-batches.ts';

export interface DeliveredSupport {
  shiftId: string;
  workerName: string;
  start: Instant;
  /** Null, like `hours`, when the worker has not clocked out. */
  end: Instant | null;
  hours: number | null;
  km: number | null;
  sleepoverMin: number;
  /** Where the times come from, in the user's words. */
  source: string;
}

/** Times come from the timesheet once it is submitted, and from the clock events until then. */
function toDeliveredSupport({ shift, workerName, timesheet }: DeliveredShift): DeliveredSupport {
  const identity = { shiftId: shift.id, workerName };
  if (timesheet) {
    const { start, end, hours, km, sleepoverMin, status } = timesheet;
    const source = status === 'approved' ? 'Approved timesheet' : 'Submitted timesheet';
    return { ...identity, start, end, hours, km, sleepoverMin, source };
  }
  const start = shift.clockInAt ?? shift.start;
  const end = shift.clockOutAt;
  if (!end) {
    return {
      ...identity,
      start,
      end,
      hours: null,
      km: null,
      sleepoverMin: 0,
      source: 'No clock-out',
    };
  }
  const { hours, sleepoverMin } = calculateTimesheetTotals({ start, end, breakMin: 0 }, shift);
  return { ...identity, start, end, hours, km: null, sleepoverMin, source: 'Clock times' };
}

export async function* iterateDeliveredSupports(
  { database, organization }: OrganizationContext,
  filter: ClientRecordFilter,
): AsyncGenerator<DeliveredSupport[]> {
  for await (const rows of iterateBatches(
    (page) => listDeliveredShifts(database, organization.id, filter, page),
    (row) => row.shift.start,
  )) {
    yield rows.map(toDeliveredSupport);
  }
}
