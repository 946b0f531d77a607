import type { OrganizationContext } from '../context.ts';
import type { ShiftSeriesRow } from '../database/schema/shift-series.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import type { AssignmentFinding } from '../domain/assignment-finding.ts';
import { isAssignmentActive } from '../domain/client-access.ts';
import { extendObject } from '../domain/extend-object.ts';
import type { Instant } from '../domain/instant.ts';
import type { LocalDate } from '../domain/local-date.ts';
import type { Occurrence } from '../domain/shift-series.ts';
import { isUnfilled } from '../domain/shift-status.ts';
import { checkShiftLength } from '../domain/working-time.ts';
import { findAssignment } from '../repositories/assignments.ts';
import type { SeriesOutcome, SeriesWarning } from '../schemas/shift-series.ts';
import { validateAssignmentSequence } from './assignment-validation.ts';

type SeriesPeople = Pick<ShiftSeriesRow, 'clientId' | 'workerId'>;

export interface PlannedShift extends Occurrence {
  /** The shift that fills the occurrence already, and is to be updated. */
  storedShift?: ShiftRow;
  /** Null when the series has no worker or there are `violations`. */
  workerId: string | null;
  violations: AssignmentFinding[];
  warnings: AssignmentFinding[];
}

/** What saving a series does to the roster. A preview and a save build the same plan. */
export interface SeriesPlan {
  shifts: PlannedShift[];
  removedShifts: ShiftRow[];
  keptShifts: ShiftRow[];
}

export function isUnstarted({ status, start }: ShiftRow, now: Instant): boolean {
  return start > now && (isUnfilled(status) || status === 'assigned');
}

export function listSeriesDates(shifts: ShiftRow[]): LocalDate[] {
  return shifts.flatMap(({ seriesDate }) => seriesDate ?? []);
}

export function listUnfinishedDates(shifts: ShiftRow[], now: Instant): LocalDate[] {
  return listSeriesDates(
    shifts.filter(
      ({ status, end }) => end > now && status !== 'cancelled' && status !== 'completed',
    ),
  );
}

export function hasActiveAssignment(
  { database, organization }: OrganizationContext,
  { workerId, clientId }: SeriesPeople,
): boolean {
  if (workerId === null) return false;
  return isAssignmentActive(findAssignment(database, organization.id, { workerId, clientId }));
}

/** Matches `occurrences` with the series' `storedShifts`, and gives `workerId` each free one. */
export function planSeries(
  context: OrganizationContext,
  workerId: string | null,
  occurrences: Occurrence[],
  storedShifts: ShiftRow[] = [],
): SeriesPlan {
  const now = context.clock.now();
  const isEditable = (shift: ShiftRow): boolean => !shift.isDetached && isUnstarted(shift, now);
  const storedShiftsByDate = new Map(storedShifts.map((shift) => [shift.seriesDate, shift]));
  const occurrenceDates = new Set<LocalDate | null>(occurrences.map(({ date }) => date));
  const keptShifts = storedShifts.filter((shift) => !isEditable(shift));
  const removedShifts = storedShifts.filter(
    (shift) => isEditable(shift) && !occurrenceDates.has(shift.seriesDate),
  );
  const proposals = occurrences
    .map((occurrence) =>
      extendObject(occurrence, { storedShift: storedShiftsByDate.get(occurrence.date) }),
    )
    .filter(({ storedShift, times }) => (storedShift ? isEditable(storedShift) : times.end > now));

  if (workerId === null) {
    const shifts = proposals.map((proposal) => ({
      ...proposal,
      workerId,
      violations: [],
      warnings: checkShiftLength(proposal.times),
    }));
    return { shifts, removedShifts, keptShifts };
  }

  const shifts = validateAssignmentSequence(
    context,
    workerId,
    proposals.map((proposal) =>
      extendObject(proposal.times, { id: proposal.storedShift?.id, proposal }),
    ),
    removedShifts.map(({ id }) => id),
  ).map(({ shift, violations, warnings }) =>
    extendObject(shift.proposal, {
      workerId: violations.length === 0 ? workerId : null,
      violations,
      warnings,
    }),
  );
  return { shifts, removedShifts, keptShifts };
}

/** One entry for each distinct message, so that a weekly warning is not listed 26 times. */
function groupWarnings(shifts: PlannedShift[]): SeriesWarning[] {
  const warningsByMessage = new Map<string, SeriesWarning>();
  for (const { date, warnings } of shifts) {
    for (const { code, message } of warnings) {
      const warning = warningsByMessage.get(message) ?? { code, message, dates: [] };
      warning.dates.push(date);
      warningsByMessage.set(message, warning);
    }
  }
  return [...warningsByMessage.values()];
}

/** Call it before the plan is applied, because `createsAssignment` reads the stored state. */
export function describePlan(
  context: OrganizationContext,
  series: SeriesPeople,
  { shifts, removedShifts, keptShifts }: SeriesPlan,
): SeriesOutcome {
  return {
    dates: shifts.map(({ date }) => date),
    clashes: shifts
      .filter(({ violations }) => violations.length > 0)
      .map(({ date, times: { start, end }, violations }) => ({ date, start, end, violations })),
    warnings: groupWarnings(shifts.filter(({ violations }) => violations.length === 0)),
    adjustedDates: shifts.filter(({ isTimeAdjusted }) => isTimeAdjusted).map(({ date }) => date),
    cancelledDates: listSeriesDates(removedShifts),
    keptDates: listUnfinishedDates(keptShifts, context.clock.now()),
    unassignedShiftCount: shifts.filter(
      ({ storedShift, workerId }) => storedShift?.workerId && storedShift.workerId !== workerId,
    ).length,
    createsAssignment: series.workerId !== null && !hasActiveAssignment(context, series),
  };
}
