import type { RequestContext } from '../context.ts';
import type { AssignmentFinding } from '../domain/assignment-finding.ts';
import { isAssignmentActive } from '../domain/client-access.ts';
import { extendObject } from '../domain/extend-object.ts';
import { requireRecord } from '../errors.ts';
import { getOwnerFilter } from '../policies/records.ts';
import { requireVisibleShift, toShift } from '../policies/shifts.ts';
import { listShiftListingsById } from '../repositories/shift-listings.ts';
import {
  findRequestListing,
  listPendingRequestListings,
  listRequestListings,
  type RequestListing,
  type RequestOrder,
} from '../repositories/shift-request-listings.ts';
import type { AssignmentCheck } from '../schemas/assignment-validation.ts';
import { toPage, type Page } from '../schemas/pagination.ts';
import type {
  EligibilityQuery,
  ListRequestsQuery,
  RequestEligibility,
  ShiftRequest,
} from '../schemas/shift-requests.ts';
import type { Shift } from '../schemas/shifts.ts';
import { validateAssignments } from './assignment-validation.ts';
import { listRoster } from './roster.ts';

const SHIFT_ENDED_VIOLATION: AssignmentFinding = {
  code: 'shift_ended',
  message: 'Shift has ended',
};

type RequestWithShift = RequestListing & { shift: Shift };

function attachShifts(
  { database, clock, organization, caller }: RequestContext,
  requests: RequestListing[],
): RequestWithShift[] {
  const shiftIds = requests.map(({ shiftId }) => shiftId);
  const shiftsById = new Map(
    listShiftListingsById(database, organization.id, shiftIds, caller.id).map((listing) => [
      listing.id,
      toShift(listing, caller, clock.now()),
    ]),
  );
  return requests.map((request) =>
    extendObject(request, {
      shift: requireRecord(shiftsById.get(request.shiftId)),
    }),
  );
}

/** What a coordinator needs to decide each of the pending `requests`, by request id. */
function assessRequests(
  context: RequestContext,
  requests: RequestWithShift[],
): Map<string, { check: AssignmentCheck; otherRequests: ShiftRequest['otherRequests'] }> {
  if (requests.length === 0) return new Map();
  const shiftIds = requests.map(({ shiftId }) => shiftId);
  const pending = listPendingRequestListings(context.database, context.organization.id, shiftIds);
  return new Map(
    validateAssignments(context, requests).map(
      ({ violations, warnings, weekHours, ...request }) => {
        const createsAssignment = !isAssignmentActive(request.assignment);
        const otherRequests = pending
          .filter(({ id, shiftId }) => shiftId === request.shiftId && id !== request.id)
          .map(({ id, workerId, workerName }) => ({ id, workerId, workerName }));
        const check = { violations, warnings, weekHours, createsAssignment };
        return [request.id, { check, otherRequests }];
      },
    ),
  );
}

function toShiftRequests(context: RequestContext, listings: RequestListing[]): ShiftRequest[] {
  if (listings.length === 0) return [];
  const requests = attachShifts(context, listings);
  const isCoordinator = context.caller.role === 'coordinator';
  const assessments = assessRequests(
    context,
    requests.filter(({ status }) => isCoordinator && status === 'pending'),
  );
  return requests.map(({ shift: { start, end, client }, ...request }) => ({
    id: request.id,
    shiftId: request.shiftId,
    shift: { start, end, clientName: client.preferredName, suburb: client.suburb },
    workerId: request.workerId,
    workerName: request.workerName,
    message: request.message,
    status: request.status,
    reviewerName: request.reviewerName,
    reviewerComment: request.reviewerComment,
    reviewedAt: request.reviewedAt,
    createdAt: request.createdAt,
    otherRequests: [],
    ...assessments.get(request.id),
  }));
}

/** Loads a request of the organization. It does not check whose it is. */
export function requireRequest(
  { database, organization }: RequestContext,
  requestId: string,
): RequestListing {
  return requireRecord(findRequestListing(database, organization.id, requestId));
}

export function readShiftRequest(context: RequestContext, requestId: string): ShiftRequest {
  return requireRecord(toShiftRequests(context, [requireRequest(context, requestId)])[0]);
}

function getCoordinatorOrder(status: ListRequestsQuery['status']): RequestOrder {
  if (status === 'pending') return 'oldestFirst';
  return status === 'decided' ? 'lastDecidedFirst' : 'newestFirst';
}

export function listShiftRequests(
  context: RequestContext,
  query: ListRequestsQuery,
): Page<ShiftRequest> {
  const { database, organization, caller } = context;
  const { shiftId, limit } = query;
  if (shiftId !== undefined) requireVisibleShift(context, shiftId);
  const isCoordinator = caller.role === 'coordinator';
  const status = query.status ?? (isCoordinator ? 'pending' : undefined);
  const order = isCoordinator ? getCoordinatorOrder(status) : 'newestFirst';
  const filter = { status, shiftId, workerId: getOwnerFilter(caller) };
  const { items, nextCursor } = toPage(
    listRequestListings(database, organization.id, filter, order, query),
    limit,
    ({ reviewedAt, createdAt }) => (order === 'lastDecidedFirst' && reviewedAt) || createdAt,
  );
  return { items: toShiftRequests(context, items), nextCursor };
}

/** One item for each open shift in the range, in the order and pages of the open roster. */
export function listRequestEligibility(
  context: RequestContext,
  query: EligibilityQuery,
): Page<RequestEligibility> {
  const { items, nextCursor } = listRoster(context, { ...query, scope: 'open' });
  const now = context.clock.now();
  const proposals = items.map((shift) => ({ workerId: context.caller.id, shift }));
  return {
    items: validateAssignments(context, proposals).map(({ shift, violations, warnings }) => ({
      shiftId: shift.id,
      violations: shift.end <= now ? [SHIFT_ENDED_VIOLATION] : violations,
      warnings,
    })),
    nextCursor,
  };
}
