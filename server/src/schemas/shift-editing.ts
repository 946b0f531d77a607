import { z } from 'zod';
import { clientTempIdSchema, idSchema, instantSchema } from './fields.ts';

const versionSchema = z.number().int();

const staffingSchema = z.object({
  clientId: idSchema,
  workerId: idSchema.nullable().optional().describe('Null leaves or makes the shift open'),
  start: instantSchema,
  end: instantSchema,
  sleepoverStart: instantSchema.nullable().optional(),
  sleepoverEnd: instantSchema.nullable().optional(),
});

const shiftFieldsSchema = staffingSchema.extend({
  tasks: z.array(z.string().trim()).optional(),
  notes: z.string().trim().optional(),
});

export const createShiftBodySchema = shiftFieldsSchema
  .extend({ clientTempId: clientTempIdSchema.optional() })
  .meta({ id: 'ShiftInput' });
export type CreateShiftBody = z.infer<typeof createShiftBodySchema>;

export const updateShiftBodySchema = shiftFieldsSchema
  .partial()
  .extend({ version: versionSchema })
  .meta({ id: 'ShiftPatch' });
export type UpdateShiftBody = z.infer<typeof updateShiftBodySchema>;

export const checkShiftBodySchema = staffingSchema
  .extend({ shiftId: idSchema.optional().describe('The shift that is being edited') })
  .meta({ id: 'ShiftCheckInput' });
export type CheckShiftBody = z.infer<typeof checkShiftBodySchema>;

export const releaseShiftBodySchema = z.object({ reason: z.string().trim() });
export type ReleaseShiftBody = z.infer<typeof releaseShiftBodySchema>;

export const cancelShiftBodySchema = releaseShiftBodySchema.extend({ version: versionSchema });
export type CancelShiftBody = z.infer<typeof cancelShiftBodySchema>;
