import type { FieldErrors } from './field-errors.ts';
import { MAX_PAY_PERIOD_DAYS } from './limits.ts';
import { validateLocalDateRange, type LocalDateRange } from './local-date-range.ts';
import { calculateDaysBetween } from './local-date.ts';

export type ExportRange = Required<LocalDateRange>;

export function validatePayPeriod(period: ExportRange): FieldErrors<'to'> {
  return calculateDaysBetween(period.from, period.to) >= MAX_PAY_PERIOD_DAYS
    ? { to: `Choose a period of ${MAX_PAY_PERIOD_DAYS} days or fewer.` }
    : validateLocalDateRange(period);
}
