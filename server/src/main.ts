import { once } from 'node:events';
import { promisify } from 'node:util';
import { systemClock } from './adapters/clock.ts';
import { prepareDataDirectory } from './adapters/data-directory.ts';
import { createLogger } from './adapters/logger.ts';
import { createSmtpMailer } from './adapters/mailer.ts';
import { createDiskPhotoStorage } from './adapters/photo-storage.ts';
import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import type { AppContext } from './context.ts';
import { openDatabase } from './database/connection.ts';
import { createHttpServer } from './http/server.ts';
import { startJobs } from './jobs/scheduler.ts';
import { resolvePendingPhotos } from './services/photos.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const { databaseFile, photoDirectory } = prepareDataDirectory(config.dataDirectory);
  const context: AppContext = {
    config,
    clock: systemClock,
    database: openDatabase(databaseFile),
    logger: createLogger(config.logLevel),
    mailer: createSmtpMailer(config),
    photoStorage: createDiskPhotoStorage(photoDirectory),
  };

  await resolvePendingPhotos(context);

  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = createHttpServer(createApp(context)).listen(config.port, config.host);
  await once(server, 'listening');
  const stopJobs = startJobs(context);
  context.logger.info({ address: server.address() }, 'server listening');

  await shutdownSignal;
  context.logger.info('server stopping');
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([promisify(server.close).call(server), stopJobs()]);
  context.database.$client.close();
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
