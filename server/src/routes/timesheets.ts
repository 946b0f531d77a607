import { defineCreateRoute } from '../http/route.ts';
import { saveTimesheetBodySchema, timesheetSchema } from '../schemas/timesheets.ts';
import { saveTimesheet } from '../services/timesheets.ts';

export const timesheetRoutes = [
  defineCreateRoute({
    operationId: 'saveTimesheet',
    summary: "Save a draft of a shift's timesheet, or submit it",
    method: 'post',
    path: '/timesheets',
    access: 'user',
    body: saveTimesheetBodySchema,
    response: timesheetSchema,
    handle: ({ context, body }) => saveTimesheet(context, body),
  }),
];
