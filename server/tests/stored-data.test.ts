import { cpSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { describe, expect, it } from 'vitest';
import { getDataPaths } from '../src/adapters/data-directory.ts';
import { listAccountsByEmail } from '../src/repositories/sessions.ts';
import { createSession } from '../src/services/sessions.ts';
import { createApiClient } from './support/api-client.ts';
import { createTemporaryDirectory } from './support/temporary-directory.ts';
import { createTestServer } from './support/test-server.ts';

const FIXTURE_DIRECTORY = fileURLToPath(new URL('fixtures/data-v1', import.meta.url));

/** The fixture as it was written, in memory and with no migration applied. */
function openOriginalDatabase() {
  return new Sqlite(readFileSync(getDataPaths(FIXTURE_DIRECTORY).databaseFile));
}

async function startServerOnFixture() {
  const dataDirectory = createTemporaryDirectory();
  cpSync(FIXTURE_DIRECTORY, dataDirectory, { recursive: true });
  return createTestServer({ isDatabaseOnDisk: true, dataDirectory });
}

describe('a data directory of format version 1', () => {
  it('was written by migrations that have not been edited since', () => {
    const appliedHashes = openOriginalDatabase()
      .prepare('select hash from __drizzle_migrations')
      .pluck()
      .all();
    const migrations = readMigrationFiles({
      migrationsFolder: fileURLToPath(new URL('../migrations', import.meta.url)),
    });

    expect(migrations.slice(0, appliedHashes.length).map(({ hash }) => hash)).toEqual(
      appliedHashes,
    );
  });

  it('keeps every row through the migrations', async () => {
    const original = openOriginalDatabase();
    const tables = original
      .prepare(
        "select name from sqlite_schema where type = 'table' and name != '__drizzle_migrations'",
      )
      .pluck()
      .all();

    const { database } = await startServerOnFixture();

    for (const table of tables) {
      const query = `select * from "${table}" order by 1, 2`;
      expect(database.$client.prepare(query).all()).toMatchObject(original.prepare(query).all());
    }
  });

  it('serves a worked shift with its records and its photo', async () => {
    const server = await startServerOnFixture();
    const [account] = listAccountsByEmail(server.database, 'grace@example.org');
    const api = createApiClient(server.baseUrl, createSession(server.context, account).token);
    const roster = await api.get('/shifts?from=2027-01-04T13:00Z&to=2027-01-05T13:00Z');

    const shift = (await api.get(`/shifts/${roster.body.items[0].id}`)).body;

    expect(shift).toMatchObject({
      clockEvents: [{ kind: 'in' }, { kind: 'out' }],
      report: { mood: 4 },
      timesheet: { hours: 4, status: 'approved' },
    });
    expect((await api.get(shift.shiftNotes[0].photoUrls[0])).type).toBe('image/jpeg');
  });
});
