import { setTimeout as sleep } from 'node:timers/promises';
import { Cron } from 'croner';
import type { AppContext } from '../context.ts';
import { jobs } from './index.ts';

const BUSY_POLL_INTERVAL_MS = 50;

/** Returns a function that stops the schedules and resolves when no job is running. */
export function startJobs(context: AppContext): () => Promise<void> {
  const crons = jobs.map((job) => {
    const logFailure = (error: unknown): void =>
      context.logger.error({ error, job: job.name }, 'job failed');
    return new Cron(job.schedule, { protect: true, catch: logFailure }, () => job.run(context));
  });
  for (const cron of crons) void cron.trigger();

  return async () => {
    for (const cron of crons) cron.stop();
    while (crons.some((cron) => cron.isBusy())) await sleep(BUSY_POLL_INTERVAL_MS);
  };
}
