import type { ExportRange } from '@domain/export-range';
import { useState, type ReactElement } from 'react';
import type { PayrollExport } from '@/api/generated';
import { ListScreen, Screen } from '@/components/layout';
import { ListRow, RowGroup, Segments, Skeleton, type Option } from '@/components/ui';
import { formatDateRange, formatDayAndTime } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { PayPeriodView } from '../components/PayPeriodView';
import { getDefaultPeriod } from '../pay-periods';
import { formatTotals } from '../payroll-text';

type PayrollTab = 'period' | 'exports';

const TABS: Option<PayrollTab>[] = [
  { value: 'period', label: 'Pay period' },
  { value: 'exports', label: 'Earlier exports' },
];

export function PayrollScreen(): ReactElement {
  const timeZone = useTimeZone();
  const today = useToday();
  const exportsQuery = usePagedQuery('listPayrollExports', {});
  const [tab, setTab] = useState<PayrollTab>('period');
  const [chosenPeriod, setChosenPeriod] = useState<ExportRange | null>(null);
  const tabs = <Segments label="Payroll" options={TABS} value={tab} onChange={setTab} />;

  function showPeriod({ from, to }: PayrollExport): void {
    setChosenPeriod({ from, to });
    setTab('period');
  }

  // The default period follows the last export, so an earlier render could show the wrong dates.
  if (!exportsQuery.items && !exportsQuery.failure) {
    return (
      <Screen title="Payroll" toolbar={tabs}>
        <Skeleton heights={[50, 124, 132, 78]} />
      </Screen>
    );
  }
  if (tab === 'period') {
    const period = chosenPeriod ?? getDefaultPeriod(today, exportsQuery.items?.[0]);
    return <PayPeriodView tabs={tabs} period={period} onPeriodChange={setChosenPeriod} />;
  }
  return (
    <ListScreen
      title="Payroll"
      query={exportsQuery}
      toolbar={tabs}
      renderItem={(item) => (
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={formatDateRange(item.from, item.to, today)}
            subtitle={`${formatTotals(item)}\n${item.exportedByName} · ${formatDayAndTime(item.createdAt, timeZone, today)}`}
            onPress={() => showPeriod(item)}
          />
        </RowGroup>
      )}
      skeletonHeights={[82, 82, 82]}
      empty={{
        icon: 'document-text-outline',
        title: 'No exports yet',
        message: 'Each export is recorded here, with its totals and who made it.',
        action: { label: 'Go to the pay period', onPress: () => setTab('period') },
      }}
    />
  );
}
