import type { FieldErrors } from '@domain/field-errors';
import type { Instant } from '@domain/instant';
import type { LocalDate } from '@domain/local-date';
import type { Period } from '@domain/period';
import { validateLocalTime } from '@domain/shift';
import { isBlank } from '@domain/text';
import { toInstant, toLocalDateTime, type LocalDateTime, type LocalTime } from '@domain/time-zone';
import {
  isTimesheetAdjusted,
  parseDecimal,
  validateTimesheet,
  type TimesheetValues,
} from '@domain/timesheet';
import type { ShiftView } from '@/lib/sync/overlay';

export type ClockedShift = ShiftView & { clockInAt: Instant; clockOutAt: Instant };

/** `start` and `end` are named as in the API, so that its field errors appear under them. */
export interface TimesheetFormValues {
  startDate: LocalDate;
  start: LocalTime;
  endDate: LocalDate;
  end: LocalTime;
  breakMin: string;
  km: string;
  adjustmentReason: string;
}

export function isClockedOut(shift: ShiftView): shift is ClockedShift {
  return shift.clockInAt !== null && shift.clockOutAt !== null;
}

function getPrefilledPeriod(shift: ClockedShift): Period {
  return shift.timesheet ?? { start: shift.clockInAt, end: shift.clockOutAt };
}

export function toTimesheetFormValues(shift: ClockedShift, timeZone: string): TimesheetFormValues {
  const period = getPrefilledPeriod(shift);
  const start = toLocalDateTime(period.start, timeZone);
  const end = toLocalDateTime(period.end, timeZone);
  return {
    startDate: start.date,
    start: start.time,
    endDate: end.date,
    end: end.time,
    breakMin: String(shift.timesheet?.breakMin ?? 0),
    km: shift.timesheet?.km ? String(shift.timesheet.km) : '',
    adjustmentReason: shift.timesheet?.adjustmentReason ?? '',
  };
}

// An unedited time keeps its instant, which may be the second occurrence of a repeated hour.
function resolveInstant(local: LocalDateTime, prefilledAt: Instant, timeZone: string): Instant {
  const prefilled = toLocalDateTime(prefilledAt, timeZone);
  const isUnedited = local.date === prefilled.date && local.time === prefilled.time;
  return isUnedited ? prefilledAt : toInstant(local, timeZone);
}

/** Blank is 0. Text that is not a number is NaN, which validation refuses. */
function parseQuantity(text: string): number {
  return isBlank(text) ? 0 : (parseDecimal(text) ?? NaN);
}

export function toTimesheetClaim(
  values: TimesheetFormValues,
  shift: ClockedShift,
  timeZone: string,
): TimesheetValues {
  const prefilled = getPrefilledPeriod(shift);
  const period = {
    start: resolveInstant(
      { date: values.startDate, time: values.start },
      prefilled.start,
      timeZone,
    ),
    end: resolveInstant({ date: values.endDate, time: values.end }, prefilled.end, timeZone),
  };
  return {
    ...period,
    status: 'submitted',
    breakMin: parseQuantity(values.breakMin),
    km: parseQuantity(values.km),
    adjustmentReason: isTimesheetAdjusted(period, shift) ? values.adjustmentReason.trim() : null,
  };
}

export function validateTimesheetForm(
  values: TimesheetFormValues,
  shift: ClockedShift,
  timeZone: string,
): FieldErrors<keyof TimesheetFormValues> {
  const errors = validateTimesheet(toTimesheetClaim(values, shift, timeZone), shift);
  return {
    ...errors,
    start: validateLocalTime({ date: values.startDate, time: values.start }, timeZone),
    end: validateLocalTime({ date: values.endDate, time: values.end }, timeZone) ?? errors.end,
  };
}
