import { RECORD_FLAG_LABELS } from '@domain/record-flags';
import { formatTime } from '@domain/time-format';
import { toLocalDate } from '@domain/time-zone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ClockEvent, ShiftDetail } from '@/api/generated';
import { AppText, Badge, Column, Icon, Panel, Row, Section } from '@/components/ui';
import { formatDay } from '@/lib/format/dates';
import { formatDistance } from '@/lib/format/shifts';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { spacing } from '@/theme';

const CLOCK_KINDS = [
  { kind: 'in', label: 'Clock-in', icon: 'log-in-outline' },
  { kind: 'out', label: 'Clock-out', icon: 'log-out-outline' },
] as const;

function describeSource(event: ClockEvent, shift: ShiftDetail): string {
  if (event.flags.includes('manual_entry')) return RECORD_FLAG_LABELS.manual_entry;
  return event.workerId === shift.workerId ? "From the worker's phone" : 'From a previous worker';
}

function ClockEventColumn({
  event,
  shift,
}: {
  event: ClockEvent;
  shift: ShiftDetail;
}): ReactElement {
  const timeZone = useTimeZone();
  const day = formatDay(toLocalDate(event.deviceAt, timeZone), useToday());
  return (
    <Column gap="xs" align="flex-start" style={styles.event}>
      <AppText variant="title">{formatTime(event.deviceAt, timeZone)}</AppText>
      <AppText variant="caption" tone="muted">
        {day} · {describeSource(event, shift)}
      </AppText>
      {event.distanceM !== null && (
        <AppText variant="caption" tone="secondary">
          {formatDistance(event.distanceM)} from the address
        </AppText>
      )}
      {event.flags
        .filter((flag) => flag !== 'manual_entry')
        .map((flag) => (
          <Badge key={flag} tone="warning" icon="flag" label={RECORD_FLAG_LABELS[flag]} />
        ))}
      {event.outsideReason ? (
        <AppText tone="secondary" selectable>
          “{event.outsideReason}”
        </AppText>
      ) : null}
    </Column>
  );
}

/** A kind has several events when the worker's own arrives after a manual one. */
export function ClockEventsSection({ shift }: { shift: ShiftDetail }): ReactElement | null {
  if (shift.clockEvents.length === 0) return null;
  return (
    <Section title="Clock times">
      {CLOCK_KINDS.map(({ kind, label, icon }) => {
        const events = shift.clockEvents.filter((event) => event.kind === kind);
        if (events.length === 0) return null;
        return (
          <Panel key={kind} style={styles.panel}>
            <Row>
              <Icon name={icon} size={18} tone="accent" />
              <AppText variant="label" tone="accent">
                {label}
              </AppText>
            </Row>
            <Row wrap gap="md" align="flex-start">
              {events.map((event) => (
                <ClockEventColumn key={event.id} event={event} shift={shift} />
              ))}
            </Row>
          </Panel>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  event: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
