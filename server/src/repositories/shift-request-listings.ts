import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database/connection.ts';
import { assignments } from '../database/schema/clients.ts';
import { shiftRequests, type ShiftRequestRow } from '../database/schema/shift-requests.ts';
import { shifts } from '../database/schema/shifts.ts';
import { users } from '../database/schema/users.ts';
import type { AssignmentPeriod } from '../domain/client-access.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import { defineKeyset } from './keyset.ts';

export interface RequestListing extends Omit<ShiftRequestRow, 'orgId' | 'reviewerId'> {
  workerName: string;
  reviewerName: string | null;
  /** The requesting worker's assignment to the shift's client. */
  assignment: AssignmentPeriod | null;
}

interface RequestFilter {
  status?: ShiftRequestRow['status'] | 'decided';
  workerId?: string;
  shiftId?: string;
}

const KEYSETS = {
  oldestFirst: defineKeyset(shiftRequests.createdAt, shiftRequests.id, 'asc'),
  newestFirst: defineKeyset(shiftRequests.createdAt, shiftRequests.id, 'desc'),
  lastDecidedFirst: defineKeyset(shiftRequests.reviewedAt, shiftRequests.id, 'desc'),
};
export type RequestOrder = keyof typeof KEYSETS;

const reviewers = alias(users, 'reviewers');

function selectRequestListings(database: Database) {
  return database
    .select({
      id: shiftRequests.id,
      shiftId: shiftRequests.shiftId,
      workerId: shiftRequests.workerId,
      workerName: users.name,
      message: shiftRequests.message,
      status: shiftRequests.status,
      reviewerName: reviewers.name,
      reviewerComment: shiftRequests.reviewerComment,
      reviewedAt: shiftRequests.reviewedAt,
      createdAt: shiftRequests.createdAt,
      assignment: { createdAt: assignments.createdAt, endedAt: assignments.endedAt },
    })
    .from(shiftRequests)
    .innerJoin(shifts, eq(shifts.id, shiftRequests.shiftId))
    .innerJoin(users, eq(users.id, shiftRequests.workerId))
    .leftJoin(reviewers, eq(reviewers.id, shiftRequests.reviewerId))
    .leftJoin(
      assignments,
      and(
        eq(assignments.workerId, shiftRequests.workerId),
        eq(assignments.clientId, shifts.clientId),
      ),
    );
}

export function findRequestListing(
  database: Database,
  orgId: string,
  requestId: string,
): RequestListing | undefined {
  return selectRequestListings(database)
    .where(and(eq(shiftRequests.orgId, orgId), eq(shiftRequests.id, requestId)))
    .get();
}

function matchStatus(status: RequestFilter['status']): SQL | undefined {
  // The literal value lets SQLite use the partial index shift_requests_decided.
  if (status === 'decided') return sql`${shiftRequests.status} <> 'pending'`;
  return status && eq(shiftRequests.status, status);
}

/** Returns up to `limit + 1` requests. */
export function listRequestListings(
  database: Database,
  orgId: string,
  { status, workerId, shiftId }: RequestFilter,
  order: RequestOrder,
  { cursor, limit }: PageRequest,
): RequestListing[] {
  return selectRequestListings(database)
    .where(
      and(
        // The unary plus keeps SQLite on the narrower index of a worker or a shift.
        workerId || shiftId
          ? sql`+${shiftRequests.orgId} = ${orgId}`
          : eq(shiftRequests.orgId, orgId),
        workerId ? eq(shiftRequests.workerId, workerId) : undefined,
        shiftId ? eq(shiftRequests.shiftId, shiftId) : undefined,
        matchStatus(status),
        KEYSETS[order].isAfter(cursor),
      ),
    )
    .orderBy(...KEYSETS[order].orderBy)
    .limit(limit + 1)
    .all();
}

/** Returns the pending requests of all of `shiftIds`, oldest first. */
export function listPendingRequestListings(
  database: Database,
  orgId: string,
  shiftIds: string[],
): RequestListing[] {
  return selectRequestListings(database)
    .where(
      and(
        sql`+${shiftRequests.orgId} = ${orgId}`,
        inArray(shiftRequests.shiftId, shiftIds),
        sql`${shiftRequests.status} = 'pending'`,
      ),
    )
    .orderBy(...KEYSETS.oldestFirst.orderBy)
    .all();
}
