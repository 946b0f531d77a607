import { describe, expect, it } from 'vitest';
import { clients } from '../src/database/schema/clients.ts';
import { upsertAssignment } from '../src/repositories/assignments.ts';
import { insertFormerWorker } from '../src/repositories/shifts.ts';
import { buildJanuaryTimes, buildReportBody, setUpWorkedShifts } from './support/worked-shifts.ts';

describe('GET /shifts/:id', () => {
  it("shows the worker the client's medical alerts", async () => {
    const { server, worker, createShift } = await setUpWorkedShifts();
    server.database.update(clients).set({ medicalAlerts: 'Epilepsy' }).run();

    const { body } = await worker.api.get(`/shifts/${createShift().id}`);

    expect(body).toMatchObject({
      medicalAlerts: 'Epilepsy',
      canOpenClient: true,
      clientAccessEndsAt: null,
    });
  });

  it("hides an unassigned client's details on an open shift", async () => {
    const { server, createUser, createShift, createReportedShift } = await setUpWorkedShifts();
    server.database.update(clients).set({ medicalAlerts: 'Epilepsy' }).run();
    await createReportedShift({}, { handover: 'Buy milk' });
    const shift = createShift({ workerId: null, tasks: ['Shower'], ...buildJanuaryTimes(12) });

    const { body } = await createUser().api.get(`/shifts/${shift.id}`);

    expect(body).toMatchObject({
      client: { preferredName: null, suburb: 'Marrickville' },
      tasks: [],
      medicalAlerts: '',
      canOpenClient: false,
      handovers: [],
    });
  });

  it('gives the end of access after the assignment ends', async () => {
    const { worker, createFinishedShift, endWorkerAssignments } = await setUpWorkedShifts();
    const shift = await createFinishedShift();
    endWorkerAssignments('2027-01-11T02:00Z');

    const { body } = await worker.api.get(`/shifts/${shift.id}`);

    expect(body).toMatchObject({
      canOpenClient: true,
      clientAccessEndsAt: '2027-02-10T02:00:00.000Z',
    });
  });

  it("keeps only the name and the worker's own records 30 days after the assignment ends", async () => {
    const { server, worker, createReportedShift, endWorkerAssignments } = await setUpWorkedShifts();
    server.database.update(clients).set({ medicalAlerts: 'Epilepsy' }).run();
    const shift = await createReportedShift();
    endWorkerAssignments('2026-12-12T02:00Z');

    const { body } = await worker.api.get(`/shifts/${shift.id}`);

    expect(body).toMatchObject({
      client: { preferredName: 'Jack W.', address: null },
      medicalAlerts: '',
      canOpenClient: false,
      report: { mood: 4 },
    });
  });

  it("hides a former worker's records from the shift's new worker", async () => {
    const { server, worker, organization, createUser, createShift, sendClockEvent } =
      await setUpWorkedShifts();
    const newWorker = createUser();
    const shift = createShift({ workerId: newWorker.id });
    insertFormerWorker(server.database, organization.id, shift.id, worker.id);
    await sendClockEvent(shift, 'in', shift.start);
    await worker.api.post('/notes', { shiftId: shift.id, clientTempId: 'a', body: 'Arrived' });

    const { body } = await newWorker.api.get(`/shifts/${shift.id}`);

    expect(body).toMatchObject({ clockEvents: [], shiftNotes: [] });
  });

  it('shows another assigned worker the latest three submitted handovers', async () => {
    const { server, client, organization, createUser, createShift, createReportedShift } =
      await setUpWorkedShifts();
    for (const day of [11, 12, 13, 14])
      await createReportedShift(buildJanuaryTimes(day), { handover: `Day ${day}` });
    await createReportedShift(buildJanuaryTimes(15), { handover: 'Unfinished', status: 'draft' });
    await createReportedShift(buildJanuaryTimes(16), { handover: '' });
    const nextWorker = createUser();
    upsertAssignment(
      server.database,
      organization.id,
      { workerId: nextWorker.id, clientId: client.id },
      client.createdAt,
    );
    const shift = createShift({ workerId: nextWorker.id, ...buildJanuaryTimes(17) });

    const { body } = await nextWorker.api.get(`/shifts/${shift.id}`);

    expect(body.handovers).toMatchObject([
      { text: 'Day 14', authorName: 'Mia Tran' },
      { text: 'Day 13' },
      { text: 'Day 12' },
    ]);
  });

  it('hides handovers as soon as the assignment ends', async () => {
    const { worker, createReportedShift, endWorkerAssignments } = await setUpWorkedShifts();
    const shift = await createReportedShift({}, { handover: 'Buy milk' });
    endWorkerAssignments('2027-01-11T02:00Z');

    const { body } = await worker.api.get(`/shifts/${shift.id}`);

    expect(body.handovers).toEqual([]);
  });

  it('says who cancelled a shift, when and why', async () => {
    const { worker, coordinator, createShift } = await setUpWorkedShifts();
    const shift = createShift({
      status: 'cancelled',
      cancelledAt: '2027-01-10T01:00:00.000Z',
      cancelledById: coordinator.id,
      cancelReason: 'In hospital',
    });

    const { body } = await worker.api.get(`/shifts/${shift.id}`);

    expect(body.cancellation).toEqual({
      at: '2027-01-10T01:00:00.000Z',
      byName: 'Grace Nguyen',
      reason: 'In hospital',
    });
  });

  it("refuses another worker's shift", async () => {
    const { createUser, createShift } = await setUpWorkedShifts();
    const response = await createUser().api.get(`/shifts/${createShift().id}`);

    expect(response.status).toBe(403);
  });
});

