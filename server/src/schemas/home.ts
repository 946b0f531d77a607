import { z } from 'zod';
import { INCIDENT_CATEGORIES, INCIDENT_SEVERITIES, INCIDENT_STATUSES } from '../domain/enums.ts';
import { alertSchema } from './alerts.ts';
import { timestampSchema } from './fields.ts';
import { pageQuerySchema } from './pagination.ts';
import { shiftSchema } from './shifts.ts';

/** The first five are the counts of today; the rest are the "Needs you now" lists. */
const homeShiftGroupSchema = z
  .enum([
    'today',
    'on_shift',
    'late',
    'unfilled',
    'finished',
    'missing_clock_in',
    'missing_clock_out',
    'unfilled_soon',
  ])
  .meta({ id: 'HomeShiftGroup' });
export type HomeShiftGroup = z.infer<typeof homeShiftGroupSchema>;

export const homeShiftsQuerySchema = pageQuerySchema.extend({ group: homeShiftGroupSchema });
export type HomeShiftsQuery = z.infer<typeof homeShiftsQuerySchema>;

const seriousIncidentSchema = z
  .object({
    id: z.string(),
    clientName: z.string().nullable(),
    reporterName: z.string(),
    category: z.enum(INCIDENT_CATEGORIES),
    severity: z.enum(INCIDENT_SEVERITIES),
    status: z.enum(INCIDENT_STATUSES),
    occurredAt: timestampSchema,
    nextNotificationDueAt: timestampSchema.nullable(),
  })
  .meta({ id: 'SeriousIncident' });

const shiftPreviewSchema = z
  .object({ items: z.array(shiftSchema), totalCount: z.number() })
  .meta({ id: 'ShiftPreview' });
export type ShiftPreview = z.infer<typeof shiftPreviewSchema>;

export const coordinatorHomeSchema = z
  .object({
    date: z.string().describe("Today in the organization's time zone"),
    todayCounts: z.object({
      total: z.number(),
      onShift: z.number(),
      late: z.number(),
      unfilled: z.number(),
      finished: z.number(),
    }),
    seriousIncidents: z.object({ items: z.array(seriousIncidentSchema), totalCount: z.number() }),
    missingClockIns: shiftPreviewSchema,
    missingClockOuts: shiftPreviewSchema,
    unfilledSoon: shiftPreviewSchema,
    unreadAlerts: z.object({ items: z.array(alertSchema), totalCount: z.number() }),
    queueCounts: z.object({
      requests: z.number(),
      timesheets: z.number(),
      leave: z.number(),
      incidents: z.number(),
    }),
    setupProgress: z.object({
      hasClient: z.boolean(),
      hasWorker: z.boolean(),
      hasShift: z.boolean(),
    }),
  })
  .meta({ id: 'CoordinatorHome' });
export type CoordinatorHome = z.infer<typeof coordinatorHomeSchema>;
