import * as Haptics from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import type { SystemService } from '../device-services';

const HAPTIC_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

export const nativeSystem: SystemService = {
  hideSplashScreen: () => SplashScreen.hide(),
  openSettings: () => void Linking.openSettings(),
  callPhoneNumber: (phoneNumber) =>
    void Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  playHaptic: (type) => void Haptics.notificationAsync(HAPTIC_TYPES[type]),
};
