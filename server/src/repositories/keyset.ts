import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Cursor } from '../schemas/pagination.ts';

/** The cursor of a prepared query, whose values come from spreading a `Cursor` into its parameters. */
export const CURSOR_PLACEHOLDERS = {
  sortValue: sql.placeholder('sortValue'),
  id: sql.placeholder('id'),
};

interface Keyset {
  /** Selects the rows after `cursor`; undefined on the first page. */
  isAfter(cursor: Cursor | typeof CURSOR_PLACEHOLDERS | undefined): SQL | undefined;
  orderBy: SQL[];
}

/** Keyset pagination on `(sortColumn, idColumn)`: an old page costs the same as the first. */
export function defineKeyset(
  sortColumn: SQLiteColumn,
  idColumn: SQLiteColumn,
  direction: 'asc' | 'desc',
): Keyset {
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    isAfter: (cursor) =>
      cursor && sql`(${sortColumn}, ${idColumn}) ${operator} (${cursor.sortValue}, ${cursor.id})`,
    orderBy: [sortColumn, idColumn].map(direction === 'asc' ? asc : desc),
  };
}
