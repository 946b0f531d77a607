import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import { runInTransaction } from '../database/connection.ts';
import { validatePayPeriod, type ExportRange } from '../domain/export-range.ts';
import { crossesDaylightSavingChange } from '../domain/time-zone.ts';
import { assertValidFields } from '../errors.ts';
import type { FileContent } from '../files.ts';
import { defineDateTimeColumns, formatYesNo, streamCsv, type CsvColumn } from '../formats/csv.ts';
import {
  completePayrollExport,
  insertExportedVersion,
  insertPayrollExport,
  listCompletedExports,
  listExportedPeriods,
} from '../repositories/payroll-exports.ts';
import { toPage, type Page, type PageRequest } from '../schemas/pagination.ts';
import type { PayrollExport } from '../schemas/payroll.ts';
import { recordAuditEvent } from './audit.ts';
import {
  addToTotals,
  createEmptyTotals,
  iteratePayrollRows,
  type PayrollRow,
} from './payroll-rows.ts';

/** Several batches share a transaction, because each commit waits for an fsync. */
const ROWS_PER_COMMIT = 100;

function definePayrollColumns(timeZone: string): CsvColumn<PayrollRow>[] {
  return [
    { heading: 'Payroll ID', getValue: (row) => row.payrollId },
    { heading: 'Worker name', getValue: (row) => row.workerName },
    { heading: 'Worker email', getValue: (row) => row.workerEmail },
    { heading: 'Client', getValue: (row) => row.clientName },
    ...defineDateTimeColumns<PayrollRow>('Start', (row) => row.start, timeZone),
    ...defineDateTimeColumns<PayrollRow>('End', (row) => row.end, timeZone),
    { heading: 'Break minutes', getValue: (row) => row.breakMin },
    { heading: 'Worked minutes', getValue: (row) => row.workedMin },
    { heading: 'Hours', getValue: (row) => row.hours },
    { heading: 'Kilometres', getValue: (row) => row.km },
    { heading: 'Sleepover', getValue: (row) => formatYesNo(row.sleepoverMin > 0) },
    { heading: 'Wake-up minutes', getValue: (row) => row.wakeUpMin },
    {
      heading: 'Daylight saving change',
      getValue: (row) => formatYesNo(crossesDaylightSavingChange(row.start, row.end, timeZone)),
    },
    { heading: 'Adjustment', getValue: (row) => row.mark },
    { heading: 'Previous hours', getValue: (row) => row.previousHours },
    { heading: 'Previous kilometres', getValue: (row) => row.previousKm },
    ...defineDateTimeColumns<PayrollRow>(
      'Already exported',
      (row) => row.alreadyExportedAt,
      timeZone,
    ),
    { heading: 'Timesheet ID', getValue: (row) => row.id },
  ];
}

function recordRows(
  { database, organization }: RequestContext,
  exportId: string,
  rows: PayrollRow[],
): void {
  runInTransaction(database, () => {
    for (const row of rows) insertExportedVersion(database, organization.id, exportId, row);
  });
}

/**
 * Yields the export's rows and records all new ones before it completes. An aborted download closes
 * this generator before the export completes, so the next export lists those rows as new.
 */
async function* iterateRecordedRows(
  context: RequestContext,
  period: ExportRange,
  exportId: string,
): AsyncGenerator<PayrollRow[]> {
  const { database, clock, organization } = context;
  const totals = createEmptyTotals();
  const exportedPeriods = listExportedPeriods(database, organization.id);
  const unrecordedRows: PayrollRow[] = [];
  for await (const rows of iteratePayrollRows(context, period, exportedPeriods)) {
    for (const row of rows) {
      if (!row.alreadyExportedAt) unrecordedRows.push(row);
      addToTotals(totals, row);
    }
    if (unrecordedRows.length >= ROWS_PER_COMMIT) {
      recordRows(context, exportId, unrecordedRows.splice(0));
    }
    yield rows;
  }
  recordRows(context, exportId, unrecordedRows);
  completePayrollExport(database, organization.id, exportId, {
    ...totals,
    completedAt: clock.now(),
  });
}

export function exportPayroll(context: RequestContext, period: ExportRange): FileContent {
  const { database, clock, organization, caller } = context;
  assertValidFields(validatePayPeriod(period));
  const exportId = createId();
  runInTransaction(database, () => {
    insertPayrollExport(database, organization.id, {
      ...period,
      id: exportId,
      exportedById: caller.id,
      createdAt: clock.now(),
    });
    recordAuditEvent(context, {
      action: 'payroll.exported',
      entityId: exportId,
      newValues: period,
    });
  });
  return {
    fileName: `payroll-${period.from}-to-${period.to}.csv`,
    content: streamCsv(
      definePayrollColumns(organization.timeZone),
      iterateRecordedRows(context, period, exportId),
    ),
  };
}

export function listPayrollExports(
  { database, organization }: RequestContext,
  page: PageRequest,
): Page<PayrollExport> {
  const rows = listCompletedExports(database, organization.id, page);
  return toPage(rows, page.limit, (row) => row.createdAt);
}
