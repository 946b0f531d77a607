import type { RequestContext } from '../context.ts';
import type { ClientRow } from '../database/schema/clients.ts';
import {
  getProfileAccessEnd,
  hasProfileAccess,
  isAssignmentActive,
} from '../domain/client-access.ts';
import type { Instant } from '../domain/instant.ts';
import { NotPermittedError } from '../errors.ts';
import { findAssignment } from '../repositories/assignments.ts';
import { hasShiftWithClient } from '../repositories/client-directory.ts';
import { requireClient } from './records.ts';

export interface VisibleClient extends ClientRow {
  /** Set only for a worker whose assignment has ended. */
  accessEndsAt: Instant | null;
}

/**
 * Loads a client whose profile the caller may open: any for a coordinator; for a worker, an
 * assigned client, or the client of one of their shifts until 30 days after the assignment ended.
 */
export function requireVisibleClient(context: RequestContext, clientId: string): VisibleClient {
  const { database, clock, organization, caller } = context;
  const client = requireClient(context, clientId);
  if (caller.role === 'coordinator') return { ...client, accessEndsAt: null };

  const key = { workerId: caller.id, clientId };
  const assignment = findAssignment(database, organization.id, key);
  if (!assignment || !hasProfileAccess(assignment, clock.now())) throw new NotPermittedError();
  if (!isAssignmentActive(assignment) && !hasShiftWithClient(database, organization.id, key)) {
    throw new NotPermittedError();
  }
  return { ...client, accessEndsAt: getProfileAccessEnd(assignment) };
}
