import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Row, Sheet, type SheetProps } from '@/components/ui';
import { useDeviceServices } from '@/lib/hooks/use-app';
import {
  usePhotoPicker,
  type PhotoPickerOptions,
  type PhotoProblem,
} from '@/lib/hooks/use-photo-picker';
import { CameraModal } from './CameraModal';

const PROBLEM_TEXTS: Record<PhotoProblem, { title: string; message: string }> = {
  denied: {
    title: 'Camera not allowed',
    message: 'Tap Take photo to be asked again, or carry on without photos.',
  },
  blocked: {
    title: 'Camera access is off',
    message: 'Turn it on in Settings, or carry on without photos.',
  },
  camera_failed: {
    title: "The camera didn't work",
    message: 'Try again, or choose a photo from your library.',
  },
  save_failed: {
    title: "A photo couldn't be added",
    message: 'Check that your phone has free space, then try again.',
  },
};

/** The camera and library buttons, with the message for a denied permission or a failure. */
export function PhotoSourceButtons(options: PhotoPickerOptions): ReactElement {
  const { system } = useDeviceServices();
  const { problem, ...picker } = usePhotoPicker(options);
  const isPermissionProblem = problem === 'denied' || problem === 'blocked';
  return (
    <>
      <Row wrap>
        <Button
          variant="secondary"
          size="small"
          icon="camera-outline"
          label="Take photo"
          disabled={picker.isLibraryBusy}
          onPress={picker.openCamera}
          style={styles.button}
        />
        <Button
          variant="secondary"
          size="small"
          icon="images-outline"
          label="From library"
          isBusy={picker.isLibraryBusy}
          onPress={picker.openLibrary}
          style={styles.button}
        />
      </Row>
      {problem && (
        <Banner
          tone="warning"
          icon="camera-outline"
          {...PROBLEM_TEXTS[problem]}
          action={
            isPermissionProblem ? { label: 'Settings', onPress: system.openSettings } : undefined
          }
        />
      )}
      {picker.isCameraOpen && (
        <CameraModal
          onCapture={picker.saveCapturedPhoto}
          onError={() => picker.closeCamera('camera_failed')}
          onClose={() => picker.closeCamera()}
        />
      )}
    </>
  );
}

type PhotoPickerSheetProps = PhotoPickerOptions &
  Pick<SheetProps, 'title' | 'subtitle' | 'onClose'>;

/** Chooses photos outside a form, and closes once they are stored. */
export function PhotoPickerSheet({
  maxCount,
  onSelect,
  ...sheetProps
}: PhotoPickerSheetProps): ReactElement {
  function selectPhotos(fileNames: string[]): void {
    sheetProps.onClose();
    onSelect(fileNames);
  }

  return (
    <Sheet {...sheetProps}>
      <PhotoSourceButtons maxCount={maxCount} onSelect={selectPhotos} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
