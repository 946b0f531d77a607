import type { FieldErrors } from './field-errors.ts';
import type { Instant } from './instant.ts';
import { addDays, type LocalDate } from './local-date.ts';
import { getStartOfDay } from './time-zone.ts';

/** Inclusive dates. A missing date leaves that side unbounded. */
export interface LocalDateRange {
  from?: LocalDate;
  to?: LocalDate;
}

/** Half-open. A missing instant leaves that side unbounded. */
export interface InstantRange {
  from?: Instant;
  to?: Instant;
}

export function validateLocalDateRange({ from, to }: LocalDateRange): FieldErrors<'to'> {
  return { to: from && to && to < from ? "The last date can't be before the first." : undefined };
}

export function toInstantRange(
  range: Required<LocalDateRange>,
  timeZone: string,
): Required<InstantRange>;
export function toInstantRange(range: LocalDateRange, timeZone: string): InstantRange;
export function toInstantRange({ from, to }: LocalDateRange, timeZone: string): InstantRange {
  return {
    from: from && getStartOfDay(from, timeZone),
    to: to && getStartOfDay(addDays(to, 1), timeZone),
  };
}
