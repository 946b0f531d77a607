import { formatWeekday } from '@domain/time-format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { UnavailablePeriod } from '@/api/generated';
import { AppText, Badge, Column, IconButton, Row, Touchable } from '@/components/ui';
import { formatUnavailablePeriod, isAllDay } from '@/lib/format/availability';
import { spacing } from '@/theme';

interface DayRowProps {
  weekday: number;
  /** The weekday in full, for the accessible labels. */
  name: string;
  periods: UnavailablePeriod[];
  /** Receives null to add a period. */
  onEdit(period: UnavailablePeriod | null): void;
}

export function DayRow({ weekday, name, periods, onEdit }: DayRowProps): ReactElement {
  const isFullyMarked = periods.some(isAllDay);
  return (
    <Row style={styles.row}>
      <AppText variant="bodyStrong" style={styles.name}>
        {formatWeekday(weekday)}
      </AppText>
      <Column gap="none" fill align="flex-start">
        {periods.length === 0 && <AppText tone="muted">Available</AppText>}
        {periods.map((period) => (
          <Touchable
            key={period.startTime}
            label={`${name}, can't work: ${formatUnavailablePeriod(period)}`}
            onPress={() => onEdit(period)}
            style={styles.period}
          >
            <Badge tone="warning" icon="ban" label={formatUnavailablePeriod(period)} />
          </Touchable>
        ))}
      </Column>
      {!isFullyMarked && (
        <IconButton icon="add" label={`Add a time on ${name}`} onPress={() => onEdit(null)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, padding: spacing.xs },
  name: { minWidth: 48 },
  period: { maxWidth: '100%' },
});
