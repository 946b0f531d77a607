import { defineRoute } from '../http/route.ts';
import { availabilitySchema } from '../schemas/availability.ts';
import { idParamsSchema } from '../schemas/fields.ts';
import { getAvailability, saveAvailability } from '../services/availability.ts';

export const availabilityRoutes = [
  defineRoute({
    operationId: 'getAvailability',
    summary: "Get a worker's weekly unavailable times; a worker may read only their own",
    method: 'get',
    path: '/users/:id/availability',
    access: 'user',
    params: idParamsSchema,
    response: availabilitySchema,
    handle: ({ context, params }) => getAvailability(context, params.id),
  }),
  defineRoute({
    operationId: 'saveAvailability',
    summary: "Replace the caller's own weekly unavailable times",
    method: 'put',
    path: '/users/:id/availability',
    access: 'worker',
    params: idParamsSchema,
    body: availabilitySchema,
    response: availabilitySchema,
    handle: ({ context, params, body }) => saveAvailability(context, params.id, body),
  }),
];
