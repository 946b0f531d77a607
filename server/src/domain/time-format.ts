import type { Instant } from './instant.ts';
import { getWeekday, type LocalDate } from './local-date.ts';
import { toLocalDate, toLocalDateTime, type LocalTime } from './time-zone.ts';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "Mon" for 1, "Sun" for 7. */
export function formatWeekday(weekday: number): string {
  return `${WEEKDAY_NAMES[weekday - 1]}`;
}

/** "Mon 11 Jan" */
export function formatLocalDate(date: LocalDate): string {
  const monthName = MONTH_NAMES[Number(date.slice(5, 7)) - 1];
  return `${formatWeekday(getWeekday(date))} ${Number(date.slice(8))} ${monthName}`;
}

/** "9:00 am" */
export function formatLocalTime(time: LocalTime): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "9:00 am" */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatLocalTime(toLocalDateTime(instant, timeZone).time);
}

/** "Mon 11 Jan, 9:00 am" */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatLocalDate(toLocalDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}

/** "9:00 am – 1:00 pm", or "10:00 pm – Wed 6:00 am" when the end is on a later date. */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  const endDate = toLocalDate(end, timeZone);
  const endWeekday =
    endDate === toLocalDate(start, timeZone) ? '' : `${formatWeekday(getWeekday(endDate))} `;
  return `${formatTime(start, timeZone)} – ${endWeekday}${formatTime(end, timeZone)}`;
}

/** "Mon 11 Jan, 9:00 am – 1:00 pm" */
export function formatShiftTimes(
  { start, end }: { start: Instant; end: Instant },
  timeZone: string,
): string {
  return `${formatLocalDate(toLocalDate(start, timeZone))}, ${formatTimeRange(start, end, timeZone)}`;
}

/** "4 Mar 1998" */
export function formatDateWithYear(date: LocalDate): string {
  return `${Number(date.slice(8))} ${MONTH_NAMES[Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`;
}
