import type { RequestContext } from '../context.ts';
import type { PhotoRow } from '../database/schema/photos.ts';
import { NotPermittedError, requireRecord } from '../errors.ts';
import { findIncident } from '../repositories/incidents.ts';
import { findNoteAuthorId } from '../repositories/notes.ts';
import { findPhoto } from '../repositories/photos.ts';
import { requireVisibleClient } from './clients.ts';
import { assertOwnerOrCoordinator, requireClient } from './records.ts';

/** Only its author adds photos to a note or incident, and only a coordinator sets a client's. */
export function assertPhotoUploadPermitted(
  context: RequestContext,
  { parentType, parentId }: Pick<PhotoRow, 'parentType' | 'parentId'>,
): void {
  const { database, organization, caller } = context;
  if (parentType === 'client') {
    if (caller.role !== 'coordinator') throw new NotPermittedError();
    requireClient(context, parentId);
    return;
  }
  const authorId =
    parentType === 'note'
      ? findNoteAuthorId(database, organization.id, parentId)
      : findIncident(database, organization.id, parentId)?.reporterId;
  if (authorId !== caller.id) throw new NotPermittedError();
}

export function requireVisiblePhoto(context: RequestContext, photoId: string): PhotoRow {
  const photo = requireRecord(findPhoto(context.database, context.organization.id, photoId));
  if (photo.parentType === 'client') requireVisibleClient(context, photo.parentId);
  // The uploader of a note's or incident's photo is always that record's author.
  else assertOwnerOrCoordinator(context.caller, photo.uploaderId);
  return photo;
}
