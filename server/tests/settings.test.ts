import { describe, expect, it } from 'vitest';
import { setUpProvider } from './support/factories.ts';

describe('PATCH /me', () => {
  it('turns off roster emails', async () => {
    const { worker } = await setUpProvider();

    const response = await worker.api.patch('/me', { emailRosterChanges: false });

    expect(response.body.emailRosterChanges).toBe(false);
  });

  it('ignores a role in the body', async () => {
    const { worker } = await setUpProvider();

    const response = await worker.api.patch('/me', {
      emailRosterChanges: true,
      role: 'coordinator',
    });

    expect(response.body.role).toBe('worker');
  });
});

describe('PATCH /organization', () => {
  it('changes the settings for every user', async () => {
    const { coordinator, worker } = await setUpProvider();
    const changes = {
      name: 'Swan Care',
      timeZone: 'Australia/Perth',
      clockRadiusM: 500,
      onCallPhone: '0491 570 156',
    };
    await coordinator.api.patch('/organization', changes).expect(200);

    const response = await worker.api.get('/me');

    expect(response.body.organization).toMatchObject(changes);
  });

  it.each([
    [{ timeZone: 'Sydney' }, { timeZone: 'Enter an IANA time zone, such as Australia/Sydney.' }],
    [{ clockRadiusM: 0 }, { clockRadiusM: 'Enter a whole number of metres from 10 to 50,000.' }],
    [{ onCallPhone: 'Grace' }, { onCallPhone: 'Enter a phone number, such as 0491 570 156.' }],
  ])('rejects %j with a field error', async (changes, expectedErrors) => {
    const { coordinator } = await setUpProvider();

    const response = await coordinator.api.patch('/organization', changes);

    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  it('refuses a worker', async () => {
    const { worker } = await setUpProvider();

    await worker.api.patch('/organization', { clockRadiusM: 5000 }).expect(403);
  });
});
