import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { nativeAppSwitcher } from './app-switcher';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

it.each([
  ['inactive', true],
  ['background', true],
  ['active', false],
] as const)('reports the iOS app state %s as covered: %s', (appState, isCovered) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onCoverChange = jest.fn();
  nativeAppSwitcher.protectSnapshots(onCoverChange);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);

  expect(onCoverChange).toHaveBeenCalledWith(isCovered);
});

it('secures the window on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  nativeAppSwitcher.protectSnapshots(jest.fn());

  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
});
