import { and, desc, eq, gt, gte, lt, lte, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery, toRowLimit } from '../database/prepared-query.ts';
import { prepareRowReader } from '../database/row-reader.ts';
import { shifts } from '../database/schema/shifts.ts';
import type { ShiftStatus } from '../domain/enums.ts';
import { extendObject } from '../domain/extend-object.ts';
import { addMinutes, type Instant } from '../domain/instant.ts';
import { MAX_SHIFT_HOURS } from '../domain/limits.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import { selectShiftListings, type ShiftListing } from './shift-listings.ts';

export interface RosterFilter {
  from: Instant;
  to: Instant;
  workerId?: string;
  clientId?: string;
  status?: ShiftStatus;
  isUnfilled?: boolean;
}

// The literal values let SQLite use the partial index shifts_unfilled.
export const isUnfilledShift = sql`${shifts.status} in ('open', 'requested')`;

const FILTER_CONDITIONS = {
  workerId: eq(shifts.workerId, sql.placeholder('workerId')),
  clientId: eq(shifts.clientId, sql.placeholder('clientId')),
  status: eq(shifts.status, sql.placeholder('status')),
  isUnfilled: isUnfilledShift,
};
type FilterName = keyof typeof FILTER_CONDITIONS;
const FILTER_NAMES = Object.keys(FILTER_CONDITIONS) as FilterName[];

function matchFilters(filterNames: FilterName[], ...conditions: SQL[]): SQL | undefined {
  return and(
    eq(shifts.orgId, sql.placeholder('orgId')),
    ...filterNames.map((name) => FILTER_CONDITIONS[name]),
    ...conditions,
  );
}

const getRosterQueries = definePreparedQuery((database, ...filterNames: FilterName[]) => {
  const from = sql.placeholder('from');
  const to = sql.placeholder('to');
  const isAfterCursor = sql`(${shifts.start}, ${shifts.id}) > (${sql.placeholder('afterStart')}, ${sql.placeholder('afterId')})`;
  return {
    page: prepareRowReader(
      selectShiftListings(database)
        .where(matchFilters(filterNames, isAfterCursor, lt(shifts.start, to), gt(shifts.end, from)))
        .orderBy(shifts.start, shifts.id)
        .limit(toRowLimit(sql.placeholder('rowCount'))),
    ),
    previous: database
      .select({ start: shifts.start })
      .from(shifts)
      .where(matchFilters(filterNames, lt(shifts.start, from), lte(shifts.end, from)))
      .orderBy(desc(shifts.start))
      .prepare(),
    next: database
      .select({ start: shifts.start })
      .from(shifts)
      .where(matchFilters(filterNames, gte(shifts.start, to)))
      .orderBy(shifts.start)
      .prepare(),
  };
});

/** No shift that ends after `instant` starts before this, which bounds an index search on `start`. */
export function getEarliestOverlappingStart(instant: Instant): Instant {
  return addMinutes(instant, -MAX_SHIFT_HOURS * 60);
}

interface RosterRows {
  /** Up to `limit + 1` shifts that overlap the range, by start time. */
  listings: ShiftListing[];
  previousShiftStart: Instant | null;
  nextShiftStart: Instant | null;
}

export function readRoster(
  database: Database,
  orgId: string,
  viewerId: string,
  filter: RosterFilter,
  { cursor, limit }: PageRequest,
): RosterRows {
  const queries = getRosterQueries(database, ...FILTER_NAMES.filter((name) => filter[name]));
  const parameters = extendObject(filter, {
    orgId,
    viewerId,
    afterStart: cursor?.sortValue ?? getEarliestOverlappingStart(filter.from),
    afterId: cursor?.id ?? '',
    rowCount: limit + 1,
  });
  return {
    listings: queries.page.all(parameters),
    previousShiftStart: queries.previous.get(parameters)?.start ?? null,
    nextShiftStart: queries.next.get(parameters)?.start ?? null,
  };
}
