import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { getDataPaths } from '../../src/adapters/data-directory.ts';
import { createLogger } from '../../src/adapters/logger.ts';
import type { Email } from '../../src/adapters/mailer.ts';
import { createDiskPhotoStorage } from '../../src/adapters/photo-storage.ts';
import { createApp } from '../../src/app.ts';
import { createHttpServer } from '../../src/http/server.ts';
import { parseConfig } from '../../src/config.ts';
import type { AppContext } from '../../src/context.ts';
import { openDatabase } from '../../src/database/connection.ts';
import { createApiClient } from './api-client.ts';

/** Monday 11 January 2027, 8:50 am in Sydney. */
const DEFAULT_NOW = '2027-01-10T21:50:00.000Z';

/** Starts the real app on loopback with an in-memory database by default, and stops it after the test. */
export async function createTestServer({
  now = DEFAULT_NOW,
  isDatabaseOnDisk = false,
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'alongside-test-')),
} = {}) {
  let currentTime = new Date(now).toISOString();
  const sentEmails: Email[] = [];
  const logLines: string[] = [];
  const context: AppContext = {
    config: parseConfig({
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'roster@example.org',
      PUBLIC_URL: 'http://127.0.0.1',
      DATA_DIRECTORY: dataDirectory,
    }),
    clock: { now: () => currentTime },
    database: openDatabase(
      isDatabaseOnDisk ? getDataPaths(dataDirectory).databaseFile : ':memory:',
    ),
    logger: createLogger('info', { write: (line) => void logLines.push(line) }),
    mailer: { sendEmail: async (email) => void sentEmails.push(email) },
    photoStorage: createDiskPhotoStorage(path.join(dataDirectory, 'photos')),
  };

  const httpServer = createHttpServer(createApp(context)).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const baseUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  context.config.publicUrl = baseUrl;
  onTestFinished(() => {
    httpServer.close();
    httpServer.closeAllConnections();
    context.database.$client.close();
    rmSync(dataDirectory, { recursive: true, force: true });
  });

  return {
    context,
    database: context.database,
    baseUrl,
    sentEmails,
    logLines,
    anonymous: createApiClient(baseUrl),
    /** Accepts any ISO 8601 offset. */
    setTime: (instant: string) => void (currentTime = new Date(instant).toISOString()),
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
