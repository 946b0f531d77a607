import { and, eq, gt, gte, isNotNull, isNull, lt, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery, toRowLimit } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { clients } from '../database/schema/clients.ts';
import { shifts } from '../database/schema/shifts.ts';
import { timesheets } from '../database/schema/timesheets.ts';
import type { Instant } from '../domain/instant.ts';
import type { InstantRange } from '../domain/local-date-range.ts';
import { normalizeSearchText } from '../domain/text.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import type { OwnTimesheetsQuery } from '../schemas/worked-shifts.ts';
import { matchConstant, matchOrganization } from './conditions.ts';
import { CURSOR_PLACEHOLDERS, defineKeyset } from './keyset.ts';
import { getEarliestOverlappingStart } from './roster.ts';
import { selectShiftListings, type ShiftListing } from './shift-listings.ts';
import { isTimesheetDue } from './worker-shifts.ts';

interface WorkerRange extends InstantRange {
  workerId: string;
}

/** Sorts after every instant, as the empty string sorts before every instant and id. */
const UNBOUNDED_END = '~';

const BY_SHIFT = { startColumn: shifts.start, idColumn: shifts.id };
const isOwnShift = eq(shifts.workerId, sql.placeholder('viewerId'));

function defineTimesheetList(status: 'submitted' | 'approved') {
  return {
    startColumn: timesheets.shiftStart,
    idColumn: timesheets.shiftId,
    condition: and(
      eq(timesheets.orgId, sql.placeholder('orgId')),
      eq(timesheets.workerId, sql.placeholder('viewerId')),
      matchConstant(timesheets.status, status),
    ),
  };
}

const LISTS = {
  past: {
    ...BY_SHIFT,
    condition: and(
      matchOrganization(shifts.orgId),
      isOwnShift,
      or(
        sql`${shifts.status} in ('completed', 'cancelled')`,
        lte(shifts.end, sql.placeholder('now')),
      ),
      // Ending a series cancels up to 26 weeks of shifts, which would all precede the real past ones.
      or(
        isNull(shifts.seriesId),
        isNotNull(shifts.seriesDate),
        lte(shifts.start, sql.placeholder('now')),
      ),
      gt(shifts.end, sql.placeholder('endAfter')),
      // An empty searchText matches every client.
      sql`instr(${clients.searchName}, ${sql.placeholder('searchText')}) > 0`,
    ),
  },
  clocked_out: {
    ...BY_SHIFT,
    condition: and(matchOrganization(shifts.orgId), isOwnShift, isNotNull(shifts.clockOutAt)),
  },
  to_do: {
    ...BY_SHIFT,
    condition: and(eq(shifts.orgId, sql.placeholder('orgId')), isOwnShift, isTimesheetDue),
  },
  submitted: defineTimesheetList('submitted'),
  approved: defineTimesheetList('approved'),
};

/** Selects up to `rowCount` shifts of one list, latest first. Run it with `toPageParameters`. */
const getListQuery = definePreparedQuery((database, listName: keyof typeof LISTS) => {
  const { startColumn, idColumn, condition } = LISTS[listName];
  const latestFirst = defineKeyset(startColumn, idColumn, 'desc');
  return prepareRowReader(
    selectShiftListings(database)
      .leftJoin(timesheets, eq(timesheets.shiftId, shifts.id))
      .where(
        and(
          condition,
          gte(startColumn, sql.placeholder('earliestStart')),
          latestFirst.isAfter(CURSOR_PLACEHOLDERS),
        ),
      )
      .orderBy(...latestFirst.orderBy)
      .limit(toRowLimit(sql.placeholder('rowCount'))),
  );
});

function toPageParameters(
  orgId: string,
  { workerId, from, to }: WorkerRange,
  { cursor, limit }: PageRequest,
): Record<string, unknown> {
  // An index search has one upper bound, and the cursor is always the tighter of the two.
  const { sortValue, id } = cursor ?? { sortValue: to ?? UNBOUNDED_END, id: '' };
  return {
    orgId,
    viewerId: workerId,
    earliestStart: from ?? '',
    sortValue,
    id,
    rowCount: limit + 1,
  };
}

/** Returns up to `limit + 1` of the worker's completed, cancelled and ended shifts that overlap the range. */
export function listPastShiftListings(
  database: Database,
  orgId: string,
  { workerId, from, to, search = '', now }: WorkerRange & { search?: string; now: Instant },
  page: PageRequest,
): ShiftListing[] {
  const startRange = { workerId, from: from && getEarliestOverlappingStart(from), to };
  return getListQuery(database, 'past').all({
    now,
    endAfter: from ?? '',
    searchText: normalizeSearchText(search),
    ...toPageParameters(orgId, startRange, page),
  });
}

/** Returns up to `limit + 1` of the worker's clocked-out shifts that start in the range. Each `status` has its own index. */
export function listTimesheetShiftListings(
  database: Database,
  orgId: string,
  { status, ...range }: WorkerRange & Pick<OwnTimesheetsQuery, 'status'>,
  page: PageRequest,
): ShiftListing[] {
  return getListQuery(database, status ?? 'clocked_out').all(toPageParameters(orgId, range, page));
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
