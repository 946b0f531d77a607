import { z } from 'zod';
import { REPORT_STATUSES } from '../domain/enums.ts';
import { MAX_LONG_TEXT_LENGTH, MAX_SHIFT_TASKS } from '../domain/limits.ts';
import { MAX_WAKE_UPS } from '../domain/report.ts';
import {
  clientTempIdSchema,
  idSchema,
  instantSchema,
  limitedText,
  timestampSchema,
} from './fields.ts';

export const handoverSchema = z
  .object({ authorName: z.string(), text: z.string(), submittedAt: timestampSchema })
  .meta({ id: 'Handover' });
export type Handover = z.infer<typeof handoverSchema>;

const wakeUpSchema = z
  .object({ start: timestampSchema, end: timestampSchema, reason: z.string() })
  .meta({ id: 'WakeUp' });

export const reportSchema = z
  .object({
    id: z.string(),
    shiftId: z.string(),
    authorId: z.string(),
    tasksDone: z.array(z.string()),
    mood: z.number().nullable(),
    mealsFluids: z.string(),
    medicationGiven: z.boolean().nullable(),
    medicationDetail: z.string(),
    summary: z.string(),
    handover: z.string(),
    wakeUps: z.array(wakeUpSchema),
    status: z.enum(REPORT_STATUSES),
    updatedAt: timestampSchema,
    submittedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

export const savedReportSchema = reportSchema
  .extend({
    isKeptAsNote: z
      .boolean()
      .describe('The shift has been reassigned, so `id` is that of a note holding the report'),
  })
  .meta({ id: 'SavedReport' });
export type SavedReport = z.infer<typeof savedReportSchema>;

const optionalTextSchema = limitedText(MAX_LONG_TEXT_LENGTH).default('');

export const saveReportBodySchema = z
  .object({
    shiftId: idSchema,
    clientTempId: clientTempIdSchema,
    status: z.enum(REPORT_STATUSES),
    tasksDone: z.array(limitedText(MAX_LONG_TEXT_LENGTH)).max(MAX_SHIFT_TASKS).default([]),
    mood: z.number().nullable().default(null),
    mealsFluids: optionalTextSchema,
    medicationGiven: z.boolean().nullable().default(null),
    medicationDetail: optionalTextSchema,
    summary: optionalTextSchema,
    handover: optionalTextSchema,
    wakeUps: z
      .array(z.object({ start: instantSchema, end: instantSchema, reason: optionalTextSchema }))
      .max(MAX_WAKE_UPS)
      .default([]),
  })
  .meta({ id: 'ReportInput' });
export type SaveReportBody = z.infer<typeof saveReportBodySchema>;
