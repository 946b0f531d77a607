import { addMilliseconds } from './instant.ts';
import { addDays, getWeekday, getWeekStart, type LocalDate } from './local-date.ts';
import type { Period } from './period.ts';
import { getStartOfDay, toLocalDateTime, type LocalTime } from './time-zone.ts';

/** A half-open wall-clock period on one weekday. `endTime` may be `24:00`. */
export interface WeekdayPeriod {
  weekday: number;
  startTime: LocalTime;
  endTime: LocalTime;
}

/** The local dates and boundaries of a shift, computed once and shared by every worker's check. */
export interface ShiftCalendar {
  timeZone: string;
  firstDate: LocalDate;
  /** A shift that ends at midnight does not reach the next date. */
  lastDate: LocalDate;
  /** The local day and the Monday-first week in which the shift starts. */
  day: Period;
  week: Period;
  /** The part of the shift on each of its dates. */
  periods: WeekdayPeriod[];
}

function getLocalInterval(firstDate: LocalDate, dayCount: number, timeZone: string): Period {
  return {
    start: getStartOfDay(firstDate, timeZone),
    end: getStartOfDay(addDays(firstDate, dayCount), timeZone),
  };
}

export function getShiftCalendar({ start, end }: Period, timeZone: string): ShiftCalendar {
  const localStart = toLocalDateTime(start, timeZone);
  const localEnd = toLocalDateTime(end, timeZone);
  const lastDate = toLocalDateTime(addMilliseconds(end, -1), timeZone).date;
  const periods: WeekdayPeriod[] = [];
  for (let date = localStart.date; date <= lastDate; date = addDays(date, 1)) {
    periods.push({
      weekday: getWeekday(date),
      startTime: date === localStart.date ? localStart.time : '00:00',
      endTime: date === localEnd.date ? localEnd.time : '24:00',
    });
  }
  return {
    timeZone,
    firstDate: localStart.date,
    lastDate,
    day: getLocalInterval(localStart.date, 1, timeZone),
    week: getLocalInterval(getWeekStart(localStart.date), 7, timeZone),
    periods,
  };
}
