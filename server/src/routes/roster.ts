import { defineRoute } from '../http/route.ts';
import { rosterPageSchema, rosterQuerySchema } from '../schemas/shifts.ts';
import { listRoster } from '../services/roster.ts';

export const rosterRoutes = [
  defineRoute({
    operationId: 'listShifts',
    summary: 'List the shifts that overlap a range, by start time',
    method: 'get',
    path: '/shifts',
    access: 'user',
    query: rosterQuerySchema,
    response: rosterPageSchema,
    handle: ({ context, query }) => listRoster(context, query),
  }),
];
