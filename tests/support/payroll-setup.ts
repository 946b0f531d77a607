import { randomUUID } from 'node:crypto';
import type { Shift, Timesheet } from '@/api/generated';
import { CLIENT_COORDINATES, type Account } from './provider';

/** Clocks a finished shift at its rostered times, then submits its report and its timesheet. */
export async function submitWorkedShift(
  worker: Account,
  { id: shiftId, start, end }: Shift,
  values: object = {},
): Promise<Timesheet> {
  for (const [kind, deviceAt] of Object.entries({ in: start, out: end })) {
    await worker.api.post(`/shifts/${shiftId}/clock`, {
      kind,
      deviceAt,
      clientTempId: randomUUID(),
      ...CLIENT_COORDINATES,
      accuracyM: 10,
    });
  }
  await worker.api.post('/reports', {
    shiftId,
    clientTempId: randomUUID(),
    status: 'submitted',
    mood: 4,
    medicationGiven: false,
    summary: 'A settled morning.',
  });
  return worker.api.post('/timesheets', { shiftId, status: 'submitted', start, end, ...values });
}

export function approveTimesheet(coordinator: Account, { id }: Timesheet) {
  return coordinator.api.post(`/timesheets/${id}/review`, { decision: 'approved' });
}
