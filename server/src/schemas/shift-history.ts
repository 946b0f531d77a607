import { z } from 'zod';
import { timestampSchema } from './fields.ts';
import { pageOf } from './pagination.ts';

const shiftHistoryEntrySchema = z
  .object({
    id: z.string(),
    at: timestampSchema,
    actorName: z.string().nullable().describe('Null for an automatic change'),
    title: z.string(),
    details: z.array(z.string()).describe('One line of user-facing text for each value'),
    reason: z.string().nullable(),
  })
  .meta({ id: 'ShiftHistoryEntry' });
export type ShiftHistoryEntry = z.infer<typeof shiftHistoryEntrySchema>;

export const shiftHistoryPageSchema = pageOf(shiftHistoryEntrySchema).meta({
  id: 'ShiftHistoryPage',
});
