import { DAY_MS, type Instant } from './instant.ts';
import type { LocalDate } from './local-date.ts';

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

// Hermes on iOS mislabels the output of formatToParts, so the digits are read from format().
function readOffsetMs(epochMs: number, timeZone: string): number {
  const digitGroups = getFormatter(timeZone).format(epochMs).match(/\d+/g) ?? [];
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = digitGroups.map(Number);
  // With hour12 off, en-US writes midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClockMs - Math.floor(epochMs / 1000) * 1000;
}

const MAX_CACHED_OFFSET_COUNT = 4096;
const midnightOffsetsMs = new Map<string, number>();

/** The offset at 00:00 UTC on the day that is `dayNumber` days after the epoch. */
function getMidnightOffsetMs(dayNumber: number, timeZone: string): number {
  const key = `${dayNumber} ${timeZone}`;
  let offsetMs = midnightOffsetsMs.get(key);
  if (offsetMs === undefined) {
    if (midnightOffsetsMs.size >= MAX_CACHED_OFFSET_COUNT) midnightOffsetsMs.clear();
    offsetMs = readOffsetMs(dayNumber * DAY_MS, timeZone);
    midnightOffsetsMs.set(key, offsetMs);
  }
  return offsetMs;
}

// Intl is slow, so it reads a single instant only on a day in which the offset changes.
function getOffsetMs(epochMs: number, timeZone: string): number {
  const dayNumber = Math.floor(epochMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(dayNumber, timeZone);
  const isConstant = offsetMs === getMidnightOffsetMs(dayNumber + 1, timeZone);
  return isConstant ? offsetMs : readOffsetMs(epochMs, timeZone);
}

export function isValidTimeZone(timeZone: string): boolean {
  // Intl also accepts fixed offsets and abbreviations, and its "EST" is in America.
  if (timeZone !== 'UTC' && !timeZone.includes('/')) return false;
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const epochMs = Date.parse(instant);
  const wallClock = new Date(epochMs + getOffsetMs(epochMs, timeZone)).toISOString();
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return toLocalDateTime(instant, timeZone).date;
}

/**
 * Converts a wall-clock time to an instant. A time that daylight saving repeats takes its first
 * occurrence. A time that it skips moves forward by the gap; `existsInTimeZone` detects that case.
 */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): Instant {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const offsetMs =
    [offsetBeforeMs, offsetAfterMs].find(
      (candidateMs) => getOffsetMs(wallClockMs - candidateMs, timeZone) === candidateMs,
    ) ?? offsetBeforeMs;
  return new Date(wallClockMs - offsetMs).toISOString();
}

export function existsInTimeZone(local: LocalDateTime, timeZone: string): boolean {
  return toLocalDateTime(toInstant(local, timeZone), timeZone).time === local.time;
}

export function getStartOfDay(date: LocalDate, timeZone: string): Instant {
  return toInstant({ date, time: '00:00' }, timeZone);
}

export function crossesDaylightSavingChange(
  start: Instant,
  end: Instant,
  timeZone: string,
): boolean {
  return getOffsetMs(Date.parse(start), timeZone) !== getOffsetMs(Date.parse(end), timeZone);
}
