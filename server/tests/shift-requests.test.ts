import { describe, expect, it } from 'vitest';
import { buildTimes, setUpStaffing } from './support/staffing.ts';

/** An open shift that the worker and then the other worker have requested. */
async function setUpCompetingRequests() {
  const staffing = await setUpStaffing();
  const shift = staffing.createOpenShift();
  const url = `/shifts/${shift.id}/requests`;
  const first = await staffing.worker.api.post(url, { message: 'I know his routine.' }).expect(201);
  const second = await staffing.otherWorker.api.post(url, {}).expect(201);
  const reviewRequest = (requestId: string, decision: string, comment?: string) =>
    staffing.coordinator.api.post(`/requests/${requestId}/review`, { decision, comment });
  return { ...staffing, shift, firstId: first.body.id, secondId: second.body.id, reviewRequest };
}

describe('POST /shifts/:id/requests', () => {
  it('moves the shift to requested', async () => {
    const { shift, getShift } = await setUpCompetingRequests();

    expect(getShift(shift.id)?.status).toBe('requested');
  });

  it('refuses a second pending request by one worker', async () => {
    const { worker, shift } = await setUpCompetingRequests();

    await worker.api.post(`/shifts/${shift.id}/requests`, {}).expect(409);
  });

  it('explains an overlap without naming a client', async () => {
    const { worker, createShift, createOpenShift } = await setUpStaffing();
    createShift(buildTimes(12, '12:00', '16:00'));

    const response = await worker.api
      .post(`/shifts/${createOpenShift().id}/requests`, {})
      .expect(422);

    expect(response.body.message).toBe(
      "You can't take this shift. Already rostered, 12:00 pm – 4:00 pm.",
    );
  });

  it.each([
    ['approved', 422],
    ['pending', 201],
  ] as const)('answers a request during %s leave with %i', async (status, expectedStatus) => {
    const { worker, createLeave, createOpenShift } = await setUpStaffing();
    createLeave({ status });

    await worker.api.post(`/shifts/${createOpenShift().id}/requests`, {}).expect(expectedStatus);
  });

  it('refuses a shift that has ended', async () => {
    const { worker, createOpenShift } = await setUpStaffing();
    const { id } = createOpenShift(buildTimes(11, '06:00', '08:50'));

    const response = await worker.api.post(`/shifts/${id}/requests`, {});

    expect(response.body.code).toBe('shift_ended');
  });
});

describe('POST /requests/:id/withdraw', () => {
  it('keeps the shift requested while another request is pending', async () => {
    const { worker, firstId, shift, getShift } = await setUpCompetingRequests();

    await worker.api.post(`/requests/${firstId}/withdraw`).expect(200);

    expect(getShift(shift.id)?.status).toBe('requested');
  });

  it('reopens the shift when the last request ends', async () => {
    const { worker, firstId, secondId, shift, getShift, reviewRequest } =
      await setUpCompetingRequests();
    await reviewRequest(secondId, 'rejected');

    await worker.api.post(`/requests/${firstId}/withdraw`);

    expect(getShift(shift.id)?.status).toBe('open');
  });

  it("refuses another worker's request", async () => {
    const { worker, secondId } = await setUpCompetingRequests();

    await worker.api.post(`/requests/${secondId}/withdraw`).expect(403);
  });
});

describe('POST /requests/:id/review', () => {
  it('assigns the shift to the approved worker', async () => {
    const { worker, firstId, shift, getShift, reviewRequest } = await setUpCompetingRequests();

    await reviewRequest(firstId, 'approved').expect(200);

    expect(getShift(shift.id)).toMatchObject({ status: 'assigned', workerId: worker.id });
  });

  it('alerts the approved worker and the rejected one', async () => {
    const { worker, otherWorker, firstId, listAlerts, reviewRequest } =
      await setUpCompetingRequests();

    await reviewRequest(firstId, 'approved');

    expect([listAlerts(worker), listAlerts(otherWorker)]).toMatchObject([
      [{ kind: 'request_approved' }],
      [{ kind: 'request_rejected' }],
    ]);
  });

  it('lets one of two simultaneous approvals succeed', async () => {
    const { firstId, secondId, reviewRequest } = await setUpCompetingRequests();

    const responses = await Promise.all([
      reviewRequest(firstId, 'approved'),
      reviewRequest(secondId, 'approved'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('names who decided first', async () => {
    const { firstId, reviewRequest } = await setUpCompetingRequests();
    await reviewRequest(firstId, 'approved');

    const response = await reviewRequest(firstId, 'rejected').expect(409);

    expect(response.body.message).toBe(
      'This request was already decided: Grace Nguyen approved it.',
    );
  });

  it('refuses an approval that would double-book the worker', async () => {
    const { worker, firstId, createOpenShift, reviewRequest } = await setUpCompetingRequests();
    const { id } = createOpenShift(buildTimes(12, '12:00', '16:00'));
    const overlapping = await worker.api.post(`/shifts/${id}/requests`, {}).expect(201);
    await reviewRequest(firstId, 'approved');

    const response = await reviewRequest(overlapping.body.id, 'approved').expect(422);

    expect(response.body.code).toBe('shift_overlap');
  });
});

describe('GET /requests', () => {
  it('gives a coordinator what the decision needs', async () => {
    const { coordinator, createShift } = await setUpCompetingRequests();
    createShift(buildTimes(12, '12:00', '14:30'));

    const response = await coordinator.api.get('/requests');

    expect(response.body.items[0]).toMatchObject({
      workerName: 'Mia Tran',
      message: 'I know his routine.',
      shift: { clientName: 'Jack W.' },
      otherRequests: [{ workerName: 'Arjun Kapoor' }],
      check: { violations: [{ code: 'shift_overlap' }], weekHours: 2.5, createsAssignment: false },
    });
  });

  it('shows a worker their own request, without an unassigned client or other requests', async () => {
    const { otherWorker, secondId } = await setUpCompetingRequests();

    const response = await otherWorker.api.get('/requests');

    expect(response.body.items).toMatchObject([
      { id: secondId, shift: { clientName: null, suburb: 'Marrickville' }, otherRequests: [] },
    ]);
  });

  it('pages the history by the latest decision', async () => {
    const { server, coordinator, firstId, secondId, reviewRequest } =
      await setUpCompetingRequests();
    await reviewRequest(secondId, 'rejected');
    server.setTime('2027-01-11T10:00+11:00');
    await reviewRequest(firstId, 'approved');

    const firstPage = await coordinator.api.get('/requests?status=decided&limit=1');
    const secondPage = await coordinator.api.get(
      `/requests?status=decided&cursor=${firstPage.body.nextCursor}`,
    );

    expect([...firstPage.body.items, ...secondPage.body.items]).toMatchObject([
      { id: firstId },
      { id: secondId },
    ]);
  });
});

describe('GET /requests/eligibility', () => {
  it('explains each open shift in the range', async () => {
    const { worker, createShift, createOpenShift, createLeave } = await setUpStaffing();
    createLeave();
    createShift(buildTimes(13, '12:00', '16:00'));
    for (const day of [10, 12, 13, 14]) createOpenShift(buildTimes(day, '09:00', '13:00'));

    const response = await worker.api.get(
      '/requests/eligibility?from=2027-01-01T00:00:00Z&to=2027-01-31T00:00:00Z',
    );

    expect(response.body.items).toMatchObject([
      { violations: [{ code: 'shift_ended' }] },
      { violations: [{ code: 'on_leave' }] },
      { violations: [{ code: 'shift_overlap' }] },
      { violations: [] },
    ]);
  });
});
