import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import { runInTransaction } from '../database/connection.ts';
import type { LeaveApplicationRow } from '../database/schema/leave.ts';
import {
  countLeaveDays,
  doesLeaveConflict,
  formatLeavePeriod,
  validateLeave,
} from '../domain/leave.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import { assertValidFields, BusinessRuleError, ConflictError, requireRecord } from '../errors.ts';
import { assertOwnerOrCoordinator, getOwnerFilter, requireUser } from '../policies/records.ts';
import {
  findLeaveListing,
  insertLeave,
  listAbsences,
  listLeaveListings,
  updateLeave,
  type LeaveChanges,
  type LeaveListing,
} from '../repositories/leave.ts';
import type {
  CreateLeaveBody,
  LeaveApplication,
  LeaveImpact,
  ListLeaveQuery,
} from '../schemas/leave.ts';
import type { Page } from '../schemas/pagination.ts';
import { diffValues, recordAuditEvent, type AuditEntry } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import { loadLeaveImpacts } from './leave-impact.ts';

function toLeaveApplication(listing: LeaveListing, impact: LeaveImpact): LeaveApplication {
  const { orgId, reviewerId, reopenedShiftIds, ...leave } = listing;
  return {
    ...leave,
    ...impact,
    dayCount: countLeaveDays(leave),
    // A worker can withdraw only before a review, so a reviewer means that it was cancelled.
    isCancelled: leave.status === 'withdrawn' && reviewerId !== null,
  };
}

export function requireLeave(
  { database, organization, caller }: RequestContext,
  leaveId: string,
): LeaveListing {
  const leave = requireRecord(findLeaveListing(database, organization.id, leaveId));
  assertOwnerOrCoordinator(caller, leave.workerId);
  return leave;
}

export function assertLeavePending({ status, reviewerId }: LeaveApplicationRow): void {
  if (status === 'pending') return;
  if (reviewerId === null) {
    throw new ConflictError('already_withdrawn', 'This leave was already withdrawn.');
  }
  const outcome = status === 'withdrawn' ? 'cancelled' : status;
  throw new ConflictError('already_decided', `This leave was already decided: it was ${outcome}.`);
}

export function applyLeaveChanges(
  context: RequestContext,
  leave: LeaveApplicationRow,
  changes: LeaveChanges,
  action: AuditEntry['action'],
): void {
  updateLeave(context.database, context.organization.id, leave.id, changes);
  recordAuditEvent(context, {
    action,
    entityId: leave.id,
    ...diffValues(leave, changes),
    reason: changes.reviewerComment,
  });
}

/** Stores validated leave as pending, unless it conflicts with the worker's other leave. */
export function storeLeave(
  context: RequestContext,
  workerId: string,
  { type, startDate, endDate, partialDay, hours, reason }: CreateLeaveBody,
): LeaveApplicationRow {
  const { database, clock, organization } = context;
  const period = { workerId, startDate, endDate, partialDay, hours: partialDay ? hours : null };
  const conflict = listAbsences(database, organization.id, period).find((absence) =>
    doesLeaveConflict(absence, period),
  );
  if (conflict) {
    throw new BusinessRuleError(
      'leave_overlap',
      `This overlaps ${conflict.status} leave for ${formatLeavePeriod(conflict)}. Choose other dates.`,
    );
  }

  const newValues = { ...period, type, reason, status: 'pending' } as const;
  const leave = insertLeave(database, organization.id, {
    ...newValues,
    id: createId(),
    createdAt: clock.now(),
  });
  recordAuditEvent(context, { action: 'leave.created', entityId: leave.id, newValues });
  return leave;
}

export function getLeave(context: RequestContext, leaveId: string): LeaveApplication {
  const leave = requireLeave(context, leaveId);
  const getImpact = loadLeaveImpacts(context, [leave]);
  return toLeaveApplication(leave, getImpact(leave));
}

export function listLeave(context: RequestContext, query: ListLeaveQuery): Page<LeaveApplication> {
  const { database, organization, caller } = context;
  if (query.workerId !== undefined) {
    assertOwnerOrCoordinator(caller, requireUser(context, query.workerId).id);
  }
  const { items, nextCursor } = listLeaveListings(database, organization.id, {
    ...query,
    workerId: getOwnerFilter(caller) ?? query.workerId,
  });
  const getImpact = loadLeaveImpacts(context, items);
  return { items: items.map((leave) => toLeaveApplication(leave, getImpact(leave))), nextCursor };
}

export function createLeave(
  context: RequestContext,
  body: CreateLeaveBody,
): CreateResult<LeaveApplication> {
  const { clock, organization, caller } = context;
  return createOnce(context, 'createLeave', body.clientTempId, () => {
    assertValidFields(validateLeave(body, toLocalDate(clock.now(), organization.timeZone)));
    return getLeave(context, storeLeave(context, caller.id, body).id);
  });
}

export function withdrawLeave(context: RequestContext, leaveId: string): LeaveApplication {
  return runInTransaction(context.database, () => {
    const leave = requireLeave(context, leaveId);
    assertLeavePending(leave);
    applyLeaveChanges(context, leave, { status: 'withdrawn' }, 'leave.withdrawn');
    return getLeave(context, leaveId);
  });
}
