import { formatCount } from '@domain/text';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { PayPeriodSummary } from '@/api/generated';
import { Banner, ListRow, RowGroup, Section } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { countBlockers, formatBlockedWorkers } from '../payroll-text';
import { ReminderButton } from './ReminderButton';

export const BlockersSection = memo(function BlockersSection({
  summary,
}: {
  summary: PayPeriodSummary;
}): ReactElement | null {
  const { blockerCounts: counts, unfinishedShiftCount, workers } = summary;
  const remindableCount = workers.filter((worker) => worker.canBeReminded).length;
  if (countBlockers(counts) + unfinishedShiftCount === 0) {
    return workers.length === 0 ? null : (
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        title="Nothing is holding this up"
        message="Every shift has an approved timesheet."
      />
    );
  }
  return (
    <Section title="Holding this up">
      <RowGroup>
        {counts.no_timesheet > 0 && (
          <ListRow
            icon="document-outline"
            tone="warning"
            title={`${formatCount(counts.no_timesheet, 'shift')} with no timesheet`}
            subtitle={`Waiting for ${formatBlockedWorkers(workers, 'no_timesheet')}`}
          />
        )}
        {counts.not_submitted > 0 && (
          <ListRow
            icon="create-outline"
            tone="warning"
            title={`${formatCount(counts.not_submitted, 'timesheet')} not submitted`}
            subtitle={`Waiting for ${formatBlockedWorkers(workers, 'not_submitted')}`}
          />
        )}
        {counts.not_approved > 0 && (
          <ListRow
            icon="checkmark-done-outline"
            title={`${formatCount(counts.not_approved, 'timesheet')} not approved`}
            subtitle="Waiting for you"
            onPress={() => router.navigate(ROUTES.approvals('timesheets'))}
          />
        )}
        {unfinishedShiftCount > 0 && (
          <ListRow
            icon="time-outline"
            tone="neutral"
            title={`${formatCount(unfinishedShiftCount, 'shift')} still to finish`}
            subtitle="This period isn't over yet"
          />
        )}
      </RowGroup>
      {remindableCount > 0 && (
        <ReminderButton
          label={`Remind ${formatCount(remindableCount, 'worker')}`}
          period={summary}
        />
      )}
    </Section>
  );
});
