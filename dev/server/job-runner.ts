import type { AppContext } from '../../server/src/context.ts';
import { jobs } from '../../server/src/jobs/index.ts';
import { startJobs } from '../../server/src/jobs/scheduler.ts';

export interface JobRunner {
  /** Runs every job once, and resolves when all have finished. */
  runJobsNow(): Promise<void>;
  stop(): Promise<void>;
}

export function startJobRunner(context: AppContext): JobRunner {
  let stopSchedules = startJobs(context);
  return {
    async runJobsNow() {
      // A scheduled run of the email job at the same time would send its batch twice.
      await stopSchedules();
      for (const job of jobs) await job.run(context);
      stopSchedules = startJobs(context);
    },
    stop: () => stopSchedules(),
  };
}
