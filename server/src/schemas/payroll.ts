import { z } from 'zod';
import { PAYROLL_MARKS } from '../domain/enums.ts';
import { exportRangeSchema } from './exports.ts';
import { clientTempIdSchema, idSchema, timestampSchema } from './fields.ts';

const totalFields = { timesheetCount: z.int(), hours: z.number(), km: z.number() };
const payrollTotalsSchema = z.object(totalFields).meta({ id: 'PayrollTotals' });
export type PayrollTotals = z.infer<typeof payrollTotalsSchema>;

const payrollBlockerCountsSchema = z
  .object({ no_timesheet: z.int(), not_submitted: z.int(), not_approved: z.int() })
  .meta({ id: 'PayrollBlockerCounts' });
export type PayrollBlockerCounts = z.infer<typeof payrollBlockerCountsSchema>;

const payrollBlockerSchema = z
  .object({
    reason: payrollBlockerCountsSchema.keyof(),
    shiftId: z.string(),
    timesheetId: z.string().nullable(),
    clientName: z.string(),
    start: timestampSchema,
    end: timestampSchema,
  })
  .meta({ id: 'PayrollBlocker', description: 'A finished shift with no approved timesheet' });
export type PayrollBlocker = z.infer<typeof payrollBlockerSchema>;

const payPeriodWorkerSchema = z
  .object({
    workerId: z.string(),
    workerName: z.string(),
    payrollId: z.string().nullable(),
    ...totalFields,
    blockerCounts: payrollBlockerCountsSchema,
    blockers: z.array(payrollBlockerSchema).describe('The earliest 10'),
    canBeReminded: z.boolean().describe('Active, with a timesheet still to submit'),
  })
  .meta({ id: 'PayPeriodWorker' });
export type PayPeriodWorker = z.infer<typeof payPeriodWorkerSchema>;

const payrollAdjustmentSchema = z
  .object({
    mark: z.enum(PAYROLL_MARKS),
    shiftId: z.string(),
    timesheetId: z.string(),
    workerName: z.string(),
    clientName: z.string(),
    start: timestampSchema,
    end: timestampSchema,
    hours: z.number(),
    km: z.number(),
    previousHours: z.number().nullable(),
    previousKm: z.number().nullable(),
    alreadyExportedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'PayrollAdjustment' });

export const payPeriodSummarySchema = z
  .object({
    ...exportRangeSchema.shape,
    workers: z.array(payPeriodWorkerSchema),
    totals: payrollTotalsSchema.describe("The period's approved timesheets; the sum of workers"),
    earlierTotals: payrollTotalsSchema.describe('Rows from earlier periods that the export adds'),
    blockerCounts: payrollBlockerCountsSchema,
    unfinishedShiftCount: z.int(),
    lateCount: z.int(),
    changedCount: z.int(),
    adjustments: z.array(payrollAdjustmentSchema).describe('The first 100 late or changed rows'),
    alreadyExportedCount: z
      .int()
      .describe('Rows that an earlier export listed with the same values'),
    reopenedCount: z.int().describe('Timesheets sent back after export and not yet approved again'),
    skippedDates: exportRangeSchema
      .nullable()
      .describe('Dates between the last exported period and this one'),
    lastExportedAt: timestampSchema.nullable().describe('The last export of exactly these dates'),
  })
  .meta({ id: 'PayPeriodSummary' });
export type PayPeriodSummary = z.infer<typeof payPeriodSummarySchema>;

export const payrollExportSchema = z
  .object({
    id: z.string(),
    ...exportRangeSchema.shape,
    ...totalFields,
    exportedByName: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PayrollExport' });
export type PayrollExport = z.infer<typeof payrollExportSchema>;

export const timesheetReminderBodySchema = exportRangeSchema
  .extend({
    workerIds: z.array(idSchema).max(500).optional().describe('Omit to remind every worker'),
    clientTempId: clientTempIdSchema.optional(),
  })
  .meta({ id: 'TimesheetReminderBody' });
export type TimesheetReminderBody = z.infer<typeof timesheetReminderBodySchema>;

export const timesheetReminderSchema = z
  .object({ workerCount: z.int() })
  .meta({ id: 'TimesheetReminder' });
export type TimesheetReminder = z.infer<typeof timesheetReminderSchema>;
