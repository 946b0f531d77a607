import type { RequestContext } from '../context.ts';
import type { LeaveApplicationRow } from '../database/schema/leave.ts';
import { doLeaveDatesOverlap, type LeaveDates } from '../domain/leave.ts';
import { addDays, calculateDaysBetween } from '../domain/local-date.ts';
import type { Period } from '../domain/period.ts';
import { getStartOfDay } from '../domain/time-zone.ts';
import { toShift } from '../policies/shifts.ts';
import { listUnstartedShiftIds } from '../repositories/leave-shifts.ts';
import { listAbsences } from '../repositories/leave.ts';
import { listShiftListingsById } from '../repositories/shift-listings.ts';
import type { Absence, LeaveImpact } from '../schemas/leave.ts';
import type { Shift } from '../schemas/shifts.ts';

const MAX_LISTED_ABSENCES = 20;

type Leave = LeaveDates & Pick<LeaveApplicationRow, 'workerId' | 'status' | 'reopenedShiftIds'>;

export function getLeaveInterval({ startDate, endDate }: LeaveDates, timeZone: string): Period {
  return {
    start: getStartOfDay(startDate, timeZone),
    end: getStartOfDay(addDays(endDate, 1), timeZone),
  };
}

function loadAffectedShifts(context: RequestContext, leaves: Leave[]): Map<Leave, Shift[]> {
  const { database, clock, organization, caller } = context;
  const now = clock.now();
  const pendingLeaves = leaves.filter(({ status }) => status === 'pending');
  const intervals = pendingLeaves.map((leave) => ({
    workerId: leave.workerId,
    ...getLeaveInterval(leave, organization.timeZone),
  }));
  const pendingShiftIds = listUnstartedShiftIds(database, organization.id, intervals, now);
  const getShiftIds = (leave: Leave): string[] => {
    if (leave.status === 'pending') return pendingShiftIds[pendingLeaves.indexOf(leave)] ?? [];
    // A reopened shift may now be a colleague's, which the worker may not see.
    return caller.role === 'coordinator' ? leave.reopenedShiftIds : [];
  };

  const shifts = listShiftListingsById(
    database,
    organization.id,
    leaves.flatMap(getShiftIds),
    caller.id,
  ).map((listing) => toShift(listing, caller, now));
  return new Map(
    leaves.map((leave) => {
      const shiftIds = new Set(getShiftIds(leave));
      return [leave, shifts.filter(({ id }) => shiftIds.has(id))];
    }),
  );
}

/** The disjoint date ranges that cover `leaves`, earliest first. */
function mergeLeaveDates(leaves: Leave[]): LeaveDates[] {
  const ranges: LeaveDates[] = [];
  for (const { startDate, endDate } of leaves.toSorted((first, second) =>
    calculateDaysBetween(second.startDate, first.startDate),
  )) {
    const lastRange = ranges.at(-1);
    if (!lastRange || startDate > lastRange.endDate) ranges.push({ startDate, endDate });
    else if (endDate > lastRange.endDate) lastRange.endDate = endDate;
  }
  return ranges;
}

/** Reads each range separately, because the leave of one page may be years apart. */
function loadAbsences(
  { database, organization, caller }: RequestContext,
  leaves: Leave[],
): Absence[] {
  if (caller.role !== 'coordinator') return [];
  const absences = mergeLeaveDates(leaves).flatMap((dates) =>
    listAbsences(database, organization.id, dates),
  );
  return [...new Map(absences.map((absence) => [absence.id, absence])).values()];
}

/** Loads the impact of all `leaves` together, and returns a getter for that of each one. */
export function loadLeaveImpacts(
  context: RequestContext,
  leaves: Leave[],
): (leave: Leave) => LeaveImpact {
  const shiftsByLeave = loadAffectedShifts(context, leaves);
  const absences = loadAbsences(context, leaves);
  return (leave) => {
    const otherAbsences = absences.filter(
      (absence) => absence.workerId !== leave.workerId && doLeaveDatesOverlap(absence, leave),
    );
    return {
      affectedShifts: shiftsByLeave.get(leave) ?? [],
      otherAbsences: otherAbsences.slice(0, MAX_LISTED_ABSENCES),
      otherAbsenceCount: otherAbsences.length,
    };
  };
}
