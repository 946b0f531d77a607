import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../domain/limits.ts';
import { assignmentCheckSchema } from './assignment-validation.ts';
import { limitedText } from './fields.ts';
import { fullPageQuerySchema, pageOf } from './pagination.ts';
import { shiftSchema } from './shifts.ts';

const shiftCandidateSchema = z
  .object({
    workerId: z.string(),
    workerName: z.string(),
    phone: z.string().nullable(),
    ...assignmentCheckSchema.shape,
    completedShiftCount: z.number().describe("Completed shifts with this shift's client"),
    hasRequested: z.boolean().describe('The worker has a pending request for this shift'),
  })
  .meta({ id: 'ShiftCandidate' });
export type ShiftCandidate = z.infer<typeof shiftCandidateSchema>;

export const candidateQuerySchema = fullPageQuerySchema.extend({
  search: limitedText(MAX_NAME_LENGTH).optional(),
});
export type CandidateQuery = z.infer<typeof candidateQuerySchema>;

export const candidatePageSchema = pageOf(shiftCandidateSchema)
  .extend({
    shift: shiftSchema,
    availableCount: z.number().describe('The workers whom alertAvailableWorkers would alert'),
  })
  .meta({ id: 'ShiftCandidatePage' });
export type CandidatePage = z.infer<typeof candidatePageSchema>;

export const coverAlertResultSchema = z
  .object({ recipientCount: z.number() })
  .meta({ id: 'CoverAlertResult' });
export type CoverAlertResult = z.infer<typeof coverAlertResultSchema>;
