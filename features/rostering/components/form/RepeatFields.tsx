import { getWeekday } from '@domain/local-date';
import { MAX_INTERVAL_WEEKS, SERIES_HORIZON_WEEKS } from '@domain/shift-series';
import { formatCount } from '@domain/text';
import { formatWeekday } from '@domain/time-format';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChoiceField, DateField, FieldFrame } from '@/components/forms';
import { Button, Chip, Column, Panel, Row, SwitchRow } from '@/components/ui';
import type { AppForm } from '@/lib/hooks/use-app-form';
import type { ShiftFormValues } from '../../shift-form-values';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const INTERVAL_OPTIONS = Array.from({ length: MAX_INTERVAL_WEEKS }, (_item, index) => ({
  value: index + 1,
  label: formatCount(index + 1, 'week'),
}));

interface FormProps {
  form: AppForm<ShiftFormValues>;
}

function WeekdaysField({ form }: FormProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'weekdays' });

  function toggleWeekday(toggled: number): void {
    onChange(WEEKDAYS.filter((weekday) => value.includes(weekday) !== (weekday === toggled)));
  }

  return (
    <FieldFrame label="Days" focusRef={ref} error={fieldState.error?.message}>
      <Row wrap gap="xs" role="group" aria-label="Days">
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.weekday}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function RepeatSwitch({ form }: FormProps): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: 'isRepeating' });

  function setIsRepeating(isRepeating: boolean): void {
    if (isRepeating) form.setValue('weekdays', [getWeekday(form.getValues('startDate'))]);
    onChange(isRepeating);
  }

  return (
    <Panel isFlush>
      <SwitchRow label="Repeat" value={value} onChange={setIsRepeating} />
    </Panel>
  );
}

export function RepeatFields({ form }: FormProps): ReactElement | null {
  const { control } = form;
  const [isRepeating, startDate, endDate] = useWatch({
    control,
    name: ['isRepeating', 'startDate', 'endDate'],
  });
  if (!isRepeating) return null;
  return (
    <>
      <WeekdaysField form={form} />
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
  weekday: { flexGrow: 1, minWidth: 36, maxWidth: 88, paddingHorizontal: 0 },
  removeButton: { alignSelf: 'flex-start' },
});
