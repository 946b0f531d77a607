import { defineRoute } from '../http/route.ts';
import { idParamsSchema } from '../schemas/fields.ts';
import {
  candidatePageSchema,
  candidateQuerySchema,
  coverAlertResultSchema,
} from '../schemas/shift-candidates.ts';
import { releaseShiftBodySchema } from '../schemas/shift-editing.ts';
import { shiftSchema } from '../schemas/shifts.ts';
import {
  alertAvailableWorkers,
  listShiftCandidates,
  releaseShift,
} from '../services/shift-cover.ts';

export const shiftCoverRoutes = [
  defineRoute({
    operationId: 'releaseShift',
    summary: "Give up the caller's shift before it starts, which reopens it",
    method: 'post',
    path: '/shifts/:id/release',
    access: 'worker',
    params: idParamsSchema,
    body: releaseShiftBodySchema,
    response: shiftSchema,
    handle: ({ context, params, body }) => releaseShift(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listShiftCandidates',
    summary: 'Rank every active worker for a shift',
    method: 'get',
    path: '/shifts/:id/candidates',
    access: 'coordinator',
    params: idParamsSchema,
    query: candidateQuerySchema,
    response: candidatePageSchema,
    handle: ({ context, params, query }) => listShiftCandidates(context, params.id, query),
  }),
  defineRoute({
    operationId: 'alertAvailableWorkers',
    summary: 'Alert the workers who are free for an open shift',
    method: 'post',
    path: '/shifts/:id/alert-workers',
    access: 'coordinator',
    params: idParamsSchema,
    response: coverAlertResultSchema,
    handle: ({ context, params }) => alertAvailableWorkers(context, params.id),
  }),
];
