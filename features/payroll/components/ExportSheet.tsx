import { formatCount } from '@domain/text';
import type { ReactElement } from 'react';
import type { PayPeriodSummary } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { Banner, DetailRow, RowGroup } from '@/components/ui';
import { formatDateRange } from '@/lib/format/dates';
import { useAppDispatch } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { useShareDownload } from '@/lib/hooks/use-share-download';
import { useToast } from '@/lib/hooks/use-toast';
import { dataOutdated } from '@/lib/store/connection-slice';
import { countBlockers, formatTotals } from '../payroll-text';

export function ExportSheet({
  summary,
  onClose,
}: {
  summary: PayPeriodSummary;
  onClose(): void;
}): ReactElement {
  const { from, to, totals, earlierTotals, alreadyExportedCount } = summary;
  const today = useToday();
  const dispatch = useAppDispatch();
  const shareDownload = useShareDownload();
  const showToast = useToast();
  const omittedCount = countBlockers(summary.blockerCounts) + summary.unfinishedShiftCount;

  async function exportPayroll(): Promise<void> {
    await shareDownload({ url: '/exports/payroll', params: { from, to } });
    // The server records each export, although the request is a GET.
    dispatch(dataOutdated());
    showToast('Payroll exported');
  }

  return (
    <ConfirmSheet
      title="Export payroll"
      subtitle={formatDateRange(from, to, today)}
      confirmLabel="Export and share"
      onConfirm={exportPayroll}
      onClose={onClose}
    >
      <RowGroup>
        <DetailRow icon="calendar-outline" label="This period">
          {formatTotals(totals)}
        </DetailRow>
        {earlierTotals.timesheetCount > 0 && (
          <DetailRow icon="swap-horizontal-outline" label="Late or changed, from earlier periods">
            {formatTotals(earlierTotals)}
          </DetailRow>
        )}
      </RowGroup>
      {omittedCount > 0 && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          title={`${formatCount(omittedCount, 'shift is', 'shifts are')} left out`}
          message="Once approved, they'll be in your next export, marked late."
        />
      )}
      {alreadyExportedCount > 0 && (
        <Banner
          tone="warning"
          icon="copy-outline"
          title={`${formatCount(alreadyExportedCount, 'timesheet was', 'timesheets were')} exported before`}
          message="The file shows when. Take care not to pay anyone twice."
        />
      )}
    </ConfirmSheet>
  );
}
