import type { RequestContext } from '../context.ts';
import { listWorkerPendingRequests } from '../repositories/shift-requests.ts';
import { listUnstartedShifts } from '../repositories/shift-staffing.ts';
import { clearWorkerFromSeries } from './series-staffing.ts';
import { updateRequestedStatus } from './shift-requests.ts';
import { closeRequest, reopenShifts } from './shift-staffing.ts';

const REMOVAL_REASON = 'No longer an active support worker.';

/** Reopens the worker's future shifts and ends their pending requests. Call it inside a transaction. */
export function removeWorkerFromRoster(context: RequestContext, workerId: string): void {
  const { database, clock, organization } = context;
  const shifts = listUnstartedShifts(database, organization.id, { workerId, now: clock.now() });
  reopenShifts(context, shifts, REMOVAL_REASON);
  clearWorkerFromSeries(context, workerId);
  for (const request of listWorkerPendingRequests(database, organization.id, workerId)) {
    closeRequest(context, request, 'rejected', REMOVAL_REASON);
    updateRequestedStatus(context, request.shiftId);
  }
}
