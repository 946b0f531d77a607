import type { RequestContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import type { LeaveApplicationRow } from '../database/schema/leave.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import {
  formatLeavePeriod,
  LEAVE_TYPE_LABELS,
  validateLeave,
  type LeaveDates,
} from '../domain/leave.ts';
import { assertValidFields, BusinessRuleError, ConflictError } from '../errors.ts';
import { requireUser } from '../policies/records.ts';
import { requireShift } from '../policies/shifts.ts';
import { listUnstartedShifts } from '../repositories/shift-staffing.ts';
import type {
  LeaveApplication,
  LeaveImpact,
  RecordLeaveBody,
  ReviewLeaveBody,
} from '../schemas/leave.ts';
import { alertUsers, formatAlertBody } from './alert-delivery.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import { getLeaveInterval, loadLeaveImpacts } from './leave-impact.ts';
import {
  applyLeaveChanges,
  assertLeavePending,
  getLeave,
  requireLeave,
  storeLeave,
} from './leave.ts';
import { reopenShifts } from './shift-staffing.ts';

const OUTCOMES = {
  approved: { status: 'approved', title: 'Your leave was approved' },
  rejected: { status: 'rejected', title: "Your leave wasn't approved" },
  cancelled: { status: 'withdrawn', title: 'Your leave was cancelled' },
} as const;

function applyOutcome(
  context: RequestContext,
  leave: LeaveApplicationRow,
  outcome: keyof typeof OUTCOMES,
  { comment, reopenedShiftIds }: { comment?: string; reopenedShiftIds?: string[] },
): LeaveApplication {
  const { status, title } = OUTCOMES[outcome];
  const changes = {
    status,
    reviewerId: context.caller.id,
    reviewerComment: comment || null,
    reviewedAt: context.clock.now(),
    reopenedShiftIds,
  };
  applyLeaveChanges(context, leave, changes, `leave.${outcome}`);
  alertUsers(context, [leave.workerId], {
    kind: `leave_${outcome}`,
    title,
    body: formatAlertBody(LEAVE_TYPE_LABELS[leave.type], formatLeavePeriod(leave), comment),
    link: { type: 'leave', id: leave.id },
  });
  return getLeave(context, leave.id);
}

function listShiftsToReopen(
  context: RequestContext,
  leave: LeaveApplicationRow,
  selectedShiftIds: string[],
): ShiftRow[] {
  const { database, clock, organization } = context;
  const { start, end } = getLeaveInterval(leave, organization.timeZone);
  const affectedShifts = listUnstartedShifts(database, organization.id, {
    workerId: leave.workerId,
    now: clock.now(),
    from: start,
    to: end,
  });
  for (const shiftId of selectedShiftIds) {
    requireShift(context, shiftId);
    if (!affectedShifts.some(({ id }) => id === shiftId)) {
      throw new ConflictError(
        'affected_shifts_changed',
        'A shift you chose is no longer affected by this leave. Check the shifts and try again.',
      );
    }
  }
  return leave.partialDay
    ? affectedShifts.filter(({ id }) => selectedShiftIds.includes(id))
    : affectedShifts;
}

function approveLeave(
  context: RequestContext,
  leave: LeaveApplicationRow,
  { comment, reopenShiftIds = [] }: Omit<ReviewLeaveBody, 'decision'>,
): LeaveApplication {
  const shifts = listShiftsToReopen(context, leave, reopenShiftIds);
  const reopenedShiftIds = reopenShifts(context, shifts, 'Leave approved').map(({ id }) => id);
  return applyOutcome(context, leave, 'approved', { comment, reopenedShiftIds });
}

export function reviewLeave(
  context: RequestContext,
  leaveId: string,
  body: ReviewLeaveBody,
): LeaveApplication {
  return runInTransaction(context.database, () => {
    const leave = requireLeave(context, leaveId);
    assertLeavePending(leave);
    return body.decision === 'approved'
      ? approveLeave(context, leave, body)
      : applyOutcome(context, leave, 'rejected', { comment: body.comment });
  });
}

export function previewLeave(
  context: RequestContext,
  workerId: string,
  dates: LeaveDates,
): LeaveImpact {
  requireUser(context, workerId);
  assertValidFields(validateLeave({ ...dates, partialDay: false }, null));
  const leave = { ...dates, workerId, status: 'pending' as const, reopenedShiftIds: [] };
  const getImpact = loadLeaveImpacts(context, [leave]);
  return getImpact(leave);
}

/** Stores leave for a worker and approves it at once. */
export function recordLeave(
  context: RequestContext,
  workerId: string,
  body: RecordLeaveBody,
): CreateResult<LeaveApplication> {
  return createOnce(context, 'recordLeave', body.clientTempId, () => {
    if (requireUser(context, workerId).role !== 'worker') {
      throw new BusinessRuleError('not_a_worker', 'Leave can only be recorded for a worker.');
    }
    assertValidFields(validateLeave(body, null));
    return approveLeave(context, storeLeave(context, workerId, body), body);
  });
}

/** The shifts that approval reopened stay as they are, because others may have taken them. */
export function cancelLeave(
  context: RequestContext,
  leaveId: string,
  comment: string | undefined,
): LeaveApplication {
  return runInTransaction(context.database, () => {
    const leave = requireLeave(context, leaveId);
    if (leave.status !== 'approved') {
      throw new ConflictError('leave_not_approved', 'Only approved leave can be cancelled.');
    }
    return applyOutcome(context, leave, 'cancelled', { comment });
  });
}
