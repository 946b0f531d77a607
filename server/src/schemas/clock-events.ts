import { z } from 'zod';
import { CLOCK_KINDS, RECORD_FLAGS } from '../domain/enums.ts';
import { MAX_LONG_TEXT_LENGTH } from '../domain/limits.ts';
import {
  clientTempIdSchema,
  instantSchema,
  latitudeSchema,
  limitedText,
  longitudeSchema,
  timestampSchema,
} from './fields.ts';

export const recordFlagSchema = z.enum(RECORD_FLAGS).meta({ id: 'RecordFlag' });

export const clockEventSchema = z
  .object({
    id: z.string(),
    shiftId: z.string(),
    workerId: z.string(),
    recordedById: z.string(),
    kind: z.enum(CLOCK_KINDS),
    at: timestampSchema,
    deviceAt: timestampSchema,
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    accuracyM: z.number().nullable(),
    distanceM: z.number().nullable(),
    outsideReason: z.string().nullable(),
    flags: z.array(recordFlagSchema),
    clientTempId: z.string().nullable(),
  })
  .meta({ id: 'ClockEvent' });
export type ClockEvent = z.infer<typeof clockEventSchema>;

export const clockBodySchema = z
  .object({
    kind: z.enum(CLOCK_KINDS),
    clientTempId: clientTempIdSchema,
    deviceAt: instantSchema,
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
    accuracyM: z.number().nullish(),
    isMockLocation: z.boolean().optional(),
    outsideReason: limitedText(MAX_LONG_TEXT_LENGTH).nullish(),
  })
  .meta({ id: 'ClockInput' });
export type ClockBody = z.infer<typeof clockBodySchema>;
