import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlaceholderScreen, Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { useShift } from '@/lib/hooks/use-shift';
import { toReportContent } from '@/lib/sync/overlay';
import { REPORT_TITLE, ReportForm } from '../components/ReportForm';
import { SubmittedReport } from '../components/SubmittedReport';

export function ReportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShift(id);
  const shift = query.data;
  if (!shift)
    return (
      <PlaceholderScreen title={REPORT_TITLE} query={query} skeletonHeights={[100, 64, 64, 120]} />
    );

  const { report, reportItem } = shift;
  const isRefused = reportItem?.status === 'failed' && reportItem.id === report?.id;
  if (report?.status === 'submitted' && !isRefused)
    return <SubmittedReport shift={shift} report={report} query={query} />;

  if (!shift.clockInAt && !report) {
    return (
      <Screen title={REPORT_TITLE} query={query}>
        <EmptyState
          icon="clipboard-outline"
          title="The report opens at clock-in"
          message="Once you've clocked in, you can fill it in as the shift goes."
          action={{ label: 'Go to the shift', onPress: () => router.dismissTo(ROUTES.shift(id)) }}
        />
      </Screen>
    );
  }

  // The form reads the saved draft once, so it remounts when a newer one replaces the cached copy.
  return <ReportForm key={JSON.stringify(toReportContent(report))} shift={shift} />;
}
