import type { RequestContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import { validateAvailability } from '../domain/availability.ts';
import { assertValidFields, NotPermittedError } from '../errors.ts';
import { assertOwnerOrCoordinator, requireUser } from '../policies/records.ts';
import {
  listWorkerUnavailablePeriods,
  replaceUnavailablePeriods,
} from '../repositories/availability.ts';
import type { Availability } from '../schemas/availability.ts';
import { recordAuditEvent } from './audit.ts';

export function getAvailability(context: RequestContext, workerId: string): Availability {
  const { database, organization, caller } = context;
  assertOwnerOrCoordinator(caller, requireUser(context, workerId).id);
  return { periods: listWorkerUnavailablePeriods(database, organization.id, workerId) };
}

export function saveAvailability(
  context: RequestContext,
  workerId: string,
  { periods }: Availability,
): Availability {
  const { database, organization, caller } = context;
  if (workerId !== caller.id) throw new NotPermittedError();
  assertValidFields(validateAvailability(periods));

  return runInTransaction(database, () => {
    const oldValues = getAvailability(context, workerId);
    replaceUnavailablePeriods(database, organization.id, workerId, periods);
    const newValues = getAvailability(context, workerId);
    recordAuditEvent(context, {
      action: 'availability.saved',
      entityId: workerId,
      oldValues,
      newValues,
    });
    return newValues;
  });
}
