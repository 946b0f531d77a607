import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Report } from '@/api/generated';
import { Screen } from '@/components/layout';
import { ReportCard } from '@/components/records/ReportCard';
import { ShiftSummary } from '@/components/records/ShiftSummary';
import { SyncBadge } from '@/components/records/SyncBadge';
import { isTimesheetSubmitted } from '@/components/records/TimesheetBadge';
import { AppText, Badge, Banner, Button } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import type { QueryStatus } from '@/lib/hooks/use-cached-query';
import type { ShiftView } from '@/lib/sync/overlay';
import { REPORT_TITLE } from './ReportForm';

interface SubmittedReportProps {
  shift: ShiftView;
  report: Report;
  query: QueryStatus;
}

export function SubmittedReport({ shift, report, query }: SubmittedReportProps): ReactElement {
  const isTimesheetDue = shift.clockOutAt && !isTimesheetSubmitted(shift.timesheet);
  return (
    <Screen
      title={REPORT_TITLE}
      query={query}
      headerAccessory={
        shift.reportItem?.status === 'pending' ? (
          <SyncBadge status="pending" />
        ) : (
          <Badge tone="success" label="Submitted" />
        )
      }
      footer={
        isTimesheetDue && (
          <Button
            label="Continue to timesheet"
            onPress={() => router.replace(ROUTES.timesheet(shift.id))}
          />
        )
      }
    >
      {shift.reportItem?.status === 'failed' && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="Another version couldn't send"
          message="This report was submitted first. The other is still on this phone."
          action={{ label: 'Review', onPress: () => router.push(ROUTES.sync) }}
        />
      )}
      <ShiftSummary shift={shift} />
      <ReportCard report={report} tasks={shift.tasks} />
      <AppText variant="caption" tone="muted" isCentered>
        This report is locked. Add a note if there is more to say.
      </AppText>
      <Button
        variant="text"
        icon="create-outline"
        label="Add a note"
        onPress={() => router.push(ROUTES.note(shift.id))}
      />
    </Screen>
  );
}
