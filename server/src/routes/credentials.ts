import { defineRoute } from '../http/route.ts';
import {
  credentialParamsSchema,
  credentialSchema,
  saveCredentialBodySchema,
} from '../schemas/credentials.ts';
import { emptyResponseSchema, idParamsSchema } from '../schemas/fields.ts';
import { pageOf } from '../schemas/pagination.ts';
import { listCredentials, removeCredential, saveCredential } from '../services/credentials.ts';

export const credentialRoutes = [
  defineRoute({
    operationId: 'listCredentials',
    summary: "List a worker's credentials; a worker may read only their own",
    method: 'get',
    path: '/users/:id/credentials',
    access: 'user',
    params: idParamsSchema,
    response: pageOf(credentialSchema),
    handle: ({ context, params }) => listCredentials(context, params.id),
  }),
  defineRoute({
    operationId: 'saveCredential',
    summary: "Record or renew one of a worker's credentials",
    method: 'put',
    path: '/users/:id/credentials/:type',
    access: 'coordinator',
    params: credentialParamsSchema,
    body: saveCredentialBodySchema,
    response: credentialSchema,
    handle: ({ context, params, body }) =>
      saveCredential(context, { workerId: params.id, type: params.type }, body),
  }),
  defineRoute({
    operationId: 'removeCredential',
    summary: "Remove one of a worker's credentials",
    method: 'delete',
    path: '/users/:id/credentials/:type',
    access: 'coordinator',
    params: credentialParamsSchema,
    response: emptyResponseSchema,
    handle: ({ context, params }) =>
      removeCredential(context, { workerId: params.id, type: params.type }),
  }),
];
