import { formatCount } from '@domain/text';
import type {
  PayPeriodSummary,
  PayPeriodWorker,
  PayrollBlocker,
  PayrollBlockerCounts,
} from '@/api/generated';
import { formatHours } from '@/lib/format/dates';

type PayrollTotals = PayPeriodSummary['totals'];

export const BLOCKER_LABELS: Record<PayrollBlocker['reason'], string> = {
  no_timesheet: 'No timesheet',
  not_submitted: 'Not submitted',
  not_approved: 'Not approved',
};

export function formatAmount(amount: number): string {
  return Number(amount.toFixed(2)).toLocaleString('en-AU');
}

/** "7.5 h · 12 km" */
export function formatHoursAndKm({ hours, km }: Pick<PayrollTotals, 'hours' | 'km'>): string {
  return `${formatHours(hours)} · ${formatAmount(km)} km`;
}

/** "2 timesheets · 7.5 h · 12 km" */
export function formatTotals(totals: PayrollTotals): string {
  return `${formatCount(totals.timesheetCount, 'timesheet')} · ${formatHoursAndKm(totals)}`;
}

export function countBlockers(counts: PayrollBlockerCounts): number {
  return counts.no_timesheet + counts.not_submitted + counts.not_approved;
}

/** "Mia Tran" or "Mia Tran and 2 others": the workers who have a blocker for `reason`. */
export function formatBlockedWorkers(
  workers: PayPeriodWorker[],
  reason: PayrollBlocker['reason'],
): string {
  const [firstName = '', ...otherNames] = workers
    .filter((worker) => worker.blockerCounts[reason] > 0)
    .map((worker) => worker.workerName);
  if (otherNames.length === 0) return firstName;
  return `${firstName} and ${formatCount(otherNames.length, 'other')}`;
}
