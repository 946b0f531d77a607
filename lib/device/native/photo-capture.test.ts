import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { nativePhotoCapture } from './photo-capture';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the camera permission response %j to %s', async (response, expected) => {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await nativePhotoCapture.requestCameraPermission()).toBe(expected);
});

it('returns no photos when the library picker is cancelled', async () => {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoCapture.pickLibraryPhotos(5)).toEqual([]);
});

it('returns at most maxCount photos when the picker ignores its limit', async () => {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }, { uri: 'file:///c.jpg' }],
  });

  expect(await nativePhotoCapture.pickLibraryPhotos(2)).toEqual(['file:///a.jpg', 'file:///b.jpg']);
});
