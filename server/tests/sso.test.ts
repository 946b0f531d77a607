import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { users } from '../src/database/schema/users.ts';
import { createProvider } from './support/factories.ts';
import { CODE_VERIFIER, setUpSso, SSO_EMAIL, START_BODY } from './support/sso-setup.ts';

describe('POST /auth/sso/start', () => {
  it('gives a field error for an email domain without SSO', async () => {
    const { server } = await setUpSso();

    const response = await server.anonymous.post('/auth/sso/start', {
      ...START_BODY,
      email: 'sam@other.example',
    });

    expect(response.body.fieldErrors).toEqual({
      email: "Single sign-on isn't set up for this email. Sign in with an emailed code instead.",
    });
  });

  it.each(['https://other.example/', 'alongside://other', 'not a url'])(
    'rejects the redirectUri %s',
    async (redirectUri) => {
      const { server } = await setUpSso();

      await server.anonymous.post('/auth/sso/start', { ...START_BODY, redirectUri }).expect(400);
    },
  );

  it('answers 503 when the provider is unreachable', async () => {
    const { server, oidcProvider } = await setUpSso();
    oidcProvider.stop();

    await server.anonymous.post('/auth/sso/start', START_BODY).expect(503);
  });
});

describe('GET /auth/sso/callback', () => {
  it('redirects to the app with a code and nothing else', async () => {
    const { getAppRedirect } = await setUpSso();

    expect(await getAppRedirect()).toMatch(/^alongside:\/\/sso\?code=[\w-]{43}$/);
  });

  it('redirects to an origin in CORS_ORIGINS', async () => {
    const { server, getAppRedirect } = await setUpSso();
    server.context.config.corsOrigins = ['https://preview.example'];

    const redirect = await getAppRedirect({ redirectUri: 'https://preview.example/sso' });

    expect(redirect).toMatch(/^https:\/\/preview\.example\/sso\?code=/);
  });

  it('reports a sign-in that was cancelled at the provider', async () => {
    const { getAppRedirect } = await setUpSso();

    expect(await getAppRedirect({ form: 'cancel=1' })).toBe('alongside://sso?error=cancelled');
  });

  it('rejects an email that has no user', async () => {
    const { getAppRedirect } = await setUpSso({
      email: 'new@harbour.example',
      email_verified: true,
    });

    expect(await getAppRedirect()).toBe('alongside://sso?error=unknown_user');
  });

  it("rejects the email of another organization's user", async () => {
    const { server, getAppRedirect } = await setUpSso({
      email: 'kim@harbour.example',
      email_verified: true,
    });
    createProvider(server).createUser({ email: 'kim@harbour.example' });

    expect(await getAppRedirect()).toBe('alongside://sso?error=unknown_user');
  });

  it('rejects an unverified email', async () => {
    const { getAppRedirect } = await setUpSso({ email: SSO_EMAIL, email_verified: false });

    expect(await getAppRedirect()).toBe('alongside://sso?error=email_unverified');
  });

  it('rejects a second subject with the email of a linked user', async () => {
    const { getAppRedirect, getCode, exchangeCode } = await setUpSso();
    await exchangeCode(await getCode()).expect(200);

    expect(await getAppRedirect({ form: 'login=subject-2' })).toBe(
      'alongside://sso?error=unknown_user',
    );
  });

  it('rejects a linked user who has been deactivated', async () => {
    const { server, user, getAppRedirect, getCode, exchangeCode } = await setUpSso();
    await exchangeCode(await getCode()).expect(200);
    server.database.update(users).set({ active: false }).where(eq(users.id, user.id)).run();

    expect(await getAppRedirect()).toBe('alongside://sso?error=unknown_user');
  });

  it('rejects a replayed callback', async () => {
    const { server, authorize } = await setUpSso();
    const callbackPath = await authorize();
    await server.anonymous.get(callbackPath);

    await server.anonymous.get(callbackPath).expect('Location', 'alongside://sso?error=expired');
  });

  it('reports an authorization code that the provider refuses', async () => {
    const { server, authorize } = await setUpSso();
    const callbackPath = (await authorize()).replace('code=', 'code=x');

    await server.anonymous
      .get(callbackPath)
      .expect('Location', 'alongside://sso?error=provider_error');
  });
});

