import type { OrganizationContext } from '../context.ts';
import { listPendingRequests } from '../repositories/shift-requests.ts';
import { listUnstartedShifts } from '../repositories/shift-staffing.ts';
import { listRequestedShifts } from '../repositories/user-directory.ts';
import { clearWorkerFromSeries } from './series-staffing.ts';
import { applyShiftChanges } from './shift-changes.ts';
import { closeRequest, reopenShifts } from './shift-staffing.ts';

const REMOVAL_REASON = 'No longer an active support worker.';

function rejectWorkerRequests(context: OrganizationContext, workerId: string): void {
  const { database, organization } = context;
  for (const { request, shift } of listRequestedShifts(database, organization.id, workerId)) {
    closeRequest(context, request, 'rejected', REMOVAL_REASON);
    if (listPendingRequests(database, organization.id, shift.id).length === 0) {
      applyShiftChanges(
        context,
        shift,
        { status: 'open' },
        { action: 'shift.reopened', reason: REMOVAL_REASON },
      );
    }
  }
}

/** Reopens the worker's future shifts and ends their pending requests. Call it inside a transaction. */
export function removeWorkerFromRoster(context: OrganizationContext, workerId: string): void {
  const { database, clock, organization } = context;
  const shifts = listUnstartedShifts(database, organization.id, { workerId, now: clock.now() });
  reopenShifts(context, shifts, REMOVAL_REASON);
  clearWorkerFromSeries(context, workerId);
  rejectWorkerRequests(context, workerId);
}
