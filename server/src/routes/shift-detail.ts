import { defineRoute } from '../http/route.ts';
import { idParamsSchema } from '../schemas/fields.ts';
import { pageQuerySchema } from '../schemas/pagination.ts';
import { shiftDetailSchema } from '../schemas/shift-detail.ts';
import { shiftHistoryPageSchema } from '../schemas/shift-history.ts';
import { getShiftDetail } from '../services/shift-detail.ts';
import { listShiftHistory } from '../services/shift-history.ts';

export const shiftDetailRoutes = [
  defineRoute({
    operationId: 'getShift',
    summary: 'Get a shift with the records of it that the caller may see',
    method: 'get',
    path: '/shifts/:id',
    access: 'user',
    params: idParamsSchema,
    response: shiftDetailSchema,
    handle: ({ context, params }) => getShiftDetail(context, params.id),
  }),
  defineRoute({
    operationId: 'listShiftHistory',
    summary: 'List the changes to a shift and its records as user-facing text, newest first',
    method: 'get',
    path: '/shifts/:id/history',
    access: 'coordinator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: shiftHistoryPageSchema,
    handle: ({ context, params, query }) => listShiftHistory(context, params.id, query),
  }),
];
