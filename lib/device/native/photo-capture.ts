import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { CameraPermission, PhotoCapture } from '../device-services';
import { NativeViewfinder } from './NativeViewfinder';

async function requestCameraPermission(): Promise<CameraPermission> {
  const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

// The system picker runs outside the app and hands over only the selection, so it needs no permission.
async function pickLibraryPhotos(maxCount: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  // Android's fallback document picker ignores selectionLimit.
  return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
}

export const nativePhotoCapture: PhotoCapture = {
  requestCameraPermission,
  pickLibraryPhotos,
  Viewfinder: NativeViewfinder,
};
