import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '@/components/forms';
import { AppText, Column, Row } from '@/components/ui';
import { radius, useColors } from '@/theme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  control: Control<{ code: string }>;
  onComplete(): void;
}

/** Six boxes drawn under one input, so that pasting and one-time-code autofill work. */
export function CodeField({ control, onComplete }: CodeFieldProps): ReactElement {
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code' });

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(digits);
    if (digits.length === CODE_LENGTH && digits !== value) onComplete();
  }

  function getUnderlineColor(index: number): string {
    if (error) return colors.tones.danger.text;
    return index === value.length ? colors.tones.accent.text : colors.controlBorder;
  }

  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.raisedSurface, borderColor: getUnderlineColor(index) },
              ]}
            >
              <AppText variant="title" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label="Sign-in code"
          value={value}
          onChangeText={handleChangeText}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          autoFocus
          caretHidden
          style={styles.input}
        />
      </View>
      {error?.message && <FieldError message={error.message} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderRadius: 4,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
  },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, color: 'transparent' },
});
