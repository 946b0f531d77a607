import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { alerts } from '../src/database/schema/alerts.ts';
import { shifts } from '../src/database/schema/shifts.ts';
import { createProvider, setUpProvider } from './support/factories.ts';
import { ANNUAL_LEAVE, PARTIAL_DAY, setUpLeave } from './support/leave.ts';
import type { TestServer } from './support/test-server.ts';

const MONDAY_MORNING = { start: '2027-01-18T09:00+11:00', end: '2027-01-18T12:00+11:00' };
const MONDAY_AFTERNOON = { start: '2027-01-18T14:00+11:00', end: '2027-01-18T17:00+11:00' };

function listShiftStatuses({ database }: TestServer) {
  const rows = database.select().from(shifts).orderBy(shifts.start).all();
  return rows.map(({ status }) => status);
}

describe('POST /leave/:id/review', () => {
  it('reopens exactly the shifts that overlap the local dates', async () => {
    const { server, coordinator, createShift, url } = await setUpLeave();
    createShift({ start: '2027-01-17T20:00+11:00', end: '2027-01-18T00:00+11:00' });
    createShift({ start: '2027-01-17T22:00+11:00', end: '2027-01-18T06:00+11:00' });
    createShift({ start: '2027-01-20T20:00+11:00', end: '2027-01-20T23:00+11:00' });
    createShift({ start: '2027-01-21T00:00+11:00', end: '2027-01-21T04:00+11:00' });

    await coordinator.api.post(`${url}/review`, { decision: 'approved' }).expect(200);

    expect(listShiftStatuses(server)).toEqual(['assigned', 'open', 'open', 'assigned']);
  });

  it('keeps a shift that is in progress', async () => {
    const { server, coordinator, createShift, url } = await setUpLeave();
    createShift({ ...MONDAY_MORNING, status: 'in_progress' });

    await coordinator.api.post(`${url}/review`, { decision: 'approved' }).expect(200);

    expect(listShiftStatuses(server)).toEqual(['in_progress']);
  });

  it('reopens only the selected shifts for a partial day', async () => {
    const { server, coordinator, createShift, url } = await setUpLeave(PARTIAL_DAY);
    createShift(MONDAY_MORNING);
    const reopenShiftIds = [createShift(MONDAY_AFTERNOON).id];

    await coordinator.api.post(`${url}/review`, { decision: 'approved', reopenShiftIds });

    expect(listShiftStatuses(server)).toEqual(['assigned', 'open']);
  });

  it("answers 409 when a selected shift is a colleague's", async () => {
    const { coordinator, createShift, createUser, url } = await setUpLeave(PARTIAL_DAY);
    const reopenShiftIds = [createShift({ ...MONDAY_MORNING, workerId: createUser().id }).id];

    await coordinator.api
      .post(`${url}/review`, { decision: 'approved', reopenShiftIds })
      .expect(409);
  });

  it("answers 403 when a selected shift is another organization's", async () => {
    const { server, coordinator, url } = await setUpLeave(PARTIAL_DAY);
    const reopenShiftIds = [createProvider(server).createShift(MONDAY_MORNING).id];

    await coordinator.api
      .post(`${url}/review`, { decision: 'approved', reopenShiftIds })
      .expect(403);
  });

  it('lists the reopened shifts to a coordinator afterwards', async () => {
    const { coordinator, createShift, url } = await setUpLeave();
    const shift = createShift(MONDAY_MORNING);

    const response = await coordinator.api.post(`${url}/review`, { decision: 'approved' });

    expect(response.body.affectedShifts).toMatchObject([{ id: shift.id, status: 'open' }]);
  });

  it('changes no shift on rejection', async () => {
    const { server, coordinator, createShift, url } = await setUpLeave();
    createShift(MONDAY_MORNING);

    await coordinator.api.post(`${url}/review`, { decision: 'rejected' }).expect(200);

    expect(listShiftStatuses(server)).toEqual(['assigned']);
  });

  it("alerts the worker with the coordinator's comment", async () => {
    const { server, coordinator, worker, leaveId, url } = await setUpLeave();

    await coordinator.api.post(`${url}/review`, { decision: 'rejected', comment: 'Too busy.' });

    expect(
      server.database.select().from(alerts).where(eq(alerts.userId, worker.id)).all(),
    ).toMatchObject([
      {
        kind: 'leave_rejected',
        body: 'Annual leave · Mon 18 Jan – Wed 20 Jan · Too busy',
        linkId: leaveId,
      },
    ]);
  });

  it('answers a second decision with "already decided"', async () => {
    const { coordinator, url } = await setUpLeave();
    await coordinator.api.post(`${url}/review`, { decision: 'approved' }).expect(200);

    const response = await coordinator.api
      .post(`${url}/review`, { decision: 'rejected' })
      .expect(409);

    expect(response.body.message).toBe('This leave was already decided: it was approved.');
  });

  it('forbids a worker to approve their own leave', async () => {
    const { worker, url } = await setUpLeave();

    await worker.api.post(`${url}/review`, { decision: 'approved' }).expect(403);
  });
});

describe('recording leave for a worker', () => {
  it('approves leave for a past date', async () => {
    const { coordinator, worker } = await setUpProvider();

    const response = await coordinator.api.post(`/users/${worker.id}/leave`, {
      type: 'personal',
      startDate: '2027-01-04',
      endDate: '2027-01-05',
    });

    expect(response.body).toMatchObject({ status: 'approved', reviewerName: 'Grace Nguyen' });
  });

  it('previews the affected shifts without reopening them', async () => {
    const { coordinator, worker, createShift } = await setUpProvider();
    const shift = createShift(MONDAY_MORNING);

    const response = await coordinator.api.get(
      `/users/${worker.id}/leave/preview?startDate=2027-01-18&endDate=2027-01-18`,
    );

    expect(response.body.affectedShifts).toMatchObject([{ id: shift.id, status: 'assigned' }]);
  });

  it('reopens the affected shifts', async () => {
    const { server, coordinator, worker, createShift } = await setUpProvider();
    createShift(MONDAY_MORNING);

    await coordinator.api.post(`/users/${worker.id}/leave`, ANNUAL_LEAVE).expect(201);

    expect(listShiftStatuses(server)).toEqual(['open']);
  });

  it("forbids another organization's coordinator", async () => {
    const { server, worker } = await setUpProvider();
    const { coordinator } = createProvider(server);

    await coordinator.api.post(`/users/${worker.id}/leave`, ANNUAL_LEAVE).expect(403);
  });
});

describe('POST /leave/:id/cancel', () => {
  it('shows the worker that approved leave was cancelled', async () => {
    const { coordinator, worker, url } = await setUpLeave();
    await coordinator.api.post(`${url}/review`, { decision: 'approved' }).expect(200);

    await coordinator.api.post(`${url}/cancel`, { comment: 'Trip called off.' }).expect(200);

    expect((await worker.api.get(url)).body).toMatchObject({
      status: 'withdrawn',
      isCancelled: true,
      reviewerComment: 'Trip called off.',
    });
  });

  it('answers 409 for pending leave', async () => {
    const { coordinator, url } = await setUpLeave();

    await coordinator.api.post(`${url}/cancel`, {}).expect(409);
  });
});
