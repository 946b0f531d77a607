import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import {
  assessPosition,
  DEVICE_CLOCK_TOLERANCE_MINUTES,
  getClockInOpeningTime,
  getClockInWindowState,
} from '../domain/clock.ts';
import { toCoordinates } from '../domain/distance.ts';
import { calculateMinutesBetween, type Instant } from '../domain/instant.ts';
import { formatTime } from '../domain/time-format.ts';
import { BusinessRuleError, ConflictError, ValidationError } from '../errors.ts';
import { requireClient } from '../policies/records.ts';
import { requireHeldShift } from '../policies/shifts.ts';
import { deleteClockCorrectionRequests } from '../repositories/clock-correction-requests.ts';
import { insertClockEvent, listClockEvents } from '../repositories/clock-events.ts';
import type { ShiftChanges } from '../repositories/shifts.ts';
import type { ClockBody, ClockEvent } from '../schemas/clock-events.ts';
import { recordAuditEvent } from './audit.ts';
import { flagDisplacedRecord } from './displaced-records.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import { applyShiftChanges } from './shift-changes.ts';

function assertClockInWindowOpen(shift: ShiftRow, deviceAt: Instant, timeZone: string): void {
  const windowState = getClockInWindowState(shift, deviceAt);
  if (windowState === 'not_open') {
    throw new BusinessRuleError(
      'clock_in_too_early',
      `You can clock in from ${formatTime(getClockInOpeningTime(shift), timeZone)}.`,
    );
  }
  if (windowState === 'closed') {
    throw new BusinessRuleError(
      'clock_in_too_late',
      'This shift has ended. Ask your coordinator to record your times.',
    );
  }
}

export function assertClockOutFollowsClockIn(
  clockInAt: Instant | null | undefined,
  clockOutAt: Instant,
): void {
  if (!clockInAt)
    throw new BusinessRuleError('not_clocked_in', 'This shift needs a clock-in first.');
  if (clockOutAt < clockInAt) {
    throw new BusinessRuleError(
      'clock_out_before_clock_in',
      "The clock-out can't be earlier than the clock-in.",
    );
  }
}

function assertEventAllowed(
  { database, organization, caller }: RequestContext,
  shift: ShiftRow,
  { kind, deviceAt }: ClockBody,
): void {
  const events = listClockEvents(database, organization.id, shift.id).filter(
    (event) => event.workerId === caller.id,
  );
  // An event that a coordinator recorded does not block the worker's own.
  if (events.some((event) => event.kind === kind && event.recordedById === caller.id)) {
    throw new ConflictError('already_clocked', `You've already clocked ${kind} for this shift.`);
  }
  if (kind === 'out') {
    assertClockOutFollowsClockIn(events.find((event) => event.kind === 'in')?.deviceAt, deviceAt);
  } else if (shift.workerId === caller.id) {
    // A shift that was given away may also have new times, which its former worker never saw.
    assertClockInWindowOpen(shift, deviceAt, organization.timeZone);
  }
}

/** The first event of each kind by the shift's worker sets its time. A cancelled shift stays cancelled. */
function getShiftChanges(shift: ShiftRow, { kind, workerId, deviceAt }: ClockEvent): ShiftChanges {
  if (shift.workerId !== workerId) return {};
  const isCancelled = shift.status === 'cancelled';
  if (kind === 'in') {
    return shift.clockInAt
      ? {}
      : { clockInAt: deviceAt, status: isCancelled ? 'cancelled' : 'in_progress' };
  }
  return shift.clockOutAt
    ? {}
    : { clockOutAt: deviceAt, status: isCancelled ? 'cancelled' : 'completed' };
}

/** Stores an event that has passed its rules, advances its shift, and ends any request to record it. */
export function storeClockEvent(context: RequestContext, shift: ShiftRow, event: ClockEvent): void {
  const reason = event.outsideReason;
  insertClockEvent(context.database, context.organization.id, event);
  recordAuditEvent(context, {
    action: 'clock_event.created',
    entityId: event.id,
    newValues: event,
    reason,
  });
  const changes = getShiftChanges(shift, event);
  applyShiftChanges(context, shift, changes, {
    action: `shift.clocked_${event.kind}`,
    reason,
  });
  if (changes.clockInAt || changes.clockOutAt) {
    deleteClockCorrectionRequests(context.database, shift.orgId, shift.id);
  }
}

export function recordClockEvent(
  context: RequestContext,
  shiftId: string,
  body: ClockBody,
): CreateResult<ClockEvent> {
  const { clock, organization, caller } = context;
  return createOnce(context, 'recordClockEvent', body.clientTempId, () => {
    const shift = requireHeldShift(context, shiftId);
    const receivedAt = clock.now();
    const delayMinutes = calculateMinutesBetween(body.deviceAt, receivedAt);
    if (delayMinutes < -DEVICE_CLOCK_TOLERANCE_MINUTES) {
      throw new BusinessRuleError(
        'device_time_in_future',
        "Your phone's clock is ahead. Set it to automatic time and try again.",
      );
    }
    assertEventAllowed(context, shift, body);

    const clientCoordinates = toCoordinates(requireClient(context, shift.clientId));
    const { distanceM, flags } = assessPosition(body, clientCoordinates, organization.clockRadiusM);
    if (flags.length > 0 && !body.outsideReason) {
      throw new ValidationError({
        outsideReason: `Say why you're clocking ${body.kind} from here.`,
      });
    }
    if (body.isMockLocation) flags.push('mock_location');
    if (delayMinutes > DEVICE_CLOCK_TOLERANCE_MINUTES) flags.push('late_sync');
    flags.push(...flagDisplacedRecord(context, shift, `clock-${body.kind}`));

    const coordinates = toCoordinates(body);
    const event: ClockEvent = {
      id: createId(),
      shiftId,
      workerId: caller.id,
      recordedById: caller.id,
      kind: body.kind,
      at: receivedAt,
      deviceAt: body.deviceAt,
      lat: coordinates?.lat ?? null,
      lng: coordinates?.lng ?? null,
      accuracyM: body.accuracyM ?? null,
      distanceM,
      outsideReason: body.outsideReason || null,
      flags,
      clientTempId: body.clientTempId,
    };
    storeClockEvent(context, shift, event);
    return event;
  });
}
