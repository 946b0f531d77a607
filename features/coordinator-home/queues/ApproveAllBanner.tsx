import { formatCount } from '@domain/text';
import { useState, type ReactElement } from 'react';
import { useApproveTimesheetsMutation, type TimesheetApprovalPreview } from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { Banner } from '@/components/ui';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { useToast } from '@/lib/hooks/use-toast';

function formatTotals({ count, hours }: { count: number; hours: number }): string {
  return `${formatCount(count, 'timesheet')}, ${formatCount(hours, 'hour')}`;
}

/** Offers to approve together the timesheets that have no flag or adjustment. */
export function ApproveAllBanner(): ReactElement {
  const showToast = useToast();
  const preview = useCachedQuery('previewTimesheetApproval', undefined).data;
  const [approveTimesheets] = useApproveTimesheetsMutation();
  // Fixed when the sheet opens, so that a refetch cannot change what the coordinator confirms.
  const [confirmedPreview, setConfirmedPreview] = useState<TimesheetApprovalPreview | null>(null);

  async function approveAll(ids: string[]): Promise<void> {
    const result = await approveTimesheets({ timesheetApprovalInput: { ids } }).unwrap();
    const skippedCount = result.skippedIds.length;
    if (skippedCount === 0) showToast(`Approved ${formatTotals(result)}`);
    else
      showToast(
        `Approved ${formatTotals(result)}. Skipped ${skippedCount} that changed or had already been decided.`,
        'error',
      );
  }

  return (
    <>
      {preview && preview.count > 1 && (
        <Banner
          tone="success"
          icon="checkmark-done-outline"
          title={`${preview.count} ready to approve`}
          message={`${formatCount(preview.hours, 'hour')}, no flags`}
          action={{ label: 'Approve all', onPress: () => setConfirmedPreview(preview) }}
        />
      )}
      {confirmedPreview && (
        <ConfirmSheet
          title="Approve them all?"
          subtitle={formatTotals(confirmedPreview)}
          message={`These match the clock and have no flags. The others stay in the queue for you to check.${confirmedPreview.hasMore ? ' More are waiting: approve all again afterwards.' : ''}`}
          confirmLabel={`Approve ${formatCount(confirmedPreview.count, 'timesheet')}`}
          onConfirm={() => approveAll(confirmedPreview.ids)}
          onClose={() => setConfirmedPreview(null)}
        />
      )}
    </>
  );
}
