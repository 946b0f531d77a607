import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import type { CameraPermission, PhotoCapture, ViewfinderProps } from '@/lib/device/device-services';

/** A PNG of one pixel, which the server accepts as a photo. */
const SAMPLE_PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12OISP0EAALIAbAOBj0EAAAAAElFTkSuQmCC';

export interface FakePhotoCapture extends PhotoCapture {
  setCameraPermission(permission: CameraPermission): void;
}

/** `selectPhotos` stands for both the shutter and the library. By default it returns `maxCount` photos. */
export function createFakePhotoCapture(
  selectPhotos = async (maxCount: number): Promise<string[]> =>
    Array.from({ length: maxCount }, () => SAMPLE_PHOTO_URI),
): FakePhotoCapture {
  let cameraPermission: CameraPermission = 'granted';

  function Viewfinder({ ref, onReady }: ViewfinderProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePhoto: async () => (await selectPhotos(1))[0] }));
    useEffect(onReady, [onReady]);
    return (
      <EmptyState
        icon="camera-outline"
        title="No camera in the preview"
        message="The shutter opens an image file instead."
      />
    );
  }

  return {
    Viewfinder,
    pickLibraryPhotos: selectPhotos,
    requestCameraPermission: async () => cameraPermission,
    setCameraPermission(permission) {
      cameraPermission = permission;
    },
  };
}
