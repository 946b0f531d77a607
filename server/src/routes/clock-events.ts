import { defineCreateRoute } from '../http/route.ts';
import { clockBodySchema, clockEventSchema } from '../schemas/clock-events.ts';
import { idParamsSchema } from '../schemas/fields.ts';
import { recordClockEvent } from '../services/clock-events.ts';

export const clockEventRoutes = [
  defineCreateRoute({
    operationId: 'recordClockEvent',
    summary: 'Clock in to or out of a shift',
    method: 'post',
    path: '/shifts/:id/clock',
    access: 'user',
    params: idParamsSchema,
    body: clockBodySchema,
    response: clockEventSchema,
    handle: ({ context, params, body }) => recordClockEvent(context, params.id, body),
  }),
];
