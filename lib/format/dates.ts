import { calculateMinutesBetween, type Instant } from '@domain/instant';
import { calculateDaysBetween, type LocalDate } from '@domain/local-date';
import { formatLocalDate, formatTime, formatTimeRange } from '@domain/time-format';
import { toLocalDate } from '@domain/time-zone';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats a calendar date with a dayjs pattern, for example 'D MMMM YYYY'. */
export function formatDate(date: LocalDate, pattern: string): string {
  return dayjs.utc(date).format(pattern);
}

function isSameYear(date: LocalDate, today: LocalDate): boolean {
  return dayjs.utc(date).isSame(dayjs.utc(today), 'year');
}

/** "Today", "Tomorrow", "Thu 14 Jan", or "Thu 14 Jan 2026" in another year. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  return (
    RELATIVE_DAY_NAMES[calculateDaysBetween(today, date)] ??
    (isSameYear(date, today) ? formatLocalDate(date) : formatDate(date, 'ddd D MMM YYYY'))
  );
}

/** "Today" or "Tuesday 12 January", for the heading of a day in a list. */
export function formatDayHeading(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return formatDate(date, isSameYear(date, today) ? 'dddd D MMMM' : 'dddd D MMMM YYYY');
}

/** "11 – 17 January", "28 Dec – 3 Jan"; the year is added when the range ends in another. */
export function formatDateRange(start: LocalDate, end: LocalDate, today: LocalDate): string {
  if (start === end) return formatDay(start, today);
  const year = isSameYear(end, today) ? '' : formatDate(end, ' YYYY');
  return dayjs.utc(start).isSame(dayjs.utc(end), 'month')
    ? `${formatDate(start, 'D')} – ${formatDate(end, 'D MMMM')}${year}`
    : `${formatDate(start, 'D MMM')} – ${formatDate(end, 'D MMM')}${year}`;
}

/** "Today, 9:00 am" */
export function formatDayAndTime(instant: Instant, timeZone: string, today: LocalDate): string {
  return `${formatDay(toLocalDate(instant, timeZone), today)}, ${formatTime(instant, timeZone)}`;
}

/** "Today, 9:00 am – 1:00 pm" */
export function formatDayAndTimeRange(
  { start, end }: { start: Instant; end: Instant },
  timeZone: string,
  today: LocalDate,
): string {
  return `${formatDay(toLocalDate(start, timeZone), today)}, ${formatTimeRange(start, end, timeZone)}`;
}

/** "9 min", "2 h 14 min", "3 h" */
export function formatMinutes(minutes: number): string {
  const wholeMinutes = Math.max(0, Math.floor(minutes));
  const hours = Math.floor(wholeMinutes / 60);
  if (hours === 0) return `${wholeMinutes} min`;
  return wholeMinutes % 60 === 0 ? `${hours} h` : `${hours} h ${wholeMinutes % 60} min`;
}

/** "4 h", "2.5 h" */
export function formatHours(hours: number): string {
  return `${Number(hours.toFixed(2)).toLocaleString('en-AU')} h`;
}

/** The elapsed length of a shift: "4 h". */
export function formatShiftLength({ start, end }: { start: Instant; end: Instant }): string {
  return formatHours(dayjs(end).diff(start, 'minute') / 60);
}

/** "just now", "12 min ago", "2 h ago", "3 days ago" */
export function formatAge(instant: Instant, now: Instant): string {
  const minutes = Math.floor(calculateMinutesBetween(instant, now));
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
}

/** Puts a no-break space in each "3:00 pm" and "4 h" of `text`, so that no line ends inside one. */
export function preventTimeWrapping(text: string): string {
  return text.replace(/(\d) (am|pm|h|min)\b/g, '$1\u00A0$2');
}
