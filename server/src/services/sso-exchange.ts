import { hash, randomBytes } from 'node:crypto';
import type { AppContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import type { SsoCodeRow } from '../database/schema/sso.ts';
import { addMinutes } from '../domain/instant.ts';
import { SSO_ERROR_MESSAGES } from '../domain/sso.ts';
import { BusinessRuleError } from '../errors.ts';
import { findAccount, type Account } from '../repositories/sessions.ts';
import { updateSignInCode } from '../repositories/sign-in-codes.ts';
import {
  deleteSsoCode,
  findSsoCode,
  findUserBySsoIdentity,
  insertSsoCode,
} from '../repositories/sso.ts';
import { updateUserRow } from '../repositories/user-directory.ts';
import type { Session } from '../schemas/auth.ts';
import type { ConfirmSsoLinkBody, ExchangeSsoCodeBody, SsoExchangeResult } from '../schemas/sso.ts';
import { recordAuditEvent } from './audit.ts';
import { createSession, hashSecret } from './sessions.ts';
import { requestSignInCode, requireValidCode } from './sign-in.ts';

const LINK_TOKEN_LIFETIME_MINUTES = 15;

export function issueSsoCode(
  { database, clock }: AppContext,
  grant: Omit<SsoCodeRow, 'codeHash' | 'expiresAt'>,
  lifetimeMinutes: number,
): string {
  const code = randomBytes(32).toString('base64url');
  insertSsoCode(database, {
    ...grant,
    codeHash: hashSecret(code),
    expiresAt: addMinutes(clock.now(), lifetimeMinutes),
  });
  return code;
}

function createExpiredError(): BusinessRuleError {
  return new BusinessRuleError('sso_expired', SSO_ERROR_MESSAGES.expired);
}

function requireValidGrant(
  { database, clock }: AppContext,
  code: string,
  codeVerifier: string,
): { grant: SsoCodeRow; account: Account } {
  const grant = findSsoCode(database, hashSecret(code));
  const account = grant && findAccount(database, grant.userId);
  if (
    !grant ||
    !account ||
    grant.expiresAt <= clock.now() ||
    grant.appCodeChallenge !== hash('sha256', codeVerifier, 'base64url')
  ) {
    throw createExpiredError();
  }
  return { grant, account };
}

/** Consumes the grant and, on a first sign-in, links its identity. Call it inside a transaction. */
function redeemGrant(context: AppContext, grant: SsoCodeRow, account: Account): Session {
  const { database } = context;
  const { user, organization } = account;
  const identity = { issuer: grant.issuer, subject: grant.subject };
  deleteSsoCode(database, grant.codeHash);

  const linkedUser = findUserBySsoIdentity(database, organization.id, identity);
  if (linkedUser?.id !== user.id) {
    // Another sign-in may have linked the identity or the user since the grant was issued.
    if (linkedUser || user.authIssuer === identity.issuer) throw createExpiredError();
    updateUserRow(database, organization.id, user.id, {
      authIssuer: identity.issuer,
      authSubject: identity.subject,
    });
    recordAuditEvent(
      { ...context, organization, caller: user },
      { action: 'user.sso_linked', entityId: user.id, newValues: identity },
    );
  }
  return createSession(context, account);
}

export function exchangeSsoCode(
  context: AppContext,
  { code, codeVerifier }: ExchangeSsoCodeBody,
): SsoExchangeResult {
  return runInTransaction(context.database, () => {
    const { grant, account } = requireValidGrant(context, code, codeVerifier);
    if (!grant.requiresEmailCode) return redeemGrant(context, grant, account);

    // An email can take longer to arrive than the redirect's code lasts, so a token replaces it.
    deleteSsoCode(context.database, grant.codeHash);
    const linkToken = issueSsoCode(context, grant, LINK_TOKEN_LIFETIME_MINUTES);
    requestSignInCode(context, account.user.email);
    return { email: account.user.email, linkToken };
  });
}

export function confirmSsoLink(
  context: AppContext,
  { linkToken, codeVerifier, code }: ConfirmSsoLinkBody,
): Session {
  const { database, clock } = context;
  const { grant, account } = requireValidGrant(context, linkToken, codeVerifier);
  const signInCode = requireValidCode(context, account.user.email, code);
  return runInTransaction(database, () => {
    updateSignInCode(database, signInCode.id, { usedAt: clock.now() });
    return redeemGrant(context, grant, account);
  });
}
