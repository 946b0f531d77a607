import { defineRoute } from '../http/route.ts';
import { dashboardSchema } from '../schemas/dashboard.ts';
import { getDashboard } from '../services/dashboard.ts';

export const dashboardRoutes = [
  defineRoute({
    operationId: 'getDashboard',
    summary: "Get the caller's current and next shifts, unread alerts and badge counts",
    method: 'get',
    path: '/dashboard',
    access: 'user',
    response: dashboardSchema,
    handle: ({ context }) => getDashboard(context),
  }),
];
