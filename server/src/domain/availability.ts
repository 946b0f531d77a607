import type { FieldErrors } from './field-errors.ts';
import { formatWeekday } from './time-format.ts';
import type { LocalTime } from './time-zone.ts';

/** The `endTime` of a period that lasts until midnight. */
export const END_OF_DAY = '24:00';
const MAX_UNAVAILABLE_PERIODS = 50;

export interface UnavailablePeriod {
  /** Monday is 1. */
  weekday: number;
  startTime: LocalTime;
  endTime: LocalTime;
}

function doPeriodsOverlap(a: UnavailablePeriod, b: UnavailablePeriod): boolean {
  return a.weekday === b.weekday && a.startTime < b.endTime && b.startTime < a.endTime;
}

/** Checks one period against the worker's `otherPeriods`. */
export function validateUnavailablePeriod(
  period: UnavailablePeriod,
  otherPeriods: UnavailablePeriod[],
): FieldErrors<'startTime' | 'endTime'> {
  if (period.endTime <= period.startTime) {
    return { endTime: 'Choose an end time after the start. Add overnight times as two days.' };
  }
  if (otherPeriods.some((otherPeriod) => doPeriodsOverlap(period, otherPeriod))) {
    return { startTime: 'These times overlap others on the same day. Change or remove one.' };
  }
  return {};
}

/** Checks a whole week, and reports the first invalid period with its weekday. */
export function validateAvailability(periods: UnavailablePeriod[]): FieldErrors<'periods'> {
  if (periods.length > MAX_UNAVAILABLE_PERIODS) {
    return { periods: `Keep this to ${MAX_UNAVAILABLE_PERIODS} times or fewer.` };
  }
  for (const [index, period] of periods.entries()) {
    const { startTime, endTime } = validateUnavailablePeriod(period, periods.slice(0, index));
    const message = startTime ?? endTime;
    if (message) return { periods: `${formatWeekday(period.weekday)}: ${message}` };
  }
  return {};
}
