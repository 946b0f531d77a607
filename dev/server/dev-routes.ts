import { randomUUID } from 'node:crypto';
import express, { Router } from 'express';
import type { AppContext } from '../../server/src/context.ts';
import { ApiError, ValidationError } from '../../server/src/errors.ts';
import { createErrorHandler } from '../../server/src/http/error-handler.ts';
import { listAccountsByEmail } from '../../server/src/repositories/sessions.ts';
import { emailSchema, instantSchema, timeZoneSchema } from '../../server/src/schemas/fields.ts';
import { createOrganization } from '../../server/src/services/organization-setup.ts';
import { createSession } from '../../server/src/services/sessions.ts';
import type { AdjustableClock } from './adjustable-clock.ts';
import { DEMO_LOGIN_EMAILS } from './demo/people.ts';
import type { JobRunner } from './job-runner.ts';
import type { SmtpReceiver } from './smtp-receiver.ts';

type StringSchema = typeof emailSchema | typeof instantSchema;

function parseField(name: string, schema: StringSchema, value: unknown): string {
  const result = schema.safeParse(value);
  if (!result.success) throw new ValidationError({ [name]: result.error.issues[0]?.message });
  return result.data;
}

/** Routes for the preview's panel and for tests. They need no token. */
export function createDevRouter(
  context: AppContext & { clock: AdjustableClock },
  smtpReceiver: SmtpReceiver,
  jobRunner: JobRunner,
): Router {
  const { database, clock, logger } = context;
  const router = Router().use(express.json());

  router.get('/logins', (_request, response) => {
    const logins = DEMO_LOGIN_EMAILS.flatMap((email) => {
      const accounts = listAccountsByEmail(database, email);
      const user = accounts[0]?.user;
      const organizationName = accounts.map(({ organization }) => organization.name).join(' and ');
      return user ? [{ name: user.name, email, role: user.role, organizationName }] : [];
    });
    response.json(logins);
  });

  router.get('/sign-in-code', async (request, response) => {
    const email = parseField('email', emailSchema, request.query.email);
    const code = await smtpReceiver.takeSignInCode(email);
    if (!code) throw new ApiError(404, 'no_code', `No sign-in code arrived for "${email}"`);
    response.json({ code });
  });

  router.get('/emails', (request, response) => {
    const recipient = request.query.to && parseField('to', emailSchema, request.query.to);
    response.json(smtpReceiver.emails.filter(({ to }) => !recipient || to === recipient));
  });

  router.post('/organizations', (request, response) => {
    const timeZone: unknown = request.body?.timeZone ?? 'Australia/Sydney';
    const { organization, coordinator } = createOrganization(context, {
      name: 'Wattle Support Services',
      timeZone: parseField('timeZone', timeZoneSchema, timeZone),
      coordinatorName: 'Grace Nguyen',
      coordinatorEmail: `coordinator-${randomUUID()}@example.org`,
    });
    response.json({ coordinator: createSession(context, { organization, user: coordinator }) });
  });

  router.post('/sessions', (request, response) => {
    const email = parseField('email', emailSchema, request.body?.email);
    const orgId: unknown = request.body.orgId;
    const account = listAccountsByEmail(database, email).find(
      ({ user }) => orgId === undefined || user.orgId === orgId,
    );
    if (!account) throw new ApiError(404, 'no_user', `No active user has the email "${email}"`);
    response.json(createSession(context, account));
  });

  router.post('/clock', (request, response) => {
    clock.setTime(parseField('now', instantSchema, request.body?.now));
    response.json({ now: clock.now() });
  });

  router.post('/jobs', async (_request, response) => {
    await jobRunner.runJobsNow();
    response.json({});
  });

  return router.use(createErrorHandler(logger));
}
