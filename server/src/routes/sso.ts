import { defineRedirectRoute, defineRoute } from '../http/route.ts';
import { sessionSchema } from '../schemas/auth.ts';
import {
  confirmSsoLinkBodySchema,
  exchangeSsoCodeBodySchema,
  ssoAuthorizationSchema,
  ssoCallbackQuerySchema,
  ssoExchangeResultSchema,
  startSsoBodySchema,
} from '../schemas/sso.ts';
import { completeSso, SSO_CALLBACK_PATH, startSso } from '../services/sso-authorization.ts';
import { confirmSsoLink, exchangeSsoCode } from '../services/sso-exchange.ts';

export const ssoRoutes = [
  defineRoute({
    operationId: 'startSso',
    summary: "Get the URL at which the email's organization signs its users in",
    method: 'post',
    path: '/auth/sso/start',
    access: 'public',
    body: startSsoBodySchema,
    response: ssoAuthorizationSchema,
    handle: ({ context, body }) => startSso(context, body),
  }),
  defineRedirectRoute({
    operationId: 'completeSso',
    summary: "Receive the provider's answer and redirect to the app with `code` or `error`",
    method: 'get',
    path: SSO_CALLBACK_PATH,
    access: 'public',
    query: ssoCallbackQuerySchema,
    handle: ({ context, query }) => completeSso(context, query),
  }),
  defineRoute({
    operationId: 'exchangeSsoCode',
    summary: "Exchange the redirect's code for a session, or for an email challenge",
    method: 'post',
    path: '/auth/sso/exchange',
    access: 'public',
    body: exchangeSsoCodeBodySchema,
    response: ssoExchangeResultSchema,
    handle: ({ context, body }) => exchangeSsoCode(context, body),
  }),
  defineRoute({
    operationId: 'confirmSsoLink',
    summary: 'Answer the email challenge of a first sign-in and get a session',
    method: 'post',
    path: '/auth/sso/link',
    access: 'public',
    body: confirmSsoLinkBodySchema,
    response: sessionSchema,
    handle: ({ context, body }) => confirmSsoLink(context, body),
  }),
];
