import type { Caller, OrganizationContext } from '../context.ts';
import type { ClientRow } from '../database/schema/clients.ts';
import type { UserRow } from '../database/schema/users.ts';
import { NotPermittedError, requireRecord } from '../errors.ts';
import { findClient } from '../repositories/clients.ts';
import { findUser } from '../repositories/users.ts';

/** The owner to which a list of records is limited: the worker, or undefined for a coordinator. */
export function getOwnerFilter(caller: Caller): string | undefined {
  return caller.role === 'coordinator' ? undefined : caller.id;
}

export function assertOwnerOrCoordinator(caller: Caller, ownerId: string): void {
  if (caller.role !== 'coordinator' && caller.id !== ownerId) throw new NotPermittedError();
}

/** Loads a user of the organization. Call it for every user id in a request. */
export function requireUser(
  { database, organization }: OrganizationContext,
  userId: string,
): UserRow {
  return requireRecord(findUser(database, organization.id, userId));
}

/** Loads a client of the organization. It does not check a worker's assignment. */
export function requireClient(
  { database, organization }: OrganizationContext,
  clientId: string,
): ClientRow {
  return requireRecord(findClient(database, organization.id, clientId));
}
