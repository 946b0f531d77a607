import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, ColorSchemeContext, spacing } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Stacks';

interface FullScreenModalProps {
  title: string;
  /** A row of controls under the content. */
  controls?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsActive(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}

/** Covers the screen for as long as it is rendered. It is dark in both themes, to suit photos. */
export function FullScreenModal({
  title,
  controls,
  onClose,
  children,
}: FullScreenModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  // On iOS a Modal is drawn above the app switcher cover, so it hides its own content.
  const isAppActive = useIsAppActive();
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <ColorSchemeContext value="dark">
        {/* On Android a Modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView
          style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Row justify="space-between" style={styles.header}>
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            <IconButton icon="close" variant="surface" label="Close" onPress={onClose} />
          </Row>
          <View style={[styles.content, !isAppActive && styles.hidden]}>{children}</View>
          <Row justify="space-evenly" style={styles.controls}>
            {controls}
          </Row>
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.dark.pageGradient[0] },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
  controls: { paddingVertical: spacing.xl },
});
