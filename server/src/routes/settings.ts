import { defineRoute } from '../http/route.ts';
import { currentUserSchema, organizationSchema } from '../schemas/auth.ts';
import { updateCurrentUserBodySchema, updateOrganizationBodySchema } from '../schemas/users.ts';
import { updateCurrentUser, updateOrganization } from '../services/settings.ts';

export const settingsRoutes = [
  defineRoute({
    operationId: 'updateCurrentUser',
    summary: "Change the caller's notification settings",
    method: 'patch',
    path: '/me',
    access: 'user',
    body: updateCurrentUserBodySchema,
    response: currentUserSchema,
    handle: ({ context, body }) => updateCurrentUser(context, body),
  }),
  defineRoute({
    operationId: 'updateOrganization',
    summary: "Change the organization's name, time zone, clock radius or on-call number",
    method: 'patch',
    path: '/organization',
    access: 'coordinator',
    body: updateOrganizationBodySchema,
    response: organizationSchema,
    handle: ({ context, body }) => updateOrganization(context, body),
  }),
];
