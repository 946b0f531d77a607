import { getClockInWindowState } from '@domain/clock';
import type { Instant } from '@domain/instant';
import type { Shift, ShiftDetail } from '@/api/generated';
import { isTimesheetSubmitted } from '@/components/records/TimesheetBadge';

/** Whether the worker's own shift takes notes and incidents: from the opening of clock-in onwards. */
export function canAddRecords(shift: Shift, now: Instant): boolean {
  if (shift.clockInAt) return true;
  return shift.status === 'assigned' && getClockInWindowState(shift, now) !== 'not_open';
}

export function canReleaseShift(shift: Shift, now: Instant): boolean {
  return shift.status === 'assigned' && now < shift.start;
}

/** The next record that the worker owes after clock-out. */
export function getDueRecord(shift: ShiftDetail): 'report' | 'timesheet' | null {
  if (!shift.clockOutAt) return null;
  if (shift.report?.status !== 'submitted') return 'report';
  return isTimesheetSubmitted(shift.timesheet) ? null : 'timesheet';
}
