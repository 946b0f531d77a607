import { defineCreateRoute, defineRoute } from '../http/route.ts';
import { idParamsSchema } from '../schemas/fields.ts';
import { pageOf } from '../schemas/pagination.ts';
import {
  createRequestBodySchema,
  eligibilityQuerySchema,
  listRequestsQuerySchema,
  requestEligibilitySchema,
  reviewRequestBodySchema,
  shiftRequestSchema,
} from '../schemas/shift-requests.ts';
import { listRequestEligibility, listShiftRequests } from '../services/shift-request-listings.ts';
import {
  createShiftRequest,
  reviewShiftRequest,
  withdrawShiftRequest,
} from '../services/shift-requests.ts';

export const shiftRequestRoutes = [
  defineCreateRoute({
    operationId: 'createShiftRequest',
    summary: 'Request an open shift',
    method: 'post',
    path: '/shifts/:id/requests',
    access: 'worker',
    params: idParamsSchema,
    body: createRequestBodySchema,
    response: shiftRequestSchema,
    handle: ({ context, params, body }) => createShiftRequest(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listShiftRequests',
    summary: "List a worker's own requests, or the coordinators' queue or history",
    method: 'get',
    path: '/requests',
    access: 'user',
    query: listRequestsQuerySchema,
    response: pageOf(shiftRequestSchema),
    handle: ({ context, query }) => listShiftRequests(context, query),
  }),
  defineRoute({
    operationId: 'listRequestEligibility',
    summary: 'List what stops the caller from requesting each open shift in a range',
    method: 'get',
    path: '/requests/eligibility',
    access: 'worker',
    query: eligibilityQuerySchema,
    response: pageOf(requestEligibilitySchema),
    handle: ({ context, query }) => listRequestEligibility(context, query),
  }),
  defineRoute({
    operationId: 'withdrawShiftRequest',
    summary: "Withdraw the caller's pending request",
    method: 'post',
    path: '/requests/:id/withdraw',
    access: 'worker',
    params: idParamsSchema,
    response: shiftRequestSchema,
    handle: ({ context, params }) => withdrawShiftRequest(context, params.id),
  }),
  defineRoute({
    operationId: 'reviewShiftRequest',
    summary: 'Approve or reject a pending request',
    method: 'post',
    path: '/requests/:id/review',
    access: 'coordinator',
    params: idParamsSchema,
    body: reviewRequestBodySchema,
    response: shiftRequestSchema,
    handle: ({ context, params, body }) => reviewShiftRequest(context, params.id, body),
  }),
];
