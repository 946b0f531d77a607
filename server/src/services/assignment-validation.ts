import type { OrganizationContext } from '../context.ts';
import {
  evaluateAssignment,
  type AssignmentValidation,
  type ProposedShift,
  type WorkerSchedule,
} from '../domain/assignment-rules.ts';
import { extendObject } from '../domain/extend-object.ts';
import { addMinutes } from '../domain/instant.ts';
import { SCHADS_THRESHOLDS } from '../domain/schads.ts';
import { getShiftCalendar, type ShiftCalendar } from '../domain/shift-calendar.ts';
import { BusinessRuleError, requireRecord } from '../errors.ts';
import { getEarliestOverlappingStart } from '../repositories/roster.ts';
import { readWorkerSchedules, type ScheduleRange } from '../repositories/worker-schedules.ts';

export interface ProposedAssignment {
  workerId: string;
  shift: ProposedShift;
}

/** Covers the shift's week, and any shift that overlaps it or is within a rest period of it. */
function getScheduleRange(
  shift: ProposedShift,
  { week }: ShiftCalendar,
): Omit<ScheduleRange, 'workerId'> {
  const restMinutes = SCHADS_THRESHOLDS.minRestHours * 60;
  const from = getEarliestOverlappingStart(addMinutes(shift.start, -restMinutes));
  const to = addMinutes(shift.end, restMinutes);
  return { from: from < week.start ? from : week.start, to: to > week.end ? to : week.end };
}

/** Loads what the proposals need, with a fixed number of queries. An unknown worker id gets 403. */
function loadSchedules<Proposal extends ProposedAssignment>(
  { database, organization, caller }: OrganizationContext,
  proposals: Proposal[],
): { proposal: Proposal; calendar: ShiftCalendar; schedule: WorkerSchedule }[] {
  const calendars = new Map<ProposedShift, ShiftCalendar>();
  const ranges = new Map<string, ScheduleRange>();
  const entries = proposals.map((proposal) => {
    const { workerId, shift } = proposal;
    const calendar = calendars.get(shift) ?? getShiftCalendar(shift, organization.timeZone);
    calendars.set(shift, calendar);
    const { from, to } = getScheduleRange(shift, calendar);
    const range = ranges.get(workerId) ?? { workerId, from, to };
    if (from < range.from) range.from = from;
    if (to > range.to) range.to = to;
    ranges.set(workerId, range);
    return { proposal, calendar };
  });

  const schedules = readWorkerSchedules(database, organization.id, [...ranges.values()]);
  if (caller?.role === 'worker') {
    for (const schedule of schedules.values()) {
      schedule.shifts = schedule.shifts.map((shift) => ({ ...shift, clientName: undefined }));
    }
  }
  return entries.map((entry) =>
    extendObject(entry, {
      schedule: requireRecord(schedules.get(entry.proposal.workerId)),
    }),
  );
}

/** Validates alternatives, each against the stored roster alone. Returns each with its result. */
export function validateAssignments<Proposal extends ProposedAssignment>(
  context: OrganizationContext,
  proposals: Proposal[],
): (Proposal & AssignmentValidation)[] {
  return loadSchedules(context, proposals).map(({ proposal, calendar, schedule }) =>
    extendObject(proposal, evaluateAssignment(proposal.shift, calendar, schedule)),
  );
}

/**
 * Validates shifts that one worker is to take together, such as a series. Each shift without a
 * violation counts against the later ones, and replaces the stored shift that has its `id`. The
 * stored shifts in `removedShiftIds` are about to be cancelled, so they do not count.
 */
export function validateAssignmentSequence<Shift extends ProposedShift>(
  context: OrganizationContext,
  workerId: string,
  shifts: Shift[],
  removedShiftIds: string[] = [],
): ({ shift: Shift } & AssignmentValidation)[] {
  const replacedIds = new Set([...shifts.map(({ id }) => id), ...removedShiftIds]);
  const acceptedShifts: ProposedShift[] = [];
  const proposals = shifts.map((shift) => ({ workerId, shift }));
  return loadSchedules(context, proposals).map(({ proposal: { shift }, calendar, schedule }) => {
    const heldShifts = [
      ...schedule.shifts.filter(({ id }) => !replacedIds.has(id)),
      ...acceptedShifts,
    ].sort((first, second) => (first.start < second.start ? -1 : 1));
    const validation = evaluateAssignment(shift, calendar, { ...schedule, shifts: heldShifts });
    if (validation.violations.length === 0) acceptedShifts.push(shift);
    return { shift, ...validation };
  });
}

/** Call it inside the transaction of the write that depends on the result. */
export function validateAssignment(
  context: OrganizationContext,
  workerId: string,
  shift: ProposedShift,
): AssignmentValidation {
  const [result] = validateAssignments(context, [{ workerId, shift }]);
  const { violations, warnings, weekHours } = requireRecord(result);
  return { violations, warnings, weekHours };
}

/** Refuses with 422 and the code of the first violation. */
export function assertAssignable(
  context: OrganizationContext,
  workerId: string,
  shift: ProposedShift,
): void {
  const { violations } = validateAssignment(context, workerId, shift);
  if (!violations[0]) return;
  const summary =
    workerId === context.caller?.id
      ? "You can't take this shift"
      : "This worker isn't free for this shift";
  const sentences = [summary, ...violations.map(({ message }) => message)];
  throw new BusinessRuleError(violations[0].code, `${sentences.join('. ')}.`);
}
