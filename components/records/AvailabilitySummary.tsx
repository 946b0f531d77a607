import type { ReactElement } from 'react';
import type { UnavailablePeriod } from '@/api/generated';
import { AppText, Column, Panel, Row } from '@/components/ui';
import { formatUnavailablePeriod, listDayPeriods, WEEKDAYS } from '@/lib/format/availability';

/** The weekly times when a worker cannot work, read-only. */
export function AvailabilitySummary({ periods }: { periods: UnavailablePeriod[] }): ReactElement {
  const markedDays = WEEKDAYS.map(({ weekday, name }) => ({
    name,
    texts: listDayPeriods(periods, weekday).map(formatUnavailablePeriod),
  })).filter(({ texts }) => texts.length > 0);
  return (
    <Panel>
      <AppText variant="caption" tone="muted">
        {markedDays.length > 0
          ? "Can't work at these times each week"
          : 'No unavailable times marked'}
      </AppText>
      {markedDays.map(({ name, texts }) => (
        <Row key={name} wrap align="flex-start" justify="space-between" accessible>
          <AppText variant="bodyStrong">{name}</AppText>
          <Column gap="none" align="flex-end">
            {texts.map((text) => (
              <AppText key={text} tone="secondary">
                {text}
              </AppText>
            ))}
          </Column>
        </Row>
      ))}
    </Panel>
  );
}
