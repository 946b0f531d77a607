import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radius, spacing, textStyles, useActiveColorScheme, useColors } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { IsInSheetContext } from './Sheet';

interface FieldSurfaceProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

/** The underlined box of a text field or a picker. */
export function FieldSurface({ isFocused, isInvalid, children }: FieldSurfaceProps): ReactElement {
  const colors = useColors();
  const idleColor = isFocused ? colors.tones.accent.text : colors.controlBorder;
  const surface = {
    backgroundColor: colors.field,
    borderColor: colors.border,
    borderBottomColor: isInvalid ? colors.tones.danger.text : idleColor,
  };
  return <View style={[styles.surface, surface]}>{children}</View>;
}

interface BareInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
}

function BareInput({ label, style, ...inputProps }: BareInputProps): ReactElement {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const Input = (
    useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as typeof TextInput;
  return (
    <Input
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      style={[
        textStyles.input,
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.textPrimary },
        style,
      ]}
      {...inputProps}
    />
  );
}

export interface TextBoxProps extends BareInputProps {
  isInvalid?: boolean;
  /** A unit after the value, for example "km". */
  suffix?: string;
}

export function TextBox({ isInvalid, suffix, onBlur, ...inputProps }: TextBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldSurface isFocused={isFocused} isInvalid={isInvalid}>
      <BareInput
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {suffix && <AppText tone="muted">{suffix}</AppText>}
    </FieldSurface>
  );
}

interface SearchBoxProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChangeText, autoFocus }: SearchBoxProps): ReactElement {
  return (
    <Panel shape="pill" isFlush style={styles.search}>
      <Icon name="search" size={18} tone="muted" />
      <BareInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.searchInput}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    borderWidth: 1,
    borderBottomWidth: 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, lineHeight: 22, textAlignVertical: 'top' },
  search: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.lg },
  searchInput: { position: 'relative' },
});
