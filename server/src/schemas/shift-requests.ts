import { z } from 'zod';
import { APPLICATION_STATUSES } from '../domain/enums.ts';
import { MAX_LONG_TEXT_LENGTH } from '../domain/limits.ts';
import { assignmentCheckSchema, findingsSchema } from './assignment-validation.ts';
import {
  clientTempIdSchema,
  idSchema,
  instantSchema,
  limitedText,
  timestampSchema,
} from './fields.ts';
import { fullPageQuerySchema, pageQuerySchema } from './pagination.ts';

/** Less than a Shift, because a request outlives the worker's right to see its shift. */
const requestedShiftSchema = z
  .object({
    start: timestampSchema,
    end: timestampSchema,
    clientName: z.string().nullable().describe('Null when the caller may not see the client'),
    suburb: z.string(),
  })
  .meta({ id: 'RequestedShift' });

const competingRequestSchema = z
  .object({ id: z.string(), workerId: z.string(), workerName: z.string() })
  .meta({ id: 'CompetingRequest' });

export const shiftRequestSchema = z
  .object({
    id: z.string(),
    shiftId: z.string(),
    shift: requestedShiftSchema,
    workerId: z.string(),
    workerName: z.string(),
    message: z.string().nullable(),
    status: z.enum(APPLICATION_STATUSES),
    reviewerName: z.string().nullable(),
    reviewerComment: z.string().nullable(),
    reviewedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    check: assignmentCheckSchema.optional().describe("On a coordinator's pending request"),
    otherRequests: z
      .array(competingRequestSchema)
      .describe("The shift's other pending requests; always empty for a worker"),
  })
  .meta({ id: 'ShiftRequest' });
export type ShiftRequest = z.infer<typeof shiftRequestSchema>;

export const createRequestBodySchema = z.object({
  message: limitedText(MAX_LONG_TEXT_LENGTH).optional(),
  clientTempId: clientTempIdSchema.optional(),
});
export type CreateRequestBody = z.infer<typeof createRequestBodySchema>;

export const reviewRequestBodySchema = z.object({
  decision: z.enum(['approved', 'rejected']),
  comment: limitedText(MAX_LONG_TEXT_LENGTH).optional(),
});
export type ReviewRequestBody = z.infer<typeof reviewRequestBodySchema>;

export const listRequestsQuerySchema = pageQuerySchema.extend({
  status: z
    .enum([...APPLICATION_STATUSES, 'decided'])
    .optional()
    .describe('`decided` is all but pending. The default is pending for a coordinator, else all'),
  shiftId: idSchema.optional(),
});
export type ListRequestsQuery = z.infer<typeof listRequestsQuerySchema>;

export const eligibilityQuerySchema = fullPageQuerySchema.extend({
  from: instantSchema,
  to: instantSchema,
});
export type EligibilityQuery = z.infer<typeof eligibilityQuerySchema>;

export const requestEligibilitySchema = findingsSchema
  .extend({ shiftId: z.string() })
  .meta({ id: 'RequestEligibility' });
export type RequestEligibility = z.infer<typeof requestEligibilitySchema>;
