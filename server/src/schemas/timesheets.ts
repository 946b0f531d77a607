import { z } from 'zod';
import { TIMESHEET_STATUSES } from '../domain/enums.ts';
import { clientTempIdSchema, idSchema, instantSchema, timestampSchema } from './fields.ts';

export const timesheetSchema = z
  .object({
    id: z.string(),
    shiftId: z.string(),
    workerId: z.string(),
    start: timestampSchema,
    end: timestampSchema,
    breakMin: z.number(),
    km: z.number(),
    adjustmentReason: z.string().nullable(),
    workedMin: z.number().describe('Elapsed minutes less the break and the sleepover period'),
    hours: z.number(),
    sleepoverMin: z.number(),
    wakeUpMin: z.number(),
    crossesDaylightSavingChange: z.boolean(),
    status: z.enum(TIMESHEET_STATUSES).describe('A `draft` with a `reviewerComment` was sent back'),
    reviewerName: z.string().nullable(),
    reviewerComment: z.string().nullable(),
    reviewedAt: timestampSchema.nullable(),
    submittedAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Timesheet' });
export type Timesheet = z.infer<typeof timesheetSchema>;

export const saveTimesheetBodySchema = z
  .object({
    shiftId: idSchema,
    clientTempId: clientTempIdSchema.optional(),
    status: z.enum(['draft', 'submitted']),
    start: instantSchema,
    end: instantSchema,
    breakMin: z.number().default(0),
    km: z.number().default(0),
    adjustmentReason: z.string().trim().nullish(),
  })
  .meta({ id: 'TimesheetInput' });
export type SaveTimesheetBody = z.infer<typeof saveTimesheetBodySchema>;
