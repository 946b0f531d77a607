import { setImmediate } from 'node:timers/promises';
import type { OrganizationContext } from '../context.ts';
import type { PayrollMark } from '../domain/enums.ts';
import type { ExportRange } from '../domain/export-range.ts';
import type { Instant } from '../domain/instant.ts';
import { toInstantRange } from '../domain/local-date-range.ts';
import { addDays, type LocalDate } from '../domain/local-date.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import {
  findLastExportedVersions,
  listMarkedTimesheetIds,
  type ExportedPeriod,
  type ExportedVersion,
} from '../repositories/payroll-exports.ts';
import {
  listApprovedTimesheets,
  listApprovedTimesheetsById,
  listReviewedTimesheets,
  type ApprovedTimesheet,
} from '../repositories/payroll-timesheets.ts';
import type { PayrollTotals } from '../schemas/payroll.ts';
import { EXPORT_BATCH_SIZE, iterateBatches } from './export-batches.ts';

interface ExportState {
  mark: PayrollMark | null;
  /** The values that a `changed` row replaces. */
  previousHours: number | null;
  previousKm: number | null;
  /** When an export first listed the timesheet with its current values. */
  alreadyExportedAt: Instant | null;
}

export interface PayrollRow extends ApprovedTimesheet, ExportState {
  shiftDate: LocalDate;
  payValues: string;
}

export function createEmptyTotals(): PayrollTotals {
  return { timesheetCount: 0, hours: 0, km: 0 };
}

export function addToTotals(totals: PayrollTotals, { hours, km }: PayrollRow): void {
  totals.timesheetCount += 1;
  totals.hours += hours;
  // Quarter hours add exactly in binary floating point; decimal kilometres do not.
  totals.km = Number((totals.km + km).toFixed(6));
}

function serializePayValues(timesheet: ApprovedTimesheet): string {
  const { start, end, breakMin, hours, km, sleepoverMin, wakeUpMin } = timesheet;
  return [start, end, breakMin, hours, km, sleepoverMin, wakeUpMin].join();
}

function getExportState(
  payValues: string,
  lastVersion: ExportedVersion | undefined,
  isDateExported: boolean,
): ExportState {
  if (!lastVersion) {
    const mark = isDateExported ? 'late' : null;
    return { mark, previousHours: null, previousKm: null, alreadyExportedAt: null };
  }
  if (lastVersion.payValues !== payValues) {
    const { hours, km } = lastVersion;
    return { mark: 'changed', previousHours: hours, previousKm: km, alreadyExportedAt: null };
  }
  // A repeated row keeps its mark, because the repeat may replace a file that was lost.
  const { mark, previousHours, previousKm, exportedAt } = lastVersion;
  return { mark, previousHours, previousKm, alreadyExportedAt: exportedAt };
}

function toPayrollRows(
  { database, organization }: OrganizationContext,
  timesheets: ApprovedTimesheet[],
  exportedPeriods: ExportedPeriod[],
): PayrollRow[] {
  const timesheetIds = timesheets.map((timesheet) => timesheet.id);
  const lastVersions = findLastExportedVersions(database, organization.id, timesheetIds);
  return timesheets.map((timesheet) => {
    const shiftDate = toLocalDate(timesheet.shiftStart, organization.timeZone);
    const payValues = serializePayValues(timesheet);
    const isDateExported = exportedPeriods.some(
      ({ from, to }) => from <= shiftDate && shiftDate <= to,
    );
    const state = getExportState(payValues, lastVersions.get(timesheet.id), isDateExported);
    // Extended in place, because a long export would otherwise copy every row.
    return Object.assign(timesheet, state, { shiftDate, payValues });
  });
}

/** The last date before `date` that an export has covered. */
export function findLastExportedDate(
  exportedPeriods: ExportedPeriod[],
  date: LocalDate,
): LocalDate | undefined {
  return exportedPeriods
    .filter(({ from }) => from < date)
    .map(({ to }) => (to < date ? to : addDays(date, -1)))
    .sort()
    .at(-1);
}

/**
 * An instant before which every approval on an exported date before `date` has been listed. An
 * export lists all that is pending up to its own last date, so only later reviews need reading.
 */
function findReviewWatermark(
  exportedPeriods: ExportedPeriod[],
  date: LocalDate,
): Instant | undefined {
  const lastExportedDate = findLastExportedDate(exportedPeriods, date);
  if (!lastExportedDate) return undefined;
  const latestExport = exportedPeriods.findLast(({ to }) => to >= lastExportedDate);
  // An export that was still running when `latestExport` began had not yet covered its dates.
  return exportedPeriods.find(
    ({ completedAt }) => latestExport && completedAt >= latestExport.createdAt,
  )?.createdAt;
}

async function* iterateEarlierRows(
  context: OrganizationContext,
  period: ExportRange,
  exportedPeriods: ExportedPeriod[],
): AsyncGenerator<PayrollRow[]> {
  const { database, organization } = context;
  const watermark = findReviewWatermark(exportedPeriods, period.from);
  if (!watermark) return;

  // Exporting a period again repeats the earlier rows that its first export carried.
  const sameStartIds = exportedPeriods
    .filter(({ from }) => from === period.from)
    .map(({ id }) => id);
  const repeatedIds = new Set(listMarkedTimesheetIds(database, organization.id, sameStartIds));

  const periodStart = toInstantRange(period, organization.timeZone).from;
  const candidateIds = new Set(repeatedIds);
  for await (const timesheets of iterateBatches(
    (page) => listReviewedTimesheets(database, organization.id, watermark, page),
    (timesheet) => timesheet.reviewedAt,
  )) {
    for (const { id, shiftStart } of timesheets) if (shiftStart < periodStart) candidateIds.add(id);
  }

  const remainingIds = [...candidateIds];
  while (remainingIds.length > 0) {
    const batchIds = remainingIds.splice(0, EXPORT_BATCH_SIZE);
    const timesheets = listApprovedTimesheetsById(database, organization.id, batchIds);
    yield toPayrollRows(context, timesheets, exportedPeriods).filter(
      ({ shiftDate, mark, alreadyExportedAt, id }) =>
        shiftDate < period.from && mark && (!alreadyExportedAt || repeatedIds.has(id)),
    );
    await setImmediate();
  }
}

/**
 * Yields the period's approved timesheets, then the late and changed ones of earlier periods. The
 * summary and the export both read this, so their totals agree.
 */
export async function* iteratePayrollRows(
  context: OrganizationContext,
  period: ExportRange,
  exportedPeriods: ExportedPeriod[],
): AsyncGenerator<PayrollRow[]> {
  const { database, organization } = context;
  const range = toInstantRange(period, organization.timeZone);
  for await (const timesheets of iterateBatches(
    (page) => listApprovedTimesheets(database, organization.id, range, page),
    (timesheet) => timesheet.shiftStart,
  )) {
    yield toPayrollRows(context, timesheets, exportedPeriods);
  }
  yield* iterateEarlierRows(context, period, exportedPeriods);
}
