import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, useColors, type Colors } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'inverse' | 'onAccent' | 'text' | 'dangerText';

function getVariantColors(
  colors: Colors,
  variant: ButtonVariant,
): { fill: string; text: string; border?: string } {
  switch (variant) {
    case 'primary':
      return { fill: colors.accentFill, text: colors.onAccent };
    case 'secondary':
      return {
        fill: colors.raisedSurface,
        text: colors.textPrimary,
        border: colors.tones.neutral.border,
      };
    case 'danger':
      return { fill: colors.dangerFill, text: colors.onAccent };
    case 'inverse':
      return { fill: colors.onAccent, text: colors.inverseText };
    case 'onAccent':
      return { fill: colors.onAccentFill, text: colors.onAccent, border: colors.onAccentBorder };
    case 'text':
      return { fill: 'transparent', text: colors.tones.accent.text };
    case 'dangerText':
      return { fill: 'transparent', text: colors.tones.danger.text };
  }
}

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Shares a row equally with its siblings. */
  fill?: boolean;
}

export function Button({
  variant = 'primary',
  size = 'large',
  icon,
  isBusy,
  fill,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  // A disabled main action's label says why, so it is greyed at full contrast instead of faded.
  const isGreyed = touchableProps.disabled && variant === 'primary';
  const variantColors = isGreyed ? colors.tones.neutral : getVariantColors(colors, variant);
  const isTextOnly = variant === 'text' || variant === 'dangerText';
  const surface = {
    backgroundColor: variantColors.fill,
    borderColor: variantColors.border ?? variantColors.fill,
  };
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        styles[isTextOnly ? 'textOnly' : size],
        surface,
        isGreyed && styles.opaque,
        fill && styles.fill,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={variantColors.text} />
      ) : (
        icon && <Icon name={icon} color={variantColors.text} />
      )}
      <AppText
        variant={isTextOnly ? 'label' : 'bodyStrong'}
        isCentered
        style={[
          { color: variantColors.text },
          size === 'large' && !isTextOnly && styles.largeLabel,
        ]}
      >
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: 'plain' | 'surface' | 'primary';
}

export function IconButton({
  icon,
  variant = 'plain',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const surfaces = {
    plain: undefined,
    surface: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    primary: { backgroundColor: colors.accentFill },
  };
  return (
    <Touchable style={[styles.iconButton, surfaces[variant], style]} {...touchableProps}>
      <Icon name={icon} size={22} tone={variant === 'primary' ? 'onAccent' : 'primary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.lg },
  small: { paddingHorizontal: spacing.lg },
  textOnly: { borderWidth: 0, gap: spacing.xs },
  opaque: { opacity: 1 },
  largeLabel: { fontSize: 16 },
  fill: { flex: 1, paddingHorizontal: spacing.sm },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
  },
});
