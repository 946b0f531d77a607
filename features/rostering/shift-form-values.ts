import { hasFieldErrors, type FieldErrors } from '@domain/field-errors';
import { addDays, calculateDaysBetween, type LocalDate } from '@domain/local-date';
import { resolveShiftTimes, validateShiftDetails } from '@domain/shift';
import { validateSeries } from '@domain/shift-series';
import { isBlank } from '@domain/text';
import { toLocalDateTime, type LocalTime } from '@domain/time-zone';
import type { Shift, ShiftSeries } from '@/api/generated';
import type { Person } from '@/components/forms';

/** Fields take the series API's names, so that its field errors need no mapping. */
export interface ShiftFormValues {
  client: Person | null;
  worker: Person | null;
  startDate: LocalDate;
  startTime: LocalTime;
  endTime: LocalTime;
  /** Moves the end one day past the first `endTime` after the start. */
  isOver24Hours: boolean;
  hasSleepover: boolean;
  sleepoverStartTime: LocalTime;
  sleepoverEndTime: LocalTime;
  isRepeating: boolean;
  weekdays: number[];
  intervalWeeks: number;
  /** The last date of a series; '' for none. */
  endDate: LocalDate;
  tasks: string[];
  notes: string;
}

/** The values that decide who works when. */
export type ScheduleValues = Omit<ShiftFormValues, 'tasks' | 'notes'>;

export function createBlankValues(startDate: LocalDate): ShiftFormValues {
  return {
    client: null,
    worker: null,
    startDate,
    startTime: '09:00',
    endTime: '13:00',
    isOver24Hours: false,
    hasSleepover: false,
    sleepoverStartTime: '22:00',
    sleepoverEndTime: '06:00',
    isRepeating: false,
    weekdays: [],
    intervalWeeks: 1,
    endDate: '',
    tasks: [],
    notes: '',
  };
}

function toWorker({ workerId, workerName }: Shift | ShiftSeries): Person | null {
  return workerId ? { id: workerId, name: workerName ?? '' } : null;
}

function countNights({
  startTime,
  endTime,
}: Pick<ScheduleValues, 'startTime' | 'endTime'>): number {
  return endTime > startTime ? 0 : 1;
}

export function getShiftValues(shift: Shift, timeZone: string): ShiftFormValues {
  const start = toLocalDateTime(shift.start, timeZone);
  const end = toLocalDateTime(shift.end, timeZone);
  const times = { startTime: start.time, endTime: end.time };
  return {
    ...createBlankValues(start.date),
    ...times,
    client: { id: shift.clientId, name: shift.client.preferredName ?? '' },
    worker: toWorker(shift),
    isOver24Hours: calculateDaysBetween(start.date, end.date) > countNights(times),
    ...(shift.sleepoverStart &&
      shift.sleepoverEnd && {
        hasSleepover: true,
        sleepoverStartTime: toLocalDateTime(shift.sleepoverStart, timeZone).time,
        sleepoverEndTime: toLocalDateTime(shift.sleepoverEnd, timeZone).time,
      }),
    tasks: shift.tasks,
    notes: shift.notes,
  };
}

export function getSeriesValues(series: ShiftSeries, fromDate: LocalDate): ShiftFormValues {
  const { startTime, endTime, sleepoverStartTime, sleepoverEndTime } = series;
  return {
    ...createBlankValues(fromDate),
    client: { id: series.clientId, name: series.clientName },
    worker: toWorker(series),
    startTime,
    endTime,
    ...(sleepoverStartTime &&
      sleepoverEndTime && { hasSleepover: true, sleepoverStartTime, sleepoverEndTime }),
    isRepeating: true,
    weekdays: series.weekdays,
    intervalWeeks: series.intervalWeeks,
    endDate: series.endDate ?? '',
    tasks: series.tasks,
    notes: series.notes,
  };
}

export function resolveFormTimes(
  values: ScheduleValues,
  timeZone: string,
): ReturnType<typeof resolveShiftTimes> {
  const { startDate, startTime, endTime, sleepoverStartTime, sleepoverEndTime } = values;
  const extraDayCount = values.isOver24Hours && !values.isRepeating ? 1 : 0;
  return resolveShiftTimes(
    {
      date: startDate,
      startTime,
      endTime,
      endDate: addDays(startDate, countNights(values) + extraDayCount),
      sleepover: values.hasSleepover
        ? { startTime: sleepoverStartTime, endTime: sleepoverEndTime }
        : undefined,
    },
    timeZone,
  );
}

type SeriesSchedule = Pick<
  ShiftSeries,
  | 'workerId'
  | 'endDate'
  | 'startTime'
  | 'endTime'
  | 'sleepoverStartTime'
  | 'sleepoverEndTime'
  | 'weekdays'
  | 'intervalWeeks'
>;

export function toSeriesSchedule(values: ScheduleValues): SeriesSchedule {
  return {
    workerId: values.worker?.id ?? null,
    endDate: values.endDate || null,
    startTime: values.startTime,
    endTime: values.endTime,
    sleepoverStartTime: values.hasSleepover ? values.sleepoverStartTime : null,
    sleepoverEndTime: values.hasSleepover ? values.sleepoverEndTime : null,
    weekdays: values.weekdays,
    intervalWeeks: values.intervalWeeks,
  };
}

export function toShiftDetails({ tasks, notes }: ShiftFormValues): Pick<Shift, 'tasks' | 'notes'> {
  return { tasks: tasks.filter((task) => !isBlank(task)), notes };
}

export interface ValidationOptions {
  timeZone: string;
  /** The first date on which a series may start; null for an edit. */
  earliestDate: LocalDate | null;
}

function validateSchedule(
  values: ScheduleValues,
  { timeZone, earliestDate }: ValidationOptions,
): FieldErrors<keyof ShiftFormValues> {
  const client = values.client ? undefined : 'Choose a client.';
  if (values.isRepeating) {
    const pattern = { ...toSeriesSchedule(values), startDate: values.startDate };
    return { client, ...validateSeries({ ...pattern, tasks: [], notes: '' }, earliestDate) };
  }
  const { start, end, sleepoverStart, sleepoverEnd } = resolveFormTimes(
    values,
    timeZone,
  ).fieldErrors;
  return {
    client,
    startTime: start,
    endTime: end,
    sleepoverStartTime: sleepoverStart,
    sleepoverEndTime: sleepoverEnd,
  };
}

export function isScheduleValid(values: ScheduleValues, options: ValidationOptions): boolean {
  return !hasFieldErrors(validateSchedule(values, options));
}

export function validateShiftForm(
  values: ShiftFormValues,
  options: ValidationOptions,
): FieldErrors<keyof ShiftFormValues> {
  return { ...validateSchedule(values, options), ...validateShiftDetails(toShiftDetails(values)) };
}
