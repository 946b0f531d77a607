import { useCallback, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FullScreenModal, IconButton, Touchable } from '@/components/ui';
import type { ViewfinderHandle } from '@/lib/device/device-services';
import { useDeviceServices } from '@/lib/hooks/use-app';
import { radius, useColors } from '@/theme';

interface CameraModalProps {
  /** The shutter stays busy until this settles. */
  onCapture(sourceUri: string): Promise<void>;
  onError(): void;
  onClose(): void;
}

/** The full-screen camera. The caller must already hold the camera permission. */
export function CameraModal({ onCapture, onError, onClose }: CameraModalProps): ReactElement {
  const { Viewfinder } = useDeviceServices().photoCapture;
  const colors = useColors();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing'>('starting');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const markReady = useCallback(() => setStatus('ready'), []);

  async function capturePhoto(): Promise<void> {
    setStatus('capturing');
    try {
      const sourceUri = await viewfinderRef.current?.takePhoto();
      if (sourceUri) await onCapture(sourceUri);
      setStatus('ready');
    } catch {
      onError();
    }
  }

  return (
    <FullScreenModal
      title="Camera"
      onClose={onClose}
      controls={
        <>
          <IconButton
            variant="surface"
            icon={isFlashOn ? 'flash' : 'flash-off-outline'}
            label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
          <Touchable
            label="Take picture"
            disabled={status !== 'ready'}
            onPress={capturePhoto}
            style={[styles.shutterRing, { borderColor: colors.onAccent }]}
          >
            <View style={[styles.shutter, { backgroundColor: colors.onAccent }]}>
              {status === 'capturing' && (
                <ActivityIndicator aria-hidden color={colors.inverseText} />
              )}
            </View>
          </Touchable>
          <IconButton
            variant="surface"
            icon="camera-reverse-outline"
            label="Switch camera"
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </>
      }
    >
      <Viewfinder
        ref={viewfinderRef}
        facing={facing}
        isFlashOn={isFlashOn}
        onReady={markReady}
        onError={onError}
      />
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  shutterRing: { padding: 4, borderWidth: 3, borderRadius: radius.pill },
  shutter: { width: 62, height: 62, borderRadius: radius.pill, justifyContent: 'center' },
});
