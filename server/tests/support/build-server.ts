import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** A sibling of `dist`, so that the compiled code finds `migrations` by the same relative path. */
export const BUILD_DIRECTORY = fileURLToPath(new URL('../../.test-build', import.meta.url));

/** Vitest's global setup: compiles the server as `npm run build` does, once for each run. */
export async function setup(): Promise<void> {
  await rm(BUILD_DIRECTORY, { recursive: true, force: true });
  // `npm run typecheck` checks the types, so they are not checked again here.
  await promisify(execFile)(
    'npm',
    ['run', 'build', '--', '--noCheck', '--outDir', BUILD_DIRECTORY],
    {
      cwd: SERVER_DIRECTORY,
    },
  );
}
