import type { AssignmentFinding } from './assignment-finding.ts';
import { calculateMinutesBetween, HOUR_MS, type Instant } from './instant.ts';
import type { Period } from './period.ts';
import { SCHADS_THRESHOLDS } from './schads.ts';
import type { ShiftCalendar } from './shift-calendar.ts';

export interface ShiftTimes extends Period {
  sleepoverStart?: Instant | null;
  sleepoverEnd?: Instant | null;
}

function calculateWorkingMinutes({ start, end, sleepoverStart, sleepoverEnd }: ShiftTimes): number {
  const sleepoverMinutes =
    sleepoverStart && sleepoverEnd ? calculateMinutesBetween(sleepoverStart, sleepoverEnd) : 0;
  return calculateMinutesBetween(start, end) - sleepoverMinutes;
}

/** A shift counts in full towards the day and the week in which it starts. */
function selectStartingIn(shifts: ShiftTimes[], interval: Period): ShiftTimes[] {
  return shifts.filter(({ start }) => start >= interval.start && start < interval.end);
}

/** The hours of the shifts that start in `interval`, without their sleepover periods. */
export function calculateWorkingHours(shifts: ShiftTimes[], interval: Period): number {
  const minuteCounts = selectStartingIn(shifts, interval).map(calculateWorkingMinutes);
  return minuteCounts.reduce((total, minutes) => total + minutes, 0) / 60;
}

function calculateSpanHours(shifts: Period[]): number {
  const starts = shifts.map(({ start }) => Date.parse(start));
  const ends = shifts.map(({ end }) => Date.parse(end));
  return (Math.max(...ends) - Math.min(...starts)) / HOUR_MS;
}

/** The warning that depends on the shift alone, whoever works it. */
export function checkShiftLength({ start, end }: Period): AssignmentFinding[] {
  const { minShiftHours } = SCHADS_THRESHOLDS;
  return calculateMinutesBetween(start, end) < minShiftHours * 60
    ? [{ code: 'short_shift', message: `Shift under ${minShiftHours} h` }]
    : [];
}

function checkTotals(shifts: ShiftTimes[], { day, week }: ShiftCalendar): AssignmentFinding[] {
  const { maxDailyWorkingHours, maxDailySpanHours, maxWeeklyWorkingHours } = SCHADS_THRESHOLDS;
  const warnings: AssignmentFinding[] = [];
  if (calculateWorkingHours(shifts, day) > maxDailyWorkingHours) {
    warnings.push({ code: 'daily_hours', message: `Over ${maxDailyWorkingHours} h that day` });
  }
  // The span limit is for broken shifts, so a single sleepover shift does not exceed it.
  const dayShifts = selectStartingIn(shifts, day);
  if (dayShifts.length > 1 && calculateSpanHours(dayShifts) > maxDailySpanHours) {
    warnings.push({ code: 'daily_span', message: `Day spans over ${maxDailySpanHours} h` });
  }
  if (calculateWorkingHours(shifts, week) > maxWeeklyWorkingHours) {
    warnings.push({ code: 'weekly_hours', message: `Over ${maxWeeklyWorkingHours} h` });
  }
  return warnings;
}

function checkRestPeriod(
  { start, end }: Period,
  code: AssignmentFinding['code'],
  suffix: string,
): AssignmentFinding[] {
  const restMinutes = calculateMinutesBetween(start, end);
  if (restMinutes >= SCHADS_THRESHOLDS.minRestHours * 60) return [];
  // Rounded down, so that a rest just under the threshold never reads as the threshold.
  const restHours = Math.floor(restMinutes / 15) / 4;
  return [{ code, message: `${restHours === 0 ? 'No' : `${restHours} h`} rest ${suffix}` }];
}

/** A gap between two shifts of one day is a break, not a rest period. */
function checkRest(shift: Period, otherShifts: Period[], day: Period): AssignmentFinding[] {
  const previous = otherShifts.filter(({ end }) => end <= shift.start).pop();
  const next = otherShifts.find(({ start }) => start >= shift.end);
  const warnings: AssignmentFinding[] = [];
  if (previous && previous.start < day.start) {
    const rest = { start: previous.end, end: shift.start };
    warnings.push(...checkRestPeriod(rest, 'short_rest_before', 'after last shift'));
  }
  if (next && next.start >= day.end) {
    const rest = { start: shift.end, end: next.start };
    warnings.push(...checkRestPeriod(rest, 'short_rest_after', 'before next shift'));
  }
  return warnings;
}

/** The SCHADS warnings of adding `shift` to `otherShifts`, which must be in order of `start`. */
export function checkWorkingTime(
  shift: ShiftTimes,
  otherShifts: ShiftTimes[],
  calendar: ShiftCalendar,
): AssignmentFinding[] {
  return [
    ...checkShiftLength(shift),
    ...checkTotals([...otherShifts, shift], calendar),
    ...checkRest(shift, otherShifts, calendar.day),
  ];
}
