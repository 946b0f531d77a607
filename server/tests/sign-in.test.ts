import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { signInCodes } from '../src/database/schema/sessions.ts';
import { deleteExpiredSignInData } from '../src/services/sign-in.ts';
import { createProvider, setUpProvider } from './support/factories.ts';
import type { TestServer } from './support/test-server.ts';

const EXPIRED_CODE_ERRORS = { code: 'That code no longer works. Ask for a new one.' };

/** Requests a code and returns the one in the latest email. */
async function requestCode(server: TestServer, email: string) {
  await server.anonymous.post('/auth/code', { email }).expect(200);
  await waitForImmediate();
  return server.sentEmails.at(-1)?.subject.slice(0, 6) ?? '';
}

async function setUpCode() {
  const provider = await setUpProvider({ now: '2027-01-11T09:00+11:00' });
  const { server, worker } = provider;
  const code = await requestCode(server, worker.email);
  const verifyCode = (overrides: object = {}) =>
    server.anonymous.post('/auth/verify', { email: worker.email, code, ...overrides });
  return { ...provider, code, verifyCode, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function setUpTwoProviders() {
  const setup = await setUpCode();
  const secondProvider = createProvider(setup.server, { name: 'Wattle Support' });
  secondProvider.createUser({ email: setup.worker.email, role: 'coordinator' });
  return { ...setup, secondOrgId: secondProvider.organization.id };
}

describe('POST /auth/code', () => {
  it('emails six unbroken digits in an ASCII subject', async () => {
    const { server, worker } = await setUpCode();

    expect(server.sentEmails).toMatchObject([
      { to: worker.email, subject: expect.stringMatching(/^\d{6} [ -~]+$/) },
    ]);
  });

  it('answers an unknown email exactly as it answers a known one', async () => {
    const { server, worker } = await setUpProvider();

    const known = await server.anonymous.post('/auth/code', { email: worker.email });
    const unknown = await server.anonymous.post('/auth/code', { email: 'nobody@example.org' });

    expect([unknown.status, unknown.text]).toEqual([known.status, known.text]);
  });

  it('answers without waiting for the mail server', async () => {
    const { server, worker } = await setUpProvider();
    server.context.mailer.sendEmail = () => new Promise(() => {});

    await server.anonymous.post('/auth/code', { email: worker.email }).expect(200);
  });

  it('sends nothing to an unknown email', async () => {
    const { server } = await setUpProvider();

    await requestCode(server, 'nobody@example.org');

    expect(server.sentEmails).toEqual([]);
  });

  it('sends nothing to a deactivated user', async () => {
    const { server, createUser } = await setUpProvider();

    await requestCode(server, createUser({ active: false }).email);

    expect(server.sentEmails).toEqual([]);
  });

  it.each([' Zoe@Example.ORG ', 'zoe@example.org\n', '\u00a0zoe@example.org'])(
    'finds the user of the typed email %j',
    async (typedEmail) => {
      const { server, createUser } = await setUpProvider();
      createUser({ email: 'zoe@example.org' });

      await requestCode(server, typedEmail);

      expect(server.sentEmails).toMatchObject([{ to: 'zoe@example.org' }]);
    },
  );

  it.each(["hannah.o'connor@example.org", 'mia+roster@care.example.org'])(
    'accepts the email %s',
    async (email) => {
      const { server } = await setUpProvider();

      await server.anonymous.post('/auth/code', { email }).expect(200);
    },
  );

  it.each(['', 'mia', 'mia@example', 'mia @example.org'])('refuses the email %j', async (email) => {
    const { server } = await setUpProvider();

    const response = await server.anonymous.post('/auth/code', { email });

    expect(response.body.fieldErrors).toEqual({ email: 'Enter a valid email address.' });
  });

  it('stores the code only as a hash', async () => {
    const { server, worker } = await setUpCode();

    const rows = server.database
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, worker.email));

    expect(rows.get()?.codeHash).toMatch(/^[0-9a-f]{64}$/);
  });

  it('logs a mail failure without the recipient', async () => {
    const { server, worker } = await setUpProvider();
    server.context.mailer.sendEmail = () => Promise.reject(new Error(`Rejected ${worker.email}`));

    await requestCode(server, worker.email);

    expect(server.logLines.join()).toContain('sign-in email failed');
    expect(server.logLines.join()).not.toContain(worker.email);
  });
});

