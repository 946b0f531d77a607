import { DAY_MS } from './instant.ts';

/** A calendar date as `YYYY-MM-DD`, in no time zone. */
export type LocalDate = string;

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function calculateDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Monday is 1 and Sunday is 7. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getWeekday(date));
}
