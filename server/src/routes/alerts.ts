import { defineCreateRoute, defineRoute } from '../http/route.ts';
import {
  alertPageSchema,
  alertSchema,
  broadcastBodySchema,
  broadcastSchema,
  listAlertsQuerySchema,
  unreadAlertCountSchema,
} from '../schemas/alerts.ts';
import { emptyResponseSchema, idParamsSchema } from '../schemas/fields.ts';
import {
  createBroadcast,
  getUnreadAlertCount,
  listOwnAlerts,
  markAlertRead,
  markAllAlertsRead,
} from '../services/alerts.ts';

export const alertRoutes = [
  defineRoute({
    operationId: 'listAlerts',
    summary: "List the caller's alerts, newest first",
    method: 'get',
    path: '/alerts',
    access: 'user',
    query: listAlertsQuerySchema,
    response: alertPageSchema,
    handle: ({ context, query }) => listOwnAlerts(context, query),
  }),
  defineRoute({
    operationId: 'getUnreadAlertCount',
    summary: "Count the caller's unread alerts",
    method: 'get',
    path: '/alerts/unread-count',
    access: 'user',
    response: unreadAlertCountSchema,
    handle: ({ context }) => getUnreadAlertCount(context),
  }),
  defineRoute({
    operationId: 'markAllAlertsRead',
    summary: "Mark all of the caller's alerts as read",
    method: 'post',
    path: '/alerts/read-all',
    access: 'user',
    response: emptyResponseSchema,
    handle: ({ context }) => markAllAlertsRead(context),
  }),
  defineRoute({
    operationId: 'markAlertRead',
    summary: "Mark one of the caller's alerts as read",
    method: 'post',
    path: '/alerts/:id/read',
    access: 'user',
    params: idParamsSchema,
    response: alertSchema,
    handle: ({ context, params }) => markAlertRead(context, params.id),
  }),
  defineCreateRoute({
    operationId: 'createBroadcast',
    summary: 'Send an alert to everyone or to chosen users',
    method: 'post',
    path: '/broadcasts',
    access: 'coordinator',
    body: broadcastBodySchema,
    response: broadcastSchema,
    handle: ({ context, body }) => createBroadcast(context, body),
  }),
];
