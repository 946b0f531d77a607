import { encodePhoto } from '../adapters/photo-encoder.ts';
import type { AppContext, RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import { MAX_PHOTOS_PER_RECORD } from '../domain/limits.ts';
import { BusinessRuleError } from '../errors.ts';
import type { FileContent, UploadedFile } from '../files.ts';
import { assertPhotoUploadPermitted, requireVisiblePhoto } from '../policies/photos.ts';
import { requireClient } from '../policies/records.ts';
import { updateClientRow } from '../repositories/client-directory.ts';
import { findStoredResponse } from '../repositories/idempotent-writes.ts';
import { countPhotos, getPhotoUrl, hasPhoto, insertPhoto } from '../repositories/photos.ts';
import type { Photo, UploadPhotoBody } from '../schemas/photos.ts';
import { recordAuditEvent } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';

const OPERATION = 'uploadPhoto';

function assertBelowPhotoLimit(
  { database, organization }: RequestContext,
  { parentType, parentId }: UploadPhotoBody,
): void {
  // A client's new photo replaces the last one.
  if (parentType === 'client') return;
  if (countPhotos(database, organization.id, parentId) >= MAX_PHOTOS_PER_RECORD) {
    throw new BusinessRuleError(
      'photo_limit',
      `This ${parentType} already has ${MAX_PHOTOS_PER_RECORD} photos, which is the limit.`,
    );
  }
}

function setClientPhoto(context: RequestContext, clientId: string, photoUrl: string): void {
  const client = requireClient(context, clientId);
  updateClientRow(context.database, context.organization.id, clientId, { photoUrl });
  recordAuditEvent(context, {
    action: 'client.updated',
    entityId: clientId,
    oldValues: { photoUrl: client.photoUrl },
    newValues: { photoUrl },
  });
}

function storePhotoRecord(context: RequestContext, id: string, body: UploadPhotoBody): Photo {
  const { database, clock, organization, caller } = context;
  // A concurrent upload may have reached the limit while this one was being encoded.
  assertBelowPhotoLimit(context, body);
  const photo = {
    id,
    parentType: body.parentType,
    parentId: body.parentId,
    createdAt: clock.now(),
  };
  const url = getPhotoUrl(id);
  insertPhoto(database, organization.id, { ...photo, uploaderId: caller.id });
  recordAuditEvent(context, { action: 'photo.created', entityId: id, newValues: photo });
  if (photo.parentType === 'client') setClientPhoto(context, photo.parentId, url);
  return { ...photo, url };
}

/** Keeps a written file only when its row was committed. */
function resolvePendingPhoto(
  { database, photoStorage }: AppContext,
  photoId: string,
): Promise<void> {
  return hasPhoto(database, photoId)
    ? photoStorage.confirmPhoto(photoId)
    : photoStorage.deletePhoto(photoId);
}

/** Cleans up after uploads that a crash interrupted. Call it before the server accepts requests. */
export async function resolvePendingPhotos(context: AppContext): Promise<void> {
  for (const photoId of await context.photoStorage.listPendingPhotoIds()) {
    await resolvePendingPhoto(context, photoId);
  }
}

export async function uploadPhoto(
  context: RequestContext,
  body: UploadPhotoBody,
  file: UploadedFile,
): Promise<CreateResult<Photo>> {
  const { database, organization, caller, photoStorage } = context;
  const { clientTempId } = body;
  // Encoding cannot run inside a transaction, so a retry or a refusal is detected before it starts.
  const storedResponse =
    clientTempId &&
    findStoredResponse(database, organization.id, {
      userId: caller.id,
      operation: OPERATION,
      clientTempId,
    });
  if (storedResponse) return { record: storedResponse as Photo, isDuplicate: true };
  assertPhotoUploadPermitted(context, body);
  assertBelowPhotoLimit(context, body);

  const jpeg = await encodePhoto(file.content);
  const photoId = createId();
  try {
    // The file is written first, so that a committed row always has one.
    await photoStorage.writePhoto(photoId, jpeg);
    return createOnce(context, OPERATION, clientTempId, () =>
      storePhotoRecord(context, photoId, body),
    );
  } finally {
    await resolvePendingPhoto(context, photoId);
  }
}

export async function getPhoto(context: RequestContext, photoId: string): Promise<FileContent> {
  const { id } = requireVisiblePhoto(context, photoId);
  return { fileName: `${id}.jpg`, content: await context.photoStorage.readPhoto(id) };
}
