import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShiftHistoryEntry } from '@/api/generated';
import { LoadMoreButton, SectionPlaceholder } from '@/components/layout';
import { AppText, Column, Panel, Row, Section } from '@/components/ui';
import { formatDayAndTime } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import { usePagedQuery } from '@/lib/hooks/use-paged-query';
import { radius, useColors } from '@/theme';

const PAGE_SIZE = 10;

function HistoryRow({ entry }: { entry: ShiftHistoryEntry }): ReactElement {
  const backgroundColor = useColors().tones.accent.text;
  const time = formatDayAndTime(entry.at, useTimeZone(), useToday());
  const lines = entry.reason ? [...entry.details, `“${entry.reason}”`] : entry.details;
  return (
    <Row gap="md" align="flex-start" accessible>
      <View style={[styles.dot, { backgroundColor }]} />
      <Column gap="none" fill>
        <AppText variant="bodyStrong">{entry.title}</AppText>
        {lines.length > 0 && (
          <AppText variant="caption" tone="secondary">
            {lines.join('\n')}
          </AppText>
        )}
        <AppText variant="caption" tone="muted">
          {entry.actorName ?? 'Automatic'} · {time}
        </AppText>
      </Column>
    </Row>
  );
}

export function HistorySection({ shiftId }: { shiftId: string }): ReactElement | null {
  const query = usePagedQuery('listShiftHistory', { id: shiftId, limit: PAGE_SIZE });
  if (query.items?.length === 0) return null;
  return (
    <Section title="History">
      {query.items ? (
        <Panel>
          {query.items.map((entry) => (
            <HistoryRow key={entry.id} entry={entry} />
          ))}
        </Panel>
      ) : (
        <SectionPlaceholder query={query} skeletonHeights={[96]} />
      )}
      <LoadMoreButton query={query} label="Show more history" />
    </Section>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, marginTop: 7, borderRadius: radius.pill },
});
