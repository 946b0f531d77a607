import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Incident } from '@/api/generated';
import { createIncidentReviewStart } from '@/components/records/decisions/decisions';
import { listIncidentBadges } from '@/components/records/IncidentCard';
import { PhotoStrip } from '@/components/records/PhotoStrip';
import { AppText, Badge, Button, Panel, Row } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDayAndTime } from '@/lib/format/dates';
import { formatIncidentTitle } from '@/lib/format/incidents';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useNow, useToday } from '@/lib/hooks/use-now';
import { CardHeader, CardNote } from './CardParts';
import { useQueueActions } from './QueueActionsProvider';

export function IncidentReviewCard({ incident }: { incident: Incident }): ReactElement {
  const now = useNow();
  const { openDecisionSheet } = useQueueActions();
  const openIncident = (): void => router.push(ROUTES.incident(incident.id));
  return (
    <Panel role="group" aria-label={`Incident from ${incident.reporterName}`}>
      <CardHeader
        workerName={incident.reporterName}
        title={formatIncidentTitle(incident)}
        subtitle={`${formatDayAndTime(incident.occurredAt, useTimeZone(), useToday())} · ${incident.reporterName}`}
        onPress={openIncident}
      />
      <Row wrap gap="xs">
        {listIncidentBadges(incident, now).map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
      <AppText tone="secondary" numberOfLines={6}>
        {incident.description}
      </AppText>
      <CardNote icon="location-outline">{incident.location}</CardNote>
      <CardNote icon="medkit-outline">{`Action taken: ${incident.actionTaken}`}</CardNote>
      {incident.witnesses ? (
        <CardNote icon="eye-outline">{`Witnesses: ${incident.witnesses}`}</CardNote>
      ) : null}
      <PhotoStrip photoUrls={incident.photoUrls} />
      {incident.status === 'submitted' && (
        <Button
          size="small"
          label="Start review"
          onPress={() => openDecisionSheet(createIncidentReviewStart(incident))}
        />
      )}
      {incident.status === 'under_review' && (
        <Button size="small" variant="secondary" label="Continue review" onPress={openIncident} />
      )}
    </Panel>
  );
}
