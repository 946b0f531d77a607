import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { createLogger } from '../../server/src/adapters/logger.ts';
import { createSmtpMailer } from '../../server/src/adapters/mailer.ts';
import { createDiskPhotoStorage } from '../../server/src/adapters/photo-storage.ts';
import { createApp } from '../../server/src/app.ts';
import { parseConfig } from '../../server/src/config.ts';
import { openDatabase } from '../../server/src/database/connection.ts';
import { createAdjustableClock } from './adjustable-clock.ts';
import { allowAnyOrigin } from './allow-any-origin.ts';
import { seedDatabase } from './demo/seed-database.ts';
import { createDevRouter } from './dev-routes.ts';
import { startJobRunner } from './job-runner.ts';
import { startDemoOidcProvider } from './oidc-provider.ts';
import { startSmtpReceiver } from './smtp-receiver.ts';

// The listeners stay installed, because a terminal and a parent process may each send a signal.
const shutdownSignal = new Promise((resolve) => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'alongside-dev-'));
process.on('exit', () => rmSync(dataDirectory, { recursive: true, force: true }));

const smtpReceiver = await startSmtpReceiver();
const config = parseConfig({
  HOST: process.env.HOST,
  PORT: process.env.PORT,
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  DATA_DIRECTORY: dataDirectory,
  SMTP_URL: smtpReceiver.url,
  MAIL_FROM: 'Alongside <roster@example.org>',
  PUBLIC_URL: 'http://127.0.0.1',
  // Single sign-on redirects only to a listed origin.
  CORS_ORIGINS: process.env.CORS_ORIGINS ?? 'http://localhost:8082,http://127.0.0.1:8082',
});
const context = {
  config,
  clock: createAdjustableClock(),
  database: openDatabase(':memory:'),
  logger: createLogger(config.logLevel),
  mailer: createSmtpMailer(config),
  photoStorage: createDiskPhotoStorage(path.join(dataDirectory, 'photos')),
};
// The demo data is relative to the clock, so a fixed START_TIME gives the same data on every run.
if (process.env.START_TIME) context.clock.setTime(process.env.START_TIME);
if (process.env.DEMO_DATA !== 'off') await seedDatabase(context);

const jobRunner = startJobRunner(context);
const devRouter = createDevRouter(context, smtpReceiver, jobRunner);
const app = express().use(allowAnyOrigin).use('/dev', devRouter).use(createApp(context));
const httpServer = createServer(app).listen(config.port, config.host);
// A test process that is busy rendering can reuse a socket just as an idle timeout closes it.
httpServer.keepAliveTimeout = 0;
await once(httpServer, 'listening');
const { port } = httpServer.address() as AddressInfo;
config.publicUrl = `http://127.0.0.1:${port}`;
const stopOidcProvider = await startDemoOidcProvider(context, devRouter);
console.log(`API listening on http://${config.host}:${port}`);

await shutdownSignal;
httpServer.close();
httpServer.closeAllConnections();
stopOidcProvider();
await jobRunner.stop();
await smtpReceiver.stop();
context.database.$client.close();
