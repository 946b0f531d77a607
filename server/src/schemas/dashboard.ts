import { z } from 'zod';
import { alertSchema } from './alerts.ts';
import { shiftSchema } from './shifts.ts';

export const dashboardSchema = z
  .object({
    clockedInShifts: z.array(shiftSchema).describe('Latest start first; cancelled ones included'),
    upcomingShifts: z
      .array(shiftSchema)
      .describe('The next five assigned shifts that have not ended'),
    unreadAlerts: z.array(alertSchema).describe('The newest five'),
    unreadAlertCount: z.number(),
    pendingRequestCount: z.number(),
    pendingLeaveCount: z.number(),
    draftCount: z.number().describe('Clocked-out shifts whose timesheet is not yet submitted'),
  })
  .meta({ id: 'Dashboard' });
export type Dashboard = z.infer<typeof dashboardSchema>;
