import { v4 as uuidv4 } from 'uuid';
import type { PhotoFiles } from '@/lib/device/device-services';

export interface FakePhotoFiles extends PhotoFiles {
  /** Base64 data URIs by file name. */
  files: Map<string, string>;
}

/** Keeps photos in memory. A source is a base64 data URI. */
export function createFakePhotoFiles(): FakePhotoFiles {
  const files = new Map<string, string>();
  return {
    files,
    async savePhoto(sourceUri) {
      const fileName = `${uuidv4()}.jpg`;
      files.set(fileName, sourceUri);
      return fileName;
    },
    getPhotoUri: (fileName) => files.get(fileName) ?? '',
    createUploadPart(fileName) {
      const base64 = files.get(fileName)?.split(',')[1];
      return base64
        ? new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))], {
            type: 'image/jpeg',
          })
        : null;
    },
    deletePhoto: (fileName) => void files.delete(fileName),
  };
}
