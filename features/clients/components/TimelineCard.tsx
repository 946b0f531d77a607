import { INCIDENT_CATEGORY_LABELS, INCIDENT_SEVERITY_LABELS } from '@domain/incident-labels';
import { MOOD_LABELS } from '@domain/report';
import { formatCount } from '@domain/text';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { TimelineEntry } from '@/api/generated';
import { CardHeading } from '@/components/records/CardHeading';
import { AppText, Badge, PressablePanel, Row, type IconName } from '@/components/ui';
import { ROUTES } from '@/constants/routes';
import { formatDayAndTime } from '@/lib/format/dates';
import { INCIDENT_SEVERITY_TONES } from '@/lib/format/incidents';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import type { Tone } from '@/theme';

interface EntryHeading {
  title: string;
  icon: IconName;
  tone: Tone;
  badgeLabel?: string;
}

function getEntryHeading(entry: TimelineEntry): EntryHeading {
  switch (entry.type) {
    case 'note':
      return { title: 'Shift note', icon: 'create-outline', tone: 'info' };
    case 'report':
      return {
        title: 'Shift report',
        icon: 'clipboard-outline',
        tone: 'accent',
        badgeLabel: entry.mood ? `Mood: ${MOOD_LABELS[entry.mood - 1]}` : undefined,
      };
    case 'incident':
      return {
        title: `Incident: ${INCIDENT_CATEGORY_LABELS[entry.category]}`,
        icon: 'warning-outline',
        tone: INCIDENT_SEVERITY_TONES[entry.severity],
        badgeLabel: `${INCIDENT_SEVERITY_LABELS[entry.severity]} severity`,
      };
  }
}

function openEntry({ type, id, shiftId }: TimelineEntry): void {
  if (type === 'incident') router.push(ROUTES.incident(id));
  else if (shiftId) router.push(ROUTES.manageShift(shiftId));
}

export const TimelineCard = memo(function TimelineCard({
  entry,
}: {
  entry: TimelineEntry;
}): ReactElement {
  const { title, icon, tone, badgeLabel } = getEntryHeading(entry);
  const time = formatDayAndTime(entry.occurredAt, useTimeZone(), useToday());
  const byline = `${entry.authorName} · ${time}`;
  const photoCount = entry.photoUrls.length;
  return (
    <PressablePanel
      label={[title, badgeLabel, byline, entry.text].filter(Boolean).join(', ')}
      onPress={() => openEntry(entry)}
    >
      <CardHeading title={title} subtitle={byline} icon={icon} tone={tone} />
      <AppText tone="secondary" numberOfLines={6}>
        {entry.text}
      </AppText>
      {(badgeLabel || photoCount > 0) && (
        <Row wrap>
          {badgeLabel && <Badge label={badgeLabel} tone={tone} />}
          {photoCount > 0 && (
            <Badge label={formatCount(photoCount, 'photo')} icon="image-outline" />
          )}
        </Row>
      )}
    </PressablePanel>
  );
});
