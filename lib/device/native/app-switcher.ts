import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import type { AppSwitcherService } from '../device-services';

const FULL_BLUR_INTENSITY = 1;

export const nativeAppSwitcher: AppSwitcherService = {
  protectSnapshots(onCoverChange) {
    if (Platform.OS === 'android') {
      // Android takes its snapshot before JavaScript can draw, so the window sets FLAG_SECURE.
      ScreenCapture.preventScreenCaptureAsync().catch(console.error);
      return () => void ScreenCapture.allowScreenCaptureAsync().catch(console.error);
    }
    // The native blur hides the screen when JavaScript is too busy to draw the cover in time.
    ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY).catch(console.error);
    const subscription = AppState.addEventListener('change', (appState) =>
      onCoverChange(appState !== 'active'),
    );
    return () => subscription.remove();
  },
};
