import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { ICON_FONT_ASSET } from '@/components/ui';
import { AppRuntimeContext, type AppRuntime } from '@/lib/session/app-runtime';
import { COLORS, FONT_ASSETS } from '@/theme';
import { AppSwitcherCover } from './AppSwitcherCover';
import { UserSettingsProvider } from './UserSettingsProvider';

export interface RootAppProps {
  runtime: AppRuntime;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
}

export function RootApp({ runtime, routeContext }: RootAppProps): ReactElement {
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSET });
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void runtime.sessionManager.restoreSession().then(() => setIsSessionRestored(true));
  }, [runtime]);

  useEffect(() => {
    if (isReady) runtime.services.system.hideSplashScreen();
  }, [isReady, runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <AppRuntimeContext value={runtime}>
        <StoreProvider store={runtime.store}>
          <KeyboardProvider>
            <UserSettingsProvider>
              {isReady && <ExpoRoot context={routeContext} />}
              <AppSwitcherCover />
            </UserSettingsProvider>
          </KeyboardProvider>
        </StoreProvider>
      </AppRuntimeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.dark.pageGradient[0] },
});
