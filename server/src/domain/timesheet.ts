import type { FieldErrors } from './field-errors.ts';
import type { Instant } from './instant.ts';
import { MAX_LONG_TEXT_LENGTH } from './limits.ts';
import {
  calculateDurationMinutes,
  calculateSharedMinutes,
  getSleepoverPeriod,
  type Period,
  type SleepoverTimes,
} from './period.ts';
import { isBlank, validateTextLength } from './text.ts';

const ADJUSTMENT_TOLERANCE_MINUTES = 5;
const MAX_KM = 1_000;
// Above the longest shift, which can start early and run late; low enough to catch a wrong date.
const MAX_TIMESHEET_HOURS = 72;

export interface ClockedTimes {
  clockInAt: Instant | null;
  clockOutAt: Instant | null;
}

export interface TimesheetValues extends Period {
  status: 'draft' | 'submitted';
  breakMin: number;
  km: number;
  adjustmentReason?: string | null;
}

export interface TimesheetTotals {
  workedMin: number;
  hours: number;
  sleepoverMin: number;
  wakeUpMin: number;
}

/** Parses a typed number with a point or a comma as its decimal separator; null if it is not one. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  // "1,000" is either one thousand or one, and a wrong guess would be paid.
  const isAmbiguous = /^[1-9]\d{0,2},\d{3}$/.test(trimmedText);
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmedText) && !isAmbiguous
    ? Number(trimmedText.replace(',', '.'))
    : null;
}

/** Paid hours to the nearest quarter. `durationMinutes` is elapsed time in whole minutes. */
export function calculateTimesheetHours(
  durationMinutes: number,
  breakMin: number,
  sleepoverMin = 0,
): number {
  return Math.round((durationMinutes - breakMin - sleepoverMin) / 15) / 4;
}

/** Only the parts of the sleepover and its wake-ups that lie inside the claimed times count. */
export function calculateTimesheetTotals(
  claim: Period & { breakMin: number },
  shift: SleepoverTimes,
  wakeUps: Period[] = [],
): TimesheetTotals {
  const durationMinutes = calculateDurationMinutes(claim);
  const sleepover = getSleepoverPeriod(shift);
  const sleepoverMin = sleepover ? calculateSharedMinutes(claim, sleepover) : 0;
  return {
    workedMin: durationMinutes - claim.breakMin - sleepoverMin,
    hours: calculateTimesheetHours(durationMinutes, claim.breakMin, sleepoverMin),
    sleepoverMin,
    wakeUpMin: sleepover
      ? wakeUps.reduce((sum, wakeUp) => sum + calculateSharedMinutes(wakeUp, sleepover, claim), 0)
      : 0,
  };
}

function differsFromClock(claimedAt: Instant, clockedAt: Instant | null): boolean {
  if (!clockedAt) return false;
  const differenceMinutes = calculateDurationMinutes({ start: clockedAt, end: claimedAt });
  return Math.abs(differenceMinutes) > ADJUSTMENT_TOLERANCE_MINUTES;
}

/** Whether the claimed times are far enough from the clocked times to need a reason. */
export function isTimesheetAdjusted(claim: Period, shift: ClockedTimes): boolean {
  return (
    differsFromClock(claim.start, shift.clockInAt) || differsFromClock(claim.end, shift.clockOutAt)
  );
}

function validateEnd(claim: Period): string | undefined {
  const durationMinutes = calculateDurationMinutes(claim);
  if (durationMinutes <= 0) return 'The end must be after the start.';
  return durationMinutes > MAX_TIMESHEET_HOURS * 60
    ? `A timesheet can cover at most ${MAX_TIMESHEET_HOURS} hours. Check the dates.`
    : undefined;
}

function validateBreak(claim: TimesheetValues, shift: SleepoverTimes): string | undefined {
  if (!Number.isInteger(claim.breakMin) || claim.breakMin < 0) {
    return 'Enter the break in whole minutes.';
  }
  // A shift that is all sleepover has no worked minutes, and is valid without a break.
  return claim.breakMin > 0 && calculateTimesheetTotals(claim, shift).workedMin <= 0
    ? 'The break must be shorter than the time you worked.'
    : undefined;
}

export function validateTimesheet(
  claim: TimesheetValues,
  shift: ClockedTimes & SleepoverTimes,
): FieldErrors<keyof TimesheetValues> {
  const endMessage = validateEnd(claim);
  const isReasonMissing =
    claim.status === 'submitted' &&
    isTimesheetAdjusted(claim, shift) &&
    isBlank(claim.adjustmentReason);
  return {
    end: endMessage,
    breakMin: endMessage ? undefined : validateBreak(claim, shift),
    km:
      claim.km >= 0 && claim.km <= MAX_KM
        ? undefined
        : `Enter a distance from 0 to ${MAX_KM.toLocaleString('en-AU')} km.`,
    adjustmentReason: isReasonMissing
      ? 'Say why these times differ from your clock times.'
      : validateTextLength(claim.adjustmentReason ?? '', MAX_LONG_TEXT_LENGTH),
  };
}
