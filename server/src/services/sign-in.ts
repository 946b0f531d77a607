import { randomInt } from 'node:crypto';
import type { AppContext } from '../context.ts';
import { createId } from '../database/columns.ts';
import { runInTransaction } from '../database/connection.ts';
import type { SignInCodeRow } from '../database/schema/sessions.ts';
import { addMilliseconds, addMinutes, calculateMinutesBetween } from '../domain/instant.ts';
import { formatCount } from '../domain/text.ts';
import { RateLimitError, requireRecord, ValidationError } from '../errors.ts';
import { deleteIdleSessions, listAccountsByEmail } from '../repositories/sessions.ts';
import {
  deleteSignInCodes,
  insertSignInCode,
  listSignInCodes,
  updateSignInCode,
} from '../repositories/sign-in-codes.ts';
import type { SignInResult, VerifyCodeBody } from '../schemas/auth.ts';
import type { EmptyResponse } from '../schemas/fields.ts';
import { createSession, hashSecret, SESSION_IDLE_TIMEOUT_MS } from './sessions.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_WINDOW = 5;
const CODE_WINDOW_MINUTES = 60;

const WRONG_CODE_MESSAGE = "That code isn't right. Check the latest email and try again.";

function assertCodeQuota({ database, clock }: AppContext, email: string): void {
  const windowStart = addMinutes(clock.now(), -CODE_WINDOW_MINUTES);
  const oldestCountedCode = listSignInCodes(database, email, windowStart)[MAX_CODES_PER_WINDOW - 1];
  if (!oldestCountedCode) return;
  const waitMinutes = Math.ceil(calculateMinutesBetween(windowStart, oldestCountedCode.createdAt));
  throw new RateLimitError(
    `You've asked for ${MAX_CODES_PER_WINDOW} codes in the last hour. Try again in ${formatCount(waitMinutes, 'minute')}.`,
    waitMinutes * 60,
  );
}

// The code is sent directly, because the stored email queue would hold it in plain text.
function sendCodeEmail({ mailer, logger }: AppContext, email: string, code: string): void {
  mailer
    .sendEmail({
      to: email,
      subject: `${code} is your Alongside sign-in code`,
      text: `Enter ${code} in Alongside to sign in. It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this email.`,
    })
    .catch((error: unknown) => logger.error({ error }, 'sign-in email failed'));
}

/** Does the same work for a known and an unknown email, and sends mail only after the response. */
export function requestSignInCode(context: AppContext, email: string): EmptyResponse {
  const { database, clock } = context;
  assertCodeQuota(context, email);
  const id = createId();
  const code = randomInt(1_000_000).toString().padStart(6, '0');
  insertSignInCode(database, {
    id,
    email,
    codeHash: hashSecret(id + code),
    createdAt: clock.now(),
  });
  if (listAccountsByEmail(database, email).length > 0)
    setImmediate(sendCodeEmail, context, email, code);
  return {};
}

/** Checks `code` against the latest code for `email`. Call it outside a transaction: a failed attempt is stored. */
export function requireValidCode(
  { database, clock }: AppContext,
  email: string,
  code: string,
): SignInCodeRow {
  const [latestCode] = listSignInCodes(
    database,
    email,
    addMinutes(clock.now(), -CODE_LIFETIME_MINUTES),
  );
  if (!latestCode || latestCode.usedAt || latestCode.failedAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
    throw new ValidationError({ code: 'That code no longer works. Ask for a new one.' });
  }
  if (latestCode.codeHash !== hashSecret(latestCode.id + code)) {
    updateSignInCode(database, latestCode.id, {
      failedAttemptCount: latestCode.failedAttemptCount + 1,
    });
    throw new ValidationError({ code: WRONG_CODE_MESSAGE });
  }
  return latestCode;
}

export function verifySignInCode(
  context: AppContext,
  { email, code, orgId }: VerifyCodeBody,
): SignInResult {
  const { database, clock } = context;
  const signInCode = requireValidCode(context, email, code);
  const accounts = listAccountsByEmail(database, email);
  if (accounts.length === 0) throw new ValidationError({ code: WRONG_CODE_MESSAGE });
  if (accounts.length > 1 && orgId === undefined) {
    return { organizations: accounts.map(({ organization: { id, name } }) => ({ id, name })) };
  }

  const account = requireRecord(
    accounts.find(({ user }) => orgId === undefined || user.orgId === orgId),
  );
  return runInTransaction(database, () => {
    updateSignInCode(database, signInCode.id, { usedAt: clock.now() });
    return createSession(context, account);
  });
}

export function deleteExpiredSignInData({ database, clock }: AppContext): void {
  deleteSignInCodes(database, addMinutes(clock.now(), -CODE_WINDOW_MINUTES));
  deleteIdleSessions(database, addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS));
}
