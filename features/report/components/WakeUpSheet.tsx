import type { Period } from '@domain/period';
import { formatTimeRange } from '@domain/time-format';
import { toLocalDateTime } from '@domain/time-zone';
import type { ReactElement } from 'react';
import type { WakeUp } from '@/api/generated';
import { TextField, TimeField } from '@/components/forms';
import { Button, Row, Sheet } from '@/components/ui';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useAppForm } from '@/lib/hooks/use-app-form';
import { toWakeUp, validateWakeUpForm } from '../wake-up-values';

interface WakeUpSheetProps {
  shiftId: string;
  sleepover: Period;
  /** Null adds a new one. */
  wakeUp: WakeUp | null;
  otherWakeUps: WakeUp[];
  /** Receives the report's whole list, earliest first. */
  onChange(wakeUps: WakeUp[]): void;
  onClose(): void;
}

export function WakeUpSheet({
  shiftId,
  sleepover,
  wakeUp,
  otherWakeUps,
  onChange,
  onClose,
}: WakeUpSheetProps): ReactElement {
  const timeZone = useTimeZone();

  function saveWakeUps(wakeUps: WakeUp[]): void {
    onChange([...wakeUps].sort((a, b) => a.start.localeCompare(b.start)));
    onClose();
  }

  const form = useAppForm({
    draftKey: `wake-up:${shiftId}:${wakeUp?.start ?? 'new'}`,
    defaultValues: {
      startTime: wakeUp ? toLocalDateTime(wakeUp.start, timeZone).time : '',
      endTime: wakeUp ? toLocalDateTime(wakeUp.end, timeZone).time : '',
      reason: wakeUp?.reason ?? '',
    },
    validate: (values) => validateWakeUpForm(values, otherWakeUps, sleepover, timeZone),
    onSubmit: async (values) =>
      saveWakeUps([...otherWakeUps, toWakeUp(values, sleepover, timeZone)]),
  });

  function removeWakeUp(): void {
    form.discardDraft();
    saveWakeUps(otherWakeUps);
  }

  const timeFieldProps = {
    control: form.control,
    placeholder: 'Time',
    initialValue: toLocalDateTime(sleepover.start, timeZone).time,
    fill: true,
  };
  return (
    <Sheet
      title={wakeUp ? 'Edit wake-up' : 'Add a wake-up'}
      subtitle={`Sleepover ${formatTimeRange(sleepover.start, sleepover.end, timeZone)}`}
      onClose={onClose}
    >
      <Row gap="md" align="flex-start">
        <TimeField {...timeFieldProps} name="startTime" label="Woken at" />
        <TimeField {...timeFieldProps} name="endTime" label="Back to bed" />
      </Row>
      <TextField
        control={form.control}
        name="reason"
        label="Why were you woken?"
        placeholder="What was needed, and what you did"
        multiline
      />
      <Button label="Save wake-up" onPress={form.submit} />
      {wakeUp && <Button variant="dangerText" label="Remove wake-up" onPress={removeWakeUp} />}
    </Sheet>
  );
}
