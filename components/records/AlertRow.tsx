import type { Role } from '@domain/enums';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '@/api/generated';
import { AppText, Column, Icon, IconTile, Row, Touchable, type IconName } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatAge, preventTimeWrapping } from '@/lib/format/dates';
import { useAppRuntime, useAppSelector, useCurrentUser } from '@/lib/hooks/use-app';
import { useNow } from '@/lib/hooks/use-now';
import { alertOpened } from '@/lib/store/alert-reads-slice';
import { sendAlertReads } from '@/lib/sync/send-alert-reads';
import { radius, spacing, useColors, type Tone } from '@/theme';

const ALERT_ICONS: Record<Alert['kind'], { icon: IconName; tone: Tone }> = {
  shift_assigned: { icon: 'calendar-outline', tone: 'info' },
  shift_changed: { icon: 'swap-horizontal-outline', tone: 'warning' },
  shift_unassigned: { icon: 'remove-circle-outline', tone: 'warning' },
  shift_cancelled: { icon: 'close-circle-outline', tone: 'danger' },
  shift_released: { icon: 'bandage-outline', tone: 'danger' },
  shift_available: { icon: 'hand-left-outline', tone: 'info' },
  shift_reminder: { icon: 'alarm-outline', tone: 'accent' },
  request_approved: { icon: 'checkmark-circle-outline', tone: 'success' },
  request_rejected: { icon: 'close-circle-outline', tone: 'neutral' },
  leave_approved: { icon: 'airplane-outline', tone: 'success' },
  leave_rejected: { icon: 'airplane-outline', tone: 'warning' },
  leave_cancelled: { icon: 'airplane-outline', tone: 'danger' },
  timesheet_sent_back: { icon: 'arrow-undo-outline', tone: 'warning' },
  timesheet_reminder: { icon: 'document-text-outline', tone: 'warning' },
  record_flagged: { icon: 'flag-outline', tone: 'warning' },
  clock_correction_requested: { icon: 'time-outline', tone: 'warning' },
  incident_reported: { icon: 'warning-outline', tone: 'danger' },
  incident_deadline: { icon: 'hourglass-outline', tone: 'danger' },
  credential_expiring: { icon: 'id-card-outline', tone: 'warning' },
  broadcast: { icon: 'megaphone-outline', tone: 'accent' },
};

function getAlertHref({ kind, linkType, linkId }: Alert, role: Role): string | null {
  const isWorker = role === 'worker';
  if (kind === 'timesheet_reminder') return ROUTES.timesheets;
  if (!linkId) return null;
  switch (linkType) {
    case 'shift':
      if (isWorker) return ROUTES.shift(linkId);
      return kind === 'shift_released' ? ROUTES.findWorker(linkId) : ROUTES.manageShift(linkId);
    case 'leave':
      return isWorker ? ROUTES.leave : ROUTES.approvals('leave');
    case 'timesheet':
      return isWorker ? ROUTES.timesheetById(linkId) : ROUTES.approvals('timesheets');
    case 'incident':
      return ROUTES.incident(linkId);
    case 'user':
      return isWorker ? ROUTES.settings : ROUTES.teamMember(linkId);
    case 'none':
      return null;
  }
}

/** Marks the alert read and opens its item. `showsUnreadDot` is for a list that mixes both states. */
export const AlertRow = memo(function AlertRow({
  alert,
  showsUnreadDot,
}: {
  alert: Alert;
  showsUnreadDot?: boolean;
}): ReactElement {
  const { store } = useAppRuntime();
  const colors = useColors();
  const href = getAlertHref(alert, useCurrentUser().role);
  const age = formatAge(alert.createdAt, useNow());
  const isUnread = useAppSelector((state) => !alert.readAt && !state.alertReads[alert.id]);
  const hasDot = showsUnreadDot && isUnread;
  const { icon, tone } = ALERT_ICONS[alert.kind];

  function openAlert(): void {
    if (isUnread) {
      store.dispatch(alertOpened(alert.id));
      sendAlertReads(store);
    }
    if (href) router.navigate(href);
  }

  const content = (
    <Row gap="md" style={styles.row}>
      <View style={styles.tile}>
        <IconTile name={icon} tone={tone} />
        {hasDot && (
          <View
            style={[styles.dot, { backgroundColor: colors.countFill, borderColor: colors.surface }]}
          />
        )}
      </View>
      <Column gap="none" fill>
        <AppText variant={isUnread ? 'bodyStrong' : 'body'}>
          {preventTimeWrapping(alert.title)}
        </AppText>
        {alert.body ? (
          <AppText variant="caption" tone="secondary">
            {preventTimeWrapping(alert.body).replaceAll(' · ', '\n')}
          </AppText>
        ) : null}
        <AppText variant="caption" tone="muted" style={styles.age}>
          {age}
        </AppText>
      </Column>
      {href && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Row>
  );
  if (!href && !isUnread) return content;
  return (
    <Touchable
      label={[alert.title, alert.body, age, hasDot && 'unread'].filter(Boolean).join(', ')}
      onPress={openAlert}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, padding: spacing.md },
  tile: { alignSelf: 'flex-start' },
  dot: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  age: { marginTop: 2 },
});
