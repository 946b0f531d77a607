import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText, FieldSurface, Icon, Touchable, type IconName } from '@/components/ui';
import { spacing } from '@/theme';

interface PickerBoxProps {
  label: string;
  /** The chosen value in words; null shows the placeholder. */
  valueText: string | null;
  placeholder: string;
  icon: IconName;
  isInvalid?: boolean;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function PickerBox({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
}: PickerBoxProps): ReactElement {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable label={`${label}, ${valueText ?? placeholder}`} onPress={openPicker}>
      <FieldSurface isInvalid={isInvalid}>
        <AppText variant="input" tone={valueText ? 'primary' : 'muted'} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} size={18} tone="muted" />
      </FieldSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
});
