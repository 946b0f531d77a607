import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { photos } from '../database/schema/photos.ts';

export function getPhotoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}

/** Adds `photoUrls`, in upload order, to each of `records`, with one query. */
export function attachPhotoUrls<Row extends { id: string }>(
  database: Database,
  orgId: string,
  records: Row[],
): (Row & { photoUrls: string[] })[] {
  if (records.length === 0) return [];
  const photoRows = database
    .select({ id: photos.id, parentId: photos.parentId })
    .from(photos)
    .where(
      and(
        eq(photos.orgId, orgId),
        inArray(
          photos.parentId,
          records.map(({ id }) => id),
        ),
      ),
    )
    .orderBy(photos.parentId, photos.id)
    .all();
  return records.map((record) => ({
    ...record,
    photoUrls: photoRows
      .filter(({ parentId }) => parentId === record.id)
      .map(({ id }) => getPhotoUrl(id)),
  }));
}
