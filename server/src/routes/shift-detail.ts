import { defineRoute } from '../http/route.ts';
import { idParamsSchema } from '../schemas/fields.ts';
import { shiftDetailSchema } from '../schemas/shift-detail.ts';
import { getShiftDetail } from '../services/shift-detail.ts';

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
];
