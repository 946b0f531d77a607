import type { ExportRange } from '@domain/export-range';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { PayPeriodWorker } from '@/api/generated';
import { AppText, ListRow, RowGroup, Section, Sheet } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDayAndTimeRange } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { BLOCKER_LABELS, countBlockers, formatTotals } from '../payroll-text';
import { ReminderButton } from './ReminderButton';

interface WorkerPaySheetProps {
  worker: PayPeriodWorker;
  period: ExportRange;
  onClose(): void;
}

export function WorkerPaySheet({ worker, period, onClose }: WorkerPaySheetProps): ReactElement {
  const timeZone = useTimeZone();
  const today = useToday();
  const unlistedCount = countBlockers(worker.blockerCounts) - worker.blockers.length;

  function openRoute(href: string): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={worker.workerName} subtitle={formatTotals(worker)} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="id-card-outline"
          title={worker.payrollId ? `Payroll ID ${worker.payrollId}` : 'No payroll ID'}
          subtitle="Open their profile"
          onPress={() => openRoute(ROUTES.teamMember(worker.workerId))}
        />
      </RowGroup>
      {worker.blockers.length > 0 && (
        <Section title="Outstanding" variant="overline">
          <RowGroup>
            {worker.blockers.map((blocker) => (
              <ListRow
                key={blocker.shiftId}
                icon="hourglass-outline"
                tone="warning"
                title={`${BLOCKER_LABELS[blocker.reason]} · ${blocker.clientName}`}
                subtitle={formatDayAndTimeRange(blocker, timeZone, today)}
                onPress={() => openRoute(ROUTES.manageShift(blocker.shiftId))}
              />
            ))}
          </RowGroup>
          {unlistedCount > 0 && (
            <AppText tone="muted">And {unlistedCount} more after these.</AppText>
          )}
        </Section>
      )}
      {worker.canBeReminded && (
        <ReminderButton label="Send a reminder" period={period} workerIds={[worker.workerId]} />
      )}
    </Sheet>
  );
}
