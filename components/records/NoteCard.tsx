import { RECORD_FLAG_LABELS } from '@domain/record-flags';
import type { ReactElement } from 'react';
import type { Note } from '@/api/generated';
import { AppText, Badge, Panel, Row } from '@/components/ui';
import { formatDayAndTime } from '@/lib/format/dates';
import { useCurrentUser, useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import type { NoteView } from '@/lib/sync/overlay';
import { PhotoStrip } from './PhotoStrip';
import { SyncBadge } from './SyncBadge';

export function NoteCard({ note }: { note: Note & Partial<NoteView> }): ReactElement {
  const author = note.authorId === useCurrentUser().id ? 'Your note' : note.authorName;
  const time = formatDayAndTime(note.createdAt, useTimeZone(), useToday());
  return (
    <Panel>
      <Row wrap justify="space-between">
        <AppText variant="caption" tone="muted">
          {author} · {time}
        </AppText>
        <SyncBadge status={note.syncStatus} />
        {note.flags.map((flag) => (
          <Badge key={flag} tone="warning" label={RECORD_FLAG_LABELS[flag]} />
        ))}
      </Row>
      <AppText selectable>{note.body}</AppText>
      <PhotoStrip photoUrls={note.photoUrls} photoFileNames={note.photoFileNames} />
    </Panel>
  );
}
