import type { LocalDateTime } from '@domain/time-zone';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { Row } from '@/components/ui';
import { DateField, TimeField } from './DateTimeFields';

interface DateAndTimeFieldsProps<Values extends LocalDateTime> {
  control: Control<Values>;
  dateLabel?: string;
}

/** The `date` and `time` fields of a form, side by side. */
export function DateAndTimeFields<Values extends LocalDateTime>({
  control,
  dateLabel = 'Date',
}: DateAndTimeFieldsProps<Values>): ReactElement {
  type Name = FieldPathByValue<Values, string>;
  return (
    <Row gap="md" align="flex-start">
      <DateField control={control} name={'date' as Name} label={dateLabel} fill />
      <TimeField control={control} name={'time' as Name} label="Time" fill />
    </Row>
  );
}
