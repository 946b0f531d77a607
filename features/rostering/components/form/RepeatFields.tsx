import { MAX_INTERVAL_WEEKS, SERIES_HORIZON_WEEKS } from '@domain/shift-series';
import { formatCount } from '@domain/text';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChoiceField, DateField, WeekdaysField } from '@/components/forms';
import { Button, Column } from '@/components/ui';
import type { AppForm } from '@/lib/hooks/use-app-form';
import type { ShiftFormValues } from '../../shift-form-values';

const INTERVAL_OPTIONS = Array.from({ length: MAX_INTERVAL_WEEKS }, (_item, index) => ({
  value: index + 1,
  label: formatCount(index + 1, 'week'),
}));

export function RepeatFields({ form }: { form: AppForm<ShiftFormValues> }): ReactElement | null {
  const { control } = form;
  const [isRepeating, startDate, endDate] = useWatch({
    control,
    name: ['isRepeating', 'startDate', 'endDate'],
  });
  if (!isRepeating) return null;
  return (
    <>
      <WeekdaysField control={control} name="weekdays" label="Days" />
      <ChoiceField
        control={control}
        name="intervalWeeks"
        label="Every"
        options={INTERVAL_OPTIONS}
      />
      <Column gap="none">
        <DateField
          control={control}
          name="endDate"
          label="Until"
          placeholder="No end date"
          initialValue={startDate}
          hint={`Shifts appear on the roster ${SERIES_HORIZON_WEEKS} weeks ahead.`}
        />
        {endDate !== '' && (
          <Button
            variant="text"
            label="Remove end date"
            onPress={() => form.setValue('endDate', '', { shouldValidate: true })}
            style={styles.removeButton}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-start' },
});
