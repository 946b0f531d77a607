import type { FieldErrors } from './field-errors.ts';
import { MAX_PAY_PERIOD_DAYS } from './limits.ts';
import { calculateDaysBetween, type LocalDate } from './local-date.ts';

/** Both dates are inclusive. */
export interface ExportRange {
  from: LocalDate;
  to: LocalDate;
}

export function validateExportRange({ from, to }: ExportRange): FieldErrors<keyof ExportRange> {
  return to < from ? { to: 'Choose an end date on or after the start date.' } : {};
}

export function validatePayPeriod(period: ExportRange): FieldErrors<keyof ExportRange> {
  return calculateDaysBetween(period.from, period.to) >= MAX_PAY_PERIOD_DAYS
    ? { to: `Choose a period of ${MAX_PAY_PERIOD_DAYS} days or fewer.` }
    : validateExportRange(period);
}
