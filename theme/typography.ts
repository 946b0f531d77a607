import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

export const textStyles = {
  hero: { fontFamily: BOLD, fontSize: 42, lineHeight: 50, letterSpacing: -1 },
  display: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 21 },
  input: { fontFamily: REGULAR, fontSize: 16 },
  label: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
