import { getWeekday } from '@domain/local-date';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TimeField } from '@/components/forms';
import { Row, RowGroup, SwitchRow } from '@/components/ui';
import type { AppForm } from '@/lib/hooks/use-app-form';
import type { ShiftFormValues } from '../../shift-form-values';

interface ScheduleSwitchesProps {
  form: AppForm<ShiftFormValues>;
  /** False for a saved shift, which cannot join or leave a series. */
  canRepeat: boolean;
}

export function ScheduleSwitches({ form, canRepeat }: ScheduleSwitchesProps): ReactElement {
  const { control } = form;
  const { field: hasSleepover } = useController({ control, name: 'hasSleepover' });
  const { field: isRepeating } = useController({ control, name: 'isRepeating' });
  const { field: isOver24Hours } = useController({ control, name: 'isOver24Hours' });

  function setIsRepeating(value: boolean): void {
    if (value) form.setValue('weekdays', [getWeekday(form.getValues('startDate'))]);
    isRepeating.onChange(value);
  }

  return (
    <>
      <RowGroup>
        {canRepeat && (
          <SwitchRow label="Repeat" value={isRepeating.value} onChange={setIsRepeating} />
        )}
        <SwitchRow
          label="Sleepover"
          description={hasSleepover.value ? "Time asleep isn't counted as hours worked" : undefined}
          value={hasSleepover.value}
          onChange={hasSleepover.onChange}
        />
        {!isRepeating.value && (
          <SwitchRow
            label="Longer than 24 hours"
            value={isOver24Hours.value}
            onChange={isOver24Hours.onChange}
          />
        )}
      </RowGroup>
      {hasSleepover.value && (
        <Row gap="md" align="flex-start">
          <TimeField control={control} name="sleepoverStartTime" label="Asleep from" fill />
          <TimeField control={control} name="sleepoverEndTime" label="Asleep until" fill />
        </Row>
      )}
    </>
  );
}
