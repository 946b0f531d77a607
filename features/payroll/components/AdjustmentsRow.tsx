import { formatCount } from '@domain/text';
import { toLocalDate } from '@domain/time-zone';
import { useState, type ReactElement } from 'react';
import type { PayPeriodSummary, PayrollAdjustment } from '@/api/generated';
import { AppText, ListRow, RowGroup, Section, Sheet } from '@/components/ui';
import { formatDay } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { formatHoursAndKm } from '../payroll-text';

const MARK_TEXTS = {
  late: {
    title: 'Late',
    explanation:
      'Approved after their period was exported, so the earlier file left them out. Pay them in full.',
  },
  changed: {
    title: 'Changed',
    explanation: 'Already exported with different figures. Pay only the difference.',
  },
};

function describeFigures({
  previousHours,
  previousKm,
  alreadyExportedAt,
  ...figures
}: PayrollAdjustment): string {
  return [
    formatHoursAndKm(figures),
    previousHours !== null &&
      `Exported before as ${formatHoursAndKm({ hours: previousHours, km: previousKm ?? 0 })}`,
    alreadyExportedAt && 'Already in an export',
  ]
    .filter(Boolean)
    .join('\n');
}

function MarkSection({
  mark,
  adjustments,
}: {
  mark: PayrollAdjustment['mark'];
  adjustments: PayrollAdjustment[];
}): ReactElement | null {
  const timeZone = useTimeZone();
  const today = useToday();
  const markedRows = adjustments.filter((adjustment) => adjustment.mark === mark);
  if (markedRows.length === 0) return null;
  return (
    <Section title={MARK_TEXTS[mark].title}>
      <AppText tone="secondary">{MARK_TEXTS[mark].explanation}</AppText>
      <RowGroup>
        {markedRows.map((row) => (
          <ListRow
            key={row.timesheetId}
            title={row.workerName}
            subtitle={`${formatDay(toLocalDate(row.start, timeZone), today)} with ${row.clientName}\n${describeFigures(row)}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function AdjustmentsRow({
  summary: { lateCount, changedCount, adjustments },
}: {
  summary: PayPeriodSummary;
}): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const adjustmentCount = lateCount + changedCount;
  if (adjustmentCount === 0) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="swap-horizontal-outline"
          tone="info"
          title={formatCount(adjustmentCount, 'late or changed timesheet')}
          subtitle="Included in this export, and marked"
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <Sheet
          title="Late and changed"
          subtitle="The file marks these in its Adjustment column."
          onClose={() => setIsSheetOpen(false)}
        >
          <MarkSection mark="late" adjustments={adjustments} />
          <MarkSection mark="changed" adjustments={adjustments} />
          {adjustmentCount > adjustments.length && (
            <AppText tone="muted">
              The other {adjustmentCount - adjustments.length} are in the file.
            </AppText>
          )}
        </Sheet>
      )}
    </>
  );
}
