import { formatWeekday } from '@domain/time-format';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip, Row } from '@/components/ui';
import { FieldFrame, type FieldProps } from './FieldFrame';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Holds weekdays in ascending order. Monday is 1. */
export function WeekdaysField<Values extends FieldValues>({
  control,
  name,
  ...frameProps
}: FieldProps<Values, number[]>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function toggleWeekday(toggled: number): void {
    onChange(WEEKDAYS.filter((weekday) => value.includes(weekday) !== (weekday === toggled)));
  }

  return (
    <FieldFrame {...frameProps} focusRef={ref} error={fieldState.error?.message}>
      <Row wrap role="group" aria-label={frameProps.label} style={styles.weekdays}>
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

const styles = StyleSheet.create({
  // Seven 48-point targets fit one line of a 390-point screen.
  weekdays: { gap: 3 },
  weekday: { paddingHorizontal: 4 },
});
