import { defineCreateRoute, defineRoute } from '../http/route.ts';
import { emptyResponseSchema, idParamsSchema } from '../schemas/fields.ts';
import { pageOf } from '../schemas/pagination.ts';
import {
  createUserBodySchema,
  listUsersQuerySchema,
  updateUserBodySchema,
  userDetailSchema,
  userSchema,
} from '../schemas/users.ts';
import { createUser, getUser, listUsers, resendInvitation, updateUser } from '../services/users.ts';

export const userRoutes = [
  defineCreateRoute({
    operationId: 'createUser',
    summary: 'Add a user and email them an invitation',
    method: 'post',
    path: '/users',
    access: 'coordinator',
    body: createUserBodySchema,
    response: userSchema,
    handle: ({ context, body }) => createUser(context, body),
  }),
  defineRoute({
    operationId: 'listUsers',
    summary: 'List users by name',
    method: 'get',
    path: '/users',
    access: 'coordinator',
    query: listUsersQuerySchema,
    response: pageOf(userSchema),
    handle: ({ context, query }) => listUsers(context, query),
  }),
  defineRoute({
    operationId: 'getUser',
    summary: 'Get a user with their assigned clients and upcoming shifts',
    method: 'get',
    path: '/users/:id',
    access: 'coordinator',
    params: idParamsSchema,
    response: userDetailSchema,
    handle: ({ context, params }) => getUser(context, params.id),
  }),
  defineRoute({
    operationId: 'updateUser',
    summary:
      'Edit a user; deactivating a worker or making them a coordinator reopens their future shifts',
    method: 'patch',
    path: '/users/:id',
    access: 'coordinator',
    params: idParamsSchema,
    body: updateUserBodySchema,
    response: userSchema,
    handle: ({ context, params, body }) => updateUser(context, params.id, body),
  }),
  defineRoute({
    operationId: 'resendInvitation',
    summary: 'Email an active user their invitation again',
    method: 'post',
    path: '/users/:id/invitation',
    access: 'coordinator',
    params: idParamsSchema,
    response: emptyResponseSchema,
    handle: ({ context, params }) => resendInvitation(context, params.id),
  }),
];
