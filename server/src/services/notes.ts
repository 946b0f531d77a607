import type { RequestContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import { validateNote } from '../domain/note.ts';
import { assertValidFields } from '../errors.ts';
import { getOwnerFilter } from '../policies/records.ts';
import { requireHeldShift, requireShift } from '../policies/shifts.ts';
import { insertNote, listShiftNotes } from '../repositories/notes.ts';
import type { CreateNoteBody, ListNotesQuery, Note } from '../schemas/notes.ts';
import { toPage, type Page } from '../schemas/pagination.ts';
import { recordAuditEvent } from './audit.ts';
import { flagDisplacedRecord } from './displaced-records.ts';
import { createOnce, type CreateResult } from './idempotency.ts';

/** Stores a note by the caller on a shift that they hold or once held. Call it inside a transaction. */
export function storeNote(
  context: RequestContext,
  shift: ShiftRow,
  { body, clientTempId, deviceAt }: Omit<CreateNoteBody, 'shiftId'>,
): Note {
  const { database, clock, organization, caller } = context;
  const receivedAt = clock.now();
  const note = {
    id: createId(),
    shiftId: shift.id,
    authorId: caller.id,
    body,
    flags: flagDisplacedRecord(context, shift, 'note'),
    clientTempId,
    // A phone clock that runs ahead must not date a note in the future.
    createdAt: deviceAt && deviceAt < receivedAt ? deviceAt : receivedAt,
  };
  insertNote(database, organization.id, { ...note, clientId: shift.clientId, receivedAt });
  recordAuditEvent(context, { action: 'note.created', entityId: note.id, newValues: note });
  return { ...note, authorName: caller.name, photoUrls: [] };
}

export function createNote(context: RequestContext, body: CreateNoteBody): CreateResult<Note> {
  return createOnce(context, 'createNote', body.clientTempId, () => {
    const shift = requireHeldShift(context, body.shiftId);
    assertValidFields(validateNote(body));
    return storeNote(context, shift, body);
  });
}

export function listNotes(context: RequestContext, query: ListNotesQuery): Page<Note> {
  const { database, organization, caller } = context;
  const shift =
    caller.role === 'coordinator'
      ? requireShift(context, query.shiftId)
      : requireHeldShift(context, query.shiftId);
  const notes = listShiftNotes(
    database,
    organization.id,
    { shiftId: shift.id, authorId: getOwnerFilter(caller) },
    query,
  );
  return toPage(notes, query.limit, (note) => note.createdAt);
}
