import { describe, expect, it } from 'vitest';
import { insertFormerWorker } from '../src/repositories/shifts.ts';
import { buildReportBody, setUpWorkedShifts } from './support/worked-shifts.ts';

describe('POST /reports', () => {
  it('refuses a report before clock-in', async () => {
    const { worker, createShift } = await setUpWorkedShifts();
    const response = await worker.api.post('/reports', buildReportBody(createShift().id));

    expect([response.status, response.body.code]).toEqual([422, 'not_clocked_in']);
  });

  it('saves a partial draft', async () => {
    const { worker, createStartedShift } = await setUpWorkedShifts();
    const shift = await createStartedShift();

    const response = await worker.api.post('/reports', {
      shiftId: shift.id,
      clientTempId: 'a',
      status: 'draft',
      mealsFluids: 'Toast',
    });

    expect(response.body).toMatchObject({
      status: 'draft',
      mealsFluids: 'Toast',
      mood: null,
      medicationGiven: null,
    });
  });

  it('requires mood, summary and a medication answer to submit', async () => {
    const { worker, createStartedShift } = await setUpWorkedShifts();
    const shift = await createStartedShift();

    const response = await worker.api.post('/reports', {
      shiftId: shift.id,
      clientTempId: 'a',
      status: 'submitted',
    });

    expect(response.body.fieldErrors).toEqual({
      mood: 'Choose a mood from 1 to 5.',
      medicationGiven: 'Say whether medication was given.',
      summary: 'Write a summary of the shift.',
    });
  });

  it('replaces the draft with the submission', async () => {
    const { worker, createStartedShift } = await setUpWorkedShifts();
    const shift = await createStartedShift();
    const draft = await worker.api.post(
      '/reports',
      buildReportBody(shift.id, { status: 'draft', summary: 'So far' }),
    );

    await worker.api.post('/reports', buildReportBody(shift.id, { summary: 'All done' }));

    const { body } = await worker.api.get(`/shifts/${shift.id}`);
    expect(body.report).toMatchObject({
      id: draft.body.id,
      status: 'submitted',
      summary: 'All done',
    });
  });

  it('locks a submitted report', async () => {
    const { worker, createReportedShift } = await setUpWorkedShifts();
    const shift = await createReportedShift();

    const response = await worker.api.post(
      '/reports',
      buildReportBody(shift.id, { status: 'draft' }),
    );

    expect([response.status, response.body.code]).toEqual([409, 'report_locked']);
  });

  it('answers a retried submission with 200 although the report is locked', async () => {
    const { worker, createReportedShift } = await setUpWorkedShifts();
    const shift = await createReportedShift({}, { clientTempId: 'a' });

    const response = await worker.api.post(
      '/reports',
      buildReportBody(shift.id, { clientTempId: 'a' }),
    );

    expect(response.status).toBe(200);
  });

  it("keeps all of a former worker's report as a flagged note", async () => {
    const { server, worker, coordinator, organization, createUser, createShift } =
      await setUpWorkedShifts();
    const shift = createShift({ workerId: createUser().id });
    insertFormerWorker(server.database, organization.id, shift.id, worker.id);
    const wakeUps = [
      { start: '2027-01-11T02:10:00+11:00', end: '2027-01-11T02:35:00+11:00', reason: 'Toilet' },
    ];

    await worker.api.post(
      '/reports',
      buildReportBody(shift.id, {
        tasksDone: ['Breakfast', 'Swim'],
        mealsFluids: 'Toast',
        medicationGiven: true,
        medicationDetail: 'Panadol',
        handover: 'Buy milk',
        wakeUps,
      }),
    );

    const { body } = await coordinator.api.get(`/shifts/${shift.id}`);
    expect(body).toMatchObject({
      report: null,
      shiftNotes: [
        {
          flags: ['shift_reassigned'],
          body: [
            'Shift report',
            'Tasks completed: Breakfast; Swim',
            'Mood: Good',
            'Meals and fluids: Toast',
            'Medication given: Yes',
            'Medication detail: Panadol',
            'Summary: A settled morning.',
            'For the next worker: Buy milk',
            'Wake-ups: 2:10 am – 2:35 am Toilet',
          ].join('\n'),
        },
      ],
    });
  });

  it("keeps a former worker's report that is longer than a typed note may be", async () => {
    const { server, worker, organization, createUser, createShift } = await setUpWorkedShifts();
    const shift = createShift({ workerId: createUser().id });
    insertFormerWorker(server.database, organization.id, shift.id, worker.id);

    await worker.api.post('/reports', buildReportBody(shift.id, { summary: 'a'.repeat(10_000) }));

    const { body } = await worker.api.get(`/notes?shiftId=${shift.id}`);
    expect(body.items[0].body).toContain('a'.repeat(10_000));
  });

  it("refuses a report on another worker's shift", async () => {
    const { createUser, createStartedShift } = await setUpWorkedShifts();
    const shift = await createStartedShift();

    const response = await createUser().api.post('/reports', buildReportBody(shift.id));

    expect(response.status).toBe(403);
  });
});
