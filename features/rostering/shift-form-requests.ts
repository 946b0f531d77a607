import type {
  Shift,
  ShiftCheckInput,
  ShiftPatch,
  ShiftSeries,
  ShiftSeriesInput,
  UpdateShiftSeriesApiArg,
} from '@/api/generated';
import {
  getShiftValues,
  resolveFormTimes,
  toSeriesSchedule,
  toShiftDetails,
  type ScheduleValues,
  type ShiftFormValues,
} from './shift-form-values';

// Every function here takes values that have passed validation.

function getClientId({ client }: ScheduleValues): string {
  if (!client) throw new Error('client is null in validated shift form values');
  return client.id;
}

export function toShiftSchedule(values: ScheduleValues, timeZone: string): ShiftCheckInput {
  const { times } = resolveFormTimes(values, timeZone);
  if (!times) throw new Error(`Validated shift times do not resolve in timeZone "${timeZone}"`);
  return { clientId: getClientId(values), workerId: values.worker?.id ?? null, ...times };
}

/**
 * Sends the times only when they were edited. A wall-clock time does not identify every instant,
 * so resending it could move a shift that lies in the hour that daylight saving repeats.
 */
export function toShiftPatch(shift: Shift, values: ShiftFormValues, timeZone: string): ShiftPatch {
  const { clientId, workerId, ...times } = toShiftSchedule(values, timeZone);
  const storedTimes = resolveFormTimes(getShiftValues(shift, timeZone), timeZone).times;
  const hasEditedTimes = JSON.stringify(times) !== JSON.stringify(storedTimes);
  return {
    version: shift.version,
    clientId,
    workerId,
    ...(hasEditedTimes && times),
    ...toShiftDetails(values),
  };
}

export function toSeriesInput(values: ScheduleValues): ShiftSeriesInput {
  return {
    clientId: getClientId(values),
    startDate: values.startDate,
    ...toSeriesSchedule(values),
  };
}

export function toSeriesUpdate(
  { series, shift }: { series: ShiftSeries; shift: Shift },
  values: ScheduleValues,
  details?: Pick<Shift, 'tasks' | 'notes'>,
): UpdateShiftSeriesApiArg {
  return {
    id: series.id,
    shiftSeriesPatch: {
      fromShiftId: shift.id,
      version: series.version,
      ...toSeriesSchedule(values),
      ...details,
    },
  };
}
