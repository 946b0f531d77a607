import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Opens `filePath`, or `:memory:`, and applies pending migrations. */
export function openDatabase(filePath: string): Database {
  const client = new Sqlite(filePath);
  client.pragma('journal_mode = WAL');
  // WAL defaults to NORMAL, which can lose an acknowledged commit on power failure.
  client.pragma('synchronous = FULL');
  const database = drizzle({ client, casing: 'snake_case' });

  // A migration that rebuilds a table drops the original, which must not cascade to child rows.
  client.pragma('foreign_keys = OFF');
  const schemaVersionBefore = getSchemaVersion(client);
  migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  if (getSchemaVersion(client) !== schemaVersionBefore) assertForeignKeysValid(client);
  client.pragma('foreign_keys = ON');
  return database;
}

function getSchemaVersion(client: Sqlite.Database): unknown {
  return client.pragma('schema_version', { simple: true });
}

function assertForeignKeysValid(client: Sqlite.Database): void {
  const violation = client.prepare('PRAGMA foreign_key_check').get();
  if (violation) {
    throw new Error(`foreign_key_check failed after migration: ${JSON.stringify(violation)}`);
  }
}

/**
 * Runs `write` in one transaction and rolls back if it throws. `write` must be synchronous: the
 * server has one connection, so every query on `database` during the call is in the transaction.
 */
export function runInTransaction<Result>(database: Database, write: () => Result): Result {
  return database.$client.transaction(write).immediate();
}
