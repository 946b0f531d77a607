import { defineCreateRoute, defineRoute } from '../http/route.ts';
import {
  assignmentFilterSchema,
  assignmentKeySchema,
  assignmentSchema,
  createAssignmentBodySchema,
  endedAssignmentSchema,
  futureShiftCountSchema,
  listAssignmentsQuerySchema,
} from '../schemas/assignments.ts';
import { pageOf } from '../schemas/pagination.ts';
import {
  countFutureShifts,
  createAssignment,
  endAssignment,
  listAssignments,
} from '../services/assignments.ts';

export const assignmentRoutes = [
  defineCreateRoute({
    operationId: 'createAssignment',
    summary: 'Assign a worker to a client; a current assignment is returned unchanged',
    method: 'post',
    path: '/assignments',
    access: 'coordinator',
    body: createAssignmentBodySchema,
    response: assignmentSchema,
    handle: ({ context, body }) => createAssignment(context, body),
  }),
  defineRoute({
    operationId: 'listAssignments',
    summary: 'List the current assignments of a worker or of a client',
    method: 'get',
    path: '/assignments',
    access: 'coordinator',
    query: listAssignmentsQuerySchema,
    response: pageOf(assignmentSchema),
    handle: ({ context, query }) => listAssignments(context, query),
  }),
  defineRoute({
    operationId: 'endAssignment',
    summary: "End an assignment and reopen the worker's future shifts with the client",
    method: 'post',
    path: '/assignments/end',
    access: 'coordinator',
    body: assignmentKeySchema,
    response: endedAssignmentSchema,
    handle: ({ context, body }) => endAssignment(context, body),
  }),
  defineRoute({
    operationId: 'countFutureShifts',
    summary:
      'Count the shifts affected by deactivating a worker or a client, or, with both ids, by ending their assignment',
    method: 'get',
    path: '/future-shifts/count',
    access: 'coordinator',
    query: assignmentFilterSchema,
    response: futureShiftCountSchema,
    handle: ({ context, query }) => countFutureShifts(context, query),
  }),
];
