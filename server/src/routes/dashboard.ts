import { defineRoute } from '../http/route.ts';
import { dashboardSchema } from '../schemas/dashboard.ts';
import { offlineSnapshotSchema } from '../schemas/offline-snapshot.ts';
import { getDashboard } from '../services/dashboard.ts';
import { getOfflineSnapshot } from '../services/offline-snapshot.ts';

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
  defineRoute({
    operationId: 'getOfflineSnapshot',
    summary: "Get the caller's shifts of the next 14 days and their clients, for use offline",
    method: 'get',
    path: '/offline-snapshot',
    access: 'user',
    response: offlineSnapshotSchema,
    handle: ({ context }) => getOfflineSnapshot(context),
  }),
];
