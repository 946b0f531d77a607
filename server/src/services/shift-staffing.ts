// Every function here writes several rows, so call it inside a transaction.
import type { OrganizationContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import type { ShiftRequestRow } from '../database/schema/shift-requests.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import { isAssignmentActive } from '../domain/client-access.ts';
import { extendObject } from '../domain/extend-object.ts';
import { findAssignment, upsertAssignment } from '../repositories/assignments.ts';
import { listClockEvents } from '../repositories/clock-events.ts';
import { listPendingRequests, updateShiftRequest } from '../repositories/shift-requests.ts';
import { insertShift, type NewShift } from '../repositories/shift-staffing.ts';
import type { ShiftChanges } from '../repositories/shifts.ts';
import { recordAuditEvent } from './audit.ts';
import { alertAffectedWorkers, type AffectedShift } from './shift-alerts.ts';
import { applyShiftChanges } from './shift-changes.ts';

/** Inserts a validated shift, open or assigned, with its audit event. It sends no alert. */
export function storeShift(
  context: OrganizationContext,
  values: Omit<NewShift, 'id' | 'status' | 'createdAt'>,
): ShiftRow {
  const { database, clock, organization } = context;
  const newValues = { ...values, status: values.workerId ? 'assigned' : 'open' } as const;
  const shift = insertShift(
    database,
    organization.id,
    extendObject(newValues, {
      id: createId(),
      createdAt: clock.now(),
    }),
  );
  recordAuditEvent(context, { action: 'shift.created', entityId: shift.id, newValues });
  return shift;
}

/** Assigns the client to the worker unless they already are. A job must never call it. */
export function ensureAssignment(
  context: OrganizationContext,
  workerId: string,
  clientId: string,
): void {
  const { database, clock, organization } = context;
  const key = { workerId, clientId };
  if (isAssignmentActive(findAssignment(database, organization.id, key))) return;
  upsertAssignment(database, organization.id, key, clock.now());
  recordAuditEvent(context, { action: 'assignment.created', entityId: clientId, newValues: key });
}

/**
 * The changes that give a shift to a worker. Clock events that they synced while the shift was not
 * theirs now take effect: they cannot clock twice, so the shift could otherwise never complete.
 */
export function getAssignmentChanges(
  { database }: OrganizationContext,
  shift: ShiftRow,
  workerId: string,
): ShiftChanges {
  const events = listClockEvents(database, shift.orgId, shift.id).filter(
    (event) => event.workerId === workerId,
  );
  const clockInAt = events.find(({ kind }) => kind === 'in')?.deviceAt;
  const clockOutAt = events.find(({ kind }) => kind === 'out')?.deviceAt;
  if (!clockInAt) return { workerId, status: 'assigned' };
  return { workerId, status: clockOutAt ? 'completed' : 'in_progress', clockInAt, clockOutAt };
}

/** Ends a pending request. It neither changes the shift nor sends an alert. */
export function closeRequest(
  context: OrganizationContext,
  request: Pick<ShiftRequestRow, 'id'>,
  status: Exclude<ShiftRequestRow['status'], 'pending'>,
  comment?: string,
): void {
  const { database, clock, organization, caller } = context;
  updateShiftRequest(database, organization.id, request.id, {
    status,
    reviewerId: status === 'withdrawn' ? null : (caller?.id ?? null),
    reviewerComment: comment || null,
    reviewedAt: clock.now(),
  });
  recordAuditEvent(context, {
    action: `shift_request.${status}`,
    entityId: request.id,
    oldValues: { status: 'pending' },
    newValues: { status },
    reason: comment,
  });
}

/**
 * Rejects the pending requests of `shifts`, with one alert for each worker. `comment` reaches
 * workers who may not see the client, so it must hold no client detail.
 */
function rejectPendingRequests(
  context: OrganizationContext,
  shifts: ShiftRow[],
  comment: string,
): void {
  const rejected: AffectedShift[] = [];
  for (const shift of shifts) {
    for (const request of listPendingRequests(
      context.database,
      context.organization.id,
      shift.id,
    )) {
      closeRequest(context, request, 'rejected', comment);
      rejected.push({ workerId: request.workerId, shift });
    }
  }
  alertAffectedWorkers(context, rejected, {
    kind: 'request_rejected',
    title: "Your shift request wasn't approved",
    formatPluralTitle: (shiftCount) => `${shiftCount} of your shift requests weren't approved`,
    detail: comment,
    isLinked: false,
  });
}

/** Tells the workers of `shifts`, as they were before the change, that they no longer hold them. */
export function alertUnassignedWorkers(context: OrganizationContext, shifts: ShiftRow[]): void {
  alertAffectedWorkers(
    context,
    shifts.map((shift) => ({ workerId: shift.workerId, shift })),
    {
      kind: 'shift_unassigned',
      title: 'A shift was taken off your roster',
      formatPluralTitle: (shiftCount) => `${shiftCount} shifts were taken off your roster`,
      isLinked: false,
    },
  );
}

/** Takes the `assigned` shifts from their workers and returns them. `reason` is for the audit log. */
export function reopenShifts(
  context: OrganizationContext,
  shifts: ShiftRow[],
  reason: string,
): ShiftRow[] {
  const assignedShifts = shifts.filter(({ status }) => status === 'assigned');
  alertUnassignedWorkers(context, assignedShifts);
  return assignedShifts.map((shift) =>
    applyShiftChanges(
      context,
      shift,
      { workerId: null, status: 'open' },
      { action: 'shift.reopened', reason },
    ),
  );
}

/** Like `cancelShifts`, for a caller that sends the shifts' workers its own alert. */
export function cancelShiftsWithoutAlert(
  context: OrganizationContext,
  shifts: ShiftRow[],
  reason: string,
): ShiftRow[] {
  const changes = {
    status: 'cancelled',
    cancelledAt: context.clock.now(),
    cancelledById: context.caller?.id ?? null,
    cancelReason: reason,
  } as const;
  const cancelledShifts = shifts
    .filter(({ status }) => status !== 'completed' && status !== 'cancelled')
    .map((shift) =>
      applyShiftChanges(context, shift, changes, { action: 'shift.cancelled', reason }),
    );
  rejectPendingRequests(context, cancelledShifts, 'The shift was cancelled.');
  return cancelledShifts;
}

/** Cancels and returns the shifts that are not completed or cancelled. Their workers see `reason`. */
export function cancelShifts(
  context: OrganizationContext,
  shifts: ShiftRow[],
  reason: string,
): ShiftRow[] {
  const cancelledShifts = cancelShiftsWithoutAlert(context, shifts, reason);
  alertAffectedWorkers(
    context,
    cancelledShifts.map((shift) => ({ workerId: shift.workerId, shift })),
    {
      kind: 'shift_cancelled',
      title: 'Your shift was cancelled',
      formatPluralTitle: (shiftCount) => `${shiftCount} of your shifts were cancelled`,
      detail: reason,
      isLinked: true,
    },
  );
  return cancelledShifts;
}

/** Ends the requests of a shift that now has a worker: theirs is approved and the rest rejected. */
export function settleRequests(
  context: OrganizationContext,
  shift: ShiftRow,
  comment?: string,
): void {
  const ownRequest = listPendingRequests(context.database, shift.orgId, shift.id).find(
    ({ workerId }) => workerId === shift.workerId,
  );
  if (ownRequest) closeRequest(context, ownRequest, 'approved', comment);
  rejectPendingRequests(context, [shift], 'The shift went to another worker.');
}
