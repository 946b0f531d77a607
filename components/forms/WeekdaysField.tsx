import { formatWeekday } from '@domain/time-format';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Chip, Row } from '@/components/ui';
import { FieldFrame, type FieldProps } from './FieldFrame';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
// In text-scaled points: seven 48-point targets, their gaps and the page gutters.
const MIN_SINGLE_LINE_WIDTH = 386;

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
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width / fontScale >= MIN_SINGLE_LINE_WIDTH;

  function toggleWeekday(toggled: number): void {
    onChange(WEEKDAYS.filter((weekday) => value.includes(weekday) !== (weekday === toggled)));
  }

  return (
    <FieldFrame {...frameProps} focusRef={ref} error={fieldState.error?.message}>
      <Row
        wrap
        role="group"
        aria-label={frameProps.label}
        style={isSingleLine && styles.singleLine}
      >
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.weekday, isSingleLine ? styles.seventhWidth : styles.quarterWidth]}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  singleLine: { gap: 3 },
  weekday: { paddingHorizontal: 0 },
  seventhWidth: { flex: 1 },
  quarterWidth: { minWidth: '22.5%' },
});
