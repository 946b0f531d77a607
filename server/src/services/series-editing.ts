import type { RequestContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import type { ShiftSeriesRow } from '../database/schema/shift-series.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import { addDays, type LocalDate } from '../domain/local-date.ts';
import { getHorizonDate, listOccurrences, validateSeries } from '../domain/shift-series.ts';
import { validateShiftCancellation } from '../domain/shift.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import { assertValidFields, ConflictError, NotPermittedError } from '../errors.ts';
import { requireShift } from '../policies/shifts.ts';
import { listSeriesShifts } from '../repositories/shift-series.ts';
import type {
  CancelSeriesBody,
  SavedSeries,
  SeriesCancellation,
  SeriesOutcome,
  UpdateSeriesBody,
} from '../schemas/shift-series.ts';
import {
  describePlan,
  isUnstarted,
  listSeriesDates,
  listUnfinishedDates,
  planSeries,
  type SeriesPlan,
} from './series-plan.ts';
import { clearSeriesDates } from './series-shifts.ts';
import { applySeriesChanges } from './series-staffing.ts';
import { applySeriesPlan, assertPeopleActive, requireSeries } from './shift-series.ts';
import { cancelShifts } from './shift-staffing.ts';

/** "This and later": a series with its shifts from `fromShiftId` onwards. */
interface SeriesSelection {
  series: ShiftSeriesRow;
  fromShiftId: string;
  fromDate: LocalDate;
  shifts: ShiftRow[];
}

/** `version` is checked when it is given. */
function requireSelection(
  context: RequestContext,
  seriesId: string,
  { fromShiftId, version }: { fromShiftId: string; version?: number },
): SeriesSelection {
  const series = requireSeries(context, seriesId);
  const fromShift = requireShift(context, fromShiftId);
  if (fromShift.seriesId !== series.id) throw new NotPermittedError();
  if (version !== undefined && version !== series.version) {
    throw new ConflictError(
      'stale_version',
      'This repeating shift has changed since you opened it.',
    );
  }
  const fromDate = fromShift.seriesDate;
  if (fromDate === null) {
    throw new ConflictError('shift_cancelled', 'This shift has been cancelled.');
  }
  const shifts = listSeriesShifts(context.database, series.orgId, series.id, fromDate);
  return { series, fromShiftId, fromDate, shifts };
}

/**
 * The series is edited in place, not split, so that a later "this and later" from any of its
 * shifts still reaches all that follow. Earlier shifts keep the values that they were created with.
 */
function planSeriesEdit(
  context: RequestContext,
  seriesId: string,
  { fromShiftId, version, ...changes }: UpdateSeriesBody,
): { series: ShiftSeriesRow; edited: ShiftSeriesRow; plan: SeriesPlan } {
  const { series, fromDate, shifts } = requireSelection(context, seriesId, {
    fromShiftId,
    version,
  });
  const { timeZone } = context.organization;
  // The job skips a series that has reached its endDate, which this edit may move later.
  const horizonDate = getHorizonDate(toLocalDate(context.clock.now(), timeZone));
  const throughDate =
    horizonDate > series.generatedThroughDate ? horizonDate : series.generatedThroughDate;
  const edited = { ...series, ...changes, startDate: fromDate, generatedThroughDate: throughDate };
  assertPeopleActive(context, edited);
  assertValidFields(validateSeries(edited, null));

  const occurrences = listOccurrences(edited, { fromDate, throughDate }, timeZone);
  return { series, edited, plan: planSeries(context, edited.workerId, occurrences, shifts) };
}

export function previewSeriesEdit(
  context: RequestContext,
  seriesId: string,
  body: UpdateSeriesBody,
): SeriesOutcome {
  const { edited, plan } = planSeriesEdit(context, seriesId, body);
  return describePlan(context, edited, plan);
}

export function editSeries(
  context: RequestContext,
  seriesId: string,
  body: UpdateSeriesBody,
): SavedSeries {
  return runInTransaction(context.database, () => {
    const { series, edited, plan } = planSeriesEdit(context, seriesId, body);
    const saved = applySeriesChanges(context, series, edited, { action: 'series.updated' });
    return applySeriesPlan(context, saved, plan);
  });
}

/** The selected shift is cancelled even when it was edited singly, since the coordinator chose it. */
function planCancellation(
  { clock }: RequestContext,
  { series, fromShiftId, shifts }: SeriesSelection,
): { removedShifts: ShiftRow[]; summary: SeriesCancellation } {
  const now = clock.now();
  const isRemoved = (shift: ShiftRow): boolean =>
    isUnstarted(shift, now) && (!shift.isDetached || shift.id === fromShiftId);
  const removedShifts = shifts.filter(isRemoved);
  const keptShifts = shifts.filter((shift) => !isRemoved(shift));
  return {
    removedShifts,
    summary: {
      version: series.version,
      cancelledDates: listSeriesDates(removedShifts),
      keptDates: listUnfinishedDates(keptShifts, now),
    },
  };
}

export function previewSeriesCancellation(
  context: RequestContext,
  seriesId: string,
  fromShiftId: string,
): SeriesCancellation {
  return planCancellation(context, requireSelection(context, seriesId, { fromShiftId })).summary;
}

export function cancelSeries(
  context: RequestContext,
  seriesId: string,
  body: CancelSeriesBody,
): SeriesCancellation {
  return runInTransaction(context.database, () => {
    const selection = requireSelection(context, seriesId, body);
    assertValidFields(validateShiftCancellation(body));
    const { removedShifts, summary } = planCancellation(context, selection);
    clearSeriesDates(context, cancelShifts(context, removedShifts, body.reason));

    const { series, fromDate } = selection;
    const hasEndedEarlier = series.endDate !== null && series.endDate < fromDate;
    const { version } = applySeriesChanges(
      context,
      series,
      { endDate: hasEndedEarlier ? series.endDate : addDays(fromDate, -1) },
      { action: 'series.ended', reason: body.reason },
    );
    return { ...summary, version };
  });
}
