import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip, Row, TextBox, type TextBoxProps } from '@/components/ui';
import { FieldFrame, type FieldProps } from './FieldFrame';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values, string> &
  Omit<TextBoxProps, 'value' | 'onChangeText'> & {
    /** Common answers, each of which fills the field in one tap. */
    suggestions?: string[];
    /** Drawn under the box from the current text, for example a character count. */
    renderFooter?(text: string): ReactNode;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  fill,
  suggestions,
  renderFooter,
  ...boxProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} fill={fill} error={fieldState.error?.message}>
      {suggestions && (
        <Row wrap>
          {suggestions.map((text) => (
            <Chip
              key={text}
              label={text}
              isSelected={value === text}
              onPress={() => onChange(text)}
            />
          ))}
        </Row>
      )}
      <TextBox
        {...boxProps}
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
      />
      {renderFooter?.(value)}
    </FieldFrame>
  );
}
