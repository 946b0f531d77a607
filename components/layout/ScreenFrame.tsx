import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/ui';
import { MAX_CONTENT_WIDTH, spacing, useColors } from '@/theme';
import { PageBackground } from './PageBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Stays under the header while the content scrolls: tabs, a search box, a banner. */
  toolbar?: ReactNode;
  /** The screen's primary action, above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenFrame({
  toolbar,
  footer,
  onFooterLayout,
  children,
  ...headerProps
}: ScreenFrameProps & { onFooterLayout?: ViewProps['onLayout'] }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <PageBackground>
      <View aria-hidden={!useIsFocused()} style={styles.frame}>
        <Column style={[contentStyles.column, styles.top]}>
          <ScreenHeader {...headerProps} />
          {toolbar}
        </Column>
        {children}
        {footer ? (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <View
              style={[
                styles.footer,
                {
                  paddingBottom: insets.bottom + spacing.md,
                  backgroundColor: colors.surface,
                  borderColor: colors.border,
                },
              ]}
            >
              <Column gap="sm" onLayout={onFooterLayout} style={contentStyles.column}>
                {footer}
              </Column>
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </PageBackground>
  );
}

export const contentStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  top: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  footer: { borderTopWidth: 1, paddingTop: spacing.md },
});
