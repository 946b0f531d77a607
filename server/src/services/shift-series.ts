import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import type { ShiftSeriesRow } from '../database/schema/shift-series.ts';
import { getHorizonDate, listOccurrences, validateSeries } from '../domain/shift-series.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import { assertValidFields, BusinessRuleError, requireRecord } from '../errors.ts';
import { requireClient, requireUser } from '../policies/records.ts';
import { findSeries, insertSeries } from '../repositories/shift-series.ts';
import type {
  CreateSeriesBody,
  SavedSeries,
  SeriesOutcome,
  ShiftSeries,
} from '../schemas/shift-series.ts';
import { recordAuditEvent } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import { alertSeriesWorkers } from './series-alerts.ts';
import { describePlan, planSeries, type SeriesPlan } from './series-plan.ts';
import { clearSeriesDates, savePlannedShift } from './series-shifts.ts';
import { assertClientActive } from './shift-editing.ts';
import { cancelShiftsWithoutAlert, ensureAssignment } from './shift-staffing.ts';

type SeriesValues = Omit<ShiftSeriesRow, 'id' | 'orgId' | 'version' | 'createdAt'>;

function toShiftSeries(context: RequestContext, row: ShiftSeriesRow): ShiftSeries {
  const { orgId, createdAt, ...series } = row;
  return {
    ...series,
    clientName: requireClient(context, series.clientId).preferredName,
    workerName: series.workerId === null ? null : requireUser(context, series.workerId).name,
  };
}

export function requireSeries(
  { database, organization }: RequestContext,
  seriesId: string,
): ShiftSeriesRow {
  return requireRecord(findSeries(database, organization.id, seriesId));
}

export function assertPeopleActive(
  context: RequestContext,
  { clientId, workerId }: SeriesValues,
): void {
  const worker = workerId === null ? null : requireUser(context, workerId);
  assertClientActive(context, clientId);
  if (worker && !(worker.active && worker.role === 'worker')) {
    throw new BusinessRuleError('worker_inactive', 'Choose an active worker, or leave it open.');
  }
}

/** Writes the shifts, assignment and alerts of a stored series. Call it inside a transaction. */
export function applySeriesPlan(
  context: RequestContext,
  series: ShiftSeriesRow,
  plan: SeriesPlan,
): SavedSeries {
  const outcome = describePlan(context, series, plan);
  if (series.workerId !== null) ensureAssignment(context, series.workerId, series.clientId);
  const reason = 'The repeating shift changed.';
  clearSeriesDates(context, cancelShiftsWithoutAlert(context, plan.removedShifts, reason));
  const savedShifts = plan.shifts.map((shift) => savePlannedShift(context, series, shift));
  alertSeriesWorkers(context, series, plan, savedShifts);
  return { ...toShiftSeries(context, series), outcome };
}

function planNewSeries(
  context: RequestContext,
  { clientTempId, ...body }: CreateSeriesBody,
): { values: SeriesValues; plan: SeriesPlan } {
  const { timeZone } = context.organization;
  const values = {
    workerId: null,
    endDate: null,
    sleepoverStartTime: null,
    sleepoverEndTime: null,
    tasks: [],
    notes: '',
    ...body,
    generatedThroughDate: getHorizonDate(body.startDate),
  };
  assertPeopleActive(context, values);
  assertValidFields(validateSeries(values, toLocalDate(context.clock.now(), timeZone)));

  const range = { fromDate: values.startDate, throughDate: values.generatedThroughDate };
  const plan = planSeries(context, values.workerId, listOccurrences(values, range, timeZone));
  // A series is reached through its shifts, so it must have one.
  if (plan.shifts.length === 0) {
    assertValidFields({ endDate: "Today's shift has already ended. Choose a later end date." });
  }
  return { values, plan };
}

export function previewSeries(context: RequestContext, body: CreateSeriesBody): SeriesOutcome {
  const { values, plan } = planNewSeries(context, body);
  return describePlan(context, values, plan);
}

export function createSeries(
  context: RequestContext,
  body: CreateSeriesBody,
): CreateResult<SavedSeries> {
  const { database, clock, organization } = context;
  return createOnce(context, 'createShiftSeries', body.clientTempId, () => {
    const { values, plan } = planNewSeries(context, body);
    const series = insertSeries(database, organization.id, {
      ...values,
      id: createId(),
      createdAt: clock.now(),
    });
    recordAuditEvent(context, { action: 'series.created', entityId: series.id, newValues: values });
    return applySeriesPlan(context, series, plan);
  });
}

export function getSeries(context: RequestContext, seriesId: string): ShiftSeries {
  return toShiftSeries(context, requireSeries(context, seriesId));
}
