import { formatCount } from '@domain/text';
import { memo, type ReactElement } from 'react';
import type { PayPeriodWorker } from '@/api/generated';
import { AppText, Avatar, Badge, Column, PressablePanel, Row } from '@/components/ui';
import { formatHours } from '@/lib/format/dates';
import { countBlockers, formatAmount, formatTotals } from '../payroll-text';

interface WorkerPayRowProps {
  worker: PayPeriodWorker;
  onPress(workerId: string): void;
}

export const WorkerPayRow = memo(function WorkerPayRow({
  worker,
  onPress,
}: WorkerPayRowProps): ReactElement {
  const blockerCount = countBlockers(worker.blockerCounts);
  const blockerLabel = blockerCount > 0 && `${blockerCount} outstanding`;
  return (
    <PressablePanel
      label={[worker.workerName, formatTotals(worker), blockerLabel].filter(Boolean).join(', ')}
      onPress={() => onPress(worker.workerId)}
    >
      <Row gap="md">
        <Avatar name={worker.workerName} />
        <Column gap="xs" fill>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {worker.workerName}
          </AppText>
          <Row wrap>
            <AppText variant="caption" tone="muted">
              {formatCount(worker.timesheetCount, 'timesheet')}
            </AppText>
            {blockerLabel && <Badge tone="warning" label={blockerLabel} />}
          </Row>
        </Column>
        <Column gap="xs" align="flex-end">
          <AppText variant="headline" isTabular>
            {formatHours(worker.hours)}
          </AppText>
          <AppText variant="caption" tone="muted" isTabular>
            {formatAmount(worker.km)} km
          </AppText>
        </Column>
      </Row>
    </PressablePanel>
  );
});
