import { formatLocalTime } from '@domain/time-format';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { formatDay } from '@/lib/format/dates';
import { useToday } from '@/lib/hooks/use-now';
import { DateTimePrompt } from './DateTimePrompt';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

/** The value is wall-clock text in the organization's zone, or '' when nothing is chosen. */
interface WallClockFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  placeholder?: string;
  /** Where the picker opens while the field is empty. */
  initialValue?: string;
  /** For a date that is years away, such as a date of birth. */
  isYearFirst?: boolean;
  formatValue?(value: string): string;
  onSelect?(value: string): void;
}

function WallClockField<Values extends FieldValues>({
  control,
  name,
  mode,
  placeholder,
  initialValue,
  isYearFirst,
  formatValue,
  onSelect,
  ...frameProps
}: WallClockFieldProps<Values> & {
  mode: 'date' | 'time';
  initialValue: string;
  formatValue(value: string): string;
}): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: string): void {
    onChange(selectedValue);
    onSelect?.(selectedValue);
  }

  return (
    <FieldFrame {...frameProps} focusRef={ref} error={fieldState.error?.message}>
      <PickerBox
        label={frameProps.label}
        valueText={value ? formatValue(value) : null}
        placeholder={placeholder ?? `Choose a ${mode}`}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePrompt
          title={frameProps.label}
          mode={mode}
          initialValue={value || initialValue}
          isYearFirst={isYearFirst}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

/** Holds `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues>(
  fieldProps: WallClockFieldProps<Values>,
): ReactElement {
  const today = useToday();
  return (
    <WallClockField
      {...fieldProps}
      mode="date"
      initialValue={fieldProps.initialValue || today}
      formatValue={fieldProps.formatValue ?? ((date) => formatDay(date, today))}
    />
  );
}

/** Holds `HH:mm`. */
export function TimeField<Values extends FieldValues>(
  fieldProps: WallClockFieldProps<Values>,
): ReactElement {
  return (
    <WallClockField
      {...fieldProps}
      mode="time"
      initialValue={fieldProps.initialValue || '09:00'}
      formatValue={fieldProps.formatValue ?? formatLocalTime}
    />
  );
}
