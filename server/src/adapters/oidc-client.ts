import * as oidc from 'openid-client';

const PROVIDER_TIMEOUT_SECONDS = 10;
const LOOPBACK_HOSTNAMES = ['127.0.0.1', '[::1]', 'localhost'];

interface OidcClientSettings {
  issuer: string;
  clientId: string;
  clientSecret: string;
}

/** The values that bind a provider's callback to the request that started it. */
interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface OidcIdentity {
  issuer: string;
  subject: string;
  email: string | undefined;
  /** Undefined when the issuer omits the `email_verified` claim. */
  isEmailVerified: boolean | undefined;
}

export function isLoopbackUrl(url: URL): boolean {
  return LOOPBACK_HOSTNAMES.includes(url.hostname);
}

function discoverProvider({
  issuer,
  clientId,
  clientSecret,
}: OidcClientSettings): Promise<oidc.Configuration> {
  const issuerUrl = new URL(issuer);
  return oidc.discovery(issuerUrl, clientId, clientSecret, undefined, {
    timeout: PROVIDER_TIMEOUT_SECONDS,
    execute: isLoopbackUrl(issuerUrl) ? [oidc.allowInsecureRequests] : [],
  });
}

export async function createAuthorizationRequest(
  settings: OidcClientSettings,
  { callbackUrl, email }: { callbackUrl: URL; email: string },
): Promise<AuthorizationChecks & { authorizationUrl: string }> {
  const checks = {
    state: oidc.randomState(),
    nonce: oidc.randomNonce(),
    codeVerifier: oidc.randomPKCECodeVerifier(),
  };
  const authorizationUrl = oidc.buildAuthorizationUrl(await discoverProvider(settings), {
    redirect_uri: callbackUrl.href,
    scope: 'openid email',
    login_hint: email,
    // On a shared phone, the browser may still hold the previous user's session at the provider.
    prompt: 'login',
    state: checks.state,
    nonce: checks.nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(checks.codeVerifier),
    code_challenge_method: 'S256',
  });
  return { ...checks, authorizationUrl: authorizationUrl.href };
}

/** Redeems the authorization code in `callbackUrl` and returns the validated identity. */
export async function fetchIdentity(
  settings: OidcClientSettings,
  callbackUrl: URL,
  { state, nonce, codeVerifier }: AuthorizationChecks,
): Promise<OidcIdentity> {
  const provider = await discoverProvider(settings);
  const tokens = await oidc.authorizationCodeGrant(provider, callbackUrl, {
    expectedState: state,
    expectedNonce: nonce,
    pkceCodeVerifier: codeVerifier,
  });
  const idToken = tokens.claims();
  if (!idToken) throw new Error('The token response has no id_token');

  // A provider may return the email claims from its UserInfo endpoint only.
  const { email, email_verified: emailVerifiedClaim } = idToken.email
    ? idToken
    : await oidc.fetchUserInfo(provider, tokens.access_token, idToken.sub);
  return {
    issuer: idToken.iss,
    subject: idToken.sub,
    email: typeof email === 'string' ? email.trim().toLowerCase() : undefined,
    isEmailVerified: emailVerifiedClaim === undefined ? undefined : emailVerifiedClaim === true,
  };
}
