import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { notes, type NoteRow } from '../database/schema/notes.ts';
import { users } from '../database/schema/users.ts';
import type { Note } from '../schemas/notes.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import { defineKeyset } from './keyset.ts';
import { attachPhotoUrls } from './photos.ts';

const oldestFirst = defineKeyset(notes.createdAt, notes.id, 'asc');

export function insertNote(database: Database, orgId: string, note: Omit<NoteRow, 'orgId'>): void {
  database
    .insert(notes)
    .values({ ...note, orgId })
    .run();
}

/** Returns up to `limit + 1` notes, oldest first. */
export function listShiftNotes(
  database: Database,
  orgId: string,
  { shiftId, authorId }: { shiftId: string; authorId?: string },
  { cursor, limit }: PageRequest,
): Note[] {
  const rows = database
    .select({
      id: notes.id,
      shiftId: notes.shiftId,
      authorId: notes.authorId,
      authorName: users.name,
      body: notes.body,
      flags: notes.flags,
      clientTempId: notes.clientTempId,
      createdAt: notes.createdAt,
    })
    .from(notes)
    .innerJoin(users, eq(users.id, notes.authorId))
    .where(
      and(
        eq(notes.orgId, orgId),
        eq(notes.shiftId, shiftId),
        authorId ? eq(notes.authorId, authorId) : undefined,
        oldestFirst.isAfter(cursor),
      ),
    )
    .orderBy(...oldestFirst.orderBy)
    .limit(limit + 1)
    .all();
  return attachPhotoUrls(database, orgId, rows);
}
