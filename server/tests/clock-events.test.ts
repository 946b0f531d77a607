import { describe, expect, it } from 'vitest';
import { findShift } from '../src/repositories/shifts.ts';
import { buildClockBody, setUpProvider } from './support/factories.ts';

describe('POST /shifts/:id/clock', () => {
  it('moves the shift to in_progress on clock-in', async () => {
    const { server, organization, worker, createShift } = await setUpProvider();
    const shift = createShift();

    await worker.api.post(`/shifts/${shift.id}/clock`, buildClockBody()).expect(201);

    expect(findShift(server.database, organization.id, shift.id)).toMatchObject({
      status: 'in_progress',
      clockInAt: '2027-01-10T21:50:00.000Z',
      version: 2,
    });
  });

  it('rejects a clock-in 16 minutes before start', async () => {
    const { worker, createShift } = await setUpProvider();

    const response = await worker.api.post(
      `/shifts/${createShift().id}/clock`,
      buildClockBody({ deviceAt: '2027-01-11T08:44:00+11:00' }),
    );

    expect(response.body.message).toBe('You can clock in from 8:45 am.');
  });
});
