import type { FieldErrors } from '@domain/field-errors';
import { validateLeave } from '@domain/leave';
import type { LocalDate } from '@domain/local-date';
import { parseDecimal } from '@domain/timesheet';
import type { CreateLeaveBody } from '@/api/generated';

export interface LeaveFormValues {
  type: CreateLeaveBody['type'];
  startDate: LocalDate;
  endDate: LocalDate;
  partialDay: boolean;
  hours: string;
  reason: string;
}

export const DEFAULT_LEAVE_VALUES: LeaveFormValues = {
  type: 'annual',
  startDate: '',
  endDate: '',
  partialDay: false,
  hours: '',
  reason: '',
};

export function toLeaveBody({
  type,
  startDate,
  endDate,
  partialDay,
  hours,
  reason,
}: LeaveFormValues): Required<Omit<CreateLeaveBody, 'clientTempId'>> {
  return {
    type,
    startDate,
    endDate: partialDay ? startDate : endDate,
    partialDay,
    hours: partialDay ? parseDecimal(hours) : null,
    reason: reason.trim(),
  };
}

/** `today` is null when the leave may start in the past. */
export function validateLeaveForm(
  values: LeaveFormValues,
  today: LocalDate | null,
): FieldErrors<keyof LeaveFormValues> {
  const errors = validateLeave(toLeaveBody(values), today);
  // A part day has no end date field.
  return values.partialDay ? { ...errors, endDate: undefined } : errors;
}
