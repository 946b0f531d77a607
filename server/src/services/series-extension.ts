import type { OrganizationContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import type { ShiftSeriesRow } from '../database/schema/shift-series.ts';
import { addDays, type LocalDate } from '../domain/local-date.ts';
import { getHorizonDate, listOccurrences } from '../domain/shift-series.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import { listSeriesToExtend, updateSeries } from '../repositories/shift-series.ts';
import { hasActiveAssignment, planSeries } from './series-plan.ts';
import { savePlannedShift } from './series-shifts.ts';

const SERIES_BATCH_SIZE = 25;

function extendSeries(
  context: OrganizationContext,
  series: ShiftSeriesRow,
  throughDate: LocalDate,
): void {
  const { database, organization } = context;
  const range = { fromDate: addDays(series.generatedThroughDate, 1), throughDate };
  const occurrences = listOccurrences(series, range, organization.timeZone);
  if (occurrences.length > 0) {
    // A job must not give a worker access to a client, so without an assignment the shift is open.
    const workerId = hasActiveAssignment(context, series) ? series.workerId : null;
    for (const shift of planSeries(context, workerId, occurrences).shifts) {
      savePlannedShift(context, series, shift);
    }
  }
  // `version` is unchanged, so that a form that is open at the time can still be saved.
  updateSeries(database, organization.id, series.id, { generatedThroughDate: throughDate });
}

/** Creates the shifts of one batch of series up to the horizon. Returns whether more may remain. */
export function extendSeriesBatch(context: OrganizationContext): boolean {
  const { database, clock, organization } = context;
  const horizonDate = getHorizonDate(toLocalDate(clock.now(), organization.timeZone));
  return runInTransaction(database, () => {
    const batch = listSeriesToExtend(database, organization.id, horizonDate, SERIES_BATCH_SIZE);
    for (const series of batch) extendSeries(context, series, horizonDate);
    return batch.length === SERIES_BATCH_SIZE;
  });
}
