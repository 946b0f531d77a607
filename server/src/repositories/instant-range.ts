import { and, gte, lt, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { InstantRange } from '../domain/local-date-range.ts';
import type { Cursor } from '../schemas/pagination.ts';

/**
 * The part of `range` that an ascending keyset query has not read. SQLite seeks on only one lower
 * bound, so leaving `range.from` in place would make each page rescan the pages before it.
 */
export function isInRemainingRange(
  column: SQLiteColumn,
  range: InstantRange,
  cursor: Cursor | undefined,
): SQL | undefined {
  const from = cursor?.sortValue ?? range.from;
  return and(from ? gte(column, from) : undefined, range.to ? lt(column, range.to) : undefined);
}
