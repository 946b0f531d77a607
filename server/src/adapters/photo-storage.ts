import { mkdirSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface PhotoStorage {
  /** Resolves once the JPEG is on disk. The photo is pending until it is confirmed or deleted. */
  writePhoto(photoId: string, jpeg: Buffer): Promise<void>;
  confirmPhoto(photoId: string): Promise<void>;
  deletePhoto(photoId: string): Promise<void>;
  readPhoto(photoId: string): Promise<Buffer>;
  listPendingPhotoIds(): Promise<string[]>;
}

/** The extension of the empty file that marks a photo as pending. */
const MARKER_EXTENSION = '.pending';

export function getPhotoFile(photoDirectory: string, photoId: string): string {
  return path.join(photoDirectory, `${photoId}.jpg`);
}

export function createDiskPhotoStorage(photoDirectory: string): PhotoStorage {
  mkdirSync(photoDirectory, { recursive: true, mode: 0o700 });
  const getFilePath = (photoId: string): string => getPhotoFile(photoDirectory, photoId);
  const getMarkerPath = (photoId: string): string =>
    path.join(photoDirectory, photoId + MARKER_EXTENSION);
  return {
    async writePhoto(photoId, jpeg) {
      await writeFile(getMarkerPath(photoId), '');
      await writeFile(getFilePath(photoId), jpeg, { flush: true });
    },
    confirmPhoto: (photoId) => rm(getMarkerPath(photoId), { force: true }),
    async deletePhoto(photoId) {
      await rm(getFilePath(photoId), { force: true });
      await rm(getMarkerPath(photoId), { force: true });
    },
    readPhoto: (photoId) => readFile(getFilePath(photoId)),
    async listPendingPhotoIds() {
      return (await readdir(photoDirectory))
        .filter((name) => name.endsWith(MARKER_EXTENSION))
        .map((name) => path.basename(name, MARKER_EXTENSION));
    },
  };
}
