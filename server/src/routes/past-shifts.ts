import { defineRoute } from '../http/route.ts';
import { pastShiftPageSchema, pastShiftsQuerySchema } from '../schemas/worked-shifts.ts';
import { listPastShifts } from '../services/worked-shifts.ts';

export const pastShiftRoutes = [
  defineRoute({
    operationId: 'listPastShifts',
    summary: "List the caller's completed, cancelled and ended shifts, latest first",
    method: 'get',
    path: '/shifts/past',
    access: 'user',
    query: pastShiftsQuerySchema,
    response: pastShiftPageSchema,
    handle: ({ context, query }) => listPastShifts(context, query),
  }),
];
