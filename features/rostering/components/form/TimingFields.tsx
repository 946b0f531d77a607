import { calculateDurationMinutes } from '@domain/period';
import { crossesDaylightSavingChange, toLocalDate } from '@domain/time-zone';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { TimeField } from '@/components/forms';
import { AppText, Column, Icon, Row } from '@/components/ui';
import { formatDay, formatMinutes } from '@/lib/format/dates';
import { useTimeZone } from '@/lib/hooks/use-app';
import { useToday } from '@/lib/hooks/use-now';
import {
  resolveFormTimes,
  type ScheduleValues,
  type ShiftFormValues,
} from '../../shift-form-values';
import { useScheduleValues } from '../../use-save-notices';

function ShiftDuration({ values }: { values: ScheduleValues }): ReactElement | null {
  const timeZone = useTimeZone();
  const today = useToday();
  const { times } = resolveFormTimes({ ...values, hasSleepover: false }, timeZone);
  if (!times) return null;

  const endDate = toLocalDate(times.end, timeZone);
  const isOvernight = endDate !== values.startDate;
  const parts = [
    formatMinutes(calculateDurationMinutes(times)),
    isOvernight && (values.isRepeating ? 'Ends the next day' : `Ends ${formatDay(endDate, today)}`),
    crossesDaylightSavingChange(times.start, times.end, timeZone) &&
      'Daylight saving changes during this shift',
  ];
  return (
    <Row gap="xs" aria-live="polite">
      <Icon name={isOvernight ? 'moon' : 'hourglass-outline'} size={16} tone="accent" />
      <AppText variant="captionStrong" tone="accent">
        {parts.filter(Boolean).join(' · ')}
      </AppText>
    </Row>
  );
}

export function TimingFields({ control }: { control: Control<ShiftFormValues> }): ReactElement {
  const values = useScheduleValues(control);
  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start">
        <TimeField control={control} name="startTime" label="Start" fill />
        <TimeField control={control} name="endTime" label="End" fill />
      </Row>
      <ShiftDuration values={values} />
    </Column>
  );
}
