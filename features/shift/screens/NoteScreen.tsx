import { MAX_NOTE_LENGTH } from '@domain/limits';
import { validateNote } from '@domain/note';
import { countCodePoints } from '@domain/text';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FormScreen, TextField } from '@/components/forms';
import { goBack, PlaceholderScreen } from '@/components/layout';
import { AppText } from '@/components/ui';
import { formatShiftSubject } from '@/lib/format/shifts';
import { useSyncQueue, useTimeZone } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { getNow } from '@/lib/hooks/use-now';
import { useShift } from '@/lib/hooks/use-shift';
import { useToast } from '@/lib/hooks/use-toast';
import type { ShiftView } from '@/lib/sync/overlay';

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

function NoteForm({ shift }: { shift: ShiftView }): ReactElement {
  const syncQueue = useSyncQueue();
  const showToast = useToast();
  const subject = formatShiftSubject(shift, useTimeZone());
  const form = useAppForm({
    draftKey: `note:${shift.id}`,
    defaultValues: { body: '' },
    validate: validateNote,
    async onSubmit({ body }) {
      await syncQueue.enqueueWrite({
        write: {
          type: 'note',
          shiftId: shift.id,
          body: { shiftId: shift.id, body: body.trim(), deviceAt: getNow() },
        },
        subject,
      });
      showToast('Note saved');
      goBack();
    },
  });

  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save note">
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
    </FormScreen>
  );
}

export function NoteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShift(id);
  return query.data ? (
    <NoteForm shift={query.data} />
  ) : (
    <PlaceholderScreen title={TITLE} query={query} skeletonHeights={[200]} />
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 180 },
  count: { alignSelf: 'flex-end' },
});
