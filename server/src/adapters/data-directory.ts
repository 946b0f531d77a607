import { accessSync, constants, mkdirSync } from 'node:fs';
import path from 'node:path';

export interface DataPaths {
  databaseFile: string;
  photoDirectory: string;
}

export function getDataPaths(dataDirectory: string): DataPaths {
  return {
    databaseFile: path.join(dataDirectory, 'alongside.sqlite'),
    photoDirectory: path.join(dataDirectory, 'photos'),
  };
}

/** Creates `dataDirectory` if it is missing, readable by its owner only. */
export function prepareDataDirectory(dataDirectory: string): DataPaths {
  try {
    mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
    accessSync(dataDirectory, constants.W_OK);
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(`DATA_DIRECTORY "${dataDirectory}" is not writable (${code})`, { cause });
  }
  return getDataPaths(dataDirectory);
}
