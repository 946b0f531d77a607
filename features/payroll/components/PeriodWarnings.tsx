import { formatCount } from '@domain/text';
import type { ReactElement } from 'react';
import type { PayPeriodSummary } from '@/api/generated';
import { Banner } from '@/components/ui';
import { formatDateRange } from '@/lib/format/dates';
import { useToday } from '@/lib/hooks/use-now';

/** What could leave somebody unpaid or wrongly paid although no row of the export shows it. */
export function PeriodWarnings({
  summary: { skippedDates, reopenedCount },
}: {
  summary: PayPeriodSummary;
}): ReactElement {
  const today = useToday();
  return (
    <>
      {skippedDates && (
        <Banner
          tone="warning"
          icon="calendar-clear-outline"
          title={`${formatDateRange(skippedDates.from, skippedDates.to, today)} hasn't been exported`}
          message="There's a gap between your last export and this period."
        />
      )}
      {reopenedCount > 0 && (
        <Banner
          tone="warning"
          icon="arrow-undo-outline"
          title={`${formatCount(reopenedCount, 'exported timesheet was', 'exported timesheets were')} sent back`}
          message="Any new figures will be in the first export after you approve them."
        />
      )}
    </>
  );
}
