import { z } from 'zod';
import { CLOCK_KINDS } from '../domain/enums.ts';
import { MAX_NAME_LENGTH } from '../domain/limits.ts';
import { limitedText, localDateSchema } from './fields.ts';
import { pageOf, pageQuerySchema } from './pagination.ts';
import { shiftSchema } from './shifts.ts';
import { timesheetSchema } from './timesheets.ts';

const workedShiftSchema = z
  .object({
    ...shiftSchema.shape,
    missingClockKind: z
      .union([z.enum(CLOCK_KINDS).meta({ id: 'ClockKind' }), z.null()])
      .describe('The first clock event that an ended shift lacks'),
    isReportSubmitted: z.boolean(),
    timesheet: z.union([timesheetSchema, z.null()]),
  })
  .meta({ id: 'WorkedShift' });
export type WorkedShift = z.infer<typeof workedShiftSchema>;

const datedPageQuerySchema = pageQuerySchema.extend({
  from: localDateSchema.optional(),
  to: localDateSchema.optional().describe('Inclusive'),
});

export const pastShiftsQuerySchema = datedPageQuerySchema.extend({
  search: limitedText(MAX_NAME_LENGTH).optional().describe("Part of the client's preferred name"),
});
export type PastShiftsQuery = z.infer<typeof pastShiftsQuerySchema>;

export const pastShiftPageSchema = pageOf(workedShiftSchema).meta({ id: 'PastShiftPage' });

export const ownTimesheetsQuerySchema = datedPageQuerySchema.extend({
  status: z
    .enum(['to_do', 'submitted', 'approved'])
    .optional()
    .describe('`to_do` is a clocked-out shift with no timesheet, a draft, or one sent back'),
});
export type OwnTimesheetsQuery = z.infer<typeof ownTimesheetsQuerySchema>;

export const ownTimesheetPageSchema = pageOf(workedShiftSchema)
  .extend({
    toDoCount: z.number().describe('For all dates'),
    totals: z
      .object({
        hours: z.number(),
        approvedHours: z.number(),
        submittedHours: z.number(),
        km: z.number(),
      })
      .nullable()
      .describe('Of submitted and approved timesheets, whatever `status`; null without both dates'),
  })
  .meta({ id: 'OwnTimesheetPage' });
export type OwnTimesheetPage = z.infer<typeof ownTimesheetPageSchema>;
