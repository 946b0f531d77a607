import { useState, type ReactElement } from 'react';
import { Button, Sheet } from '@/components/ui';
import { useDeviceServices } from '@/lib/hooks/use-app';

interface DateTimePromptProps {
  title: string;
  mode: 'date' | 'time';
  /** A wall-clock `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  initialValue: string;
  isYearFirst?: boolean;
  onSelect(value: string): void;
  onClose(): void;
}

/** The phone's date or time picker, open for as long as it is rendered. */
export function DateTimePrompt({
  title,
  initialValue,
  onSelect,
  onClose,
  ...pickerProps
}: DateTimePromptProps): ReactElement {
  const { presentation, Picker } = useDeviceServices().dateTimePicker;
  const [value, setValue] = useState(initialValue);

  function selectValue(selectedValue: string): void {
    onClose();
    onSelect(selectedValue);
  }

  if (presentation === 'dialog')
    return <Picker {...pickerProps} value={value} onChange={selectValue} onDismiss={onClose} />;
  return (
    <Sheet title={title} hasDraggableContent onClose={onClose}>
      <Picker {...pickerProps} value={value} onChange={setValue} onDismiss={onClose} />
      <Button label="Done" onPress={() => selectValue(value)} />
    </Sheet>
  );
}
