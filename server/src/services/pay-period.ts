import type { RequestContext } from '../context.ts';
import { validatePayPeriod, type ExportRange } from '../domain/export-range.ts';
import { toInstantRange } from '../domain/local-date-range.ts';
import { addDays } from '../domain/local-date.ts';
import { formatCount } from '../domain/text.ts';
import { formatLocalDate } from '../domain/time-format.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import { assertValidFields } from '../errors.ts';
import { requireUser } from '../policies/records.ts';
import { listExportedPeriods, type ExportedPeriod } from '../repositories/payroll-exports.ts';
import {
  countReopenedTimesheets,
  listUnapprovedShifts,
  type PayrollWorker,
  type UnapprovedShift,
} from '../repositories/payroll-timesheets.ts';
import type {
  PayPeriodSummary,
  PayPeriodWorker,
  PayrollBlocker,
  PayrollBlockerCounts,
  TimesheetReminder,
  TimesheetReminderBody,
} from '../schemas/payroll.ts';
import { alertUsers, formatAlertBody } from './alert-delivery.ts';
import { iterateBatches } from './export-batches.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import {
  addToTotals,
  createEmptyTotals,
  findLastExportedDate,
  iteratePayrollRows,
} from './payroll-rows.ts';

const MAX_LISTED_BLOCKERS_PER_WORKER = 10;
const MAX_LISTED_ADJUSTMENTS = 100;

type WorkersById = Map<string, PayPeriodWorker>;

function createEmptyBlockerCounts(): PayrollBlockerCounts {
  return { no_timesheet: 0, not_submitted: 0, not_approved: 0 };
}

function getOrAddWorker(
  workers: WorkersById,
  { workerId, workerName, payrollId }: PayrollWorker,
): PayPeriodWorker {
  const worker = workers.get(workerId) ?? {
    workerId,
    workerName,
    payrollId,
    ...createEmptyTotals(),
    blockerCounts: createEmptyBlockerCounts(),
    blockers: [],
    canBeReminded: false,
  };
  workers.set(workerId, worker);
  return worker;
}

function toBlocker(shift: UnapprovedShift): PayrollBlocker {
  const { id: shiftId, timesheetId, timesheetStatus, clientName, start, end } = shift;
  const unapprovedReason = timesheetStatus === 'draft' ? 'not_submitted' : 'not_approved';
  const reason = timesheetId ? unapprovedReason : 'no_timesheet';
  return { reason, shiftId, timesheetId, clientName, start, end };
}

/** Adds to `workers` each finished shift of the period that has no approved timesheet. */
async function collectBlockers(
  { database, clock, organization }: RequestContext,
  period: ExportRange,
  workers: WorkersById,
): Promise<Pick<PayPeriodSummary, 'blockerCounts' | 'unfinishedShiftCount'>> {
  const now = clock.now();
  const range = toInstantRange(period, organization.timeZone);
  const blockerCounts = createEmptyBlockerCounts();
  let unfinishedShiftCount = 0;
  for await (const shifts of iterateBatches(
    (page) => listUnapprovedShifts(database, organization.id, range, page),
    (shift) => shift.start,
  )) {
    for (const shift of shifts) {
      if (!shift.clockOutAt && shift.end > now) {
        unfinishedShiftCount += 1;
        continue;
      }
      const blocker = toBlocker(shift);
      const worker = getOrAddWorker(workers, shift);
      blockerCounts[blocker.reason] += 1;
      worker.blockerCounts[blocker.reason] += 1;
      worker.canBeReminded ||= shift.isWorkerActive && blocker.reason !== 'not_approved';
      if (worker.blockers.length < MAX_LISTED_BLOCKERS_PER_WORKER) worker.blockers.push(blocker);
    }
  }
  return { blockerCounts, unfinishedShiftCount };
}

type PayrollRowSummary = Pick<
  PayPeriodSummary,
  'totals' | 'earlierTotals' | 'lateCount' | 'changedCount' | 'adjustments' | 'alreadyExportedCount'
>;

