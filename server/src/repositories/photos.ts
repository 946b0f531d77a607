import { and, count, eq, inArray } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { clients } from '../database/schema/clients.ts';
import { photos, type PhotoRow } from '../database/schema/photos.ts';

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

export function updateClientPhotoUrl(
  database: Database,
  orgId: string,
  clientId: string,
  photoUrl: string,
): void {
  database
    .update(clients)
    .set({ photoUrl })
    .where(and(eq(clients.orgId, orgId), eq(clients.id, clientId)))
    .run();
}
