import { MAX_NOTE_LENGTH } from '@domain/limits';
import { validateNote } from '@domain/note';
import { countCodePoints } from '@domain/text';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FailedItemBanner, FormScreen, PhotosField, TextField } from '@/components/forms';
import { goBack, PlaceholderScreen } from '@/components/layout';
import { AppText } from '@/components/ui';
import { formatShiftSubject } from '@/lib/format/shifts';
import { useSyncQueue, useTimeZone } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { useFailedItem, type FailedItem } from '@/lib/hooks/use-failed-item';
import { getNow } from '@/lib/hooks/use-now';
import { useShift } from '@/lib/hooks/use-shift';
import { useToast } from '@/lib/hooks/use-toast';

const TITLE = 'Shift note';

function CharacterCount({ text }: { text: string }): ReactElement {
  const count = countCodePoints(text.trim());
  return (
    <AppText
      variant="caption"
      tone={count > MAX_NOTE_LENGTH ? 'danger' : 'muted'}
      isTabular
      style={styles.count}
    >
      {count.toLocaleString('en-AU')} / {MAX_NOTE_LENGTH.toLocaleString('en-AU')}
    </AppText>
  );
}

interface NoteFormProps {
  shiftId: string;
  subject: string;
  failedItem?: FailedItem<'note'>;
}

function NoteForm({ shiftId, subject, failedItem }: NoteFormProps): ReactElement {
  const syncQueue = useSyncQueue();
  const showToast = useToast();
  const originalNote = failedItem?.item.body;
  const form = useAppForm({
    draftKey: failedItem?.draftKey ?? `note:${shiftId}`,
    defaultValues: {
      body: originalNote?.body ?? '',
      photoFileNames: failedItem?.photoFileNames ?? [],
    },
    validate: (values) => validateNote(values),
    async onSubmit({ body, photoFileNames }) {
      await syncQueue.enqueueWrite({
        write: {
          type: 'note',
          shiftId,
          body: { shiftId, body: body.trim(), deviceAt: originalNote?.deviceAt ?? getNow() },
        },
        subject,
        photoFileNames,
        replacedItemId: failedItem?.item.id,
      });
      showToast('Note saved');
      goBack();
    },
  });

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save note">
      {failedItem && <FailedItemBanner item={failedItem.item} />}
      <AppText variant="overline" tone="muted">
        {subject}
      </AppText>
      <TextField
        control={form.control}
        name="body"
        label="What happened?"
        placeholder="What you saw, what was said and what you did"
        multiline
        autoFocus
        style={styles.body}
        renderFooter={(text) => <CharacterCount text={text} />}
      />
      <PhotosField control={form.control} />
    </FormScreen>
  );
}

function NewNote({ shiftId }: { shiftId: string }): ReactElement {
  const timeZone = useTimeZone();
  const query = useShift(shiftId);
  return query.data ? (
    <NoteForm shiftId={shiftId} subject={formatShiftSubject(query.data, timeZone)} />
  ) : (
    <PlaceholderScreen title={TITLE} query={query} skeletonHeights={[200]} />
  );
}

export function NoteScreen(): ReactElement {
  const { id, itemId } = useLocalSearchParams<{ id: string; itemId?: string }>();
  const failedItem = useFailedItem('note', itemId);
  // A failed note opens without its shift, which the worker may no longer be permitted to read.
  return failedItem ? (
    <NoteForm shiftId={id} subject={failedItem.item.subject} failedItem={failedItem} />
  ) : (
    <NewNote shiftId={id} />
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 180 },
  count: { alignSelf: 'flex-end' },
});
