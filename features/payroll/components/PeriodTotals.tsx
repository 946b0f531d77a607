import type { ReactElement } from 'react';
import type { PayPeriodSummary } from '@/api/generated';
import { AppText, Badge, Column, FeaturePanel, Row } from '@/components/ui';
import { formatAmount } from '../payroll-text';

export function PeriodTotals({
  summary: { totals, earlierTotals, alreadyExportedCount, lastExportedAt },
}: {
  summary: PayPeriodSummary;
}): ReactElement {
  const figures = { Hours: totals.hours, Kilometres: totals.km, Timesheets: totals.timesheetCount };
  const isFullyExported =
    alreadyExportedCount === totals.timesheetCount + earlierTotals.timesheetCount;
  return (
    <FeaturePanel>
      <Row justify="space-between" wrap>
        <AppText variant="overline" tone="onAccent">
          Approved for pay
        </AppText>
        {lastExportedAt && (
          <Badge tone="onAccent" label={isFullyExported ? 'Exported' : 'Partly exported'} />
        )}
      </Row>
      <Row justify="space-between" wrap>
        {Object.entries(figures).map(([label, amount]) => (
          <Column
            key={label}
            gap="none"
            accessible
            role="group"
            aria-label={`${label}: ${formatAmount(amount)}`}
          >
            <AppText variant="title" tone="onAccent" isTabular>
              {formatAmount(amount)}
            </AppText>
            <AppText variant="caption" tone="onAccent">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </FeaturePanel>
  );
}
