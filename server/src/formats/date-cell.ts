import type { LocalDate } from '../domain/local-date.ts';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/. ]+(?<month>\d{1,2}|[a-z]{3,})[-/. ]+(?<day>\d{1,2})$/,
  /^(?<year>\d{4})(?<month>[01]\d)(?<day>\d{2})$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th)?[-/. ]+(?<month>\d{1,2}|[a-z]{3,})[-/., ]+(?<year>\d{2}|\d{4})$/,
  /^(?<month>[a-z]{3,})[-/. ]+(?<day>\d{1,2})(?:st|nd|rd|th)?[-/., ]+(?<year>\d{2}|\d{4})$/,
];
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? +/;
// Only midnight is dropped: any other time can be a date that was shifted to another time zone.
const MIDNIGHT_SUFFIX = /[t ]+(0?0:00(:00(\.0+)?)?z?|12:00(:00)? ?am)$/;

/** Returns 0 for text that names no month. */
function parseMonth(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;
}

/** Reads a date as Australians write it, day before month. `problem` is a user-facing message. */
export function parseDateCell(cell: string): { value: LocalDate } | { problem: string } {
  const text = cell
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PREFIX, '')
    .replace(MIDNIGHT_SUFFIX, '');
  const parts = DATE_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  const { year = '', month = '', day = '' } = parts ?? {};
  const monthNumber = parseMonth(month);
  const quotedCell = `“${cell.slice(0, 40)}”`;

  if (!parts || monthNumber === 0) {
    return { problem: `${quotedCell} is not a date. Write it as day/month/year, like 4/3/1998.` };
  }
  if (year.length === 2) {
    return { problem: `${quotedCell} could be 19${year} or 20${year}. Write the year in full.` };
  }
  if (monthNumber > 12) {
    return { problem: `${quotedCell} has no month ${monthNumber}. Put the day before the month.` };
  }
  const date = new Date(Date.UTC(Number(year), monthNumber - 1, Number(day)));
  return date.getUTCDate() === Number(day)
    ? { value: date.toISOString().slice(0, 10) }
    : { problem: `${quotedCell} does not exist. Check the day and the month.` };
}
