import { z } from 'zod';
import { SHIFT_STATUSES } from '../domain/enums.ts';
import { idSchema, instantSchema, timestampSchema } from './fields.ts';
import { pageOf, pageQuerySchema } from './pagination.ts';

/** A field is null when the caller may not see it. */
const shiftClientSchema = z
  .object({
    preferredName: z.string().nullable(),
    suburb: z.string(),
    address: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    photoUrl: z.string().nullable(),
  })
  .meta({ id: 'ShiftClient' });

export const shiftSchema = z
  .object({
    id: z.string(),
    clientId: z.string(),
    client: shiftClientSchema,
    workerId: z.string().nullable(),
    workerName: z.string().nullable(),
    start: timestampSchema,
    end: timestampSchema,
    tasks: z.array(z.string()),
    notes: z.string(),
    status: z.enum(SHIFT_STATUSES),
    version: z.number(),
    sleepoverStart: timestampSchema.nullable(),
    sleepoverEnd: timestampSchema.nullable(),
    seriesId: z.string().nullable(),
    clockInAt: timestampSchema.nullable(),
    clockOutAt: timestampSchema.nullable(),
    ownRequestId: z.string().nullable().describe("The caller's pending request for this shift"),
  })
  .meta({ id: 'Shift' });
export type Shift = z.infer<typeof shiftSchema>;

export const rosterQuerySchema = pageQuerySchema.extend({
  from: instantSchema,
  to: instantSchema,
  scope: z.enum(['mine', 'open', 'all']).optional(),
  workerId: idSchema.optional(),
  clientId: idSchema.optional(),
  status: z.enum(SHIFT_STATUSES).optional(),
});
export type RosterQuery = z.infer<typeof rosterQuerySchema>;

export const rosterPageSchema = pageOf(shiftSchema)
  .extend({
    previousShiftStart: timestampSchema.nullable().describe('The nearest shift before the range'),
    nextShiftStart: timestampSchema.nullable().describe('The nearest shift after the range'),
  })
  .meta({ id: 'RosterPage' });
export type RosterPage = z.infer<typeof rosterPageSchema>;
