import { LEAVE_TYPES } from '@domain/enums';
import { countLeaveDays, LEAVE_TYPE_LABELS } from '@domain/leave';
import { formatCount } from '@domain/text';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, DateField, SwitchField, TextField } from '@/components/forms';
import { Row } from '@/components/ui';
import type { AppForm } from '@/lib/hooks/use-app-form';
import type { LeaveFormValues } from '../leave-values';

const TYPE_OPTIONS = LEAVE_TYPES.map((value) => ({
  value,
  label: LEAVE_TYPE_LABELS[value].replace(' leave', ''),
}));

export function LeaveFields({ form }: { form: AppForm<LeaveFormValues> }): ReactElement {
  const { control } = form;
  const [startDate, endDate, partialDay] = useWatch({
    control,
    name: ['startDate', 'endDate', 'partialDay'],
  });
  const dayCount = startDate && endDate ? countLeaveDays({ startDate, endDate }) : 0;

  function suggestEndDate(selectedStartDate: string): void {
    form.setValue('endDate', endDate || selectedStartDate, { shouldValidate: true });
  }

  return (
    <>
      <ChoiceField control={control} name="type" label="Type of leave" options={TYPE_OPTIONS} />
      <SwitchField
        control={control}
        name="partialDay"
        label="Part of a day"
        hint="A few hours on one date"
      />
      <Row gap="md" align="flex-start">
        <DateField
          control={control}
          name="startDate"
          label={partialDay ? 'Date' : 'Start date'}
          placeholder="Choose"
          onSelect={suggestEndDate}
          fill
        />
        {partialDay ? (
          <TextField
            control={control}
            name="hours"
            label="Hours"
            placeholder="0"
            suffix="h"
            keyboardType="decimal-pad"
            fill
          />
        ) : (
          <DateField
            control={control}
            name="endDate"
            label="End date"
            placeholder="Choose"
            initialValue={startDate}
            hint={dayCount > 0 ? `${formatCount(dayCount, 'day')} in all` : undefined}
            fill
          />
        )}
      </Row>
      <TextField
        control={control}
        name="reason"
        label="Reason (optional)"
        placeholder="What the leave is for"
        multiline
      />
    </>
  );
}
