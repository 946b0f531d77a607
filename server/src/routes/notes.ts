import { defineCreateRoute, defineRoute } from '../http/route.ts';
import { createNoteBodySchema, listNotesQuerySchema, noteSchema } from '../schemas/notes.ts';
import { pageOf } from '../schemas/pagination.ts';
import { createNote, listNotes } from '../services/notes.ts';

export const noteRoutes = [
  defineCreateRoute({
    operationId: 'createNote',
    summary: 'Add a note to a shift that the caller holds or once held',
    method: 'post',
    path: '/notes',
    access: 'user',
    body: createNoteBodySchema,
    response: noteSchema,
    handle: ({ context, body }) => createNote(context, body),
  }),
  defineRoute({
    operationId: 'listNotes',
    summary: "List a shift's notes, oldest first; a worker gets only their own",
    method: 'get',
    path: '/notes',
    access: 'user',
    query: listNotesQuerySchema,
    response: pageOf(noteSchema),
    handle: ({ context, query }) => listNotes(context, query),
  }),
];