describe('sign-in limits', () => {
  async function setUpExhaustedQuota(email: string) {
    const { server, createUser } = await setUpProvider({ now: '2027-01-11T09:00+11:00' });
    createUser({ email: 'zoe@example.org' });
    for (let index = 0; index < 5; index += 1) await requestCode(server, email);
    return server;
  }

  it.each(['zoe@example.org', 'nobody@example.org'])(
    'refuses a sixth code within an hour for %s',
    async (email) => {
      const server = await setUpExhaustedQuota(email);
      server.setTime('2027-01-11T09:40+11:00');

      const response = await server.anonymous.post('/auth/code', { email });

      expect([response.status, response.headers['retry-after']]).toEqual([429, '1200']);
    },
  );

  it('issues a code again after an hour', async () => {
    const server = await setUpExhaustedQuota('zoe@example.org');
    server.setTime('2027-01-11T10:00+11:00');

    await server.anonymous.post('/auth/code', { email: 'zoe@example.org' }).expect(200);
  });

  it('keeps counting codes after the clean-up job', async () => {
    const server = await setUpExhaustedQuota('zoe@example.org');
    server.setTime('2027-01-11T09:59+11:00');
    deleteExpiredSignInData(server.context);

    await server.anonymous.post('/auth/code', { email: 'zoe@example.org' }).expect(429);
  });

  it('limits an address to 300 /auth requests, and no other route', async () => {
    const { server, worker } = await setUpProvider();
    for (let index = 0; index < 300; index += 1) {
      await server.anonymous.post('/auth/code', {}).expect(400);
    }

    await server.anonymous.post('/auth/code', {}).expect(429).expect('Retry-After', /^\d+$/);
    await worker.api.get('/me').expect(200);
  });
});

describe('POST /auth/verify', () => {
  it("returns a token for the code's user", async () => {
    const { server, verifyCode } = await setUpCode();
    const { token } = (await verifyCode()).body;

    const response = await server.anonymous.get('/me').auth(token, { type: 'bearer' });

    expect(response.body).toMatchObject({ name: 'Mia Tran', role: 'worker' });
  });

  it.each([' ', '-', '\u00a0'])('accepts a pasted code that holds %j', async (separator) => {
    const { code, verifyCode } = await setUpCode();

    await verifyCode({ code: ` ${code.slice(0, 3)}${separator}${code.slice(3)}\n` }).expect(200);
  });

  it('answers a wrong code with a 400 field error', async () => {
    const { wrongCode, verifyCode } = await setUpCode();

    const response = await verifyCode({ code: wrongCode }).expect(400);

    expect(response.body.fieldErrors).toEqual({
      code: "That code isn't right. Check the latest email and try again.",
    });
  });

  it('answers a wrong code the same for an unknown email', async () => {
    const { server, wrongCode, verifyCode } = await setUpCode();
    await requestCode(server, 'nobody@example.org');

    const known = await verifyCode({ code: wrongCode });
    const unknown = await verifyCode({ code: wrongCode, email: 'nobody@example.org' });

    expect(unknown.body).toEqual(known.body);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong attempts with %i', async (attemptCount, status) => {
    const { wrongCode, verifyCode } = await setUpCode();
    for (let index = 0; index < attemptCount; index += 1) await verifyCode({ code: wrongCode });

    await verifyCode().expect(status);
  });

  it.each([
    ['09:09:59', 200],
    ['09:10:00', 400],
  ])('answers a code from 09:00 at %s with %i', async (time, status) => {
    const { server, verifyCode } = await setUpCode();
    server.setTime(`2027-01-11T${time}+11:00`);

    await verifyCode().expect(status);
  });

  it('refuses a code that has been used', async () => {
    const { verifyCode } = await setUpCode();
    await verifyCode().expect(200);

    const response = await verifyCode();

    expect(response.body.fieldErrors).toEqual(EXPIRED_CODE_ERRORS);
  });

  it('refuses a code once a newer one exists', async () => {
    const { server, worker, verifyCode } = await setUpCode();
    await requestCode(server, worker.email);

    await verifyCode().expect(400);
  });

  it("refuses another email's code", async () => {
    const { coordinator, verifyCode } = await setUpCode();

    await verifyCode({ email: coordinator.email }).expect(400);
  });

  it('lists the organizations of a person who works for two providers', async () => {
    const { organization, secondOrgId, verifyCode } = await setUpTwoProviders();

    const response = await verifyCode();

    expect(response.body).toEqual({
      organizations: [
        { id: organization.id, name: 'Harbour Community Care' },
        { id: secondOrgId, name: 'Wattle Support' },
      ],
    });
  });

  it('leaves the code unused until an organization is chosen', async () => {
    const { secondOrgId, verifyCode } = await setUpTwoProviders();
    await verifyCode();

    const response = await verifyCode({ orgId: secondOrgId });

    expect(response.body.user).toMatchObject({ orgId: secondOrgId, role: 'coordinator' });
  });

  it('refuses an organization that the person does not work for', async () => {
    const { server, verifyCode } = await setUpCode();

    await verifyCode({ orgId: createProvider(server).organization.id }).expect(403);
  });
});
