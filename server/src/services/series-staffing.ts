import type { OrganizationContext } from '../context.ts';
import type { ShiftSeriesRow } from '../database/schema/shift-series.ts';
import { addDays } from '../domain/local-date.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import {
  listOngoingSeries,
  updateSeries,
  type SeriesChanges,
} from '../repositories/shift-series.ts';
import { diffValues, recordAuditEvent, type AuditEntry } from './audit.ts';

/** Changes a series, raises its `version` and writes the audit event. It changes no shift. */
export function applySeriesChanges(
  context: OrganizationContext,
  series: ShiftSeriesRow,
  changes: SeriesChanges,
  { action, reason }: Pick<AuditEntry, 'action' | 'reason'>,
): ShiftSeriesRow {
  const { oldValues, newValues } = diffValues(series, changes);
  const version = series.version + 1;
  updateSeries(context.database, context.organization.id, series.id, { ...newValues, version });
  recordAuditEvent(context, { action, entityId: series.id, oldValues, newValues, reason });
  return { ...series, ...newValues, version };
}

/**
 * Makes the worker's series, or only those with `clientId`, create open shifts from now on. Call it
 * inside the transaction that reopens the shifts that already exist.
 */
export function clearWorkerFromSeries(
  context: OrganizationContext,
  workerId: string,
  clientId?: string,
): void {
  const { database, clock, organization } = context;
  const today = toLocalDate(clock.now(), organization.timeZone);
  for (const series of listOngoingSeries(database, organization.id, {
    workerId,
    clientId,
    today,
  })) {
    applySeriesChanges(context, series, { workerId: null }, { action: 'series.unassigned' });
  }
}

/** Ends the client's series. Call it inside the transaction that cancels the existing shifts. */
export function endClientSeries(context: OrganizationContext, clientId: string): void {
  const { database, clock, organization } = context;
  const today = toLocalDate(clock.now(), organization.timeZone);
  for (const series of listOngoingSeries(database, organization.id, { clientId, today })) {
    applySeriesChanges(
      context,
      series,
      { endDate: addDays(today, -1) },
      { action: 'series.ended' },
    );
  }
}
