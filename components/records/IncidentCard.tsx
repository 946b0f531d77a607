import type { IncidentCategory } from '@domain/incident';
import { INCIDENT_SEVERITY_LABELS, INCIDENT_STATUS_LABELS } from '@domain/incident-labels';
import type { Instant } from '@domain/instant';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { Incident } from '@/api/generated';
import {
  AppText,
  Badge,
  PressablePanel,
  Row,
  type BadgeProps,
  type IconName,
} from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDayAndTime } from '@/lib/format/dates';
import {
  formatIncidentTitle,
  getCountdownBadge,
  INCIDENT_SEVERITY_TONES,
} from '@/lib/format/incidents';
import { useCurrentUser, useTimeZone } from '@/lib/hooks/use-app';
import { useNow, useToday } from '@/lib/hooks/use-now';
import type { SyncStatus } from '@/lib/sync/overlay';
import { CardHeading } from './CardHeading';
import { SYNC_BADGES } from './SyncBadge';

type ShownIncident = Incident & { syncStatus?: SyncStatus };

const CATEGORY_ICONS: Record<IncidentCategory, IconName> = {
  injury: 'bandage-outline',
  behaviour: 'flash-outline',
  medication: 'medkit-outline',
  property: 'home-outline',
  abuse_or_neglect: 'shield-outline',
  other: 'warning-outline',
};

const STATUS_TONES = { submitted: 'neutral', under_review: 'accent', closed: 'success' } as const;

export function getIncidentIcon({ category }: Incident): IconName {
  return CATEGORY_ICONS[category];
}

/** The severity, the sync state or review status, and any countdown to a Commission notification. */
export function listIncidentBadges(
  { severity, status, syncStatus, reportable }: ShownIncident,
  now: Instant,
): BadgeProps[] {
  const badges: BadgeProps[] = [
    {
      label: `${INCIDENT_SEVERITY_LABELS[severity]} severity`,
      tone: INCIDENT_SEVERITY_TONES[severity],
    },
    syncStatus
      ? SYNC_BADGES[syncStatus]
      : { label: INCIDENT_STATUS_LABELS[status], tone: STATUS_TONES[status] },
  ];
  if (reportable?.nextNotificationDueAt) {
    const { label, tone } = getCountdownBadge(reportable.nextNotificationDueAt, now);
    badges.push({ label: `NDIS notification ${label.toLowerCase()}`, tone, icon: 'alarm-outline' });
  }
  return badges;
}

/** A list row for either role, which opens the incident. */
export const IncidentCard = memo(function IncidentCard({
  incident,
}: {
  incident: ShownIncident;
}): ReactElement {
  const now = useNow();
  const isOwn = incident.reporterId === useCurrentUser().id;
  const time = formatDayAndTime(incident.occurredAt, useTimeZone(), useToday());
  const title = formatIncidentTitle(incident);
  const subtitle = isOwn ? time : `${time} · ${incident.reporterName}`;
  const badges = listIncidentBadges(incident, now);

  return (
    <PressablePanel
      label={[title, subtitle, ...badges.map(({ label }) => label)].join(', ')}
      accessibilityValue={{ text: incident.description }}
      onPress={() => router.push(ROUTES.incident(incident.id))}
    >
      <CardHeading
        title={title}
        subtitle={subtitle}
        icon={getIncidentIcon(incident)}
        tone={INCIDENT_SEVERITY_TONES[incident.severity]}
      />
      <AppText tone="secondary" numberOfLines={2}>
        {incident.description}
      </AppText>
      <Row wrap>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
    </PressablePanel>
  );
});
