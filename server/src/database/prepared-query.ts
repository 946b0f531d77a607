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
  const entries = Object.keys(getTableColumns(table)).map((name) => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries);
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
