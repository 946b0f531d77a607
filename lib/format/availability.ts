import { END_OF_DAY, type UnavailablePeriod } from '@domain/availability';
import { formatLocalTime } from '@domain/time-format';

export const START_OF_DAY = '00:00';

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({ weekday: index + 1, name }));

export function isAllDay({ startTime, endTime }: UnavailablePeriod): boolean {
  return startTime === START_OF_DAY && endTime === END_OF_DAY;
}

/** "All day", "Until 9:00 am", "From 3:00 pm" or "9:00 am – 1:00 pm" */
export function formatUnavailablePeriod(period: UnavailablePeriod): string {
  const { startTime, endTime } = period;
  if (isAllDay(period)) return 'All day';
  if (startTime === START_OF_DAY) return `Until ${formatLocalTime(endTime)}`;
  if (endTime === END_OF_DAY) return `From ${formatLocalTime(startTime)}`;
  return `${formatLocalTime(startTime)} – ${formatLocalTime(endTime)}`;
}

/** The periods of one weekday, earliest first. */
export function listDayPeriods(periods: UnavailablePeriod[], weekday: number): UnavailablePeriod[] {
  return periods
    .filter((period) => period.weekday === weekday)
    .sort((a, b) => a.startTime.localeCompare(b.startTime));
}
