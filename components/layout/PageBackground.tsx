import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/theme';

export function PageBackground({ children }: { children?: ReactNode }): ReactElement {
  const { pageGradient } = useColors();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={pageGradient}
      style={[styles.page, { paddingTop: insets.top, backgroundColor: pageGradient[1] }]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
