import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { AppContext } from '../context.ts';
import { extendSeriesBatch } from '../services/series-extension.ts';
import { runForEachOrganization } from './job.ts';

/** Works in batches, so that requests are served while thousands of series are extended. */
export async function extendShiftSeries(context: AppContext): Promise<void> {
  let hasMoreSeries = true;
  while (hasMoreSeries) {
    hasMoreSeries = false;
    runForEachOrganization(context, (organizationContext) => {
      if (extendSeriesBatch(organizationContext)) hasMoreSeries = true;
    });
    await yieldToEventLoop();
  }
}
