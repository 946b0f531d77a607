import { and, eq, getTableColumns, gte, isNotNull, lte, sql, type Placeholder } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { leaveApplications, type LeaveApplicationRow } from '../database/schema/leave.ts';
import { users } from '../database/schema/users.ts';
import type { LeaveDates } from '../domain/leave.ts';
import type { Absence, ListLeaveQuery } from '../schemas/leave.ts';
import { toPage, type Page } from '../schemas/pagination.ts';
import { defineKeyset } from './keyset.ts';

export interface LeaveListing extends LeaveApplicationRow {
  workerName: string;
  reviewerName: string | null;
}

export type LeaveChanges = Partial<
  Pick<
    LeaveApplicationRow,
    'status' | 'reviewerId' | 'reviewerComment' | 'reviewedAt' | 'reopenedShiftIds'
  >
>;

const reviewers = alias(users, 'reviewers');

function selectLeaveListings(database: Database) {
  return database
    .select({
      ...getTableColumns(leaveApplications),
      workerName: users.name,
      reviewerName: reviewers.name,
    })
    .from(leaveApplications)
    .innerJoin(users, eq(users.id, leaveApplications.workerId))
    .leftJoin(reviewers, eq(reviewers.id, leaveApplications.reviewerId));
}

function matchOwner(orgId: string | Placeholder, workerId: string | Placeholder | undefined) {
  if (workerId === undefined) return eq(leaveApplications.orgId, orgId);
  // The unary plus keeps SQLite on the worker's index.
  return and(sql`+${leaveApplications.orgId} = ${orgId}`, eq(leaveApplications.workerId, workerId));
}

function matchStatus(status: ListLeaveQuery['status']) {
  if (status === 'decided') return isNotNull(leaveApplications.reviewedAt);
  return status && eq(leaveApplications.status, status);
}

function getSortOrder(status: ListLeaveQuery['status']) {
  if (status === 'pending') return { field: 'startDate', direction: 'asc' } as const;
  return { field: status === 'decided' ? 'reviewedAt' : 'endDate', direction: 'desc' } as const;
}

export function insertLeave(
  database: Database,
  orgId: string,
  leave: Omit<typeof leaveApplications.$inferInsert, 'orgId'>,
): LeaveApplicationRow {
  return database
    .insert(leaveApplications)
    .values({ ...leave, orgId })
    .returning()
    .get();
}

export function updateLeave(
  database: Database,
  orgId: string,
  leaveId: string,
  changes: LeaveChanges,
): void {
  database
    .update(leaveApplications)
    .set(changes)
    .where(and(eq(leaveApplications.orgId, orgId), eq(leaveApplications.id, leaveId)))
    .run();
}

export function findLeaveListing(
  database: Database,
  orgId: string,
  leaveId: string,
): LeaveListing | undefined {
  return selectLeaveListings(database)
    .where(and(eq(leaveApplications.orgId, orgId), eq(leaveApplications.id, leaveId)))
    .get();
}

export function listLeaveListings(
  database: Database,
  orgId: string,
  { workerId, status, cursor, limit }: ListLeaveQuery,
): Page<LeaveListing> {
  const { field, direction } = getSortOrder(status);
  const keyset = defineKeyset(leaveApplications[field], leaveApplications.id, direction);
  const rows = selectLeaveListings(database)
    .where(and(matchOwner(orgId, workerId), matchStatus(status), keyset.isAfter(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1)
    .all();
  return toPage(rows, limit, (row) => row[field] ?? '');
}

const getAbsenceQuery = definePreparedQuery((database, hasWorker: boolean) =>
  prepareRowReader(
    database
      .select({
        id: leaveApplications.id,
        workerId: leaveApplications.workerId,
        workerName: users.name,
        startDate: leaveApplications.startDate,
        endDate: leaveApplications.endDate,
        partialDay: leaveApplications.partialDay,
        status: leaveApplications.status,
      })
      .from(leaveApplications)
      .innerJoin(users, eq(users.id, leaveApplications.workerId))
      .where(
        and(
          matchOwner(sql.placeholder('orgId'), hasWorker ? sql.placeholder('workerId') : undefined),
          sql`${leaveApplications.status} in ('pending', 'approved')`,
          gte(leaveApplications.endDate, sql.placeholder('startDate')),
          lte(leaveApplications.startDate, sql.placeholder('endDate')),
        ),
      )
      .orderBy(leaveApplications.startDate, leaveApplications.id),
  ),
);

/** The pending and approved leave that overlaps the dates, for one worker or for all. */
export function listAbsences(
  database: Database,
  orgId: string,
  { startDate, endDate, workerId }: LeaveDates & { workerId?: string },
): Absence[] {
  return getAbsenceQuery(database, workerId !== undefined).all({
    orgId,
    workerId,
    startDate,
    endDate,
  });
}
