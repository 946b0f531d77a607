import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/**
 * Matches the `orgId` placeholder without using an index. With no statistics, SQLite may otherwise
 * choose an index that starts with `org_id` over a far more selective one.
 */
export function matchOrganization(orgIdColumn: SQLiteColumn): SQL {
  return sql`+${orgIdColumn} = ${sql.placeholder('orgId')}`;
}

/** Matches the `orgId` placeholder and the `ids` placeholder, a JSON array of any length. */
export function matchIds(orgIdColumn: SQLiteColumn, idColumn: SQLiteColumn): SQL {
  return sql`${matchOrganization(orgIdColumn)} and ${idColumn} in (select value from json_each(${sql.placeholder('ids')}))`;
}

/**
 * Compares with a constant in the SQL text. With a bound value, SQLite compiles the statement again
 * on every run to test whether a partial index on `column` applies.
 */
export function matchConstant<Column extends SQLiteColumn>(
  column: Column,
  value: Column['_']['data'],
): SQL {
  return sql`${column} = ${value}`.inlineParams();
}
