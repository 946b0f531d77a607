import type { AxiosAdapter } from 'axios';
import type { DeviceServices, KeyValueStorage } from '@/lib/device/device-services';
import { fakeDateTimePicker } from './fake-date-time-picker';
import { createFakeLocation, type FakeLocation } from './fake-location';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakePhotoCapture, type FakePhotoCapture } from './fake-photo-capture';
import { createFakePhotoFiles, type FakePhotoFiles } from './fake-photo-files';
import { createFakeTokenStorage } from './fake-storage';
import { FakeMapPin } from './FakeMapPin';

export interface FakeDeviceServices extends DeviceServices {
  network: FakeNetwork;
  location: FakeLocation;
  photoCapture: FakePhotoCapture;
  photoFiles: FakePhotoFiles;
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
    systemCalls,
    system: {
      hideSplashScreen: () => void systemCalls.push('hide splash screen'),
      openSettings: () => void systemCalls.push('open settings'),
      callPhoneNumber: (phoneNumber) => void systemCalls.push(`call ${phoneNumber}`),
      playHaptic: (type) => void systemCalls.push(`haptic ${type}`),
    },
  };
}
