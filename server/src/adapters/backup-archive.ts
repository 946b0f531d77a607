import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import Sqlite from 'better-sqlite3';
import { z } from 'zod';
import { getDataPaths } from './data-directory.ts';
import { getPhotoFile } from './photo-storage.ts';

// A backup has the layout of a data directory, plus this file. It is written last, so an
// interrupted backup has none.
const MANIFEST_FILE_NAME = 'manifest.json';

const manifestSchema = z.object({
  formatVersion: z.literal(1),
  databaseChecksum: z.string(),
  checksumsByPhotoId: z.record(z.string(), z.string()),
});
type Manifest = z.infer<typeof manifestSchema>;

interface CopySummary {
  photoCount: number;
}

async function calculateChecksum(file: string): Promise<string> {
  const sha256 = createHash('sha256');
  await pipeline(createReadStream(file), sha256);
  return sha256.digest('hex');
}

async function flushToDisk(fileOrDirectory: string): Promise<void> {
  const handle = await open(fileOrDirectory, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Copies `sourceFile` durably and returns the checksum of the copy. */
async function copyToDisk(sourceFile: string, targetFile: string): Promise<string> {
  if (!existsSync(sourceFile)) throw new Error(`File "${sourceFile}" is missing`);
  await copyFile(sourceFile, targetFile);
  await flushToDisk(targetFile);
  return calculateChecksum(targetFile);
}

async function copyAndVerify(
  sourceFile: string,
  targetFile: string,
  expectedChecksum: string | undefined,
): Promise<void> {
  if ((await copyToDisk(sourceFile, targetFile)) !== expectedChecksum) {
    throw new Error(`File "${sourceFile}" does not match its checksum in ${MANIFEST_FILE_NAME}`);
  }
}

function readDatabase<Result>(
  databaseFile: string,
  read: (client: Sqlite.Database) => Result,
): Result {
  if (!existsSync(databaseFile)) throw new Error(`Database "${databaseFile}" does not exist`);
  const client = new Sqlite(databaseFile, { readonly: true });
  try {
    return read(client);
  } finally {
    client.close();
  }
}

/** Checks the database's integrity and returns the id of every photo that it refers to. */
function verifyDatabase(databaseFile: string): string[] {
  return readDatabase(databaseFile, (client) => {
    const result = client.pragma('integrity_check', { simple: true });
    if (result !== 'ok') throw new Error(`integrity_check of "${databaseFile}" failed: ${result}`);
    return client.prepare<[], string>('SELECT id FROM photos').pluck().all();
  });
}

/** Runs `write` on a new or empty `directory`, and empties it again if `write` fails. */
async function writeToEmptyDirectory(
  directory: string,
  parameterName: string,
  write: () => Promise<CopySummary>,
): Promise<CopySummary> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  if ((await readdir(directory)).length > 0) {
    throw new Error(`${parameterName} "${directory}" is not empty`);
  }
  // This fails if a concurrent command has created it, before anything could be removed.
  await mkdir(getDataPaths(directory).photoDirectory, { mode: 0o700 });
  try {
    const summary = await write();
    await flushToDisk(getDataPaths(directory).photoDirectory);
    await flushToDisk(directory);
    return summary;
  } catch (error) {
    for (const name of await readdir(directory)) {
      await rm(path.join(directory, name), { recursive: true });
    }
    throw error;
  }
}

/**
 * Copies a consistent snapshot while the server runs. A photo's file is written before its row and
 * is never removed afterwards, so every photo in the snapshot can be copied later.
 */
export function createBackup(dataDirectory: string, outputDirectory: string): Promise<CopySummary> {
  const source = getDataPaths(dataDirectory);
  const target = getDataPaths(outputDirectory);
  return writeToEmptyDirectory(outputDirectory, '--output-directory', async () => {
    // The incremental backup API restarts on each write by the server; VACUUM INTO reads one snapshot.
    readDatabase(source.databaseFile, (client) =>
      client.prepare('VACUUM INTO ?').run(target.databaseFile),
    );
    await flushToDisk(target.databaseFile);
    const photoIds = verifyDatabase(target.databaseFile);

    const manifest: Manifest = {
      formatVersion: 1,
      databaseChecksum: await calculateChecksum(target.databaseFile),
      checksumsByPhotoId: {},
    };
    for (const photoId of photoIds) {
      manifest.checksumsByPhotoId[photoId] = await copyToDisk(
        getPhotoFile(source.photoDirectory, photoId),
        getPhotoFile(target.photoDirectory, photoId),
      );
    }
    await writeFile(path.join(outputDirectory, MANIFEST_FILE_NAME), JSON.stringify(manifest), {
      flush: true,
    });
    return { photoCount: photoIds.length };
  });
}

async function readManifest(inputDirectory: string): Promise<Manifest> {
  try {
    const json = await readFile(path.join(inputDirectory, MANIFEST_FILE_NAME), 'utf8');
    return manifestSchema.parse(JSON.parse(json));
  } catch (cause) {
    throw new Error(
      `--input-directory "${inputDirectory}" is not a complete backup: ${MANIFEST_FILE_NAME} is missing or invalid`,
      { cause },
    );
  }
}

export async function restoreBackup(
  inputDirectory: string,
  dataDirectory: string,
): Promise<CopySummary> {
  const manifest = await readManifest(inputDirectory);
  const source = getDataPaths(inputDirectory);
  const target = getDataPaths(dataDirectory);
  return writeToEmptyDirectory(dataDirectory, 'DATA_DIRECTORY', async () => {
    // The database gets its name last, so the server cannot open an interrupted restore's copy.
    const stagedDatabaseFile = `${target.databaseFile}.restoring`;
    await copyAndVerify(source.databaseFile, stagedDatabaseFile, manifest.databaseChecksum);
    const photoIds = verifyDatabase(stagedDatabaseFile);
    for (const photoId of photoIds) {
      await copyAndVerify(
        getPhotoFile(source.photoDirectory, photoId),
        getPhotoFile(target.photoDirectory, photoId),
        manifest.checksumsByPhotoId[photoId],
      );
    }
    await rename(stagedDatabaseFile, target.databaseFile);
    return { photoCount: photoIds.length };
  });
}
