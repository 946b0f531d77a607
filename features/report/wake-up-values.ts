import type { FieldErrors } from '@domain/field-errors';
import type { Instant } from '@domain/instant';
import { addDays } from '@domain/local-date';
import type { Period } from '@domain/period';
import { validateWakeUpReason, validateWakeUpTimes } from '@domain/report';
import { validateLocalTime } from '@domain/shift';
import { isBlank } from '@domain/text';
import { toInstant, toLocalDate, type LocalDateTime, type LocalTime } from '@domain/time-zone';
import type { WakeUp } from '@/api/generated';

export interface WakeUpFormValues {
  startTime: LocalTime;
  endTime: LocalTime;
  reason: string;
}

/** Gives `time` the date that puts it nearest to the middle of `sleepover`. */
function resolveDate(time: LocalTime, sleepover: Period, timeZone: string): LocalDateTime {
  const middleMs = (Date.parse(sleepover.start) + Date.parse(sleepover.end)) / 2;
  const middleDate = toLocalDate(new Date(middleMs).toISOString(), timeZone);
  const getDistanceMs = (local: LocalDateTime): number =>
    Math.abs(Date.parse(toInstant(local, timeZone)) - middleMs);
  return [-1, 0, 1]
    .map((dayOffset) => ({ date: addDays(middleDate, dayOffset), time }))
    .reduce((nearest, local) => (getDistanceMs(local) < getDistanceMs(nearest) ? local : nearest));
}

export function toWakeUp(values: WakeUpFormValues, sleepover: Period, timeZone: string): WakeUp {
  const resolveInstant = (time: LocalTime): Instant =>
    toInstant(resolveDate(time, sleepover, timeZone), timeZone);
  return {
    start: resolveInstant(values.startTime),
    end: resolveInstant(values.endTime),
    reason: values.reason.trim(),
  };
}

export function validateWakeUpForm(
  values: WakeUpFormValues,
  otherWakeUps: WakeUp[],
  sleepover: Period,
  timeZone: string,
): FieldErrors<keyof WakeUpFormValues> {
  const validateTime = (time: LocalTime): string | undefined =>
    isBlank(time)
      ? 'Choose a time.'
      : validateLocalTime(resolveDate(time, sleepover, timeZone), timeZone);
  const timeErrors = {
    startTime: validateTime(values.startTime),
    endTime: validateTime(values.endTime),
  };
  if (timeErrors.startTime || timeErrors.endTime) return timeErrors;

  const wakeUp = toWakeUp(values, sleepover, timeZone);
  return {
    endTime: validateWakeUpTimes(wakeUp, otherWakeUps, sleepover),
    reason: validateWakeUpReason(wakeUp.reason),
  };
}
