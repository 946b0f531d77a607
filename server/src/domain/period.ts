import { MINUTE_MS, type Instant } from './instant.ts';

/** A half-open interval. */
export interface Period {
  start: Instant;
  end: Instant;
}

export interface SleepoverTimes {
  sleepoverStart: Instant | null;
  sleepoverEnd: Instant | null;
}

function toEpochMinutes(instant: Instant): number {
  return Math.floor(Date.parse(instant) / MINUTE_MS);
}

export function truncateToMinute(instant: Instant): Instant {
  return new Date(toEpochMinutes(instant) * MINUTE_MS).toISOString();
}

/** Elapsed minutes after both ends are truncated to the minute; negative when `end` is first. */
export function calculateDurationMinutes({ start, end }: Period): number {
  return toEpochMinutes(end) - toEpochMinutes(start);
}

/** The whole minutes that lie inside every one of the periods. */
export function calculateSharedMinutes(first: Period, ...others: Period[]): number {
  const shared = others.reduce(
    (result, { start, end }) => ({
      start: start > result.start ? start : result.start,
      end: end < result.end ? end : result.end,
    }),
    first,
  );
  return Math.max(calculateDurationMinutes(shared), 0);
}

export function getSleepoverPeriod({
  sleepoverStart,
  sleepoverEnd,
}: SleepoverTimes): Period | null {
  return sleepoverStart && sleepoverEnd ? { start: sleepoverStart, end: sleepoverEnd } : null;
}
