import { getTableColumns, sql, type Placeholder } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './connection.ts';

/**
 * Returns a getter that prepares a query once for each connection. A query whose SQL varies takes
 * `variant` arguments, and is prepared once for each distinct combination of them.
 */
export function definePreparedQuery<Query, Variant extends (string | boolean)[]>(
  prepare: (database: Database, ...variant: Variant) => Query,
): (database: Database, ...variant: Variant) => Query {
  const queriesByDatabase = new WeakMap<Database, Map<string, Query>>();
  return (database, ...variant) => {
    const queries = queriesByDatabase.get(database) ?? new Map<string, Query>();
    const key = variant.join();
    let query = queries.get(key);
    if (!query) {
      query = prepare(database, ...variant);
      queriesByDatabase.set(database, queries.set(key, query));
    }
    return query;
  };
}

/** Insert values in which every column of `table` is a placeholder with the column's name. */
export function createRowPlaceholders<Table extends SQLiteTable>(
  table: Table,
): Record<keyof Table['$inferSelect'], Placeholder> {
  const placeholders = createColumnPlaceholders(Object.keys(getTableColumns(table)));
  return placeholders as Record<keyof Table['$inferSelect'], Placeholder>;
}

/** Values in which each of `columnNames` is a placeholder with that name. */
export function createColumnPlaceholders(columnNames: string[]): Record<string, Placeholder> {
  return Object.fromEntries(columnNames.map((name) => [name, sql.placeholder(name)]));
}

export function listDefinedColumnNames(values: object): string[] {
  return Object.entries(values).flatMap(([name, value]) => (value === undefined ? [] : [name]));
}

/** A value for every placeholder of `createRowPlaceholders`: the given one, else the default or null. */
export function fillColumnDefaults(
  table: SQLiteTable,
  values: Record<string, unknown>,
): Record<string, unknown> {
  const entries = Object.entries(getTableColumns(table)).map(([name, column]) => [
    name,
    values[name] ?? column.default ?? null,
  ]);
  return Object.fromEntries(entries);
}

/**
 * The LIMIT of a prepared query. SQLite compiles a statement again on every run when its LIMIT is
 * a bare parameter, and Drizzle makes a number one too. Drizzle's `limit()` also accepts SQL.
 */
export function toRowLimit(rowCount: number | Placeholder): Placeholder {
  return sql`cast(${rowCount} as integer)` as unknown as Placeholder;
}
