import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame, PickerBox, type FieldProps } from '@/components/forms';
import { Banner, RadioRow, RowGroup, Sheet } from '@/components/ui';
import { useTimeZone } from '@/lib/hooks/use-app';
import { getTimeZoneOption, listTimeZoneOptions } from '../time-zones';

export function TimeZoneField<Values extends FieldValues>({
  control,
  name,
  ...frameProps
}: FieldProps<Values, string>): ReactElement {
  const savedTimeZone = useTimeZone();
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const isChanged = value !== savedTimeZone;

  function selectTimeZone(timeZone: string): void {
    setIsOpen(false);
    onChange(timeZone);
  }

  return (
    <FieldFrame
      {...frameProps}
      hint={isChanged ? undefined : frameProps.hint}
      focusRef={ref}
      error={fieldState.error?.message}
    >
      <PickerBox
        label={frameProps.label}
        valueText={getTimeZoneOption(value).label}
        placeholder="Choose a time zone"
        icon="globe-outline"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isChanged && (
        <Banner
          tone="warning"
          icon="time-outline"
          title="Check your roster afterwards"
          message="Shifts already on the roster keep their moment in time, so they may show a different hour."
        />
      )}
      {isOpen && (
        <Sheet title={frameProps.label} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {listTimeZoneOptions(savedTimeZone).map(({ timeZone, ...text }) => (
              <RadioRow
                key={timeZone}
                {...text}
                isSelected={timeZone === value}
                onSelect={() => selectTimeZone(timeZone)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </FieldFrame>
  );
}
