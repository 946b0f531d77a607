import {
  createAuthorizationRequest,
  fetchIdentity,
  type OidcIdentity,
} from '../adapters/oidc-client.ts';
import type { Config } from '../config.ts';
import type { AppContext } from '../context.ts';
import type { SsoAttemptRow, SsoConnectionRow } from '../database/schema/sso.ts';
import { addMinutes } from '../domain/instant.ts';
import { SSO_APP_REDIRECT_URI, SSO_ERROR_MESSAGES, type SsoErrorCode } from '../domain/sso.ts';
import { ApiError, ValidationError } from '../errors.ts';
import { listAccountsByEmail } from '../repositories/sessions.ts';
import {
  deleteExpiredSsoRows,
  deleteSsoAttempt,
  findSsoConnection,
  findSsoConnectionByDomain,
  findUserBySsoIdentity,
  insertSsoAttempt,
} from '../repositories/sso.ts';
import type { SsoAuthorization, SsoCallbackQuery, StartSsoBody } from '../schemas/sso.ts';
import { hashSecret } from './sessions.ts';
import { issueSsoCode } from './sso-exchange.ts';

export const SSO_CALLBACK_PATH = '/auth/sso/callback';

const ATTEMPT_LIFETIME_MINUTES = 10;
const CODE_LIFETIME_MINUTES = 1;

type SsoFailure = { error: SsoErrorCode };

function getCallbackUrl({ publicUrl }: Config): URL {
  return new URL(publicUrl.replace(/\/$/, '') + SSO_CALLBACK_PATH);
}

function getEmailDomain(email: string): string {
  return email.slice(email.lastIndexOf('@') + 1);
}

function isAllowedRedirectUri({ corsOrigins }: Config, redirectUri: string): boolean {
  if (redirectUri === SSO_APP_REDIRECT_URI) return true;
  return URL.canParse(redirectUri) && corsOrigins.includes(new URL(redirectUri).origin);
}

function withQuery(url: string | URL, parameters: Record<string, string>): URL {
  const result = new URL(url);
  result.search = new URLSearchParams(parameters).toString();
  return result;
}

/** The answer depends on the email's domain only, so it does not reveal who has an account. */
export async function startSso(
  { database, clock, config, logger }: AppContext,
  { email, codeChallenge, redirectUri = SSO_APP_REDIRECT_URI }: StartSsoBody,
): Promise<SsoAuthorization> {
  if (!isAllowedRedirectUri(config, redirectUri)) {
    throw new ValidationError({ redirectUri: "Single sign-on can't return to that address." });
  }
  const connection = findSsoConnectionByDomain(database, getEmailDomain(email));
  if (!connection) {
    throw new ValidationError({
      email: "Single sign-on isn't set up for this email. Sign in with an emailed code instead.",
    });
  }

  const request = await createAuthorizationRequest(connection, {
    callbackUrl: getCallbackUrl(config),
    email,
  }).catch((error: unknown) => {
    logger.error({ error, orgId: connection.orgId }, 'OIDC discovery failed');
    throw new ApiError(503, 'sso_unavailable', SSO_ERROR_MESSAGES.provider_error);
  });
  deleteExpiredSsoRows(database, clock.now());
  insertSsoAttempt(database, {
    stateHash: hashSecret(request.state),
    orgId: connection.orgId,
    nonce: request.nonce,
    providerCodeVerifier: request.codeVerifier,
    appCodeChallenge: codeChallenge,
    redirectUri,
    expiresAt: addMinutes(clock.now(), ATTEMPT_LIFETIME_MINUTES),
  });
  return { authorizationUrl: request.authorizationUrl };
}

/** Matches by issuer and subject. The email identifies a user only until their first link. */
function matchUser(
  { database }: AppContext,
  { orgId, emailDomain }: SsoConnectionRow,
  identity: OidcIdentity,
): { userId: string; requiresEmailCode: boolean } | SsoFailure {
  const linkedUser = findUserBySsoIdentity(database, orgId, identity);
  if (linkedUser) {
    return linkedUser.active
      ? { userId: linkedUser.id, requiresEmailCode: false }
      : { error: 'unknown_user' };
  }

  const { email, isEmailVerified, issuer } = identity;
  if (!email || getEmailDomain(email) !== emailDomain) return { error: 'unknown_user' };
  if (isEmailVerified === false) return { error: 'email_unverified' };
  const user = listAccountsByEmail(database, email).find(
    (account) => account.user.orgId === orgId,
  )?.user;
  // A user who is linked to another subject of this issuer is a previous holder of the address.
  if (!user || user.authIssuer === issuer) return { error: 'unknown_user' };
  return { userId: user.id, requiresEmailCode: isEmailVerified === undefined };
}

async function resolveAttempt(
  context: AppContext,
  attempt: SsoAttemptRow,
  query: SsoCallbackQuery & { state: string },
): Promise<{ code: string } | SsoFailure> {
  const { database, clock, config, logger } = context;
  const connection = findSsoConnection(database, attempt.orgId);
  if (!connection || attempt.expiresAt <= clock.now()) return { error: 'expired' };
  if (query.error === 'access_denied') return { error: 'cancelled' };

  let identity: OidcIdentity;
  try {
    identity = await fetchIdentity(connection, withQuery(getCallbackUrl(config), query), {
      state: query.state,
      nonce: attempt.nonce,
      codeVerifier: attempt.providerCodeVerifier,
    });
  } catch (error) {
    logger.error({ error, orgId: attempt.orgId }, 'OIDC code exchange failed');
    return { error: 'provider_error' };
  }

  const match = matchUser(context, connection, identity);
  if ('error' in match) return match;
  const { issuer, subject } = identity;
  const grant = { ...match, issuer, subject, appCodeChallenge: attempt.appCodeChallenge };
  return { code: issueSsoCode(context, grant, CODE_LIFETIME_MINUTES) };
}

/** Returns the app's URL with either `code` or `error`. It never carries a session token. */
export async function completeSso(
  context: AppContext,
  { state = '', ...query }: SsoCallbackQuery,
): Promise<string> {
  const attempt = deleteSsoAttempt(context.database, hashSecret(state));
  if (!attempt) return withQuery(SSO_APP_REDIRECT_URI, { error: 'expired' }).href;
  const outcome = await resolveAttempt(context, attempt, { ...query, state });
  return withQuery(attempt.redirectUri, outcome).href;
}
