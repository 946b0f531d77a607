import type { ReactElement } from 'react';
import { TextBox } from '@/components/ui';
import type { DateTimePickerProps, DateTimePickerService } from '@/lib/device/device-services';

function Picker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <TextBox
      label="Picker value"
      placeholder={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'}
      value={value}
      onChangeText={onChange}
    />
  );
}

export const fakeDateTimePicker: DateTimePickerService = { presentation: 'inline', Picker };
