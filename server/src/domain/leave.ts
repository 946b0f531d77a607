import type { LEAVE_TYPES } from './enums.ts';
import type { FieldErrors } from './field-errors.ts';
import { MAX_LONG_TEXT_LENGTH } from './limits.ts';
import { calculateDaysBetween, type LocalDate } from './local-date.ts';
import { formatCount, validateTextLength } from './text.ts';
import { formatLocalDate } from './time-format.ts';

export const LEAVE_TYPE_LABELS: Record<(typeof LEAVE_TYPES)[number], string> = {
  annual: 'Annual leave',
  personal: 'Personal leave',
  unpaid: 'Unpaid leave',
  other: 'Other leave',
};

export interface LeaveDates {
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate;
}

export interface LeavePeriod extends LeaveDates {
  partialDay: boolean;
  hours?: number | null;
}

function validateEndDate({ startDate, endDate, partialDay }: LeavePeriod): string | undefined {
  if (!endDate) return 'Choose an end date.';
  if (endDate < startDate) return 'Choose an end date on or after the start date.';
  if (partialDay && endDate !== startDate) return 'A part day must start and end on the same date.';
  return undefined;
}

function validateStartDate(startDate: LocalDate, today: LocalDate | null): string | undefined {
  if (!startDate) return 'Choose a start date.';
  return today !== null && startDate < today ? 'Choose today or a later date.' : undefined;
}

function validateHours(hours: number | null | undefined): string | undefined {
  if (hours === null || hours === undefined) return 'Enter the hours of leave.';
  return hours > 0 && hours < 24 ? undefined : 'Enter more than 0 and fewer than 24 hours.';
}

/** `today` is null when a coordinator records the leave, which may then start in the past. */
export function validateLeave(
  leave: LeavePeriod & { reason?: string },
  today: LocalDate | null,
): FieldErrors<'startDate' | 'endDate' | 'hours' | 'reason'> {
  return {
    startDate: validateStartDate(leave.startDate, today),
    endDate: validateEndDate(leave),
    hours: leave.partialDay ? validateHours(leave.hours) : undefined,
    reason: validateTextLength(leave.reason ?? '', MAX_LONG_TEXT_LENGTH),
  };
}

export function doLeaveDatesOverlap(first: LeaveDates, second: LeaveDates): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** Several partial days may share a date; any other overlap is a conflict. */
export function doesLeaveConflict(first: LeavePeriod, second: LeavePeriod): boolean {
  return doLeaveDatesOverlap(first, second) && !(first.partialDay && second.partialDay);
}

export function countLeaveDays({ startDate, endDate }: LeaveDates): number {
  return calculateDaysBetween(startDate, endDate) + 1;
}

/** "Mon 18 Jan – Fri 22 Jan", "Mon 18 Jan" or "Mon 18 Jan, 3 hours" */
export function formatLeavePeriod({ startDate, endDate, hours }: LeavePeriod): string {
  if (endDate !== startDate) return `${formatLocalDate(startDate)} – ${formatLocalDate(endDate)}`;
  return formatLocalDate(startDate) + (hours ? `, ${formatCount(hours, 'hour')}` : '');
}
