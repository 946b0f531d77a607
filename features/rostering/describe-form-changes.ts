import { formatLocalDate, formatLocalTime, formatWeekday } from '@domain/time-format';
import type { ShiftFormValues } from './shift-form-values';

function formatTimes(startTime: string, endTime: string): string {
  return `${formatLocalTime(startTime)} – ${formatLocalTime(endTime)}`;
}

const FIELD_FORMATTERS: Record<string, (values: ShiftFormValues) => string | undefined> = {
  Client: ({ client }) => client?.name,
  Worker: ({ worker }) => worker?.name,
  Date: ({ startDate }) => formatLocalDate(startDate),
  Time: ({ startTime, endTime, isOver24Hours }) =>
    formatTimes(startTime, endTime) + (isOver24Hours ? ', over 24 hours' : ''),
  Sleepover: ({ hasSleepover, sleepoverStartTime, sleepoverEndTime }) =>
    hasSleepover ? formatTimes(sleepoverStartTime, sleepoverEndTime) : undefined,
  Days: ({ weekdays }) => weekdays.map(formatWeekday).join(', '),
  Repeats: ({ intervalWeeks }) => (intervalWeeks === 1 ? 'weekly' : `every ${intervalWeeks} weeks`),
  'Last date': ({ endDate }) => endDate && formatLocalDate(endDate),
  Tasks: ({ tasks }) => tasks.join(', '),
  Notes: ({ notes }) => notes,
};

/** One line for each field that differs: "Worker: now Mia Tran (was none)". */
export function describeFormChanges(previous: ShiftFormValues, current: ShiftFormValues): string[] {
  return Object.entries(FIELD_FORMATTERS).flatMap(([label, formatField]) => {
    const previousText = formatField(previous) || 'none';
    const currentText = formatField(current) || 'none';
    return previousText === currentText
      ? []
      : [`${label}: now ${currentText} (was ${previousText})`];
  });
}
