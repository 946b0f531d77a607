import type { ReactElement } from 'react';
import type { DateTimePickerProps, DateTimePickerService } from '@/lib/device/device-services';
import { radius, textStyles, useActiveColorScheme, useColors } from '@/theme';

function Picker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const style = {
    ...textStyles.input,
    colorScheme: useActiveColorScheme(),
    color: colors.textPrimary,
    background: colors.field,
    border: `1px solid ${colors.controlBorder}`,
    borderRadius: radius.field,
    padding: 16,
  };
  return (
    <input
      type={mode}
      aria-label="Picker value"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}

export const browserDateTimePicker: DateTimePickerService = { presentation: 'inline', Picker };
