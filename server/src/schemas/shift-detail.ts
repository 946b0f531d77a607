import { z } from 'zod';
import { clockEventSchema } from './clock-events.ts';
import { timestampSchema } from './fields.ts';
import { noteSchema } from './notes.ts';
import { handoverSchema, reportSchema } from './reports.ts';
import { shiftSchema } from './shifts.ts';
import { timesheetSchema } from './timesheets.ts';

// Unions, because nullable() on a named schema makes the OpenAPI component itself nullable.
export const shiftDetailSchema = z
  .object({
    ...shiftSchema.shape,
    medicalAlerts: z.string().describe('Empty when the caller may not see the client'),
    canOpenClient: z.boolean(),
    clientAccessEndsAt: timestampSchema.nullable(),
    clockEvents: z.array(clockEventSchema),
    shiftNotes: z.array(noteSchema),
    report: z.union([reportSchema, z.null()]),
    timesheet: z.union([timesheetSchema, z.null()]),
    handovers: z.array(handoverSchema),
    cancellation: z
      .object({ at: timestampSchema, byName: z.string().nullable(), reason: z.string().nullable() })
      .nullable(),
    isClockCorrectionRequested: z.boolean(),
  })
  .meta({ id: 'ShiftDetail' });
export type ShiftDetail = z.infer<typeof shiftDetailSchema>;
