import type { FieldErrors } from './field-errors.ts';
import { addMinutes, calculateMinutesBetween, type Instant } from './instant.ts';
import {
  addDays,
  calculateDaysBetween,
  getWeekday,
  getWeekStart,
  type LocalDate,
} from './local-date.ts';
import {
  getLocalBoundaries,
  resolveShiftTimes,
  validateShiftDetails,
  type LocalShiftTimes,
} from './shift.ts';
import { formatLocalTime, formatWeekday } from './time-format.ts';
import { existsInTimeZone, toInstant, type LocalDateTime, type LocalTime } from './time-zone.ts';
import type { ShiftTimes } from './working-time.ts';

export const MAX_INTERVAL_WEEKS = 4;
export const SERIES_HORIZON_WEEKS = 26;

export interface SeriesPattern {
  /** `intervalWeeks` counts from the Monday-first week of this date. */
  startDate: LocalDate;
  /** The last date on which an occurrence may start. */
  endDate: LocalDate | null;
  startTime: LocalTime;
  /** On the next date when it is at or before `startTime`. */
  endTime: LocalTime;
  sleepoverStartTime: LocalTime | null;
  sleepoverEndTime: LocalTime | null;
  /** Monday is 1. */
  weekdays: number[];
  intervalWeeks: number;
}

export interface Occurrence {
  date: LocalDate;
  times: Required<ShiftTimes>;
  /** Daylight saving skips one of the pattern's times on this date. */
  isTimeAdjusted: boolean;
}

/** The last date of the `SERIES_HORIZON_WEEKS` weeks that begin on `firstDate`. */
export function getHorizonDate(firstDate: LocalDate): LocalDate {
  return addDays(firstDate, SERIES_HORIZON_WEEKS * 7 - 1);
}

function toLocalShiftTimes(pattern: SeriesPattern, date: LocalDate): LocalShiftTimes {
  const { startTime, endTime, sleepoverStartTime, sleepoverEndTime } = pattern;
  const sleepover =
    sleepoverStartTime && sleepoverEndTime
      ? { startTime: sleepoverStartTime, endTime: sleepoverEndTime }
      : undefined;
  return { date, startTime, endTime, sleepover };
}

/** A time that daylight saving skips moves forward by the gap, so the client keeps the shift. */
function buildOccurrence(pattern: SeriesPattern, date: LocalDate, timeZone: string): Occurrence {
  const local = getLocalBoundaries(toLocalShiftTimes(pattern, date));
  const start = toInstant(local.start, timeZone);
  let end = toInstant(local.end, timeZone);
  if (end <= start) {
    // `start` moved past `end`, so the shift keeps its wall-clock length instead.
    const minutes = calculateMinutesBetween(
      toInstant(local.start, 'UTC'),
      toInstant(local.end, 'UTC'),
    );
    end = addMinutes(start, minutes);
  }

  const clampToShift = (boundary: LocalDateTime): Instant => {
    const instant = toInstant(boundary, timeZone);
    if (instant < start) return start;
    return instant > end ? end : instant;
  };
  const sleepoverStart = local.sleepoverStart && clampToShift(local.sleepoverStart);
  const sleepoverEnd = local.sleepoverEnd && clampToShift(local.sleepoverEnd);
  const sleepover =
    sleepoverStart && sleepoverEnd && sleepoverStart < sleepoverEnd
      ? { sleepoverStart, sleepoverEnd }
      : { sleepoverStart: null, sleepoverEnd: null };

  const isTimeAdjusted = Object.values(local).some(
    (boundary) => boundary && !existsInTimeZone(boundary, timeZone),
  );
  return { date, times: { start, end, ...sleepover }, isTimeAdjusted };
}

function occursOn(pattern: SeriesPattern, date: LocalDate): boolean {
  const { startDate, endDate, weekdays, intervalWeeks } = pattern;
  if (date < startDate || (endDate !== null && date > endDate)) return false;
  const weekIndex = calculateDaysBetween(getWeekStart(startDate), getWeekStart(date)) / 7;
  return weekIndex % intervalWeeks === 0 && weekdays.includes(getWeekday(date));
}

/** The occurrences from `fromDate` to `throughDate`, both inclusive, in date order. */
export function listOccurrences(
  pattern: SeriesPattern,
  { fromDate, throughDate }: { fromDate: LocalDate; throughDate: LocalDate },
  timeZone: string,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  for (let date = fromDate; date <= throughDate; date = addDays(date, 1)) {
    if (occursOn(pattern, date)) occurrences.push(buildOccurrence(pattern, date, timeZone));
  }
  return occurrences;
}

function validateDates(
  pattern: SeriesPattern,
  today: LocalDate | null,
): FieldErrors<keyof SeriesPattern> {
  const { startDate, endDate, weekdays, intervalWeeks } = pattern;
  if (weekdays.length === 0) return { weekdays: 'Choose at least one day.' };
  if (!Number.isInteger(intervalWeeks) || intervalWeeks < 1 || intervalWeeks > MAX_INTERVAL_WEEKS) {
    return { intervalWeeks: `Choose from 1 to ${MAX_INTERVAL_WEEKS} weeks.` };
  }
  if (today !== null && startDate < today) return { startDate: 'Choose today or a later date.' };
  if (endDate !== null && endDate < startDate) {
    return { endDate: 'Choose an end date on or after the start date.' };
  }
  // A partial first week and one full cycle hold every weekday of the pattern.
  for (let dayIndex = 0; dayIndex < (intervalWeeks + 1) * 7; dayIndex += 1) {
    if (occursOn(pattern, addDays(startDate, dayIndex))) return {};
  }
  return { endDate: 'No shift falls between these dates. Change the days or the end date.' };
}

function validateSleepoverTimes(pattern: SeriesPattern): FieldErrors<keyof SeriesPattern> {
  const { startDate, sleepoverStartTime, sleepoverEndTime } = pattern;
  if (sleepoverStartTime && !sleepoverEndTime) {
    return { sleepoverEndTime: 'Choose when the sleepover ends.' };
  }
  if (sleepoverEndTime && !sleepoverStartTime) {
    return { sleepoverStartTime: 'Choose when the sleepover starts.' };
  }
  // UTC has no daylight saving, so the result holds for every ordinary date.
  const { fieldErrors } = resolveShiftTimes(toLocalShiftTimes(pattern, startDate), 'UTC');
  return {
    sleepoverStartTime: fieldErrors.sleepoverStart,
    sleepoverEndTime: fieldErrors.sleepoverEnd,
  };
}

/** `today` is null for an edit, whose `startDate` may have passed. */
export function validateSeries(
  series: SeriesPattern & { tasks: string[]; notes: string },
  today: LocalDate | null,
): FieldErrors<keyof SeriesPattern | 'tasks' | 'notes'> {
  return {
    ...validateDates(series, today),
    ...validateSleepoverTimes(series),
    ...validateShiftDetails(series),
  };
}

/** "Every 2 weeks on Mon, Wed, 9:00 am – 1:00 pm" */
export function formatSeriesPattern(pattern: SeriesPattern): string {
  const { weekdays, intervalWeeks, startTime, endTime } = pattern;
  const interval = intervalWeeks === 1 ? 'Every' : `Every ${intervalWeeks} weeks on`;
  const times = `${formatLocalTime(startTime)} – ${formatLocalTime(endTime)}`;
  return `${interval} ${weekdays.map(formatWeekday).join(', ')}, ${times}`;
}
