import type { ExportRange } from '@domain/export-range';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { PayPeriodWorker } from '@/api/generated';
import { ListScreen } from '@/components/layout';
import { Button, SectionHeader } from '@/components/ui';
import { useCachedQuery } from '@/lib/hooks/use-cached-query';
import { countBlockers } from '../payroll-text';
import { AdjustmentsRow } from './AdjustmentsRow';
import { BlockersSection } from './BlockersSection';
import { ExportSheet } from './ExportSheet';
import { PeriodSelector } from './PeriodSelector';
import { PeriodTotals } from './PeriodTotals';
import { PeriodWarnings } from './PeriodWarnings';
import { WorkerPayRow } from './WorkerPayRow';
import { WorkerPaySheet } from './WorkerPaySheet';

function sortBlockedFirst(workers: PayPeriodWorker[]): PayPeriodWorker[] {
  return [
    ...workers.filter((worker) => countBlockers(worker.blockerCounts) > 0),
    ...workers.filter((worker) => countBlockers(worker.blockerCounts) === 0),
  ];
}

interface PayPeriodViewProps {
  tabs: ReactNode;
  period: ExportRange;
  onPeriodChange(period: ExportRange): void;
}

export function PayPeriodView({ tabs, period, onPeriodChange }: PayPeriodViewProps): ReactElement {
  const { data: summary, ...status } = useCachedQuery('getPayPeriodSummary', period);
  const [selectedWorkerId, setSelectedWorkerId] = useState<string | null>(null);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const items = useMemo(
    () =>
      summary &&
      sortBlockedFirst(summary.workers).map((worker) => ({ id: worker.workerId, worker })),
    [summary],
  );
  const selectedWorker = summary?.workers.find(({ workerId }) => workerId === selectedWorkerId);
  const hasExportRows =
    !!summary && summary.totals.timesheetCount + summary.earlierTotals.timesheetCount > 0;

  return (
    <>
      <ListScreen
        title="Payroll"
        query={{ ...status, items }}
        toolbar={tabs}
        listHeader={
          <>
            <PeriodSelector period={period} onChange={onPeriodChange} />
            {summary && (
              <>
                {summary.workers.length > 0 && <PeriodTotals summary={summary} />}
                <PeriodWarnings summary={summary} />
                <AdjustmentsRow summary={summary} />
                <BlockersSection summary={summary} />
                {summary.workers.length > 0 && <SectionHeader title="By worker" />}
              </>
            )}
          </>
        }
        renderItem={({ worker }) => <WorkerPayRow worker={worker} onPress={setSelectedWorkerId} />}
        skeletonHeights={[124, 132, 78, 78]}
        empty={{
          icon: 'wallet-outline',
          title: 'No finished shifts',
          message: 'Nobody has hours in this period. Choose other dates above.',
        }}
        footer={
          summary && (
            <Button
              icon="share-outline"
              label={hasExportRows ? 'Export payroll' : 'Nothing approved to export'}
              disabled={!hasExportRows}
              onPress={() => setIsExportOpen(true)}
            />
          )
        }
      />
      {selectedWorker && (
        <WorkerPaySheet
          worker={selectedWorker}
          period={period}
          onClose={() => setSelectedWorkerId(null)}
        />
      )}
      {isExportOpen && summary && (
        <ExportSheet summary={summary} onClose={() => setIsExportOpen(false)} />
      )}
    </>
  );
}
