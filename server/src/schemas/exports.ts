import { z } from 'zod';
import { localDateSchema } from './fields.ts';

/** Inclusive dates in the organization's time zone. */
export const exportRangeSchema = z.object({ from: localDateSchema, to: localDateSchema });

export const incidentRegisterQuerySchema = exportRangeSchema.partial();
export type IncidentRegisterQuery = z.infer<typeof incidentRegisterQuerySchema>;
