import { z } from 'zod';
import { APPLICATION_STATUSES, LEAVE_TYPES } from '../domain/enums.ts';
import { MAX_LONG_TEXT_LENGTH } from '../domain/limits.ts';
import {
  clientTempIdSchema,
  idSchema,
  limitedText,
  localDateSchema,
  timestampSchema,
} from './fields.ts';
import { pageQuerySchema } from './pagination.ts';
import { shiftSchema } from './shifts.ts';

const absenceSchema = z
  .object({
    id: z.string(),
    workerId: z.string(),
    workerName: z.string(),
    startDate: z.string(),
    endDate: z.string().describe('Inclusive'),
    partialDay: z.boolean(),
    status: z.enum(APPLICATION_STATUSES),
  })
  .meta({ id: 'Absence' });
export type Absence = z.infer<typeof absenceSchema>;

export const leaveImpactSchema = z
  .object({
    affectedShifts: z
      .array(shiftSchema)
      .describe(
        "Before a decision, the worker's shifts in the period that have not started. After " +
          'approval, for a coordinator, the shifts that it reopened, as they are now',
      ),
    otherAbsences: z
      .array(absenceSchema)
      .describe("For a coordinator, the first 20 of other workers' pending and approved leave"),
    otherAbsenceCount: z.number(),
  })
  .meta({ id: 'LeaveImpact' });
export type LeaveImpact = z.infer<typeof leaveImpactSchema>;

export const leaveApplicationSchema = z
  .object({
    ...absenceSchema.shape,
    type: z.enum(LEAVE_TYPES),
    hours: z.number().nullable(),
    dayCount: z.number().describe('Calendar days'),
    reason: z.string(),
    isCancelled: z.boolean().describe('Status is withdrawn because a coordinator cancelled it'),
    reviewerName: z.string().nullable(),
    reviewerComment: z.string().nullable(),
    reviewedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    ...leaveImpactSchema.shape,
  })
  .meta({ id: 'LeaveApplication' });
export type LeaveApplication = z.infer<typeof leaveApplicationSchema>;

const commentSchema = limitedText(MAX_LONG_TEXT_LENGTH).optional();
const reopenShiftIdsSchema = z
  .array(idSchema)
  .optional()
  .describe('For partial-day leave, the affected shifts to reopen. Whole days reopen them all');

export const createLeaveBodySchema = z
  .object({
    clientTempId: clientTempIdSchema.optional(),
    type: z.enum(LEAVE_TYPES),
    startDate: localDateSchema,
    endDate: localDateSchema,
    partialDay: z.boolean().default(false),
    hours: z.number().nullish(),
    reason: z.string().trim().optional(),
  })
  .meta({ id: 'CreateLeaveBody' });
export type CreateLeaveBody = z.infer<typeof createLeaveBodySchema>;

export const recordLeaveBodySchema = createLeaveBodySchema
  .extend({ comment: commentSchema, reopenShiftIds: reopenShiftIdsSchema })
  .meta({ id: 'RecordLeaveBody' });
export type RecordLeaveBody = z.infer<typeof recordLeaveBodySchema>;

export const reviewLeaveBodySchema = z
  .object({
    decision: z.enum(['approved', 'rejected']),
    comment: commentSchema,
    reopenShiftIds: reopenShiftIdsSchema,
  })
  .meta({ id: 'ReviewLeaveBody' });
export type ReviewLeaveBody = z.infer<typeof reviewLeaveBodySchema>;

export const cancelLeaveBodySchema = z.object({ comment: commentSchema });

export const previewLeaveQuerySchema = z.object({
  startDate: localDateSchema,
  endDate: localDateSchema,
});

export const listLeaveQuerySchema = pageQuerySchema.extend({
  status: z
    .enum([...APPLICATION_STATUSES, 'decided'])
    .optional()
    .describe('pending lists the soonest first; decided, the latest decision first'),
  workerId: idSchema.optional(),
});
export type ListLeaveQuery = z.infer<typeof listLeaveQuerySchema>;
