import { hash, randomBytes } from 'node:crypto';
import type { AppContext, DatabaseContext, RequestContext } from '../context.ts';
import { extendObject } from '../domain/extend-object.ts';
import { DAY_MS, HOUR_MS } from '../domain/instant.ts';
import { requireRecord, UnauthenticatedError } from '../errors.ts';
import {
  deleteSession,
  findAccount,
  findActiveSession,
  insertSession,
  updateSessionLastUsedAt,
  type Account,
} from '../repositories/sessions.ts';
import type { CurrentUser, Session } from '../schemas/auth.ts';
import type { EmptyResponse } from '../schemas/fields.ts';

export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
const LAST_USED_WRITE_INTERVAL_MS = HOUR_MS;

export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}

function toCurrentUser({ user, organization }: Account): CurrentUser {
  const { id, orgId, name, email, role, emailRosterChanges } = user;
  const { createdAt, ...organizationSettings } = organization;
  return { id, orgId, name, email, role, emailRosterChanges, organization: organizationSettings };
}

export function createSession({ database, clock }: DatabaseContext, account: Account): Session {
  const token = randomBytes(32).toString('base64url');
  const now = clock.now();
  insertSession(database, {
    tokenHash: hashSecret(token),
    userId: account.user.id,
    createdAt: now,
    lastUsedAt: now,
  });
  return { token, user: toCurrentUser(account) };
}

export function authenticateSession(
  context: AppContext,
  token: string | undefined,
): RequestContext {
  if (!token) throw new UnauthenticatedError();
  const sessionTokenHash = hashSecret(token);
  const session = findActiveSession(context.database, sessionTokenHash);
  if (!session) throw new UnauthenticatedError();

  const now = context.clock.now();
  const idleMs = Date.parse(now) - Date.parse(session.lastUsedAt);
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) throw new UnauthenticatedError();
  if (idleMs >= LAST_USED_WRITE_INTERVAL_MS)
    updateSessionLastUsedAt(context.database, sessionTokenHash, now);
  return extendObject(context, {
    caller: session.caller,
    organization: session.organization,
    sessionTokenHash,
  });
}

export function getCurrentUser({ database, caller }: RequestContext): CurrentUser {
  return toCurrentUser(requireRecord(findAccount(database, caller.id)));
}

export function signOut({ database, sessionTokenHash }: RequestContext): EmptyResponse {
  deleteSession(database, sessionTokenHash);
  return {};
}
