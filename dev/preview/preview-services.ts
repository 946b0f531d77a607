import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { createFakeDeviceServices, type FakeDeviceServices } from '../fakes';
import { browserDateTimePicker } from './browser-date-time-picker';
import { browserDocuments } from './browser-documents';
import { popupSsoBrowser } from './popup-sso-browser';
import { browserPhotoCapture } from './browser-photo-capture';

/** A query parameter of the first page load, kept for the tab because navigation drops it. */
export function readSetting(name: string): string | null {
  const value = new URLSearchParams(window.location.search).get(name);
  if (value) sessionStorage.setItem(name, value);
  return sessionStorage.getItem(name);
}

export const apiBaseUrl = `http://${window.location.hostname}:${Number(readSetting('apiPort') ?? 4000)}`;

export const services: FakeDeviceServices = {
  ...createFakeDeviceServices(getAdapter('xhr'), AsyncStorage),
  dateTimePicker: browserDateTimePicker,
  documents: browserDocuments,
  ssoBrowser: popupSsoBrowser,
  photoCapture: browserPhotoCapture,
};
