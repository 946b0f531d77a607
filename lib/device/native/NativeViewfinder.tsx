import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewfinderProps } from '../device-services';

export function NativeViewfinder({
  ref,
  facing,
  isFlashOn,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await cameraRef.current?.takePictureAsync())?.uri,
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      flash={isFlashOn ? 'on' : 'off'}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
