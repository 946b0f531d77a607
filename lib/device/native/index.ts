import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../device-services';
import { nativeAppSwitcher } from './app-switcher';
import { nativeDateTimePicker } from './date-time-picker';
import { nativeDocuments } from './documents';
import { nativeLocation } from './location';
import { isMapAvailable, NativeMapPin } from './NativeMapPin';
import { createNativeNetwork } from './network';
import { nativePhotoCapture } from './photo-capture';
import { createNativeNotifications } from './notifications';
import { nativePhotoFiles } from './photo-files';
import { nativeSsoBrowser } from './sso-browser';
import { nativeSystem } from './system';
import { nativeTokenStorage } from './token-storage';

export function createNativeDeviceServices(apiBaseUrl: string): DeviceServices {
  return {
    tokenStorage: nativeTokenStorage,
    keyValueStorage: AsyncStorage,
    network: createNativeNetwork(apiBaseUrl),
    location: nativeLocation,
    dateTimePicker: nativeDateTimePicker,
    MapPin: isMapAvailable ? NativeMapPin : null,
    photoCapture: nativePhotoCapture,
    photoFiles: nativePhotoFiles,
    notifications: createNativeNotifications(),
    ssoBrowser: nativeSsoBrowser,
    documents: nativeDocuments,
    appSwitcher: nativeAppSwitcher,
    system: nativeSystem,
  };
}
