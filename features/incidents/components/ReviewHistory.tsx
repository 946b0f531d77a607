import { INCIDENT_ENTRY_LABELS } from '@domain/incident-labels';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  useCreateIncidentFollowUpMutation,
  type Incident,
  type IncidentEntry,
} from '@/api/generated';
import { ConfirmSheet } from '@/components/forms';
import { AppText, Button, Column, IconTile, Panel, Row, RowGroup, Section } from '@/components/ui';
import { formatDayAndTime } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';
import { spacing } from '@/theme';

const ENTRY_ICONS = {
  review_started: { name: 'search-outline', tone: 'accent' },
  follow_up: { name: 'chatbubble-outline', tone: 'info' },
  closed: { name: 'checkmark-circle-outline', tone: 'success' },
} as const;

function EntryRow({ entry }: { entry: IncidentEntry }): ReactElement {
  const time = formatDayAndTime(entry.createdAt, useTimeZone(), useToday());
  return (
    <Row gap="md" align="flex-start" style={styles.entry}>
      <IconTile {...ENTRY_ICONS[entry.kind]} />
      <Column gap="xs" fill>
        <Column gap="none">
          <AppText variant="bodyStrong">{INCIDENT_ENTRY_LABELS[entry.kind]}</AppText>
          <AppText variant="caption" tone="muted">
            {entry.authorName} · {time}
          </AppText>
        </Column>
        <AppText tone="secondary" selectable>
          {entry.comment}
        </AppText>
      </Column>
    </Row>
  );
}

/** The append-only log of review comments and follow-ups, for coordinators. */
export function ReviewHistory({ incident }: { incident: Incident }): ReactElement {
  const [createFollowUp] = useCreateIncidentFollowUpMutation();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entries = incident.entries ?? [];

  async function addFollowUp(comment: string, clientTempId: string): Promise<void> {
    const incidentFollowUpInput = { comment, clientTempId };
    await createFollowUp({ id: incident.id, incidentFollowUpInput }).unwrap();
    showToast('Follow-up added');
  }

  return (
    <Section
      title="Review"
      accessory={
        <Button
          variant="text"
          icon="add"
          label="Add follow-up"
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      {entries.length > 0 ? (
        <RowGroup>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      ) : (
        <Panel>
          <AppText tone="secondary">
            No comments yet. Only coordinators see what is added here.
          </AppText>
        </Panel>
      )}
      {isSheetOpen && (
        <ConfirmSheet
          title="Add a follow-up"
          message="It becomes part of the record, and can't be edited or removed."
          confirmLabel="Save follow-up"
          comment={{
            label: 'Follow-up',
            placeholder: 'Who you spoke to, what you learned, what happens next',
            blankMessage: 'Add a comment.',
            draftKey: `incident-follow-up:${incident.id}`,
          }}
          onConfirm={addFollowUp}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
