import { defineCreateRoute } from '../http/route.ts';
import {
  clockCorrectionBodySchema,
  clockCorrectionRequestSchema,
  manualClockBodySchema,
} from '../schemas/clock-corrections.ts';
import { clockEventSchema } from '../schemas/clock-events.ts';
import { idParamsSchema } from '../schemas/fields.ts';
import { recordManualClockEvent, requestClockCorrection } from '../services/clock-corrections.ts';

export const clockCorrectionRoutes = [
  defineCreateRoute({
    operationId: 'recordManualClockEvent',
    summary: "Record a missing clock event for a shift's worker",
    method: 'post',
    path: '/shifts/:id/manual-clock',
    access: 'coordinator',
    params: idParamsSchema,
    body: manualClockBodySchema,
    response: clockEventSchema,
    handle: ({ context, params, body }) => recordManualClockEvent(context, params.id, body),
  }),
  defineCreateRoute({
    operationId: 'requestClockCorrection',
    summary: "Ask the coordinators to record a missing clock event on the caller's shift",
    method: 'post',
    path: '/shifts/:id/clock-correction-requests',
    access: 'user',
    params: idParamsSchema,
    body: clockCorrectionBodySchema,
    response: clockCorrectionRequestSchema,
    handle: ({ context, params, body }) => requestClockCorrection(context, params.id, body),
  }),
];
