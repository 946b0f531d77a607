import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { ToastHost } from '@/components/providers/ToastHost';
import { useAppSelector } from '@/lib/hooks/use-app';
import { useShiftReminders } from '@/lib/reminders/use-shift-reminders';
import { useActiveColorScheme, useColors } from '@/theme';

export { CrashScreen as ErrorBoundary } from '@/features/errors';

export default function RootLayout(): ReactElement {
  const isSignedIn = useAppSelector((state) => state.session.user !== null);
  const isDark = useActiveColorScheme() === 'dark';
  const [background] = useColors().pageGradient;
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [isDark, background]);
  useShiftReminders();

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      </BottomSheetModalProvider>
      <ToastHost />
    </ThemeProvider>
  );
}
