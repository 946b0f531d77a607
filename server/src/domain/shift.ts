import { hasFieldErrors, type FieldErrors } from './field-errors.ts';
import { calculateMinutesBetween } from './instant.ts';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_SHIFT_HOURS,
  MAX_SHIFT_TASKS,
  MAX_SHORT_TEXT_LENGTH,
} from './limits.ts';
import { addDays, type LocalDate } from './local-date.ts';
import { isBlank, validateRequiredText, validateTextLength } from './text.ts';
import { formatLocalDate, formatLocalTime } from './time-format.ts';
import { existsInTimeZone, toInstant, type LocalDateTime, type LocalTime } from './time-zone.ts';
import type { ShiftTimes } from './working-time.ts';

function validateEnd({ start, end }: ShiftTimes): string | undefined {
  if (end <= start) return 'The end must be after the start.';
  return calculateMinutesBetween(start, end) > MAX_SHIFT_HOURS * 60
    ? `A shift can be at most ${MAX_SHIFT_HOURS} hours long.`
    : undefined;
}

function validateSleepover(times: ShiftTimes): FieldErrors<'sleepoverStart' | 'sleepoverEnd'> {
  const { start, end, sleepoverStart, sleepoverEnd } = times;
  if (!sleepoverStart && !sleepoverEnd) return {};
  if (!sleepoverStart) return { sleepoverStart: 'Choose when the sleepover starts.' };
  if (!sleepoverEnd) return { sleepoverEnd: 'Choose when the sleepover ends.' };
  if (sleepoverStart < start || sleepoverStart >= end) {
    return { sleepoverStart: 'The sleepover must start during the shift.' };
  }
  if (sleepoverEnd <= sleepoverStart) {
    return { sleepoverEnd: 'The sleepover must end after it starts.' };
  }
  return sleepoverEnd > end ? { sleepoverEnd: 'The sleepover must end during the shift.' } : {};
}

export function validateShiftTimes(times: ShiftTimes): FieldErrors<keyof ShiftTimes> {
  const end = validateEnd(times);
  return end ? { end } : validateSleepover(times);
}

function validateTasks(tasks: string[]): string | undefined {
  if (tasks.length > MAX_SHIFT_TASKS) return `A shift can have at most ${MAX_SHIFT_TASKS} tasks.`;
  if (tasks.some(isBlank)) return 'Fill in or remove the empty task.';
  return tasks.map((task) => validateTextLength(task, MAX_SHORT_TEXT_LENGTH)).find(Boolean);
}

export function validateShiftDetails({
  tasks = [],
  notes = '',
}: {
  tasks?: string[];
  notes?: string;
}): FieldErrors<'tasks' | 'notes'> {
  return { tasks: validateTasks(tasks), notes: validateTextLength(notes, MAX_LONG_TEXT_LENGTH) };
}

export function validateShiftCancellation({ reason }: { reason: string }): FieldErrors<'reason'> {
  const blankMessage = 'Say why the shift is cancelled.';
  return { reason: validateRequiredText(reason, MAX_LONG_TEXT_LENGTH, blankMessage) };
}

export function validateShiftRelease({ reason }: { reason: string }): FieldErrors<'reason'> {
  const blankMessage = "Say why you can't make it.";
  return { reason: validateRequiredText(reason, MAX_LONG_TEXT_LENGTH, blankMessage) };
}

/** The times of the shift form, on the organization's wall clock. */
export interface LocalShiftTimes {
  date: LocalDate;
  startTime: LocalTime;
  endTime: LocalTime;
  /** Without it, an `endTime` at or before `startTime` is on the next date. */
  endDate?: LocalDate;
  sleepover?: { startTime: LocalTime; endTime: LocalTime };
}

function getNextOccurrence(time: LocalTime, after: LocalDateTime): LocalDateTime {
  return { time, date: time > after.time ? after.date : addDays(after.date, 1) };
}

/** Gives each wall-clock time of a shift its date. */
export function getLocalBoundaries({
  date,
  startTime,
  endTime,
  endDate,
  sleepover,
}: LocalShiftTimes): {
  start: LocalDateTime;
  end: LocalDateTime;
  sleepoverStart?: LocalDateTime;
  sleepoverEnd?: LocalDateTime;
} {
  const start = { date, time: startTime };
  const end = endDate ? { date: endDate, time: endTime } : getNextOccurrence(endTime, start);
  const sleepoverStart =
    sleepover &&
    (sleepover.startTime === startTime ? start : getNextOccurrence(sleepover.startTime, start));
  const sleepoverEnd = sleepoverStart && getNextOccurrence(sleepover.endTime, sleepoverStart);
  return { start, end, sleepoverStart, sleepoverEnd };
}

export function validateLocalTime(
  local: LocalDateTime | undefined,
  timeZone: string,
): string | undefined {
  if (!local || existsInTimeZone(local, timeZone)) return undefined;
  return `There's no ${formatLocalTime(local.time)} on ${formatLocalDate(local.date)}, because daylight saving starts. Choose another time.`;
}

/**
 * Converts the form's times to instants. A time that daylight saving skips is a field error, and
 * one that it repeats takes its first occurrence. `times` is null when there is an error.
 */
export function resolveShiftTimes(
  localTimes: LocalShiftTimes,
  timeZone: string,
): { times: Required<ShiftTimes> | null; fieldErrors: FieldErrors<keyof ShiftTimes> } {
  const { start, end, sleepoverStart, sleepoverEnd } = getLocalBoundaries(localTimes);
  const localTimeErrors = {
    start: validateLocalTime(start, timeZone),
    end: validateLocalTime(end, timeZone),
    sleepoverStart: validateLocalTime(sleepoverStart, timeZone),
    sleepoverEnd: validateLocalTime(sleepoverEnd, timeZone),
  };
  if (hasFieldErrors(localTimeErrors)) return { times: null, fieldErrors: localTimeErrors };

  const times = {
    start: toInstant(start, timeZone),
    end: toInstant(end, timeZone),
    sleepoverStart: sleepoverStart ? toInstant(sleepoverStart, timeZone) : null,
    sleepoverEnd: sleepoverEnd ? toInstant(sleepoverEnd, timeZone) : null,
  };
  const fieldErrors = validateShiftTimes(times);
  return { times: hasFieldErrors(fieldErrors) ? null : times, fieldErrors };
}
