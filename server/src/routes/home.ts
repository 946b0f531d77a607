import { defineRoute } from '../http/route.ts';
import { coordinatorHomeSchema, homeShiftsQuerySchema } from '../schemas/home.ts';
import { pageOf } from '../schemas/pagination.ts';
import { shiftSchema } from '../schemas/shifts.ts';
import { getCoordinatorHome, listHomeShifts } from '../services/home.ts';

export const homeRoutes = [
  defineRoute({
    operationId: 'getCoordinatorHome',
    summary: "Get today's counts, urgent items, unread alerts, queue counts and set-up progress",
    method: 'get',
    path: '/home',
    access: 'coordinator',
    response: coordinatorHomeSchema,
    handle: ({ context }) => getCoordinatorHome(context),
  }),
  defineRoute({
    operationId: 'listHomeShifts',
    summary: 'List the shifts behind one count on Home',
    method: 'get',
    path: '/home/shifts',
    access: 'coordinator',
    query: homeShiftsQuerySchema,
    response: pageOf(shiftSchema),
    handle: ({ context, query }) => listHomeShifts(context, query),
  }),
];
