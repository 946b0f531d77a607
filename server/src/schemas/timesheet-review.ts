import { z } from 'zod';
import { TIMESHEET_CONCERNS } from '../domain/timesheet-review.ts';
import { clockEventSchema, recordFlagSchema } from './clock-events.ts';
import { idSchema, instantSchema, timestampSchema } from './fields.ts';
import { pageOf, pageQuerySchema } from './pagination.ts';
import { reportSchema } from './reports.ts';
import { timesheetSchema } from './timesheets.ts';

export const MAX_BULK_APPROVAL_COUNT = 1_000;

export const timesheetDetailSchema = z
  .object({
    ...timesheetSchema.shape,
    workerName: z.string(),
    clientName: z.string(),
    shiftStart: timestampSchema,
    shiftEnd: timestampSchema,
    clockInAt: timestampSchema.nullable(),
    clockOutAt: timestampSchema.nullable(),
    clockEvents: z.array(clockEventSchema),
    flags: z.array(recordFlagSchema).describe('The distinct flags of `clockEvents`'),
    concerns: z
      .array(z.enum(TIMESHEET_CONCERNS).meta({ id: 'TimesheetConcern' }))
      .describe('Why "Approve all" leaves this timesheet out; empty for a worker'),
    report: z.union([reportSchema, z.null()]),
  })
  .meta({ id: 'TimesheetDetail' });
export type TimesheetDetail = z.infer<typeof timesheetDetailSchema>;

export const timesheetQueueQuerySchema = pageQuerySchema.extend({
  view: z
    .enum(['pending', 'history'])
    .default('pending')
    .describe('`pending` has the earliest shift first; `history` has the latest decision first'),
});
export type TimesheetQueueQuery = z.infer<typeof timesheetQueueQuerySchema>;

export const timesheetQueuePageSchema = pageOf(timesheetDetailSchema).meta({
  id: 'TimesheetQueuePage',
});

export const reviewTimesheetBodySchema = z
  .object({
    decision: z.enum(['approved', 'rejected']),
    comment: z.string().trim().nullish(),
    expectedStatus: z
      .enum(['submitted', 'approved'])
      .optional()
      .describe("The status on the coordinator's screen. Any other current status answers 409"),
    expectedSubmittedAt: instantSchema
      .nullish()
      .describe("The `submittedAt` on the coordinator's screen. A later submission answers 409"),
  })
  .meta({ id: 'TimesheetReviewInput' });
export type ReviewTimesheetBody = z.infer<typeof reviewTimesheetBodySchema>;

export const approvalPreviewSchema = z
  .object({
    ids: z.array(z.string()),
    count: z.number(),
    hours: z.number(),
    hasMore: z.boolean().describe('More timesheets qualify than one approval can take'),
  })
  .meta({ id: 'TimesheetApprovalPreview' });
export type ApprovalPreview = z.infer<typeof approvalPreviewSchema>;

export const approveTimesheetsBodySchema = z
  .object({ ids: z.array(idSchema).min(1).max(MAX_BULK_APPROVAL_COUNT) })
  .meta({ id: 'TimesheetApprovalInput' });

export const approvalResultSchema = z
  .object({
    count: z.number(),
    hours: z.number(),
    skippedIds: z.array(z.string()).describe('Decided or changed since the preview'),
  })
  .meta({ id: 'TimesheetApprovalResult' });
export type ApprovalResult = z.infer<typeof approvalResultSchema>;
