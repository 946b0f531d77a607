import { defineRoute } from '../http/route.ts';
import {
  currentUserSchema,
  requestCodeBodySchema,
  signInResultSchema,
  verifyCodeBodySchema,
} from '../schemas/auth.ts';
import { emptyResponseSchema } from '../schemas/fields.ts';
import { getCurrentUser, signOut } from '../services/sessions.ts';
import { requestSignInCode, verifySignInCode } from '../services/sign-in.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'requestSignInCode',
    summary: 'Email a sign-in code; the answer is the same for an unknown email',
    method: 'post',
    path: '/auth/code',
    access: 'public',
    body: requestCodeBodySchema,
    response: emptyResponseSchema,
    handle: ({ context, body }) => requestSignInCode(context, body.email),
  }),
  defineRoute({
    operationId: 'verifySignInCode',
    summary: 'Exchange a code for a session, or for the organizations to choose from',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: verifyCodeBodySchema,
    response: signInResultSchema,
    handle: ({ context, body }) => verifySignInCode(context, body),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Revoke the session token',
    method: 'post',
    path: '/auth/sign-out',
    access: 'user',
    response: emptyResponseSchema,
    handle: ({ context }) => signOut(context),
  }),
  defineRoute({
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user and their organization',
    method: 'get',
    path: '/me',
    access: 'user',
    response: currentUserSchema,
    handle: ({ context }) => getCurrentUser(context),
  }),
];
