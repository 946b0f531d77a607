import { mkdirSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface PhotoStorage {
  /** Resolves once the JPEG is on disk. */
  writePhoto(photoId: string, jpeg: Buffer): Promise<void>;
  readPhoto(photoId: string): Promise<Buffer>;
  deletePhoto(photoId: string): Promise<void>;
}

export function getPhotoFile(photoDirectory: string, photoId: string): string {
  return path.join(photoDirectory, `${photoId}.jpg`);
}

export function createDiskPhotoStorage(photoDirectory: string): PhotoStorage {
  mkdirSync(photoDirectory, { recursive: true, mode: 0o700 });
  const getFilePath = (photoId: string): string => getPhotoFile(photoDirectory, photoId);
  return {
    writePhoto: (photoId, jpeg) => writeFile(getFilePath(photoId), jpeg, { flush: true }),
    readPhoto: (photoId) => readFile(getFilePath(photoId)),
    deletePhoto: (photoId) => rm(getFilePath(photoId), { force: true }),
  };
}
