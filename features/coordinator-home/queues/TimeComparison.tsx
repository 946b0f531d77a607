import type { Instant } from '@domain/instant';
import { getWeekday } from '@domain/local-date';
import { formatTime, formatWeekday } from '@domain/time-format';
import { toLocalDate } from '@domain/time-zone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimesheetDetail } from '@/api/generated';
import { AppText, Column, Row } from '@/components/ui';
import { useTimeZone } from '@/lib/hooks/use-app';
import { radius, spacing, useColors } from '@/theme';

/** The rostered, clocked and claimed times, side by side. */
export function TimeComparison({ timesheet }: { timesheet: TimesheetDetail }): ReactElement {
  const colors = useColors();
  const timeZone = useTimeZone();
  const shiftDate = toLocalDate(timesheet.shiftStart, timeZone);
  const claimedTone = timesheet.concerns.includes('adjusted') ? 'warning' : 'primary';
  const columns = [
    { label: 'Rostered', start: timesheet.shiftStart, end: timesheet.shiftEnd, tone: 'secondary' },
    { label: 'Clocked', start: timesheet.clockInAt, end: timesheet.clockOutAt, tone: 'secondary' },
    { label: 'Claimed', start: timesheet.start, end: timesheet.end, tone: claimedTone },
  ] as const;

  function formatInstant(instant: Instant | null): string {
    if (!instant) return 'None';
    const date = toLocalDate(instant, timeZone);
    // The non-breaking space makes a narrow column wrap after the weekday.
    const time = formatTime(instant, timeZone).replace(' ', '\u00a0');
    return date === shiftDate ? time : `${formatWeekday(getWeekday(date))} ${time}`;
  }

  return (
    <Row align="flex-start" style={[styles.table, { backgroundColor: colors.raisedSurface }]}>
      {columns.map(({ label, start, end, tone }) => (
        <Column
          key={label}
          fill
          gap="none"
          accessible
          aria-label={`${label} ${formatInstant(start)} to ${formatInstant(end)}`}
        >
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <AppText variant="label" tone={tone}>
            {formatInstant(start)}
          </AppText>
          <AppText variant="label" tone={tone}>
            {formatInstant(end)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  table: { padding: spacing.md, borderRadius: radius.field },
});
