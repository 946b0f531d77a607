import { describe, expect, it } from 'vitest';
import { setUpProvider } from './support/factories.ts';

const MONDAY_MORNING = { weekday: 1, startTime: '09:00', endTime: '12:00' };
const ALL_SUNDAY = { weekday: 7, startTime: '00:00', endTime: '24:00' };

async function setUpAvailability() {
  const provider = await setUpProvider();
  return { ...provider, url: `/users/${provider.worker.id}/availability` };
}

describe('availability', () => {
  it("shows a coordinator the worker's periods in weekday order", async () => {
    const { worker, coordinator, url } = await setUpAvailability();
    await worker.api.put(url, { periods: [ALL_SUNDAY, MONDAY_MORNING] }).expect(200);

    const response = await coordinator.api.get(url).expect(200);

    expect(response.body.periods).toEqual([MONDAY_MORNING, ALL_SUNDAY]);
  });

  it('clears every period when the list is empty', async () => {
    const { worker, url } = await setUpAvailability();
    await worker.api.put(url, { periods: [MONDAY_MORNING] }).expect(200);

    const response = await worker.api.put(url, { periods: [] }).expect(200);

    expect(response.body.periods).toEqual([]);
  });

  it.each([
    ['a back-to-back period', '12:00', '14:00', 200],
    ['an overlapping period', '11:59', '14:00', 400],
    ['an end before the start', '22:00', '06:00', 400],
    ['an empty period', '15:00', '15:00', 400],
    ['an end after 24:00', '15:00', '24:30', 400],
  ])('answers %s (%s to %s) with %i', async (_description, startTime, endTime, status) => {
    const { worker, url } = await setUpAvailability();

    await worker.api
      .put(url, { periods: [MONDAY_MORNING, { weekday: 1, startTime, endTime }] })
      .expect(status);
  });

  it("forbids a worker to read a colleague's availability", async () => {
    const { createUser, url } = await setUpAvailability();

    await createUser().api.get(url).expect(403);
  });

  it("forbids a worker to replace a colleague's availability", async () => {
    const { createUser, url } = await setUpAvailability();

    await createUser().api.put(url, { periods: [] }).expect(403);
  });
});
