import { defineCreateRoute, defineRoute } from '../http/route.ts';
import { assignmentCheckSchema } from '../schemas/assignment-validation.ts';
import { idParamsSchema } from '../schemas/fields.ts';
import {
  cancelShiftBodySchema,
  checkShiftBodySchema,
  createShiftBodySchema,
  updateShiftBodySchema,
} from '../schemas/shift-editing.ts';
import { shiftSchema } from '../schemas/shifts.ts';
import { checkShift } from '../services/shift-check.ts';
import { cancelShift, createShift, updateShift } from '../services/shift-editing.ts';

export const shiftEditingRoutes = [
  defineCreateRoute({
    operationId: 'createShift',
    summary: 'Create an open shift, or one assigned to a worker',
    method: 'post',
    path: '/shifts',
    access: 'coordinator',
    body: createShiftBodySchema,
    response: shiftSchema,
    handle: ({ context, body }) => createShift(context, body),
  }),
  defineRoute({
    operationId: 'checkShift',
    summary: 'List the violations and warnings of a shift without saving it',
    method: 'post',
    path: '/shifts/check',
    access: 'coordinator',
    body: checkShiftBodySchema,
    response: assignmentCheckSchema,
    handle: ({ context, body }) => checkShift(context, body),
  }),
  defineRoute({
    operationId: 'updateShift',
    summary: 'Edit, assign or unassign one shift',
    method: 'patch',
    path: '/shifts/:id',
    access: 'coordinator',
    params: idParamsSchema,
    body: updateShiftBodySchema,
    response: shiftSchema,
    handle: ({ context, params, body }) => updateShift(context, params.id, body),
  }),
  defineRoute({
    operationId: 'cancelShift',
    summary: 'Cancel a shift that is not completed',
    method: 'post',
    path: '/shifts/:id/cancel',
    access: 'coordinator',
    params: idParamsSchema,
    body: cancelShiftBodySchema,
    response: shiftSchema,
    handle: ({ context, params, body }) => cancelShift(context, params.id, body),
  }),
];
