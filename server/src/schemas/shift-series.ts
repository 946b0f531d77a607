import { z } from 'zod';
import { assignmentFindingSchema } from './assignment-validation.ts';
import {
  clientTempIdSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  timestampSchema,
  weekdaySchema,
} from './fields.ts';

export const shiftSeriesSchema = z
  .object({
    id: z.string(),
    clientId: z.string(),
    clientName: z.string(),
    workerId: z.string().nullable(),
    workerName: z.string().nullable(),
    startDate: z.string().describe('The first date of the current pattern'),
    endDate: z.string().nullable(),
    startTime: z.string(),
    endTime: z.string(),
    sleepoverStartTime: z.string().nullable(),
    sleepoverEndTime: z.string().nullable(),
    weekdays: z.array(z.number()),
    intervalWeeks: z.number(),
    tasks: z.array(z.string()),
    notes: z.string(),
    generatedThroughDate: z.string().describe('Later shifts are created as their dates come near'),
    version: z.number(),
  })
  .meta({ id: 'ShiftSeries' });
export type ShiftSeries = z.infer<typeof shiftSeriesSchema>;

const seriesClashSchema = z
  .object({
    date: z.string(),
    start: timestampSchema,
    end: timestampSchema,
    violations: z.array(assignmentFindingSchema),
  })
  .meta({ id: 'SeriesClash' });

const seriesWarningSchema = assignmentFindingSchema
  .extend({ dates: z.array(z.string()) })
  .meta({ id: 'SeriesWarning' });
export type SeriesWarning = z.infer<typeof seriesWarningSchema>;

const keptDatesSchema = z
  .array(z.string())
  .describe('Shifts still to finish that are left alone: edited singly, or started');

export const seriesOutcomeSchema = z
  .object({
    dates: z.array(z.string()).describe('The shifts that are created or follow the edit'),
    clashes: z.array(seriesClashSchema).describe("Left open, because the worker isn't free"),
    warnings: z.array(seriesWarningSchema),
    adjustedDates: z.array(z.string()).describe('Daylight saving moves a time on these dates'),
    cancelledDates: z.array(z.string()).describe('Shifts that the new pattern does not include'),
    keptDates: keptDatesSchema,
    unassignedShiftCount: z.number().describe('Shifts that are taken from their current worker'),
    createsAssignment: z.boolean().describe('The worker gains access to the client'),
  })
  .meta({ id: 'SeriesOutcome' });
export type SeriesOutcome = z.infer<typeof seriesOutcomeSchema>;

export const savedSeriesSchema = shiftSeriesSchema
  .extend({ outcome: seriesOutcomeSchema })
  .meta({ id: 'SavedShiftSeries' });
export type SavedSeries = z.infer<typeof savedSeriesSchema>;

export const seriesCancellationSchema = z
  .object({
    version: z.number().describe('The current version of the series'),
    cancelledDates: z.array(z.string()),
    keptDates: keptDatesSchema,
  })
  .meta({ id: 'SeriesCancellation' });
export type SeriesCancellation = z.infer<typeof seriesCancellationSchema>;

const seriesFieldsSchema = z.object({
  workerId: idSchema.nullish().describe('Null leaves or makes the shifts open'),
  endDate: localDateSchema.nullish(),
  startTime: localTimeSchema,
  endTime: localTimeSchema.describe('On the next day when it is at or before startTime'),
  sleepoverStartTime: localTimeSchema.nullish(),
  sleepoverEndTime: localTimeSchema.nullish(),
  weekdays: z.array(weekdaySchema).overwrite((weekdays) => [...new Set(weekdays)].sort()),
  intervalWeeks: z.number().int(),
  tasks: z.array(z.string().trim()).optional(),
  notes: z.string().trim().optional(),
});

export const createSeriesBodySchema = seriesFieldsSchema
  .extend({
    clientTempId: clientTempIdSchema.optional(),
    clientId: idSchema,
    startDate: localDateSchema,
  })
  .meta({ id: 'ShiftSeriesInput' });
export type CreateSeriesBody = z.infer<typeof createSeriesBodySchema>;

export const fromShiftSchema = z.object({
  fromShiftId: idSchema.describe('The first shift of "this and later"'),
});

const seriesChangeSchema = fromShiftSchema.extend({ version: z.number().int() });

export const updateSeriesBodySchema = seriesFieldsSchema
  .partial()
  .extend(seriesChangeSchema.shape)
  .meta({ id: 'ShiftSeriesPatch' });
export type UpdateSeriesBody = z.infer<typeof updateSeriesBodySchema>;

export const cancelSeriesBodySchema = seriesChangeSchema.extend({ reason: z.string().trim() });
export type CancelSeriesBody = z.infer<typeof cancelSeriesBodySchema>;
