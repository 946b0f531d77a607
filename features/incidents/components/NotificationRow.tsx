import { NOTIFICATION_LABELS } from '@domain/incident-labels';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IncidentNotification } from '@/api/generated';
import { AppText, Badge, Button, Column, Row, type BadgeProps } from '@/components/ui';
import { formatDayAndTime } from '@/lib/format/dates';
import { getCountdownBadge } from '@/lib/format/incidents';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useNow, useToday } from '@/lib/hooks/use-now';
import { spacing } from '@/theme';

const ON_TIME_BADGE: BadgeProps = { label: 'Notified', tone: 'success', icon: 'checkmark' };
const LATE_BADGE: BadgeProps = { label: 'Notified late', tone: 'warning', icon: 'checkmark' };

interface NotificationRowProps {
  notification: IncidentNotification;
  onRecord(): void;
}

/** One notification that the Commission requires: its countdown, or how it was recorded. */
export function NotificationRow({ notification, onRecord }: NotificationRowProps): ReactElement {
  const { kind, dueAt, notifiedAt, reference, recordedByName } = notification;
  const timeZone = useTimeZone();
  const today = useToday();
  const now = useNow();

  function getBadge(): BadgeProps {
    if (!notifiedAt) return { ...getCountdownBadge(dueAt, now), icon: 'alarm-outline' };
    return notifiedAt > dueAt ? LATE_BADGE : ON_TIME_BADGE;
  }

  return (
    <Column gap="sm" style={styles.row}>
      <Row wrap justify="space-between">
        <Column gap="none">
          <AppText variant="bodyStrong">{NOTIFICATION_LABELS[kind]}</AppText>
          <AppText variant="caption" tone="muted">
            Due: {formatDayAndTime(dueAt, timeZone, today)}
          </AppText>
        </Column>
        <Badge {...getBadge()} />
      </Row>
      {notifiedAt ? (
        <Column gap="none">
          <AppText tone="secondary" selectable>
            Reference {reference}
          </AppText>
          <AppText variant="caption" tone="muted">
            Notified: {formatDayAndTime(notifiedAt, timeZone, today)}
          </AppText>
          <AppText variant="caption" tone="muted">
            Recorded by {recordedByName}
          </AppText>
        </Column>
      ) : (
        <Button
          variant="secondary"
          size="small"
          label={`Record ${NOTIFICATION_LABELS[kind]}`}
          onPress={onRecord}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
