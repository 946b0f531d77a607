import {
  END_OF_DAY,
  validateAvailability,
  validateUnavailablePeriod,
  type UnavailablePeriod,
} from '@domain/availability';
import type { FieldErrors } from '@domain/field-errors';
import type { LocalTime } from '@domain/time-zone';
import { isAllDay, START_OF_DAY } from '@/lib/format/availability';

interface PeriodFormValues {
  weekdays: number[];
  isAllDay: boolean;
  startTime: LocalTime;
  /** A picker has no 24:00, so midnight is 00:00 here. */
  endTime: LocalTime;
}

export function toPeriodFormValues(
  period: UnavailablePeriod | null,
  weekday: number | undefined,
): PeriodFormValues {
  const hasTimes = period !== null && !isAllDay(period);
  return {
    weekdays: weekday ? [weekday] : [],
    isAllDay: period !== null && !hasTimes,
    startTime: hasTimes ? period.startTime : '09:00',
    endTime: hasTimes ? period.endTime.replace(END_OF_DAY, START_OF_DAY) : '17:00',
  };
}

function getTimes(values: PeriodFormValues): Omit<UnavailablePeriod, 'weekday'> {
  if (values.isAllDay) return { startTime: START_OF_DAY, endTime: END_OF_DAY };
  return { startTime: values.startTime, endTime: values.endTime.replace(START_OF_DAY, END_OF_DAY) };
}

/** The whole week with `values` added. A whole day replaces that day's other periods. */
export function mergePeriods(
  values: PeriodFormValues,
  otherPeriods: UnavailablePeriod[],
): UnavailablePeriod[] {
  return [
    ...otherPeriods.filter(
      ({ weekday }) => !(values.isAllDay && values.weekdays.includes(weekday)),
    ),
    ...values.weekdays.map((weekday) => ({ weekday, ...getTimes(values) })),
  ];
}

export function validatePeriodForm(
  values: PeriodFormValues,
  otherPeriods: UnavailablePeriod[],
): FieldErrors<keyof PeriodFormValues> {
  const [weekday] = values.weekdays;
  if (weekday === undefined) return { weekdays: 'Choose at least one day.' };
  const { endTime } = validateUnavailablePeriod({ weekday, ...getTimes(values) }, []);
  if (endTime) return { endTime };
  return { weekdays: validateAvailability(mergePeriods(values, otherPeriods)).periods };
}
