import type { Caller, RequestContext } from '../context.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import { hasProfileAccess, isAssignmentActive } from '../domain/client-access.ts';
import type { Instant } from '../domain/instant.ts';
import { isUnfilled } from '../domain/shift-status.ts';
import { NotPermittedError, requireRecord } from '../errors.ts';
import { findShiftListing, type ShiftListing } from '../repositories/shift-listings.ts';
import { findShift, isFormerWorker } from '../repositories/shifts.ts';
import type { Shift } from '../schemas/shifts.ts';

/** Loads a shift of the organization. It does not check whether the caller may see it. */
export function requireShift(
  { database, organization }: RequestContext,
  shiftId: string,
): ShiftRow {
  return requireRecord(findShift(database, organization.id, shiftId));
}

/** Loads a shift that the caller may see: any for a coordinator; their own or an unfilled one for a worker. */
export function requireVisibleShift(
  { database, organization, caller }: RequestContext,
  shiftId: string,
): ShiftListing {
  const listing = requireRecord(findShiftListing(database, organization.id, shiftId, caller.id));
  const isVisible =
    caller.role === 'coordinator' || listing.workerId === caller.id || isUnfilled(listing.status);
  if (!isVisible) throw new NotPermittedError();
  return listing;
}

/** Loads a shift of which the caller is the current worker. */
export function requireOwnShift(context: RequestContext, shiftId: string): ShiftRow {
  const shift = requireShift(context, shiftId);
  if (shift.workerId !== context.caller.id) throw new NotPermittedError();
  return shift;
}

/** Loads a shift that the caller holds or once held, so that a record queued offline is kept. */
export function requireHeldShift(context: RequestContext, shiftId: string): ShiftRow {
  const { database, organization, caller } = context;
  const shift = requireShift(context, shiftId);
  if (
    shift.workerId !== caller.id &&
    !isFormerWorker(database, organization.id, shiftId, caller.id)
  ) {
    throw new NotPermittedError();
  }
  return shift;
}

/** Whether `caller` may see the address, tasks and profile of the client of a visible shift. */
export function canSeeShiftClient(listing: ShiftListing, caller: Caller, now: Instant): boolean {
  if (caller.role === 'coordinator') return true;
  return listing.workerId === caller.id
    ? hasProfileAccess(listing.viewerAssignment, now)
    : isAssignmentActive(listing.viewerAssignment);
}

/** Removes from a visible shift what `caller` may not see. Every shift in a response passes through here. */
export function toShift(listing: ShiftListing, caller: Caller, now: Instant): Shift {
  const shift: Shift = {
    id: listing.id,
    clientId: listing.clientId,
    client: listing.client,
    workerId: listing.workerId,
    workerName: listing.workerName,
    start: listing.start,
    end: listing.end,
    tasks: listing.tasks,
    notes: listing.notes,
    status: listing.status,
    version: listing.version,
    sleepoverStart: listing.sleepoverStart,
    sleepoverEnd: listing.sleepoverEnd,
    seriesId: listing.seriesId,
    clockInAt: listing.clockInAt,
    clockOutAt: listing.clockOutAt,
    ownRequestId: listing.ownRequestId,
  };
  // A worker never learns that somebody else has requested a shift.
  if (caller.role === 'worker' && shift.status === 'requested' && !shift.ownRequestId) {
    shift.status = 'open';
  }
  if (canSeeShiftClient(listing, caller, now)) return shift;

  const isOwnShift = shift.workerId === caller.id;
  return {
    ...shift,
    tasks: [],
    notes: '',
    client: {
      preferredName: isOwnShift ? shift.client.preferredName : null,
      suburb: isOwnShift ? '' : shift.client.suburb,
      address: null,
      lat: null,
      lng: null,
      photoUrl: null,
    },
  };
}

/** Loads a visible shift in the form of a response. */
export function readShift(context: RequestContext, shiftId: string): Shift {
  return toShift(requireVisibleShift(context, shiftId), context.caller, context.clock.now());
}
