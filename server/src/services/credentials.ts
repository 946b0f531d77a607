import type { RequestContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import type { CredentialRow } from '../database/schema/credentials.ts';
import {
  CREDENTIAL_TYPES,
  getCredentialStatus,
  validateCredential,
} from '../domain/credentials.ts';
import { calculateDaysBetween, type LocalDate } from '../domain/local-date.ts';
import { toLocalDate } from '../domain/time-zone.ts';
import { assertValidFields } from '../errors.ts';
import { assertOwnerOrCoordinator, requireUser } from '../policies/records.ts';
import {
  deleteCredential,
  findCredential,
  listWorkerCredentials,
  upsertCredential,
  type CredentialKey,
} from '../repositories/credentials.ts';
import type { Credential, SaveCredentialBody } from '../schemas/credentials.ts';
import type { EmptyResponse } from '../schemas/fields.ts';
import type { Page } from '../schemas/pagination.ts';
import { recordAuditEvent } from './audit.ts';

function toCredential(
  { workerId, type, number, expiryDate }: Omit<CredentialRow, 'orgId'>,
  today: LocalDate,
): Credential {
  return {
    workerId,
    type,
    number,
    expiryDate,
    status: getCredentialStatus(expiryDate, today),
    daysUntilExpiry: calculateDaysBetween(today, expiryDate),
  };
}

/** A worker has at most one credential of each type, so the list is always a single page. */
export function listCredentials(context: RequestContext, workerId: string): Page<Credential> {
  const { database, clock, organization, caller } = context;
  assertOwnerOrCoordinator(caller, requireUser(context, workerId).id);
  const today = toLocalDate(clock.now(), organization.timeZone);
  const items = listWorkerCredentials(database, organization.id, workerId)
    .map((credential) => toCredential(credential, today))
    .sort((a, b) => CREDENTIAL_TYPES.indexOf(a.type) - CREDENTIAL_TYPES.indexOf(b.type));
  return { items, nextCursor: null };
}

export function saveCredential(
  context: RequestContext,
  key: CredentialKey,
  body: SaveCredentialBody,
): Credential {
  const { database, clock, organization } = context;
  return runInTransaction(database, () => {
    requireUser(context, key.workerId);
    assertValidFields(validateCredential(body));

    const previous = findCredential(database, organization.id, key);
    // A new expiryDate restarts the alerts; a corrected number does not repeat them.
    const alertedStage = previous?.expiryDate === body.expiryDate ? previous.alertedStage : null;
    const credential = { ...key, ...body, alertedStage };
    upsertCredential(database, organization.id, credential);
    recordAuditEvent(context, {
      action: 'credential.saved',
      entityId: key.workerId,
      oldValues: previous,
      newValues: credential,
    });
    return toCredential(credential, toLocalDate(clock.now(), organization.timeZone));
  });
}

/** Removing a credential that is not recorded succeeds, so a retry is safe. */
export function removeCredential(context: RequestContext, key: CredentialKey): EmptyResponse {
  const { database, organization } = context;
  return runInTransaction(database, () => {
    requireUser(context, key.workerId);
    const credential = findCredential(database, organization.id, key);
    if (credential) {
      deleteCredential(database, organization.id, key);
      recordAuditEvent(context, {
        action: 'credential.removed',
        entityId: key.workerId,
        oldValues: credential,
      });
    }
    return {};
  });
}
