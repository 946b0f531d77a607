import type { ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import {
  Chip,
  Column,
  Panel,
  RadioRow,
  Row,
  RowGroup,
  Segments,
  SwitchRow,
  type Option,
} from '@/components/ui';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> extends Omit<
  FieldProps<Values, never>,
  'name'
> {
  name: Name;
  options: readonly Option<FieldPathValue<Values, Name>>[];
  /** `segments` suits up to five short labels; `chips` wraps any number; `rows` suits long labels. */
  variant?: 'segments' | 'chips' | 'rows';
}

/** One of a few options. */
export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  options,
  variant = 'segments',
  ...frameProps
}: ChoiceFieldProps<Values, Name>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} focusRef={ref} error={fieldState.error?.message}>
      {variant === 'segments' && (
        <Segments
          kind="radio"
          label={frameProps.label}
          options={options}
          value={value}
          onChange={onChange}
        />
      )}
      {variant === 'chips' && (
        <Row wrap role="radiogroup" aria-label={frameProps.label}>
          {options.map((option) => (
            <Chip
              key={option.label}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
      )}
      {variant === 'rows' && (
        <Column role="radiogroup" aria-label={frameProps.label}>
          <RowGroup>
            {options.map((option) => (
              <RadioRow
                key={option.label}
                label={option.label}
                isSelected={option.value === value}
                onSelect={() => onChange(option.value)}
              />
            ))}
          </RowGroup>
        </Column>
      )}
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, boolean>): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return (
    <Panel isFlush>
      <SwitchRow label={label} description={hint} value={value} onChange={onChange} />
    </Panel>
  );
}
