import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { PageBackground } from '@/components/layout';
import { AppText, Column, LogoMark } from '@/components/ui';
import { spacing, useColors } from '@/theme';

const GLOW_RADIUS = 230;

// Keeps the button under the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 140;

export function SignInFrame({ children }: { children: ReactNode }): ReactElement {
  const { accentFill } = useColors();
  return (
    <PageBackground>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column gap="xs" align="center" style={styles.brand}>
          <View aria-hidden style={styles.glow}>
            <Svg width={GLOW_RADIUS * 2} height={GLOW_RADIUS * 2}>
              <Defs>
                <RadialGradient id="glow">
                  <Stop offset="0" stopColor={accentFill} stopOpacity={0.3} />
                  <Stop offset="1" stopColor={accentFill} stopOpacity={0} />
                </RadialGradient>
              </Defs>
              <Circle cx={GLOW_RADIUS} cy={GLOW_RADIUS} r={GLOW_RADIUS} fill="url(#glow)" />
            </Svg>
          </View>
          <LogoMark />
          <AppText role="heading" variant="display" style={styles.name}>
            Alongside
          </AppText>
          <AppText tone="secondary" isCentered>
            Your shifts, notes and timesheets
          </AppText>
        </Column>
        <Column style={styles.steps}>{children}</Column>
      </KeyboardAwareScrollView>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
    overflow: 'hidden',
  },
  brand: { marginBottom: spacing.xl },
  glow: { position: 'absolute', top: 50 - GLOW_RADIUS, pointerEvents: 'none' },
  name: { marginTop: spacing.sm },
  steps: { width: '100%', maxWidth: 440, alignSelf: 'center' },
});
