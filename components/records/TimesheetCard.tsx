import { formatCount } from '@domain/text';
import { formatTimeRange } from '@domain/time-format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Timesheet } from '@/api/generated';
import { AppText, Column, DetailRow, Row, RowGroup } from '@/components/ui';
import { formatMinutes } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { spacing } from '@/theme';
import { TimesheetBadge } from './TimesheetBadge';

export const DAYLIGHT_SAVING_NOTE =
  'The clocks changed during this shift. The hours count the time that passed, and payroll may pay by the clock.';

interface TimesheetCardProps {
  timesheet: Timesheet;
  /** Leaves out the hours and status, for a screen that already shows them. */
  hidesHeading?: boolean;
}

function listFigures(timesheet: Timesheet, timeZone: string): { label: string; text: string }[] {
  const { start, end, breakMin, km, sleepoverMin, wakeUpMin } = timesheet;
  const sleepoverFigures = [
    { label: 'Sleepover', text: formatMinutes(sleepoverMin) },
    { label: 'Wake-ups', text: wakeUpMin > 0 ? formatMinutes(wakeUpMin) : 'None' },
  ];
  return [
    { label: 'Times', text: formatTimeRange(start, end, timeZone) },
    { label: 'Break', text: breakMin > 0 ? formatMinutes(breakMin) : 'None' },
    ...(sleepoverMin > 0 ? sleepoverFigures : []),
    { label: 'Travel', text: `${km.toLocaleString('en-AU')} km` },
  ];
}

/** A timesheet, read-only. */
export function TimesheetCard({ timesheet, hidesHeading }: TimesheetCardProps): ReactElement {
  const timeZone = useTimeZone();
  const { adjustmentReason, reviewerComment, reviewerName } = timesheet;
  return (
    <RowGroup>
      <Column gap="sm" style={styles.figures}>
        {!hidesHeading && (
          <Row wrap justify="space-between">
            <AppText variant="title">{formatCount(timesheet.hours, 'hour')}</AppText>
            <TimesheetBadge timesheet={timesheet} />
          </Row>
        )}
        {listFigures(timesheet, timeZone).map(({ label, text }) => (
          <Row key={label} wrap justify="space-between" accessible>
            <AppText tone="muted">{label}</AppText>
            <AppText>{text}</AppText>
          </Row>
        ))}
      </Column>
      {timesheet.crossesDaylightSavingChange && (
        <DetailRow label="Daylight saving" icon="sunny-outline">
          {DAYLIGHT_SAVING_NOTE}
        </DetailRow>
      )}
      {adjustmentReason ? (
        <DetailRow label="Why the times changed" icon="create-outline">
          {adjustmentReason}
        </DetailRow>
      ) : null}
      {reviewerComment ? (
        <DetailRow label={`Comment from ${reviewerName ?? 'the office'}`} icon="chatbubble-outline">
          {reviewerComment}
        </DetailRow>
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  figures: { padding: spacing.lg },
});
