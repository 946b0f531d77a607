import type { Role } from '@domain/enums';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { api, type Alert } from '@/api/generated';
import { Badge, ListRow, type IconName } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatAge } from '@/lib/format/dates';
import { useAppDispatch, useCurrentUser } from '@/lib/hooks/use-app';
import { useNow } from '@/lib/hooks/use-now';
import type { Tone } from '@/theme';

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

/** Marks the alert read and opens its item. `showsUnreadBadge` is for a list that mixes both states. */
export const AlertRow = memo(function AlertRow({
  alert,
  showsUnreadBadge,
}: {
  alert: Alert;
  showsUnreadBadge?: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const href = getAlertHref(alert, useCurrentUser().role);
  const isUnread = alert.readAt === null;

  function openAlert(): void {
    if (isUnread)
      void dispatch(api.endpoints.markAlertRead.initiate({ id: alert.id }, { track: false }));
    if (href) router.navigate(href);
  }

  return (
    <ListRow
      {...ALERT_ICONS[alert.kind]}
      title={alert.title}
      subtitle={[alert.body, formatAge(alert.createdAt, useNow())].filter(Boolean).join(' · ')}
      trailing={showsUnreadBadge && isUnread && <Badge tone="accent" label="New" />}
      onPress={href || isUnread ? openAlert : undefined}
    />
  );
});