/** Sums the rows that an export would list now, and adds the period's own rows to `workers`. */
async function collectPayrollRows(
  context: RequestContext,
  period: ExportRange,
  exportedPeriods: ExportedPeriod[],
  workers: WorkersById,
): Promise<PayrollRowSummary> {
  const summary: PayrollRowSummary = {
    totals: createEmptyTotals(),
    earlierTotals: createEmptyTotals(),
    lateCount: 0,
    changedCount: 0,
    adjustments: [],
    alreadyExportedCount: 0,
  };
  for await (const rows of iteratePayrollRows(context, period, exportedPeriods)) {
    for (const row of rows) {
      const isInPeriod = row.shiftDate >= period.from;
      addToTotals(isInPeriod ? summary.totals : summary.earlierTotals, row);
      if (isInPeriod) addToTotals(getOrAddWorker(workers, row), row);
      if (row.alreadyExportedAt) summary.alreadyExportedCount += 1;
      if (row.mark) summary[`${row.mark}Count`] += 1;
      if (row.mark && summary.adjustments.length < MAX_LISTED_ADJUSTMENTS) {
        summary.adjustments.push({
          mark: row.mark,
          shiftId: row.shiftId,
          timesheetId: row.id,
          workerName: row.workerName,
          clientName: row.clientName,
          start: row.start,
          end: row.end,
          hours: row.hours,
          km: row.km,
          previousHours: row.previousHours,
          previousKm: row.previousKm,
          alreadyExportedAt: row.alreadyExportedAt,
        });
      }
    }
  }
  return summary;
}

function findSkippedDates(
  exportedPeriods: ExportedPeriod[],
  period: ExportRange,
): ExportRange | null {
  const lastExportedDate = findLastExportedDate(exportedPeriods, period.from);
  const previousDate = addDays(period.from, -1);
  return lastExportedDate && lastExportedDate < previousDate
    ? { from: addDays(lastExportedDate, 1), to: previousDate }
    : null;
}

export async function getPayPeriodSummary(
  context: RequestContext,
  period: ExportRange,
): Promise<PayPeriodSummary> {
  const { database, organization } = context;
  assertValidFields(validatePayPeriod(period));
  const exportedPeriods = listExportedPeriods(database, organization.id);
  const periodEnd = toInstantRange(period, organization.timeZone).to;
  const lastExport = exportedPeriods.findLast(
    ({ from, to }) => from === period.from && to === period.to,
  );
  const workers: WorkersById = new Map();
  const rowSummary = await collectPayrollRows(context, period, exportedPeriods, workers);
  const blockerSummary = await collectBlockers(context, period, workers);
  const { compare } = new Intl.Collator('en-AU');
  return {
    ...period,
    ...rowSummary,
    ...blockerSummary,
    workers: [...workers.values()].sort((first, second) =>
      compare(first.workerName, second.workerName),
    ),
    reopenedCount: countReopenedTimesheets(database, organization.id, periodEnd),
    skippedDates: findSkippedDates(exportedPeriods, period),
    lastExportedAt: lastExport?.createdAt ?? null,
  };
}

function remindWorker(
  context: RequestContext,
  { from, to }: ExportRange,
  worker: PayPeriodWorker,
): void {
  const today = toLocalDate(context.clock.now(), context.organization.timeZone);
  const dueCount = worker.blockerCounts.no_timesheet + worker.blockerCounts.not_submitted;
  const firstDue = worker.blockers.find((blocker) => blocker.reason !== 'not_approved');
  alertUsers(context, [worker.workerId], {
    kind: 'timesheet_reminder',
    title: `You have ${formatCount(dueCount, 'timesheet')} to submit`,
    body: formatAlertBody(
      `Pay for ${formatLocalDate(from)} to ${formatLocalDate(to)} is being prepared`,
    ),
    link: firstDue && { type: 'shift', id: firstDue.shiftId },
    deduplicationKey: `timesheet_reminder:${from}:${to}:${today}`,
  });
}

/** Alerts workers who have a timesheet to submit, at most once a day for each period. */
export async function sendTimesheetReminders(
  context: RequestContext,
  { workerIds, clientTempId, ...period }: TimesheetReminderBody,
): Promise<CreateResult<TimesheetReminder>> {
  assertValidFields(validatePayPeriod(period));
  for (const workerId of workerIds ?? []) requireUser(context, workerId);
  const workers: WorkersById = new Map();
  await collectBlockers(context, period, workers);
  const recipients = [...workers.values()].filter(
    (worker) => worker.canBeReminded && (!workerIds || workerIds.includes(worker.workerId)),
  );
  return createOnce(context, 'sendTimesheetReminders', clientTempId, () => {
    for (const worker of recipients) remindWorker(context, period, worker);
    return { workerCount: recipients.length };
  });
}
