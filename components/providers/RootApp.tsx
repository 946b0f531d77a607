import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { ICON_FONT_ASSET } from '@/components/ui';
import type { DeviceServices } from '@/lib/device/device-services';
import { AppRuntimeContext, createAppRuntime } from '@/lib/session/app-runtime';
import { COLORS, FONT_ASSETS } from '@/theme';
import { AppSwitcherCover } from './AppSwitcherCover';
import { UserSettingsProvider } from './UserSettingsProvider';

export interface RootAppProps {
  services: DeviceServices;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
  apiBaseUrl: string;
}

export function RootApp({ services, routeContext, apiBaseUrl }: RootAppProps): ReactElement {
  const [runtime] = useState(() => createAppRuntime(services, apiBaseUrl));
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSET });
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void runtime.sessionManager.restoreSession().then(() => setIsSessionRestored(true));
  }, [runtime]);

  useEffect(() => {
    if (isReady) services.system.hideSplashScreen();
  }, [isReady, services]);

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
