import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useActiveColorScheme } from '@/theme';
import type { DateTimePickerProps, DateTimePickerService } from '../device-services';

// The picker runs in UTC, so the phone's own time zone never shifts a wall-clock value.
function Picker({ mode, value, onChange, onDismiss }: DateTimePickerProps): ReactElement {
  const colorScheme = useActiveColorScheme();

  function handleChange(event: DateTimePickerEvent, selected?: Date): void {
    if (event.type !== 'set' || !selected) return onDismiss();
    const isoText = selected.toISOString();
    onChange(mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16));
  }

  return (
    <DateTimePicker
      mode={mode}
      value={new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)}
      timeZoneName="UTC"
      onChange={handleChange}
      {...(Platform.OS === 'ios' && {
        display: mode === 'date' ? 'inline' : 'spinner',
        locale: 'en-AU',
        themeVariant: colorScheme,
      })}
    />
  );
}

export const nativeDateTimePicker: DateTimePickerService = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker,
};
