import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDeviceServices } from './use-app';
import { useToast } from './use-toast';

export type PhotoProblem = 'denied' | 'blocked' | 'camera_failed' | 'save_failed';

export interface PhotoPickerOptions {
  /** The most photos that one library selection may return. */
  maxCount: number;
  /** Receives one or more names from `PhotoFiles.savePhoto`. The caller then owns those files. */
  onSelect(fileNames: string[]): void;
}

interface PhotoPicker {
  problem: PhotoProblem | null;
  isCameraOpen: boolean;
  isLibraryBusy: boolean;
  openCamera(): Promise<void>;
  closeCamera(problem?: PhotoProblem): void;
  saveCapturedPhoto(sourceUri: string): Promise<void>;
  openLibrary(): Promise<void>;
}

/** Gets photos from the camera or the library, and stores them in `PhotoFiles`. */
export function usePhotoPicker({ maxCount, onSelect }: PhotoPickerOptions): PhotoPicker {
  const { photoCapture, photoFiles } = useDeviceServices();
  const showToast = useToast();
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isLibraryBusy, setIsLibraryBusy] = useState(false);

  // Saving is asynchronous, so it reports to the latest `onSelect`, which is null after unmount.
  const onSelectRef = useRef<typeof onSelect | null>(null);
  useEffect(() => {
    onSelectRef.current = onSelect;
    return () => {
      onSelectRef.current = null;
    };
  }, [onSelect]);

  async function savePhotos(sourceUris: string[]): Promise<void> {
    const fileNames: string[] = [];
    // Sequential, because a decoded full-size photo can take 200 MB of memory.
    for (const sourceUri of sourceUris) {
      try {
        fileNames.push(await photoFiles.savePhoto(sourceUri));
      } catch {
        setProblem('save_failed');
      }
    }
    if (fileNames.length === 0) return;
    if (onSelectRef.current) return onSelectRef.current(fileNames);
    fileNames.forEach((fileName) => photoFiles.deletePhoto(fileName));
    showToast("Your photos weren't ready in time, so they weren't added.", 'error');
  }

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    const permission = await photoCapture
      .requestCameraPermission()
      .catch(() => 'camera_failed' as const);
    setProblem(permission === 'granted' ? null : permission);
    setIsCameraOpen(permission === 'granted');
  }

  async function openLibrary(): Promise<void> {
    setProblem(null);
    setIsLibraryBusy(true);
    await photoCapture
      .pickLibraryPhotos(maxCount)
      .then(savePhotos, () => setProblem('save_failed'));
    setIsLibraryBusy(false);
  }

  return {
    problem,
    isCameraOpen,
    isLibraryBusy,
    openCamera,
    openLibrary,
    closeCamera(cameraProblem) {
      setProblem(cameraProblem ?? null);
      setIsCameraOpen(false);
    },
    async saveCapturedPhoto(sourceUri) {
      await savePhotos([sourceUri]);
      setIsCameraOpen(false);
    },
  };
}
