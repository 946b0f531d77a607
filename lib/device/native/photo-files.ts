import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { v4 as uuidv4 } from 'uuid';
import type { PhotoFiles } from '../device-services';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

// The document directory's absolute path changes when iOS updates the app, so only names are stored.
function getPhotoFile(fileName: string): File {
  return new File(Paths.document, 'photos', fileName);
}

async function storeResizedCopy(sourceUri: string): Promise<string> {
  const manipulator = ImageManipulator.manipulate(sourceUri);
  const original = await manipulator.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    manipulator.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await manipulator.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Each holds a decoded bitmap, which would otherwise stay in memory until garbage collection.
  [original, image, manipulator].forEach((sharedObject) => sharedObject.release());

  const fileName = `${uuidv4()}.jpg`;
  new Directory(Paths.document, 'photos').create({ idempotent: true });
  new File(jpeg.uri).move(getPhotoFile(fileName));
  return fileName;
}

// The camera and the library picker leave a full-size copy, with its EXIF position, in the cache.
function deleteCachedOriginal(sourceUri: string): void {
  const file = new File(sourceUri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

export const nativePhotoFiles: PhotoFiles = {
  savePhoto: (sourceUri) =>
    storeResizedCopy(sourceUri).finally(() => deleteCachedOriginal(sourceUri)),
  getPhotoUri: (fileName) => getPhotoFile(fileName).uri,
  createUploadPart(fileName) {
    const file = getPhotoFile(fileName);
    // React Native's FormData takes this descriptor where the web takes a Blob.
    return file.exists
      ? ({ uri: file.uri, name: fileName, type: 'image/jpeg' } as unknown as Blob)
      : null;
  },
  deletePhoto(fileName) {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },
};