describe('GET /shifts/:id/history', () => {
  it('lists a worked shift newest first, without draft saves', async () => {
    const { worker, coordinator, createReportedShift, submitTimesheet, sendBackTimesheet } =
      await setUpWorkedShifts();
    const shift = await createReportedShift({}, { status: 'draft' });
    await worker.api.post('/reports', buildReportBody(shift.id));
    await sendBackTimesheet(await submitTimesheet(shift));

    const { body } = await coordinator.api.get(`/shifts/${shift.id}/history`);

    expect(body.items).toMatchObject([
      { title: 'Timesheet sent back', actorName: 'Grace Nguyen', reason: 'Add your break.' },
      {
        title: 'Timesheet submitted',
        details: ['Start: Mon 11 Jan, 9:00 am', 'End: Mon 11 Jan, 1:00 pm', 'Total: 4 hours'],
      },
      { title: 'Report submitted' },
      { title: 'Clocked out' },
      { title: 'Clocked in', details: ['Time: Mon 11 Jan, 9:00 am', 'Worker: Mia Tran'] },
    ]);
  });

  it('formats old and new values with names and local times', async () => {
    const { coordinator, createUser, createShift } = await setUpWorkedShifts();
    const shift = createShift();
    await coordinator.api
      .patch(`/shifts/${shift.id}`, {
        version: 1,
        workerId: createUser().id,
        end: '2027-01-11T14:00:00+11:00',
      })
      .expect(200);

    const { body } = await coordinator.api.get(`/shifts/${shift.id}/history`);

    expect(body.items).toMatchObject([
      {
        title: 'Worker assigned',
        details: [
          'Worker: Mia Tran → Arjun Kapoor',
          'End: Mon 11 Jan, 1:00 pm → Mon 11 Jan, 2:00 pm',
        ],
      },
    ]);
  });

  it('continues from nextCursor', async () => {
    const { coordinator, createFinishedShift } = await setUpWorkedShifts();
    const shift = await createFinishedShift();
    const firstPage = await coordinator.api.get(`/shifts/${shift.id}/history?limit=1`);

    const { body } = await coordinator.api.get(
      `/shifts/${shift.id}/history?cursor=${firstPage.body.nextCursor}`,
    );

    expect(body).toMatchObject({ items: [{ title: 'Clocked in' }], nextCursor: null });
  });

  it("refuses the shift's worker", async () => {
    const { worker, createShift } = await setUpWorkedShifts();
    const response = await worker.api.get(`/shifts/${createShift().id}/history`);

    expect(response.status).toBe(403);
  });
});
