import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useActiveColorScheme } from '@/theme';
import type { DateTimePickerProps, DateTimePickerService } from '../device-services';

// The picker runs in UTC, so the phone's own time zone never shifts a wall-clock value.
function Picker({
  mode,
  value,
  isYearFirst,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const colorScheme = useActiveColorScheme();

  // On Android a new `onChange` resets the open dialog to `value`, so its identity is kept.
  const callbacksRef = useRef({ onChange, onDismiss });
  useEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });
  const handleChange = useCallback(
    (event: DateTimePickerEvent, selected?: Date) => {
      if (event.type !== 'set' || !selected) return callbacksRef.current.onDismiss();
      const isoText = selected.toISOString();
      callbacksRef.current.onChange(mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16));
    },
    [mode],
  );

  return (
    <DateTimePicker
      mode={mode}
      value={new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)}
      timeZoneName="UTC"
      onChange={handleChange}
      {...(Platform.OS === 'android' && { startOnYearSelection: isYearFirst })}
      {...(Platform.OS === 'ios' && {
        display: mode === 'date' && !isYearFirst ? 'inline' : 'spinner',
        locale: 'en-AU',
        themeVariant: colorScheme,
        style: styles.inlinePicker,
      })}
    />
  );
}

export const nativeDateTimePicker: DateTimePickerService = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker,
};

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