describe('POST /auth/sso/exchange', () => {
  it("returns a working session for the provider's user", async () => {
    const { server, getCode, exchangeCode } = await setUpSso();
    const { body } = await exchangeCode(await getCode()).expect(200);

    const response = await server.anonymous.get('/me').auth(body.token, { type: 'bearer' });

    expect(response.body.email).toBe('sam@harbour.example');
  });

  it('identifies a linked user by subject after their email changes at the provider', async () => {
    const { user, claims, getCode, exchangeCode } = await setUpSso();
    await exchangeCode(await getCode()).expect(200);
    claims.email = 'samuel@harbour.example';

    const response = await exchangeCode(await getCode());

    expect(response.body.user.id).toBe(user.id);
  });

  it('rejects a replayed code', async () => {
    const { getCode, exchangeCode } = await setUpSso();
    const code = await getCode();
    await exchangeCode(code).expect(200);

    await exchangeCode(code).expect(422);
  });

  it('rejects a wrong code verifier', async () => {
    const { getCode, exchangeCode } = await setUpSso();

    await exchangeCode(await getCode(), 'w'.repeat(43)).expect(422);
  });

  it.each([
    ['08:50:59', 200],
    ['08:51:00', 422],
  ])('answers a code issued at 08:50:00 and sent at %s with %i', async (time, status) => {
    const { server, getCode, exchangeCode } = await setUpSso();
    const code = await getCode();
    server.setTime(`2027-01-11T${time}+11:00`);

    await exchangeCode(code).expect(status);
  });
});

describe('an issuer that omits email_verified', () => {
  async function setUpChallenge() {
    const sso = await setUpSso({ email: SSO_EMAIL }, { hasEmailInIdToken: true });
    const { body: challenge } = await sso.exchangeCode(await sso.getCode()).expect(200);
    await vi.waitUntil(() => sso.server.sentEmails.length > 0);
    const emailedCode = sso.server.sentEmails[0]?.subject.slice(0, 6);
    const confirmLink = (code = emailedCode) =>
      sso.server.anonymous.post('/auth/sso/link', {
        linkToken: challenge.linkToken,
        codeVerifier: CODE_VERIFIER,
        code,
      });
    return { ...sso, challenge, emailedCode, confirmLink };
  }

  it('gets a challenge instead of a session', async () => {
    const { challenge } = await setUpChallenge();

    expect(challenge).toEqual({ email: 'sam@harbour.example', linkToken: expect.any(String) });
  });

  it('gets no session by exchanging the link token', async () => {
    const { challenge, exchangeCode } = await setUpChallenge();

    const response = await exchangeCode(challenge.linkToken);

    expect(response.body.token).toBeUndefined();
  });

  it('signs in with the emailed code five minutes later', async () => {
    const { server, user, confirmLink } = await setUpChallenge();
    server.setTime('2027-01-11T08:55+11:00');

    expect((await confirmLink()).body.user.id).toBe(user.id);
  });

  it('gives a field error for a wrong emailed code', async () => {
    const { emailedCode, confirmLink } = await setUpChallenge();

    const response = await confirmLink(emailedCode === '000000' ? '111111' : '000000');

    expect(Object.keys(response.body.fieldErrors)).toEqual(['code']);
  });

  it('needs no emailed code after the first link', async () => {
    const { user, confirmLink, getCode, exchangeCode } = await setUpChallenge();
    await confirmLink().expect(200);

    expect((await exchangeCode(await getCode())).body.user.id).toBe(user.id);
  });
});
