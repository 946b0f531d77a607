import { and, gte, lt, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Instant } from '../domain/instant.ts';
import type { Cursor } from '../schemas/pagination.ts';

/** Half-open: it includes `start` and excludes `end`. */
export interface InstantRange {
  start: Instant;
  end: Instant;
}

/**
 * The part of `range` that an ascending keyset query has not read. SQLite seeks on only one lower
 * bound, so leaving `range.start` in place would make each page rescan the pages before it.
 */
export function isInRemainingRange(
  column: SQLiteColumn,
  range: InstantRange,
  cursor: Cursor | undefined,
): SQL | undefined {
  return and(gte(column, cursor?.sortValue ?? range.start), lt(column, range.end));
}
