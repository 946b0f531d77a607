import { and, count, eq } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { photos, type PhotoRow } from '../database/schema/photos.ts';
import { extendObject } from '../domain/extend-object.ts';
import { matchIds } from './conditions.ts';

export function getPhotoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}

const getByParentIdQuery = definePreparedQuery((database) =>
  database
    .select({ id: photos.id, parentId: photos.parentId })
    .from(photos)
    .where(matchIds(photos.orgId, photos.parentId))
    .orderBy(photos.parentId, photos.id)
    .prepare(),
);

/** Adds `photoUrls`, in upload order, to each of `records`, with one query. */
export function attachPhotoUrls<Row extends { id: string }>(
  database: Database,
  orgId: string,
  records: Row[],
): (Row & { photoUrls: string[] })[] {
  if (records.length === 0) return [];
  const ids = JSON.stringify(records.map(({ id }) => id));
  const photoRows = getByParentIdQuery(database).all({ orgId, ids });
  return records.map((record) =>
    extendObject(record, {
      photoUrls: photoRows
        .filter(({ parentId }) => parentId === record.id)
        .map(({ id }) => getPhotoUrl(id)),
    }),
  );
}

export function insertPhoto(
  database: Database,
  orgId: string,
  photo: Omit<PhotoRow, 'orgId'>,
): void {
  database
    .insert(photos)
    .values({ ...photo, orgId })
    .run();
}

export function findPhoto(
  database: Database,
  orgId: string,
  photoId: string,
): PhotoRow | undefined {
  return database
    .select()
    .from(photos)
    .where(and(eq(photos.orgId, orgId), eq(photos.id, photoId)))
    .get();
}

export function countPhotos(database: Database, orgId: string, parentId: string): number {
  const row = database
    .select({ photoCount: count() })
    .from(photos)
    .where(and(eq(photos.orgId, orgId), eq(photos.parentId, parentId)))
    .get();
  return row?.photoCount ?? 0;
}

/** Start-up checks the pending files of every organization, so this query takes no orgId. */
export function hasPhoto(database: Database, photoId: string): boolean {
  return (
    database.select({ id: photos.id }).from(photos).where(eq(photos.id, photoId)).get() !==
    undefined
  );
}
