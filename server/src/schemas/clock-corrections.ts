import { z } from 'zod';
import { CLOCK_KINDS } from '../domain/enums.ts';
import { MAX_LONG_TEXT_LENGTH } from '../domain/limits.ts';
import { clientTempIdSchema, instantSchema, limitedText, timestampSchema } from './fields.ts';

export const manualClockBodySchema = z
  .object({
    kind: z.enum(CLOCK_KINDS),
    deviceAt: instantSchema.describe('When the worker started or finished'),
    reason: z.string().trim(),
    clientTempId: clientTempIdSchema.optional(),
  })
  .meta({ id: 'ManualClockInput' });
export type ManualClockBody = z.infer<typeof manualClockBodySchema>;

export const clockCorrectionBodySchema = z
  .object({
    message: limitedText(MAX_LONG_TEXT_LENGTH).nullish(),
    clientTempId: clientTempIdSchema.optional(),
  })
  .meta({ id: 'ClockCorrectionInput' });
export type ClockCorrectionBody = z.infer<typeof clockCorrectionBodySchema>;

export const clockCorrectionRequestSchema = z
  .object({ shiftId: z.string(), createdAt: timestampSchema })
  .meta({ id: 'ClockCorrectionRequest' });
export type ClockCorrectionRequest = z.infer<typeof clockCorrectionRequestSchema>;
