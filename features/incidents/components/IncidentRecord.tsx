import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getIncidentIcon, listIncidentBadges } from '@/components/records/IncidentCard';
import { PhotoStrip } from '@/components/records/PhotoStrip';
import {
  AppText,
  Badge,
  Column,
  DetailRow,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Section,
} from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDayAndTime } from '@/lib/format/dates';
import { formatIncidentTitle, INCIDENT_SEVERITY_TONES } from '@/lib/format/incidents';
import { useCurrentUser, useTimeZone } from '@/lib/hooks/use-app';
import { useNow, useToday } from '@/lib/hooks/use-now';
import type { IncidentView } from '../incident-overlay';

export function IncidentHeading({ incident }: { incident: IncidentView }): ReactElement {
  const now = useNow();
  const time = formatDayAndTime(incident.occurredAt, useTimeZone(), useToday());
  return (
    <Column>
      <Row gap="md">
        <IconTile
          name={getIncidentIcon(incident)}
          tone={INCIDENT_SEVERITY_TONES[incident.severity]}
        />
        <Column gap="none" fill>
          <AppText role="heading" variant="title">
            {formatIncidentTitle(incident)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {time}
          </AppText>
        </Column>
      </Row>
      <Row wrap>
        {listIncidentBadges(incident, now).map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
    </Column>
  );
}

/** What the reporter submitted, which nobody can edit. */
export function IncidentRecord({ incident }: { incident: IncidentView }): ReactElement {
  const user = useCurrentUser();
  const isCoordinator = user.role === 'coordinator';
  const { clientId, shiftId, photoUrls, photoFileNames } = incident;
  const isOwn = incident.reporterId === user.id;
  const reportedTime = formatDayAndTime(incident.createdAt, useTimeZone(), useToday());
  const hasPhotos = photoUrls.length > 0 || Boolean(photoFileNames?.length);
  return (
    <>
      <Section title="Report">
        <RowGroup>
          <DetailRow label="What happened" icon="document-text-outline">
            {incident.description}
          </DetailRow>
          <DetailRow label="Action taken" icon="hand-left-outline">
            {incident.actionTaken}
          </DetailRow>
          <DetailRow label="Where" icon="location-outline">
            {incident.location}
          </DetailRow>
          <DetailRow label="Witnesses" icon="people-outline">
            {incident.witnesses || 'None recorded'}
          </DetailRow>
        </RowGroup>
      </Section>
      {hasPhotos && (
        <Section title="Photos">
          <PhotoStrip photoUrls={photoUrls} photoFileNames={photoFileNames} />
        </Section>
      )}
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={`Reported by ${isOwn ? 'you' : incident.reporterName}`}
          subtitle={reportedTime}
          onPress={isOwn ? undefined : () => router.push(ROUTES.teamMember(incident.reporterId))}
        />
        {isCoordinator && clientId ? (
          <ListRow
            icon="person-outline"
            title={incident.clientName ?? 'Client'}
            subtitle="Open profile"
            onPress={() => router.push(ROUTES.client(clientId))}
          />
        ) : null}
        {shiftId ? (
          <ListRow
            icon="calendar-outline"
            title="During a shift"
            subtitle="Open shift details"
            onPress={() =>
              router.push(isCoordinator ? ROUTES.manageShift(shiftId) : ROUTES.shift(shiftId))
            }
          />
        ) : null}
      </RowGroup>
    </>
  );
}
