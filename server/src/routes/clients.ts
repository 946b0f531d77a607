import { defineCreateRoute, defineRoute } from '../http/route.ts';
import {
  clientSchema,
  clientSummarySchema,
  createClientBodySchema,
  listClientsQuerySchema,
  timelineEntrySchema,
  updateClientBodySchema,
} from '../schemas/clients.ts';
import { idParamsSchema } from '../schemas/fields.ts';
import { pageOf, pageQuerySchema } from '../schemas/pagination.ts';
import {
  createClient,
  getClient,
  listClients,
  listClientTimeline,
  updateClient,
} from '../services/clients.ts';

export const clientRoutes = [
  defineCreateRoute({
    operationId: 'createClient',
    summary: 'Add a client',
    method: 'post',
    path: '/clients',
    access: 'coordinator',
    body: createClientBodySchema,
    response: clientSchema,
    handle: ({ context, body }) => createClient(context, body),
  }),
  defineRoute({
    operationId: 'listClients',
    summary: 'List clients by name; a worker gets only their assigned clients',
    method: 'get',
    path: '/clients',
    access: 'user',
    query: listClientsQuerySchema,
    response: pageOf(clientSummarySchema),
    handle: ({ context, query }) => listClients(context, query),
  }),
  defineRoute({
    operationId: 'getClient',
    summary: "Get a client's profile",
    method: 'get',
    path: '/clients/:id',
    access: 'user',
    params: idParamsSchema,
    response: clientSchema,
    handle: ({ context, params }) => getClient(context, params.id),
  }),
  defineRoute({
    operationId: 'updateClient',
    summary: 'Edit, deactivate or reactivate a client; deactivating cancels their future shifts',
    method: 'patch',
    path: '/clients/:id',
    access: 'coordinator',
    params: idParamsSchema,
    body: updateClientBodySchema,
    response: clientSchema,
    handle: ({ context, params, body }) => updateClient(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listClientTimeline',
    summary: "List a client's notes, submitted reports and incidents, newest first",
    method: 'get',
    path: '/clients/:id/timeline',
    access: 'coordinator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: pageOf(timelineEntrySchema),
    handle: ({ context, params, query }) => listClientTimeline(context, params.id, query),
  }),
];
