import type { AxiosAdapter } from 'axios';
import type { DeviceServices, KeyValueStorage } from '@/lib/device/device-services';
import { createFakeAppSwitcher, type FakeAppSwitcher } from './fake-app-switcher';
import { fakeDateTimePicker } from './fake-date-time-picker';
import { createFakeDocuments, type FakeDocuments } from './fake-documents';
import { createFakeLocation, type FakeLocation } from './fake-location';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakePhotoCapture, type FakePhotoCapture } from './fake-photo-capture';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications';
import { createFakePhotoFiles, type FakePhotoFiles } from './fake-photo-files';
import { createFakeSsoBrowser } from './fake-sso-browser';
import { createFakeTokenStorage } from './fake-storage';
import { FakeMapPin } from './FakeMapPin';

export interface FakeDeviceServices extends DeviceServices {
  network: FakeNetwork;
  location: FakeLocation;
  photoCapture: FakePhotoCapture;
  photoFiles: FakePhotoFiles;
  notifications: FakeNotifications;
  documents: FakeDocuments;
  appSwitcher: FakeAppSwitcher;
  /** What the app asked of the phone, for example `call 000`. */
  systemCalls: string[];
}

export function createFakeDeviceServices(
  httpAdapter: AxiosAdapter,
  keyValueStorage: KeyValueStorage,
): FakeDeviceServices {
  const systemCalls: string[] = [];
  return {
    keyValueStorage,
    tokenStorage: createFakeTokenStorage(keyValueStorage),
    network: createFakeNetwork(httpAdapter),
    location: createFakeLocation(),
    dateTimePicker: fakeDateTimePicker,
    MapPin: FakeMapPin,
    photoCapture: createFakePhotoCapture(),
    photoFiles: createFakePhotoFiles(),
    notifications: createFakeNotifications(),
    ssoBrowser: createFakeSsoBrowser(),
    documents: createFakeDocuments(),
    appSwitcher: createFakeAppSwitcher(),
    systemCalls,
    system: {
      hideSplashScreen: () => void systemCalls.push('hide splash screen'),
      openSettings: () => void systemCalls.push('open settings'),
      callPhoneNumber: (phoneNumber) => void systemCalls.push(`call ${phoneNumber}`),
      playHaptic: (type) => void systemCalls.push(`haptic ${type}`),
    },
  };
}
