import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import { runInTransaction } from '../database/connection.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import type { Instant } from '../domain/instant.ts';
import { isUnfilled } from '../domain/shift-status.ts';
import { BusinessRuleError, ConflictError } from '../errors.ts';
import { assertOwnerOrCoordinator } from '../policies/records.ts';
import { requireShift, requireVisibleShift } from '../policies/shifts.ts';
import type { RequestListing } from '../repositories/shift-request-listings.ts';
import { insertShiftRequest, listPendingRequests } from '../repositories/shift-requests.ts';
import type {
  CreateRequestBody,
  ReviewRequestBody,
  ShiftRequest,
} from '../schemas/shift-requests.ts';
import { assertAssignable } from './assignment-validation.ts';
import { recordAuditEvent } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import { alertAffectedWorkers } from './shift-alerts.ts';
import { applyShiftChanges } from './shift-changes.ts';
import { assertClientActive } from './shift-editing.ts';
import { readShiftRequest, requireRequest } from './shift-request-listings.ts';
import {
  closeRequest,
  ensureAssignment,
  getAssignmentChanges,
  settleRequests,
} from './shift-staffing.ts';

/** Refuses a shift that a worker can no longer request. */
export function assertShiftAvailable(shift: Pick<ShiftRow, 'status' | 'end'>, now: Instant): void {
  if (!isUnfilled(shift.status)) {
    throw new ConflictError('shift_not_open', 'This shift is no longer open.');
  }
  if (shift.end <= now) throw new BusinessRuleError('shift_ended', 'This shift has ended.');
}

function assertPending({ status, reviewerName, workerName }: RequestListing): void {
  if (status === 'pending') return;
  const outcome =
    status === 'withdrawn'
      ? `${workerName} withdrew it`
      : `${reviewerName ?? 'a coordinator'} ${status} it`;
  throw new ConflictError('already_decided', `This request was already decided: ${outcome}.`);
}

/** An unfilled shift is `requested` exactly while it has a pending request. */
export function updateRequestedStatus(context: RequestContext, shiftId: string): void {
  const shift = requireShift(context, shiftId);
  const isRequested = listPendingRequests(context.database, shift.orgId, shiftId).length > 0;
  applyShiftChanges(
    context,
    shift,
    { status: isRequested ? 'requested' : 'open' },
    { action: isRequested ? 'shift.requested' : 'shift.reopened' },
  );
}

export function createShiftRequest(
  context: RequestContext,
  shiftId: string,
  { message, clientTempId }: CreateRequestBody,
): CreateResult<ShiftRequest> {
  const { database, clock, organization, caller } = context;
  return createOnce(context, 'createShiftRequest', clientTempId, () => {
    const shift = requireVisibleShift(context, shiftId);
    assertShiftAvailable(shift, clock.now());
    if (shift.ownRequestId) {
      throw new ConflictError('already_requested', "You've already requested this shift.");
    }
    assertAssignable(context, caller.id, shift);

    const id = createId();
    const newValues = { shiftId, workerId: caller.id, message: message || null };
    insertShiftRequest(database, organization.id, {
      ...newValues,
      id,
      status: 'pending',
      reviewerId: null,
      reviewerComment: null,
      reviewedAt: null,
      createdAt: clock.now(),
    });
    recordAuditEvent(context, { action: 'shift_request.created', entityId: id, newValues });
    updateRequestedStatus(context, shiftId);
    return readShiftRequest(context, id);
  });
}

export function withdrawShiftRequest(context: RequestContext, requestId: string): ShiftRequest {
  return runInTransaction(context.database, () => {
    const request = requireRequest(context, requestId);
    assertOwnerOrCoordinator(context.caller, request.workerId);
    assertPending(request);
    closeRequest(context, request, 'withdrawn');
    updateRequestedStatus(context, request.shiftId);
    return readShiftRequest(context, requestId);
  });
}

function approveRequest(context: RequestContext, request: RequestListing, comment?: string): void {
  const { workerId } = request;
  const shift = requireShift(context, request.shiftId);
  assertClientActive(context, shift.clientId);
  assertAssignable(context, workerId, shift);
  ensureAssignment(context, workerId, shift.clientId);
  const assignedShift = applyShiftChanges(
    context,
    shift,
    { ...getAssignmentChanges(context, shift, workerId), isDetached: shift.seriesId !== null },
    { action: 'shift.assigned', reason: comment },
  );
  settleRequests(context, assignedShift, comment);
  alertAffectedWorkers(context, [{ workerId, shift }], {
    kind: 'request_approved',
    title: 'Your shift request was approved',
    detail: comment,
    isLinked: true,
  });
}

function rejectRequest(context: RequestContext, request: RequestListing, comment?: string): void {
  closeRequest(context, request, 'rejected', comment);
  updateRequestedStatus(context, request.shiftId);
  const shift = requireShift(context, request.shiftId);
  alertAffectedWorkers(context, [{ workerId: request.workerId, shift }], {
    kind: 'request_rejected',
    title: "Your shift request wasn't approved",
    detail: comment,
    isLinked: true,
  });
}

export function reviewShiftRequest(
  context: RequestContext,
  requestId: string,
  { decision, comment }: ReviewRequestBody,
): ShiftRequest {
  return runInTransaction(context.database, () => {
    const request = requireRequest(context, requestId);
    assertPending(request);
    if (decision === 'approved') approveRequest(context, request, comment);
    else rejectRequest(context, request, comment);
    return readShiftRequest(context, requestId);
  });
}
