import type { ShiftRow } from '../../src/database/schema/shifts.ts';
import { findShift, type ShiftChanges } from '../../src/repositories/shifts.ts';
import { applyShiftChanges } from '../../src/services/shift-changes.ts';
import { buildClockBody, setUpProvider } from './factories.ts';

/** A provider with the default shift, at 8:50 am, and functions that act on that shift. */
export async function setUpShiftToClock(organization: Parameters<typeof setUpProvider>[0] = {}) {
  const provider = await setUpProvider(organization);
  const { server, worker, coordinator } = provider;
  const shift = provider.createShift();
  const reloadShift = () => findShift(server.database, shift.orgId, shift.id) as ShiftRow;
  const sendClockEvent = (overrides: object = {}) =>
    worker.api.post(`/shifts/${shift.id}/clock`, buildClockBody(overrides));

  return {
    ...provider,
    shift,
    reloadShift,
    sendClockEvent,
    /** Moves the server's clock to `deviceAt` and clocks out. */
    clockOutAt(deviceAt: string, overrides: object = {}) {
      server.setTime(deviceAt);
      return sendClockEvent({ kind: 'out', deviceAt, ...overrides });
    },
    changeShift(changes: ShiftChanges) {
      const context = {
        ...server.context,
        organization: provider.organization,
        caller: coordinator,
      };
      applyShiftChanges(context, reloadShift(), changes, { action: 'shift.updated' });
    },
  };
}
