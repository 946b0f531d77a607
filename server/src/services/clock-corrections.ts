import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import { getClockInWindowState } from '../domain/clock.ts';
import { validateManualClockEvent } from '../domain/manual-clock-event.ts';
import { formatShiftTimes } from '../domain/time-format.ts';
import { assertValidFields, BusinessRuleError, ConflictError } from '../errors.ts';
import { requireOwnShift, requireShift } from '../policies/shifts.ts';
import { insertClockCorrectionRequest } from '../repositories/clock-correction-requests.ts';
import type {
  ClockCorrectionBody,
  ClockCorrectionRequest,
  ManualClockBody,
} from '../schemas/clock-corrections.ts';
import type { ClockEvent } from '../schemas/clock-events.ts';
import { alertCoordinators, formatAlertBody } from './alert-delivery.ts';
import { recordAuditEvent } from './audit.ts';
import { assertClockOutFollowsClockIn, storeClockEvent } from './clock-events.ts';
import { createOnce, type CreateResult } from './idempotency.ts';

export function recordManualClockEvent(
  context: RequestContext,
  shiftId: string,
  body: ManualClockBody,
): CreateResult<ClockEvent> {
  const { clock, caller } = context;
  const { kind, deviceAt } = body;
  return createOnce(context, 'recordManualClockEvent', body.clientTempId, () => {
    const shift = requireShift(context, shiftId);
    if (!shift.workerId) {
      throw new BusinessRuleError('shift_unfilled', 'Give this shift to a worker first.');
    }
    if (kind === 'in' ? shift.clockInAt : shift.clockOutAt) {
      throw new ConflictError('already_clocked', `This shift already has a clock-${kind}.`);
    }
    const now = clock.now();
    assertValidFields(validateManualClockEvent(body, shift, now));
    if (kind === 'out') assertClockOutFollowsClockIn(shift.clockInAt, deviceAt);

    const event: ClockEvent = {
      id: createId(),
      shiftId,
      workerId: shift.workerId,
      recordedById: caller.id,
      kind,
      at: now,
      deviceAt,
      lat: null,
      lng: null,
      accuracyM: null,
      distanceM: null,
      outsideReason: body.reason,
      flags: shift.status === 'cancelled' ? ['manual_entry', 'shift_cancelled'] : ['manual_entry'],
      clientTempId: body.clientTempId ?? null,
    };
    storeClockEvent(context, shift, event);
    return event;
  });
}

export function requestClockCorrection(
  context: RequestContext,
  shiftId: string,
  { message, clientTempId }: ClockCorrectionBody,
): CreateResult<ClockCorrectionRequest> {
  const { database, clock, organization, caller } = context;
  return createOnce(context, 'requestClockCorrection', clientTempId, () => {
    const shift = requireOwnShift(context, shiftId);
    const createdAt = clock.now();
    if (shift.clockOutAt) {
      throw new ConflictError(
        'already_clocked',
        'This shift has both clock times. You can adjust them on your timesheet.',
      );
    }
    if (!shift.clockInAt && getClockInWindowState(shift, createdAt) === 'not_open') {
      throw new BusinessRuleError('shift_not_started', "This shift hasn't started yet.");
    }
    if (
      !insertClockCorrectionRequest(database, organization.id, {
        shiftId,
        workerId: caller.id,
        createdAt,
      })
    ) {
      throw new ConflictError('already_requested', "You've already asked your coordinator.");
    }

    recordAuditEvent(context, {
      action: 'shift.clock_correction_requested',
      entityId: shiftId,
      reason: message,
    });
    alertCoordinators(context, {
      kind: 'clock_correction_requested',
      title: `A worker needs a clock-${shift.clockInAt ? 'out' : 'in'} recorded`,
      body: formatAlertBody(caller.name, formatShiftTimes(shift, organization.timeZone), message),
      link: { type: 'shift', id: shiftId },
    });
    return { shiftId, createdAt };
  });
}
