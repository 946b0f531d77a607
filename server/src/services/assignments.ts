import type { RequestContext } from '../context.ts';
import { runInTransaction } from '../database/connection.ts';
import type { ShiftRow } from '../database/schema/shifts.ts';
import { normalizeSearchText } from '../domain/text.ts';
import { BusinessRuleError, ConflictError, requireRecord, ValidationError } from '../errors.ts';
import { requireClient, requireUser } from '../policies/records.ts';
import {
  findAssignmentListing,
  listCurrentAssignments,
  setAssignmentEndedAt,
} from '../repositories/assignment-listings.ts';
import type { AssignmentKey } from '../repositories/assignments.ts';
import { listUnstartedShifts } from '../repositories/shift-staffing.ts';
import type {
  Assignment,
  AssignmentFilter,
  CreateAssignmentBody,
  EndedAssignment,
  FutureShiftCount,
  ListAssignmentsQuery,
} from '../schemas/assignments.ts';
import { toPage, type Page } from '../schemas/pagination.ts';
import { recordAuditEvent } from './audit.ts';
import { createOnce, type CreateResult } from './idempotency.ts';
import { clearWorkerFromSeries } from './series-staffing.ts';
import { ensureAssignment, reopenShifts } from './shift-staffing.ts';

type CheckedFilter = { workerId: string; clientId?: string } | { clientId: string };

/** Refuses a filter that has neither id, or an id from outside the organization. */
function requireFilter(
  context: RequestContext,
  { workerId, clientId }: AssignmentFilter,
): CheckedFilter {
  if (clientId !== undefined) requireClient(context, clientId);
  if (workerId !== undefined) return { workerId: requireUser(context, workerId).id, clientId };
  if (clientId !== undefined) return { clientId };
  throw new ValidationError({ workerId: 'Choose a worker or a client.' });
}

function listFutureShifts(context: RequestContext, filter: CheckedFilter): ShiftRow[] {
  const { database, clock, organization } = context;
  return listUnstartedShifts(database, organization.id, { ...filter, now: clock.now() });
}

function assertActiveWorkerAndClient(
  context: RequestContext,
  { workerId, clientId }: AssignmentKey,
): void {
  const worker = requireUser(context, workerId);
  const client = requireClient(context, clientId);
  if (worker.role !== 'worker') {
    throw new BusinessRuleError(
      'not_a_worker',
      'Only a support worker can be assigned to a client.',
    );
  }
  if (!worker.active) {
    throw new BusinessRuleError('worker_inactive', `Reactivate ${worker.name} first.`);
  }
  if (!client.active) {
    throw new BusinessRuleError('client_inactive', `Reactivate ${client.preferredName} first.`);
  }
}

export function createAssignment(
  context: RequestContext,
  { clientTempId, ...key }: CreateAssignmentBody,
): CreateResult<Assignment> {
  return createOnce(context, 'createAssignment', clientTempId, () => {
    assertActiveWorkerAndClient(context, key);
    ensureAssignment(context, key.workerId, key.clientId);
    return requireRecord(findAssignmentListing(context.database, context.organization.id, key));
  });
}

export function listAssignments(
  context: RequestContext,
  query: ListAssignmentsQuery,
): Page<Assignment> {
  const filter = requireFilter(context, query);
  // The cursor holds the id and name of the side that varies within the list.
  const rows = listCurrentAssignments(context.database, context.organization.id, filter, query).map(
    (assignment) =>
      query.workerId
        ? { id: assignment.clientId, name: assignment.clientName, assignment }
        : { id: assignment.workerId, name: assignment.workerName, assignment },
  );
  const { items, nextCursor } = toPage(rows, query.limit, ({ name }) => normalizeSearchText(name));
  return { items: items.map(({ assignment }) => assignment), nextCursor };
}

export function endAssignment(context: RequestContext, key: AssignmentKey): EndedAssignment {
  const { database, clock, organization } = context;
  return runInTransaction(database, () => {
    const assignment = requireRecord(findAssignmentListing(database, organization.id, key));
    if (assignment.endedAt) {
      throw new ConflictError('assignment_ended', 'This assignment has already ended.');
    }
    const endedAt = clock.now();
    setAssignmentEndedAt(database, organization.id, key, endedAt);
    recordAuditEvent(context, {
      action: 'assignment.ended',
      entityId: key.clientId,
      oldValues: { ...key, endedAt: null },
      newValues: { ...key, endedAt },
    });
    const reopenedShifts = reopenShifts(
      context,
      listFutureShifts(context, key),
      'The assignment ended.',
    );
    clearWorkerFromSeries(context, key.workerId, key.clientId);
    return { ...assignment, endedAt, reopenedShiftCount: reopenedShifts.length };
  });
}

export function countFutureShifts(
  context: RequestContext,
  filter: AssignmentFilter,
): FutureShiftCount {
  return { count: listFutureShifts(context, requireFilter(context, filter)).length };
}
