import type { ClockKind } from '@domain/enums';
import { validateManualClockEvent } from '@domain/manual-clock-event';
import { validateLocalTime } from '@domain/shift';
import { toInstant, toLocalDateTime } from '@domain/time-zone';
import type { ReactElement } from 'react';
import { useRecordManualClockEventMutation, type Shift } from '@/api/generated';
import { DateAndTimeFields, FormSheet, TextField } from '@/components/forms';
import { AppText } from '@/components/ui';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { getNow, useNow } from '@/lib/hooks/use-now';
import { useToast } from '@/lib/hooks/use-toast';

const REASON_SUGGESTIONS = ['Phone was flat', 'Worker forgot'];

interface ManualClockSheetProps {
  shift: Shift;
  kind: ClockKind;
  onClose(): void;
}

export function ManualClockSheet({ shift, kind, onClose }: ManualClockSheetProps): ReactElement {
  const timeZone = useTimeZone();
  const showToast = useToast();
  const [recordManualClockEvent] = useRecordManualClockEventMutation();
  const now = useNow();
  const rosteredAt = kind === 'in' ? shift.start : shift.end;
  const form = useAppForm({
    draftKey: `manual-clock:${shift.id}:${kind}`,
    defaultValues: {
      ...toLocalDateTime(rosteredAt < now ? rosteredAt : now, timeZone),
      reason: '',
    },
    pinnedFields: ['date', 'time'],
    validate({ reason, ...local }) {
      const event = { kind, reason, deviceAt: toInstant(local, timeZone) };
      const errors = validateManualClockEvent(event, shift, getNow());
      return { time: validateLocalTime(local, timeZone) ?? errors.deviceAt, reason: errors.reason };
    },
    async onSubmit({ reason, ...local }, clientTempId) {
      const manualClockInput = { kind, reason, deviceAt: toInstant(local, timeZone), clientTempId };
      await recordManualClockEvent({ id: shift.id, manualClockInput }).unwrap();
      showToast(`Clock-${kind} recorded`);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      submitLabel={`Save clock-${kind}`}
      title={`Record a clock-${kind}`}
      subtitle={`For ${shift.workerName}`}
      onClose={onClose}
    >
      <DateAndTimeFields control={form.control} />
      <TextField
        control={form.control}
        name="reason"
        label="Why is it missing?"
        suggestions={REASON_SUGGESTIONS}
        multiline
      />
      <AppText variant="caption" tone="muted">
        {"It's recorded under your name and can't be changed afterwards."}
      </AppText>
    </FormSheet>
  );
}
