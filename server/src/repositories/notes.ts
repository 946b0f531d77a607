import { and, eq } from 'drizzle-orm';
import type { Database } from '../database/connection.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { notes, type NoteRow } from '../database/schema/notes.ts';
import { users } from '../database/schema/users.ts';
import type { Note } from '../schemas/notes.ts';
import type { PageRequest } from '../schemas/pagination.ts';
import { matchIds } from './conditions.ts';
import { defineKeyset } from './keyset.ts';
import { attachPhotoUrls } from './photos.ts';

const oldestFirst = defineKeyset(notes.createdAt, notes.id, 'asc');

function selectNotes(database: Database) {
  return database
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
    .innerJoin(users, eq(users.id, notes.authorId));
}

const getByShiftIdQuery = definePreparedQuery((database) =>
  selectNotes(database)
    .where(matchIds(notes.orgId, notes.shiftId))
    .orderBy(...oldestFirst.orderBy)
    .prepare(),
);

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
  const rows = selectNotes(database)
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

export function listNotesByShiftId(database: Database, orgId: string, shiftIds: string[]): Note[] {
  const rows = getByShiftIdQuery(database).all({ orgId, ids: JSON.stringify(shiftIds) });
  return attachPhotoUrls(database, orgId, rows);
}

export function findNoteAuthorId(
  database: Database,
  orgId: string,
  noteId: string,
): string | undefined {
  return database
    .select({ authorId: notes.authorId })
    .from(notes)
    .where(and(eq(notes.orgId, orgId), eq(notes.id, noteId)))
    .get()?.authorId;
}
