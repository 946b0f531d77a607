import { describe, expect, it } from 'vitest';
import { auditEvents } from '../src/database/schema/audit-events.ts';
import { clockEvents } from '../src/database/schema/clock-events.ts';
import { setUpShiftToClock } from './support/clock-setup.ts';
import type { TestServer } from './support/test-server.ts';

function listAuditEvents({ database }: TestServer) {
  return database.select().from(auditEvents).all();
}

describe('audit events', () => {
  it('holds the actor, time, old and new values and reason of a change', async () => {
    const { server, worker, shift, sendClockEvent } = await setUpShiftToClock();

    await sendClockEvent({ lat: -33.8508, outsideReason: 'At the pool' });

    expect(listAuditEvents(server).at(-1)).toEqual({
      id: expect.any(Number),
      orgId: shift.orgId,
      action: 'shift.clocked_in',
      entityId: shift.id,
      actorId: worker.id,
      createdAt: '2027-01-10T21:50:00.000Z',
      oldValues: { status: 'assigned', clockInAt: null },
      newValues: { status: 'in_progress', clockInAt: '2027-01-10T21:50:00.000Z' },
      reason: 'At the pool',
    });
  });

  it('is not written again for a retry', async () => {
    const { server, sendClockEvent } = await setUpShiftToClock();

    await sendClockEvent({ clientTempId: 'clock-1' });
    await sendClockEvent({ clientTempId: 'clock-1' });

    expect(listAuditEvents(server).map(({ action }) => action)).toEqual([
      'clock_event.created',
      'shift.clocked_in',
    ]);
  });

  it('is not written for values that do not change', async () => {
    const { server, changeShift } = await setUpShiftToClock();

    changeShift({ tasks: [], notes: '' });

    expect(listAuditEvents(server)).toEqual([]);
  });

  it('rolls the change back when the audit event cannot be written', async () => {
    const { server, sendClockEvent } = await setUpShiftToClock();
    server.database.$client.exec(
      "create trigger fail_audit before insert on audit_events begin select raise(abort, 'disk full'); end",
    );

    await sendClockEvent().expect(500);

    expect(server.database.select().from(clockEvents).all()).toEqual([]);
  });
});
