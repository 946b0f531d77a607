import type { AssignmentFinding } from './assignment-finding.ts';
import { CREDENTIAL_LABELS } from './credentials.ts';
import type { LocalDate } from './local-date.ts';
import type { ShiftCalendar, WeekdayPeriod } from './shift-calendar.ts';
import { formatTimeRange } from './time-format.ts';
import { calculateWorkingHours, checkWorkingTime, type ShiftTimes } from './working-time.ts';

/** A stored shift has an `id`, which keeps it from being compared with itself. */
export interface ProposedShift extends ShiftTimes {
  id?: string;
}

interface ScheduledShift extends ProposedShift {
  /** Absent when the messages are for the worker. */
  clientName?: string;
}

interface RecordedCredential {
  type: keyof typeof CREDENTIAL_LABELS;
  /** The last date on which the credential is valid. */
  expiryDate: LocalDate;
}

export interface WorkerSchedule {
  isActiveWorker: boolean;
  /** The shifts that the worker holds and that are not cancelled, in order of `start`. */
  shifts: ScheduledShift[];
  approvedLeave: { startDate: LocalDate; endDate: LocalDate }[];
  credentials: RecordedCredential[];
  unavailablePeriods: WeekdayPeriod[];
}

export interface AssignmentValidation {
  violations: AssignmentFinding[];
  warnings: AssignmentFinding[];
  /** The worker's working hours in the week of the shift, without the shift itself. */
  weekHours: number;
}

function describeOverlap(
  { start, end, clientName }: ScheduledShift,
  timeZone: string,
): AssignmentFinding {
  const subject = clientName ? `With ${clientName}` : 'Already rostered';
  return { code: 'shift_overlap', message: `${subject}, ${formatTimeRange(start, end, timeZone)}` };
}

function listViolations(
  shift: ProposedShift,
  { isActiveWorker, shifts, approvedLeave }: WorkerSchedule,
  { firstDate, lastDate, timeZone }: ShiftCalendar,
): AssignmentFinding[] {
  const violations: AssignmentFinding[] = [];
  if (!isActiveWorker)
    violations.push({ code: 'worker_inactive', message: 'Not an active worker' });
  // Intervals are half-open, so a shift ending at 13:00 does not overlap one starting at 13:00.
  const overlapping = shifts.find(({ start, end }) => start < shift.end && end > shift.start);
  if (overlapping) violations.push(describeOverlap(overlapping, timeZone));
  if (
    approvedLeave.some(({ startDate, endDate }) => startDate <= lastDate && endDate >= firstDate)
  ) {
    violations.push({ code: 'on_leave', message: 'On leave' });
  }
  return violations;
}

function checkAvailability(
  unavailablePeriods: WeekdayPeriod[],
  { periods }: ShiftCalendar,
): AssignmentFinding[] {
  const isUnavailable = unavailablePeriods.some(({ weekday, startTime, endTime }) =>
    periods.some(
      (period) =>
        period.weekday === weekday && period.startTime < endTime && period.endTime > startTime,
    ),
  );
  return isUnavailable ? [{ code: 'marked_unavailable', message: 'Marked unavailable' }] : [];
}

/** A credential must be valid on every date of the shift. One that is not recorded is not checked. */
function checkCredentials(
  credentials: RecordedCredential[],
  { lastDate }: ShiftCalendar,
): AssignmentFinding[] {
  return credentials
    .filter(({ expiryDate }) => expiryDate < lastDate)
    .map(({ type }) => ({
      code: type === 'worker_screening' ? 'screening_expired' : 'credential_expired',
      message: `${CREDENTIAL_LABELS[type]} expired`,
    }));
}

export function evaluateAssignment(
  shift: ProposedShift,
  calendar: ShiftCalendar,
  schedule: WorkerSchedule,
): AssignmentValidation {
  const otherShifts = schedule.shifts.filter(({ id }) => id === undefined || id !== shift.id);
  const expiries = checkCredentials(schedule.credentials, calendar);
  return {
    violations: [
      ...listViolations(shift, { ...schedule, shifts: otherShifts }, calendar),
      ...expiries.filter(({ code }) => code === 'screening_expired'),
    ],
    warnings: [
      ...checkAvailability(schedule.unavailablePeriods, calendar),
      ...expiries.filter(({ code }) => code === 'credential_expired'),
      ...checkWorkingTime(shift, otherShifts, calendar),
    ],
    weekHours: Math.round(calculateWorkingHours(otherShifts, calendar.week) * 100) / 100,
  };
}
