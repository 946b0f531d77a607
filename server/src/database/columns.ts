import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { v7 as uuidv7 } from 'uuid';

/** Version 7 ids are time-ordered, so inserts append to each primary key index. */
export function createId(): string {
  return uuidv7();
}

/** The condition of a CHECK constraint that limits `column` to the constant `values`. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
}
