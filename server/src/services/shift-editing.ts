import type { RequestContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import { isUnfilled } from '../domain/shift-status.ts';
import {
  validateShiftCancellation,
  validateShiftDetails,
  validateShiftTimes,
} from '../domain/shift.ts';
import { assertValidFields, BusinessRuleError, ConflictError } from '../errors.ts';
import { requireClient, requireUser } from '../policies/records.ts';
import { readShift, requireShift } from '../policies/shifts.ts';
import { listPendingRequests } from '../repositories/shift-requests.ts';
import { hasLockedTimesheet } from '../repositories/shift-staffing.ts';
import type { ShiftChanges } from '../repositories/shifts.ts';
import type {
  CancelShiftBody,
  CreateShiftBody,
  UpdateShiftBody,
} from '../schemas/shift-editing.ts';
import type { Shift } from '../schemas/shifts.ts';
import { assertAssignable } from './assignment-validation.ts';
import { diffValues } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import { alertAffectedWorkers } from './shift-alerts.ts';
import { applyShiftChanges } from './shift-changes.ts';
import {
  alertUnassignedWorkers,
  cancelShifts,
  ensureAssignment,
  getAssignmentChanges,
  settleRequests,
  storeShift,
} from './shift-staffing.ts';

export function assertClientActive(context: RequestContext, clientId: string): void {
  if (!requireClient(context, clientId).active) {
    throw new BusinessRuleError(
      'client_inactive',
      'This client is inactive. Reactivate them before rostering a shift.',
    );
  }
}

function assertEditable(shift: ShiftRow, version: number): void {
  if (shift.version !== version) {
    throw new ConflictError('stale_version', 'This shift has changed since you opened it.');
  }
  if (shift.status === 'cancelled') {
    throw new ConflictError('shift_cancelled', 'This shift has been cancelled.');
  }
}

function alertAssignedWorker(context: RequestContext, shift: ShiftRow): void {
  alertAffectedWorkers(context, [{ workerId: shift.workerId, shift }], {
    kind: 'shift_assigned',
    title: 'You have a new shift',
    isLinked: true,
  });
}

export function createShift(
  context: RequestContext,
  { clientTempId, ...values }: CreateShiftBody,
): CreateResult<Shift> {
  return createOnce(context, 'createShift', clientTempId, () => {
    const { clientId, workerId } = values;
    if (typeof workerId === 'string') requireUser(context, workerId);
    assertClientActive(context, clientId);
    assertValidFields({ ...validateShiftTimes(values), ...validateShiftDetails(values) });
    if (workerId) {
      assertAssignable(context, workerId, values);
      ensureAssignment(context, workerId, clientId);
    }
    const shift = storeShift(context, values);
    alertAssignedWorker(context, shift);
    return readShift(context, shift.id);
  });
}

function changesTimes({ start, end, sleepoverStart, sleepoverEnd }: ShiftChanges): boolean {
  return [start, end, sleepoverStart, sleepoverEnd].some((value) => value !== undefined);
}

function changesPeople({ clientId, workerId }: ShiftChanges): boolean {
  return clientId !== undefined || workerId !== undefined;
}

function assertChangesAllowed(
  context: RequestContext,
  shift: ShiftRow,
  changes: ShiftChanges,
): void {
  const edited = { ...shift, ...changes };
  assertValidFields({ ...validateShiftTimes(edited), ...validateShiftDetails(changes) });
  if (changesPeople(changes) && shift.clockInAt) {
    throw new BusinessRuleError(
      'shift_clocked',
      "The client and worker can't be changed after a clock-in.",
    );
  }
  if (changesTimes(changes) && hasLockedTimesheet(context.database, shift.orgId, shift.id)) {
    throw new BusinessRuleError(
      'timesheet_locked',
      "Send this shift's timesheet back before you change its times.",
    );
  }
  if (changes.clientId || changes.workerId) assertClientActive(context, edited.clientId);
  if (edited.workerId && (changes.workerId || changesTimes(changes))) {
    assertAssignable(context, edited.workerId, edited);
  }
}

/** Alerts the worker who keeps a changed shift, or those who have requested it. */
function alertShiftChange(context: RequestContext, shift: ShiftRow, changes: ShiftChanges): void {
  if (!changesTimes(changes) && !changes.clientId) return;
  const isRequested = isUnfilled(shift.status);
  const recipients = isRequested
    ? listPendingRequests(context.database, shift.orgId, shift.id)
    : [shift];
  const subject = isRequested ? 'A shift you requested' : 'Your shift';
  alertAffectedWorkers(
    context,
    recipients.map(({ workerId }) => ({ workerId, shift })),
    {
      kind: 'shift_changed',
      title: `${subject} has ${changesTimes(changes) ? 'new times' : 'changed'}`,
      detail: changes.clientId && "It's now with a different client.",
      isLinked: true,
    },
  );
}

function applyWorkerChange(context: RequestContext, shift: ShiftRow, changes: ShiftChanges): void {
  const { workerId } = changes;
  const edited = applyShiftChanges(
    context,
    shift,
    {
      ...changes,
      ...(workerId ? getAssignmentChanges(context, shift, workerId) : { status: 'open' }),
    },
    { action: workerId ? 'shift.assigned' : 'shift.reopened' },
  );
  alertUnassignedWorkers(context, [shift]);
  if (workerId) {
    settleRequests(context, edited);
    alertAssignedWorker(context, edited);
  }
}

export function updateShift(
  context: RequestContext,
  shiftId: string,
  { version, ...values }: UpdateShiftBody,
): Shift {
  return runInTransaction(context.database, () => {
    const shift = requireShift(context, shiftId);
    if (values.clientId !== undefined) requireClient(context, values.clientId);
    if (typeof values.workerId === 'string') requireUser(context, values.workerId);
    assertEditable(shift, version);
    const { newValues } = diffValues(shift, values);
    if (Object.keys(newValues).length === 0) return readShift(context, shiftId);
    assertChangesAllowed(context, shift, newValues);

    const changes = { ...newValues, isDetached: shift.seriesId !== null };
    const { workerId, clientId } = { ...shift, ...changes };
    if (workerId && changesPeople(changes)) ensureAssignment(context, workerId, clientId);
    if (changes.workerId === undefined) {
      const edited = applyShiftChanges(context, shift, changes, { action: 'shift.updated' });
      alertShiftChange(context, edited, changes);
    } else {
      applyWorkerChange(context, shift, changes);
    }
    return readShift(context, shiftId);
  });
}

export function cancelShift(
  context: RequestContext,
  shiftId: string,
  body: CancelShiftBody,
): Shift {
  return runInTransaction(context.database, () => {
    const shift = requireShift(context, shiftId);
    assertValidFields(validateShiftCancellation(body));
    assertEditable(shift, body.version);
    if (shift.status === 'completed') {
      throw new ConflictError('shift_completed', "A completed shift can't be cancelled.");
    }
    cancelShifts(context, [shift], body.reason);
    return readShift(context, shiftId);
  });
}
