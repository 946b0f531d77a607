import { hash } from 'node:crypto';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { configureSso } from '../../src/services/sso-configuration.ts';
import { setUpProvider } from './factories.ts';
import { startOidcProvider, type EmailClaims } from './oidc-provider.ts';

export const SSO_EMAIL = 'sam@harbour.example';
export const CODE_VERIFIER = 'v'.repeat(43);
export const START_BODY = {
  email: SSO_EMAIL,
  codeChallenge: hash('sha256', CODE_VERIFIER, 'base64url'),
};

/** An organization with SSO and a user. The provider returns the current `claims` for any subject. */
export async function setUpSso(
  claims: EmailClaims = { email: SSO_EMAIL, email_verified: true },
  { hasEmailInIdToken = false } = {},
) {
  const { server, organization, createUser } = await setUpProvider();
  const user = createUser({ email: SSO_EMAIL });
  const oidcProvider = await startOidcProvider({
    callbackUrl: `${server.baseUrl}/auth/sso/callback`,
    hasEmailInIdToken,
    getClaims: () => claims,
    renderLoginPage: () => '',
  });
  onTestFinished(oidcProvider.stop);
  configureSso(server.context, {
    ...oidcProvider.clientSettings,
    orgId: organization.id,
    emailDomain: 'harbour.example',
  });

  /** Acts as the browser at the provider, and returns the path and query of its callback. */
  async function authorize({
    form = 'login=subject-1',
    redirectUri,
  }: { form?: string; redirectUri?: string } = {}) {
    const start = await server.anonymous
      .post('/auth/sso/start', { ...START_BODY, redirectUri })
      .expect(200);
    const { issuer } = oidcProvider.clientSettings;
    const browser = supertest.agent(issuer);
    const getPath = (url = '') => url.replace(issuer, '').replace(server.baseUrl, '');
    const loginRedirect = await browser.get(getPath(start.body.authorizationUrl));
    const resumeRedirect = await browser.post(getPath(loginRedirect.headers.location)).send(form);
    const callbackRedirect = await browser.get(getPath(resumeRedirect.headers.location));
    return getPath(callbackRedirect.headers.location);
  }

  async function getAppRedirect(options?: Parameters<typeof authorize>[0]) {
    const response = await server.anonymous.get(await authorize(options)).expect(302);
    return String(response.headers.location);
  }

  async function getCode() {
    return new URL(await getAppRedirect()).searchParams.get('code');
  }

  function exchangeCode(code: string | null, codeVerifier = CODE_VERIFIER) {
    return server.anonymous.post('/auth/sso/exchange', { code, codeVerifier });
  }

  return { server, user, claims, oidcProvider, authorize, getAppRedirect, getCode, exchangeCode };
}
