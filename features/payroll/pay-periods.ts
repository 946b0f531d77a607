import type { ExportRange } from '@domain/export-range';
import { addDays, calculateDaysBetween, getWeekStart, type LocalDate } from '@domain/local-date';
import type { RangePreset } from '@/components/forms';

const PAY_CYCLE_DAY_COUNTS = [7, 14, 28];

function getMonth(date: LocalDate): ExportRange {
  const from = `${date.slice(0, 7)}-01`;
  const nextMonthStart = `${addDays(from, 31).slice(0, 7)}-01`;
  return { from, to: addDays(nextMonthStart, -1) };
}

function isCalendarMonth({ from, to }: ExportRange): boolean {
  const month = getMonth(from);
  return from === month.from && to === month.to;
}

function countDays({ from, to }: ExportRange): number {
  return calculateDaysBetween(from, to) + 1;
}

/** The whole weeks that ended last Sunday. */
function getLastWeeks(today: LocalDate, weekCount: number): ExportRange {
  const weekStart = getWeekStart(today);
  return { from: addDays(weekStart, -7 * weekCount), to: addDays(weekStart, -1) };
}

/** The period of the same length before or after; a calendar month moves to a calendar month. */
export function getAdjacentPeriod(period: ExportRange, direction: -1 | 1): ExportRange {
  if (isCalendarMonth(period))
    return getMonth(addDays(direction === 1 ? period.to : period.from, direction));
  const dayOffset = countDays(period) * direction;
  return { from: addDays(period.from, dayOffset), to: addDays(period.to, dayOffset) };
}

/** The latest finished period of the pay cycle that `lastExport` shows, or else the last fortnight. */
export function getDefaultPeriod(
  today: LocalDate,
  lastExport: ExportRange | undefined,
): ExportRange {
  if (
    !lastExport ||
    !(isCalendarMonth(lastExport) || PAY_CYCLE_DAY_COUNTS.includes(countDays(lastExport)))
  )
    return getLastWeeks(today, 2);
  let period = { from: lastExport.from, to: lastExport.to };
  while (getAdjacentPeriod(period, 1).to < today) period = getAdjacentPeriod(period, 1);
  return period;
}

export function listPeriodPresets(today: LocalDate): RangePreset[] {
  return [
    { label: 'Last week', ...getLastWeeks(today, 1) },
    { label: 'Last fortnight', ...getLastWeeks(today, 2) },
    { label: 'Last month', ...getAdjacentPeriod(getMonth(today), -1) },
  ];
}
