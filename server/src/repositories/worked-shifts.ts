import {
  and,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  lte,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { toRowLimit } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { clients } from '../database/schema/clients.ts';
import { shifts } from '../database/schema/shifts.ts';
import { timesheets } from '../database/schema/timesheets.ts';
import type { Instant } from '../domain/instant.ts';
import type { InstantRange } from '../domain/local-date-range.ts';
import { normalizeSearchText } from '../domain/text.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import type { OwnTimesheetsQuery } from '../schemas/worked-shifts.ts';
import { matchOrganization } from './conditions.ts';
import { defineKeyset } from './keyset.ts';
import { getEarliestOverlappingStart } from './roster.ts';
import { selectShiftListings, type ShiftListing } from './shift-listings.ts';
import { isTimesheetDue } from './worker-shifts.ts';

const BY_SHIFT = { startColumn: shifts.start, idColumn: shifts.id };
const BY_TIMESHEET = { startColumn: timesheets.shiftStart, idColumn: timesheets.shiftId };

interface WorkerRange extends InstantRange {
  workerId: string;
}

/** Returns up to `limit + 1` shifts that start in the range and match `condition`, latest first. */
function listLatestFirst(
  database: Database,
  orgId: string,
  { workerId, from, to }: WorkerRange,
  {
    startColumn,
    idColumn,
    condition,
  }: (typeof BY_SHIFT | typeof BY_TIMESHEET) & { condition?: SQL },
  { cursor, limit }: PageRequest,
): ShiftListing[] {
  const latestFirst = defineKeyset(startColumn, idColumn, 'desc');
  // An index search has one upper bound, and the cursor is always the tighter of the two.
  const upperBound = latestFirst.isAfter(cursor) ?? (to ? lt(startColumn, to) : undefined);
  const query = selectShiftListings(database)
    .leftJoin(timesheets, eq(timesheets.shiftId, shifts.id))
    .where(and(condition, from ? gte(startColumn, from) : undefined, upperBound))
    .orderBy(...latestFirst.orderBy)
    .limit(toRowLimit(limit + 1));
  return prepareRowReader(query).all({ orgId, viewerId: workerId });
}

/** The worker's completed, cancelled and ended shifts that overlap the range. */
export function listPastShiftListings(
  database: Database,
  orgId: string,
  { workerId, from, to, search, now }: WorkerRange & { search?: string; now: Instant },
  page: PageRequest,
): ShiftListing[] {
  const condition = and(
    matchOrganization(shifts.orgId),
    eq(shifts.workerId, workerId),
    or(inArray(shifts.status, ['completed', 'cancelled']), lte(shifts.end, now)),
    // Ending a series cancels up to 26 weeks of shifts, which would all precede the real past ones.
    or(isNull(shifts.seriesId), isNotNull(shifts.seriesDate), lte(shifts.start, now)),
    from ? gt(shifts.end, from) : undefined,
    search ? sql`instr(${clients.searchName}, ${normalizeSearchText(search)}) > 0` : undefined,
  );
  const startRange = { workerId, from: from && getEarliestOverlappingStart(from), to };
  return listLatestFirst(database, orgId, startRange, { ...BY_SHIFT, condition }, page);
}

/** The worker's clocked-out shifts that start in the range. Each `status` has its own index. */
export function listTimesheetShiftListings(
  database: Database,
  orgId: string,
  { status, ...range }: WorkerRange & Pick<OwnTimesheetsQuery, 'status'>,
  page: PageRequest,
): ShiftListing[] {
  if (status === 'submitted' || status === 'approved') {
    const condition = and(
      eq(timesheets.orgId, orgId),
      eq(timesheets.workerId, range.workerId),
      eq(timesheets.status, status),
    );
    return listLatestFirst(database, orgId, range, { ...BY_TIMESHEET, condition }, page);
  }
  const condition = and(
    eq(shifts.workerId, range.workerId),
    status === 'to_do'
      ? and(eq(shifts.orgId, orgId), isTimesheetDue)
      : and(matchOrganization(shifts.orgId), isNotNull(shifts.clockOutAt)),
  );
  return listLatestFirst(database, orgId, range, { ...BY_SHIFT, condition }, page);
}

/** Sums the worker's timesheets with `status` whose shifts start in the range. */
export function sumTimesheets(
  database: Database,
  orgId: string,
  { workerId, from, to }: Required<WorkerRange>,
  status: 'submitted' | 'approved',
): { hours: number; km: number } {
  const totals = database
    .select({
      hours: sql<number>`total(${timesheets.hours})`,
      km: sql<number>`total(${timesheets.km})`,
    })
    .from(timesheets)
    .where(
      and(
        eq(timesheets.orgId, orgId),
        eq(timesheets.workerId, workerId),
        eq(timesheets.status, status),
        gte(timesheets.shiftStart, from),
        lt(timesheets.shiftStart, to),
      ),
    )
    .get();
  return totals ?? { hours: 0, km: 0 };
}
