import { z } from 'zod';
import { recordFlagSchema } from './clock-events.ts';
import { clientTempIdSchema, idSchema, instantSchema, timestampSchema } from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

export const noteSchema = z
  .object({
    id: z.string(),
    shiftId: z.string(),
    authorId: z.string(),
    authorName: z.string(),
    body: z.string(),
    photoUrls: z.array(z.string()),
    flags: z.array(recordFlagSchema),
    clientTempId: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Note' });
export type Note = z.infer<typeof noteSchema>;

export const createNoteBodySchema = z
  .object({
    shiftId: idSchema,
    clientTempId: clientTempIdSchema,
    body: z.string().trim(),
    deviceAt: instantSchema.optional(),
  })
  .meta({ id: 'NoteInput' });
export type CreateNoteBody = z.infer<typeof createNoteBodySchema>;

export const listNotesQuerySchema = pageQuerySchema.extend({ shiftId: idSchema });
export type ListNotesQuery = z.infer<typeof listNotesQuerySchema>;
