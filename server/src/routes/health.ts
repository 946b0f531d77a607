import { z } from 'zod';
import { defineRoute } from '../http/route.ts';
import { checkHealth } from '../services/health.ts';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handle: ({ context }) => checkHealth(context),
  }),
];
