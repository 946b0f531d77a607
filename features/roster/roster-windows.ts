import type { Instant } from '@domain/instant';
import { addDays, calculateDaysBetween, type LocalDate } from '@domain/local-date';
import { toInstantRange } from '@domain/local-date-range';
import { toLocalDate } from '@domain/time-zone';
import type { RosterScope, RosterWindowArg } from '@/api/roster-window.api';

export const WINDOW_DAYS = 30;

// Windows are counted from a fixed date, so their cache keys are the same tomorrow and in both views.
const FIRST_WINDOW_START = '1970-01-01';

function getWindowIndex(date: LocalDate): number {
  return Math.floor(calculateDaysBetween(FIRST_WINDOW_START, date) / WINDOW_DAYS);
}

/** The window in which `instant` falls; undefined when there is no instant. */
export function findWindowIndex(
  instant: Instant | null | undefined,
  timeZone: string,
): number | undefined {
  return instant ? getWindowIndex(toLocalDate(instant, timeZone)) : undefined;
}

/** The windows that cover `dayCount` days from `firstDate`, in ascending order. */
export function listWindowIndexes(firstDate: LocalDate, dayCount: number): number[] {
  const firstIndex = getWindowIndex(firstDate);
  const lastIndex = getWindowIndex(addDays(firstDate, dayCount - 1));
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

export function getWindowArg(scope: RosterScope, index: number, timeZone: string): RosterWindowArg {
  const from = addDays(FIRST_WINDOW_START, index * WINDOW_DAYS);
  return { scope, ...toInstantRange({ from, to: addDays(from, WINDOW_DAYS - 1) }, timeZone) };
}
