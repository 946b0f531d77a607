import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles, useColors, type Colors, type TextVariant, type Tone } from '@/theme';

export type TextTone = Tone | 'primary' | 'secondary' | 'muted' | 'onAccent';

export function getTextColor(colors: Colors, tone: TextTone): string {
  switch (tone) {
    case 'primary':
      return colors.textPrimary;
    case 'secondary':
      return colors.textSecondary;
    case 'muted':
      return colors.textMuted;
    case 'onAccent':
      return colors.onAccent;
    default:
      return colors.tones[tone].text;
  }
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
  /** Equal-width digits, for times and figures that align or tick. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const color = getTextColor(useColors(), tone);
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        textStyles[variant],
        styles.text,
        { color },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
