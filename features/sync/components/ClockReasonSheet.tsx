import { MAX_LONG_TEXT_LENGTH } from '@domain/limits';
import { validateTextLength } from '@domain/text';
import { formatTime } from '@domain/time-format';
import type { ReactElement } from 'react';
import { FailedItemBanner, FormFailureBanner, TextField } from '@/components/forms';
import { Button, Sheet } from '@/components/ui';
import { useSyncQueue, useTimeZone } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import type { QueueItemOfType } from '@/lib/sync/queue-types';

interface ClockReasonSheetProps {
  item: QueueItemOfType<'clock'>;
  onClose(): void;
}

/** Edits the reason of a refused clock event. Its time and position stay as they were recorded. */
export function ClockReasonSheet({ item, onClose }: ClockReasonSheetProps): ReactElement {
  const syncQueue = useSyncQueue();
  const timeZone = useTimeZone();
  const { shiftId, subject, body } = item;
  const form = useAppForm({
    draftKey: `clock-reason:${item.id}`,
    defaultValues: { outsideReason: body.outsideReason ?? '' },
    validate: ({ outsideReason }) => ({
      outsideReason: validateTextLength(outsideReason, MAX_LONG_TEXT_LENGTH),
    }),
    async onSubmit({ outsideReason }) {
      await syncQueue.enqueueWrite({
        write: {
          type: 'clock',
          shiftId,
          body: { ...body, outsideReason: outsideReason.trim() || null },
        },
        subject,
        replacedItemId: item.id,
      });
      onClose();
    },
  });
  return (
    <Sheet
      title={`Clock-${body.kind} at ${formatTime(body.deviceAt, timeZone)}`}
      subtitle={subject}
      onClose={onClose}
    >
      <FailedItemBanner item={item} />
      <TextField
        control={form.control}
        name="outsideReason"
        label="Reason"
        placeholder={`Why you clocked ${body.kind} from there`}
        hint="The time and place stay as they were recorded."
        multiline
      />
      <FormFailureBanner form={form} />
      <Button label="Send again" isBusy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
