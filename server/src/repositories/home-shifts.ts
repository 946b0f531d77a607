import {
  and,
  asc,
  count,
  desc,
  eq,
  gt,
  isNotNull,
  isNull,
  lt,
  lte,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery, toRowLimit } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { shifts } from '../database/schema/shifts.ts';
import type { Instant } from '../domain/instant.ts';
import type { CoordinatorHome, HomeShiftGroup } from '../schemas/home.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import { matchConstant } from './conditions.ts';
import { getEarliestOverlappingStart, isUnfilledShift } from './roster.ts';
import { selectShiftListings, type ShiftListing } from './shift-listings.ts';

/** The instants that define the shift groups at one moment. */
export interface HomeTimeBounds {
  now: Instant;
  dayStart: Instant;
  dayEnd: Instant;
  /** An assigned shift that starts at or before this lacks its clock-in. */
  clockInCutoff: Instant;
  /** A missing clock-in is listed only for a shift that ends after this. */
  clockInLookback: Instant;
  /** A clocked-in shift that ends at or before this lacks its clock-out. */
  clockOutCutoff: Instant;
  unfilledHorizon: Instant;
}

function getBound(name: keyof HomeTimeBounds) {
  return sql.placeholder(name);
}

/** The condition on `start` is redundant, and bounds the index search. */
function matchEndAfter(name: 'now' | 'dayStart' | 'clockInLookback'): SQL | undefined {
  return and(
    gt(shifts.start, sql.placeholder(`${name}.earliestStart`)),
    gt(shifts.end, getBound(name)),
  );
}

function toParameters(orgId: string, bounds: HomeTimeBounds): Record<string, string> {
  return {
    ...bounds,
    orgId,
    'now.earliestStart': getEarliestOverlappingStart(bounds.now),
    'dayStart.earliestStart': getEarliestOverlappingStart(bounds.dayStart),
    'clockInLookback.earliestStart': getEarliestOverlappingStart(bounds.clockInLookback),
  };
}

const isOrganizationShift = eq(shifts.orgId, sql.placeholder('orgId'));
const isOnShift = and(isNotNull(shifts.clockInAt), isNull(shifts.clockOutAt));
const isLate = and(
  matchConstant(shifts.status, 'assigned'),
  lte(shifts.start, getBound('clockInCutoff')),
);
const isFinished = or(matchConstant(shifts.status, 'completed'), isNotNull(shifts.clockOutAt));

// A shift that was cancelled after its clock-in is still worked, so it counts.
const isToday = and(
  matchEndAfter('dayStart'),
  lt(shifts.start, getBound('dayEnd')),
  or(ne(shifts.status, 'cancelled'), isNotNull(shifts.clockInAt)),
);

const GROUP_CONDITIONS: Record<HomeShiftGroup, SQL | undefined> = {
  today: isToday,
  on_shift: and(isToday, isOnShift),
  late: and(isToday, isLate),
  unfilled: and(isToday, isUnfilledShift),
  finished: and(isToday, isFinished),
  missing_clock_in: and(isLate, matchEndAfter('clockInLookback')),
  missing_clock_out: and(isOnShift, lte(shifts.end, getBound('clockOutCutoff'))),
  unfilled_soon: and(
    isUnfilledShift,
    matchEndAfter('now'),
    lte(shifts.start, getBound('unfilledHorizon')),
  ),
};

/** In these groups the latest shift is the most urgent. */
const NEWEST_FIRST_GROUPS: HomeShiftGroup[] = ['missing_clock_in', 'missing_clock_out'];

const getListQuery = definePreparedQuery((database, group: HomeShiftGroup, hasCursor: boolean) => {
  const isNewestFirst = NEWEST_FIRST_GROUPS.includes(group);
  // The unary plus stops SQLite from walking the whole history in start order to avoid a sort.
  const start = sql`+${shifts.start}`;
  const isAfterCursor = sql`(${start}, ${shifts.id}) ${sql.raw(isNewestFirst ? '<' : '>')} (${sql.placeholder('sortValue')}, ${sql.placeholder('id')})`;
  return prepareRowReader(
    selectShiftListings(database)
      .where(
        and(isOrganizationShift, GROUP_CONDITIONS[group], hasCursor ? isAfterCursor : undefined),
      )
      .orderBy(...[start, shifts.id].map(isNewestFirst ? desc : asc))
      .limit(toRowLimit(sql.placeholder('rowCount'))),
  );
});

const getCountQuery = definePreparedQuery((database, group: HomeShiftGroup) =>
  database
    .select({ count: count() })
    .from(shifts)
    .where(and(isOrganizationShift, GROUP_CONDITIONS[group]))
    .prepare(),
);

function countMatches(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`;
}

const getTodayCountsQuery = definePreparedQuery((database) =>
  database
    .select({
      total: count(),
      onShift: countMatches(isOnShift),
      late: countMatches(isLate),
      unfilled: countMatches(isUnfilledShift),
      finished: countMatches(isFinished),
    })
    .from(shifts)
    .where(and(isOrganizationShift, isToday))
    .prepare(),
);

export function countTodayShifts(
  database: Database,
  orgId: string,
  bounds: HomeTimeBounds,
): CoordinatorHome['todayCounts'] {
  const counts = getTodayCountsQuery(database).get(toParameters(orgId, bounds));
  return counts ?? { total: 0, onShift: 0, late: 0, unfilled: 0, finished: 0 };
}

export function countGroupShifts(
  database: Database,
  orgId: string,
  group: HomeShiftGroup,
  bounds: HomeTimeBounds,
): number {
  return getCountQuery(database, group).get(toParameters(orgId, bounds))?.count ?? 0;
}

/** Returns up to `limit + 1` shifts. */
export function listGroupShifts(
  database: Database,
  orgId: string,
  { group, bounds, viewerId }: { group: HomeShiftGroup; bounds: HomeTimeBounds; viewerId: string },
  { cursor, limit }: PageRequest,
): ShiftListing[] {
  const query = getListQuery(database, group, cursor !== undefined);
  return query.all({ ...toParameters(orgId, bounds), ...cursor, viewerId, rowCount: limit + 1 });
}
