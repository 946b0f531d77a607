import { describe, expect, it } from 'vitest';
import { setUpProvider } from './support/factories.ts';

describe('POST /notes', () => {
  it('answers a repeated clientTempId with 200 and the original note', async () => {
    const { worker, createShift } = await setUpProvider();
    const body = { shiftId: createShift().id, clientTempId: 'note-1', body: 'Made toast.' };
    const first = await worker.api.post('/notes', body).expect(201);

    const retry = await worker.api.post('/notes', { ...body, body: 'Changed.' }).expect(200);

    expect(retry.body).toEqual(first.body);
  });

  it('counts the 2,000 limit in code points', async () => {
    const { worker, createShift } = await setUpProvider();

    const response = await worker.api.post('/notes', {
      shiftId: createShift().id,
      clientTempId: 'note-1',
      body: '🙂'.repeat(2000),
    });

    expect(response.status).toBe(201);
  });

  it('names the limit when a note has 2,001 characters', async () => {
    const { worker, createShift } = await setUpProvider();

    const response = await worker.api.post('/notes', {
      shiftId: createShift().id,
      clientTempId: 'note-1',
      body: 'a'.repeat(2001),
    });

    expect(response.body.fieldErrors).toEqual({ body: 'Keep this to 2,000 characters or fewer.' });
  });

  it('keeps and flags a note on a cancelled shift', async () => {
    const { worker, createShift } = await setUpProvider();
    const shift = createShift({ status: 'cancelled' });

    const response = await worker.api.post('/notes', {
      shiftId: shift.id,
      clientTempId: 'note-1',
      body: 'Made toast.',
    });

    expect(response.body.flags).toEqual(['shift_cancelled']);
  });

  it("refuses a note on another worker's shift", async () => {
    const { createUser, createShift } = await setUpProvider();

    const response = await createUser().api.post('/notes', {
      shiftId: createShift().id,
      clientTempId: 'note-1',
      body: 'Hello',
    });

    expect(response.body).toEqual({ code: 'not_permitted', message: 'not permitted' });
  });
});

describe('GET /notes', () => {
  it('orders notes by when they were written, not when they arrived', async () => {
    const { worker, createShift } = await setUpProvider({ now: '2027-01-11T14:00+11:00' });
    const shiftId = createShift().id;
    await worker.api.post('/notes', {
      shiftId,
      clientTempId: 'a',
      body: 'Lunch',
      deviceAt: '2027-01-11T12:00:00+11:00',
    });
    await worker.api.post('/notes', {
      shiftId,
      clientTempId: 'b',
      body: 'Breakfast',
      deviceAt: '2027-01-11T09:00:00+11:00',
    });

    const response = await worker.api.get(`/notes?shiftId=${shiftId}`);

    expect(response.body.items).toMatchObject([{ body: 'Breakfast' }, { body: 'Lunch' }]);
  });

  it('continues from nextCursor', async () => {
    const { worker, createShift } = await setUpProvider();
    const shiftId = createShift().id;
    for (const body of ['First', 'Second'])
      await worker.api.post('/notes', { shiftId, clientTempId: body, body });
    const firstPage = await worker.api.get(`/notes?shiftId=${shiftId}&limit=1`);

    const response = await worker.api.get(
      `/notes?shiftId=${shiftId}&cursor=${firstPage.body.nextCursor}`,
    );

    expect(response.body).toMatchObject({ items: [{ body: 'Second' }], nextCursor: null });
  });
});
