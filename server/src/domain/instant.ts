/** A UTC instant as `YYYY-MM-DDTHH:mm:ss.sssZ`. The fixed width makes string order time order. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return addMilliseconds(instant, minutes * MINUTE_MS);
}

/** Elapsed minutes, with a fraction; negative when `end` is before `start`. */
export function calculateMinutesBetween(start: Instant, end: Instant): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}
