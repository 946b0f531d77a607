import { randomUUID } from 'node:crypto';
import { appendFileSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { getDataPaths } from '../src/adapters/data-directory.ts';
import { backupCommand, restoreCommand } from '../src/commands/backup.ts';
import { createProvider } from './support/factories.ts';
import { buildIncidentBody, createImage, uploadPhoto } from './support/incident-setup.ts';
import { createTemporaryDirectory } from './support/temporary-directory.ts';
import { createTestServer } from './support/test-server.ts';

function readEveryRecord(dataDirectory: string) {
  const client = new Sqlite(getDataPaths(dataDirectory).databaseFile, { readonly: true });
  const tableNames = client
    .prepare<[], string>("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  const entries = tableNames.map(
    (name) => [name, client.prepare(`SELECT * FROM "${name}"`).all()] as const,
  );
  client.close();
  return Object.fromEntries(entries);
}

function readEveryPhoto(dataDirectory: string) {
  const { photoDirectory } = getDataPaths(dataDirectory);
  return Object.fromEntries(
    readdirSync(photoDirectory).map((name) => [
      name,
      readFileSync(path.join(photoDirectory, name)),
    ]),
  );
}

/** A running server with a database file, a note, an incident and one photo. */
async function setUpBackup() {
  const server = await createTestServer({ isDatabaseOnDisk: true });
  const { worker, createShift } = createProvider(server);
  const { dataDirectory } = server.context.config;
  const backupDirectory = createTemporaryDirectory();
  const restoreDirectory = createTemporaryDirectory();

  async function reportIncidentWithPhoto(background: string): Promise<string> {
    const incident = await worker.api.post('/incidents', buildIncidentBody({ severity: 'high' }));
    const content = await createImage(40, 20, background).jpeg().toBuffer();
    const photo = await uploadPhoto(
      worker,
      { parentType: 'incident', parentId: incident.body.id },
      content,
    ).expect(201);
    return photo.body.id;
  }

  await worker.api
    .post('/notes', { shiftId: createShift().id, clientTempId: randomUUID(), body: 'Zoë baked 🙂' })
    .expect(201);
  return {
    dataDirectory,
    backupDirectory,
    restoreDirectory,
    reportIncidentWithPhoto,
    photoPath: `photos/${await reportIncidentWithPhoto('teal')}.jpg`,
    runBackup: () => backupCommand.run(['--output-directory', backupDirectory], dataDirectory),
    runRestore: () => restoreCommand.run(['--input-directory', backupDirectory], restoreDirectory),
  };
}

describe('backup', () => {
  it('restores every record and photo of a running server', async () => {
    const { dataDirectory, restoreDirectory, reportIncidentWithPhoto, runBackup, runRestore } =
      await setUpBackup();
    await reportIncidentWithPhoto('orange');

    await runBackup();
    await runRestore();

    expect(readEveryRecord(restoreDirectory)).toEqual(readEveryRecord(dataDirectory));
    expect(readEveryPhoto(restoreDirectory)).toEqual(readEveryPhoto(dataDirectory));
  });

  it('holds one file for each photo row when uploads continue during it', async () => {
    const { restoreDirectory, reportIncidentWithPhoto, runBackup, runRestore } =
      await setUpBackup();
    const uploads = ['red', 'green', 'blue', 'gray', 'pink'].map(reportIncidentWithPhoto);
    await uploads[0];

    await Promise.all([runBackup(), ...uploads]);
    await runRestore();

    expect(readEveryRecord(restoreDirectory).photos).toHaveLength(
      Object.keys(readEveryPhoto(restoreDirectory)).length,
    );
  });

  it('refuses to overwrite an earlier backup', async () => {
    const { runBackup } = await setUpBackup();
    await runBackup();

    await expect(runBackup()).rejects.toThrow(/^--output-directory ".+" is not empty$/);
  });

  it('refuses a DATA_DIRECTORY without a database', async () => {
    const result = backupCommand.run(
      ['--output-directory', createTemporaryDirectory()],
      createTemporaryDirectory(),
    );

    await expect(result).rejects.toThrow(/alongside\.sqlite" does not exist$/);
  });
});

describe('restore', () => {
  it('leaves a non-empty DATA_DIRECTORY unchanged', async () => {
    const { restoreDirectory, runBackup, runRestore } = await setUpBackup();
    await runBackup();
    writeFileSync(path.join(restoreDirectory, 'alongside.sqlite'), 'existing');

    await expect(runRestore()).rejects.toThrow(/^DATA_DIRECTORY ".+" is not empty$/);

    expect(readFileSync(path.join(restoreDirectory, 'alongside.sqlite'), 'utf8')).toBe('existing');
  });

  it('refuses an altered database', async () => {
    const { backupDirectory, runBackup, runRestore } = await setUpBackup();
    await runBackup();
    appendFileSync(getDataPaths(backupDirectory).databaseFile, 'x');

    await expect(runRestore()).rejects.toThrow('alongside.sqlite" does not match its checksum');
  });

  it('restores nothing when a photo is altered', async () => {
    const { backupDirectory, restoreDirectory, photoPath, runBackup, runRestore } =
      await setUpBackup();
    await runBackup();
    appendFileSync(path.join(backupDirectory, photoPath), 'x');

    await expect(runRestore()).rejects.toThrow('.jpg" does not match its checksum');

    expect(readdirSync(restoreDirectory)).toEqual([]);
  });

  it('refuses a backup with a missing photo', async () => {
    const { backupDirectory, photoPath, runBackup, runRestore } = await setUpBackup();
    await runBackup();
    rmSync(path.join(backupDirectory, photoPath));

    await expect(runRestore()).rejects.toThrow('.jpg" is missing');
  });

  it('refuses an interrupted backup', async () => {
    const { backupDirectory, runBackup, runRestore } = await setUpBackup();
    await runBackup();
    rmSync(path.join(backupDirectory, 'manifest.json'));

    await expect(runRestore()).rejects.toThrow('is not a complete backup');
  });
});
