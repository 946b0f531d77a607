import { releaseShift } from '../../../server/src/services/shift-cover.ts';
import { cancelShift } from '../../../server/src/services/shift-editing.ts';
import {
  createShiftRequest,
  reviewShiftRequest,
} from '../../../server/src/services/shift-requests.ts';
import type { FeaturedShifts } from './featured-shifts.ts';
import type { WorkerKey } from './people.ts';
import type { DemoProvider } from './provider.ts';
import type { PlannedShift } from './shift-plan.ts';

/** Shift requests, a cancellation and a sick call. */
export function seedRosterChanges(
  { createContext, getHoursAgo, getInstant }: DemoProvider,
  featured: FeaturedShifts,
): void {
  const requestShift = (
    worker: WorkerKey,
    shift: PlannedShift,
    hoursAgo: number,
    message?: string,
  ) =>
    createShiftRequest(createContext(worker, getHoursAgo(hoursAgo)), shift.id, { message }).record;

  requestShift('arjun', featured.competingRequests, 7, 'I know Jack well and I can drive.');
  requestShift('leila', featured.competingRequests, 4, "I'm free all afternoon.");
  requestShift('mia', featured.requestPending, 5);
  const request = requestShift('mia', featured.requestApproved, 20, 'Happy to take this one.');
  reviewShiftRequest(createContext('grace', getHoursAgo(0.2)), request.id, {
    decision: 'approved',
  });

  cancelShift(createContext('daniel', getInstant(-9, '11:20')), featured.cancelled.id, {
    version: 1,
    reason: 'Elena has a specialist appointment.',
  });
  releaseShift(createContext('zoe', getHoursAgo(0.5)), featured.released.id, {
    reason: "I've come down with a fever and don't want to pass it on.",
  });
}
